import type { ClientFrame } from '@walkboard/domain/api/socket';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { sendOverSocket } from '@/api/sendOverSocket';
import { showFailure } from '@/components/Toast';
import { isBlankMessage, type MessageDraft } from '@/offline/messageDrafts';
import { useAccount, useCan } from '../useAccount';
import { usePages, useReply, useWholeList, useWrite } from './core';
import type { NumberedJob } from './media';

export const useMessages = (id: string) => usePages('listMessages', { params: { id } });
export const useThread = (id: string) => useReply('getThread', { params: { id } });
export const useUnreadReplies = () =>
  useWholeList('listUnreadReplies', {}, { enabled: useCan('messages') }).data ?? [];
export const useMarkRepliesRead = () => useWrite('markRepliesRead');
export const useRetryMessage = () => useWrite('retryMessage');
export const useSetMessageMode = () => useWrite('setMessageMode');
export const useCreateChatLink = () => useWrite('createChatLink');
export const useRevokeChatLink = () => useWrite('revokeChatLink');

/** The message that this person is writing on a job. It outlasts a restart, and leaves once the server has it. */
export function useMessageDraft({ id: jobId, number }: NumberedJob) {
  const account = useAccount();
  const { messageDrafts, now } = account;
  const blank: MessageDraft = { job: { id: jobId, number }, text: '', changedAt: now() };
  const latest = () => messageDrafts.state.getState()[jobId] ?? blank;
  const change = (changes: Partial<MessageDraft>) =>
    messageDrafts.save({ ...latest(), ...changes, changedAt: now() }).catch(showFailure);
  const { text, changedAt } = useStore(messageDrafts.state, (all) => all[jobId]) ?? blank;

  async function send({ body, channel }: Pick<ClientFrame, 'body' | 'channel'>) {
    // The same text keeps its id, so sending it again after a lost answer makes one message.
    const { tried } = latest();
    const id = tried?.body === body ? tried.id : randomUUID();
    await change({ tried: { id, body } });
    await sendOverSocket(account, { type: 'message.send', id, jobId, body, channel });
    await change({ text: latest().text.replace(text, ''), tried: undefined });
  }

  return { text, changedAt, write: (typed: string) => void change({ text: typed }), send };
}

/** This person's half-written messages on all jobs. */
export function useMessageDrafts(): MessageDraft[] {
  return useStore(
    useAccount().messageDrafts.state,
    useShallow((all) => Object.values(all).filter((draft) => !isBlankMessage(draft))),
  );
}

export const useTemplates = () => useWholeList('listTemplates', {});
export const useCreateTemplate = () => useWrite('createTemplate');
export const useUpdateTemplate = () => useWrite('updateTemplate');
export const useDeleteTemplate = () => useWrite('deleteTemplate');
