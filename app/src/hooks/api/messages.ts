import type { ClientFrame } from '@walkboard/domain/api/socket';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { sendOverSocket } from '@/api/sendOverSocket';
import { askBeforeUnload } from '@/device/page';
import type { MessageDraft } from '@/stores/messageDrafts';
import { useAccount, useCan } from '../useAccount';
import { usePages, useReply, useWholeList, useWrite } from './core';

export const useMessages = (id: string) => usePages('listMessages', { params: { id } });
export const useThread = (id: string) => useReply('getThread', { params: { id } });
export const useUnreadReplies = () =>
  useWholeList('listUnreadReplies', {}, { enabled: useCan('messages') }).data ?? [];
export const useMarkRepliesRead = () => useWrite('markRepliesRead');
export const useRetryMessage = () => useWrite('retryMessage');
export const useSetMessageMode = () => useWrite('setMessageMode');
export const useCreateChatLink = () => useWrite('createChatLink');
export const useRevokeChatLink = () => useWrite('revokeChatLink');

/** The message that this person is writing on a job. It outlasts the screen, and leaves once the server has it. */
export function useMessageDraft(jobId: string) {
  const account = useAccount();
  const { messageDrafts } = account;
  const latest = () => messageDrafts.getState()[jobId] ?? { text: '' };
  const change = (changes: Partial<MessageDraft>) =>
    messageDrafts.setState({ [jobId]: { ...latest(), ...changes } });
  const text = useStore(messageDrafts, (all) => all[jobId]?.text ?? '');
  const hasText = text.trim() !== '';
  useEffect(() => (hasText ? askBeforeUnload() : undefined), [hasText]);

  async function send({ body, channel }: Pick<ClientFrame, 'body' | 'channel'>) {
    // The same text keeps its id, so sending it again after a lost answer makes one message.
    const { tried } = latest();
    const id = tried?.body === body ? tried.id : randomUUID();
    change({ tried: { id, body } });
    await sendOverSocket(account, { type: 'message.send', id, jobId, body, channel });
    change({ text: latest().text.replace(text, ''), tried: undefined });
  }

  return { text, write: (typed: string) => change({ text: typed }), send };
}

export const useTemplates = () => useWholeList('listTemplates', {});
export const useCreateTemplate = () => useWrite('createTemplate');
export const useUpdateTemplate = () => useWrite('updateTemplate');
export const useDeleteTemplate = () => useWrite('deleteTemplate');
