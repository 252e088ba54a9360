import { randomUUID } from 'node:crypto';
import { DONE } from '@walkboard/domain/api/fields';
import { channelFor } from '@walkboard/domain/messages';
import { found, page, type MemoryHandlers } from './records';

export function receiveFrame({ data, emit }, { id, jobId, body, channel }) {
  const { customerId, messageMode } = found(data.jobs, jobId);
  const sent = { direction: 'out', status: 'sent', failure: null, senderName: 'The office' };
  const message = data.add('messages', {
    id,
    jobId,
    customerId,
    body,
    channel: channelFor(messageMode, channel),
    ...sent,
  });
  emit({ type: 'message.new', message });
  emit({ type: 'change', topic: 'messages', jobId });
}

export const handlers: MemoryHandlers = {
  listMessages: ({ data, params }) =>
    page(data.messages.filter(({ jobId }) => jobId === params.id).reverse()),
  listUnreadReplies: ({ data }) => page(data.unreadReplies),
  markRepliesRead({ data, params }) {
    data.unreadReplies = data.unreadReplies.filter(({ id }) => id !== params.id);
    return DONE;
  },
  getThread: ({ data, params }) => ({
    smsObstacle: null,
    link: found(data.jobs, params.id).chatLink ?? null,
  }),
  createChatLink: ({ data, params }) =>
    (found(data.jobs, params.id).chatLink ??= {
      url: `https://walkboard.test/chat/${randomUUID()}`,
      openedAt: null,
    }),
  revokeChatLink({ data, params }) {
    found(data.jobs, params.id).chatLink = null;
    return DONE;
  },
  retryMessage: ({ data, params }) =>
    Object.assign(found(data.messages, params.id), { status: 'queued', failure: null }),
  setMessageMode({ data, params, body }) {
    Object.assign(found(data.jobs, params.id), body);
    return DONE;
  },
  listTemplates: ({ data }) => page(data.templates),
  createTemplate: ({ data, body }) => data.add('templates', body),
  updateTemplate: ({ data, params, body }) => Object.assign(found(data.templates, params.id), body),
  deleteTemplate({ data, params }) {
    data.templates = data.templates.filter(({ id }) => id !== params.id);
    return DONE;
  },
};
