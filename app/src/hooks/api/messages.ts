import type { ClientFrame } from '@walkboard/domain/api/socket';
import { sendOverSocket } from '@/api/sendOverSocket';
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

export function useSendMessage() {
  const account = useAccount();
  return (message: Required<Omit<ClientFrame, 'type'>>) =>
    sendOverSocket(account, { type: 'message.send', ...message });
}

export const useTemplates = () => useWholeList('listTemplates', {});
export const useCreateTemplate = () => useWrite('createTemplate');
export const useUpdateTemplate = () => useWrite('updateTemplate');
export const useDeleteTemplate = () => useWrite('deleteTemplate');
