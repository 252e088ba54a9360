import { z } from 'zod';
import { CHANNELS, LONGEST_MESSAGE, MESSAGE_STATUSES, SMS_FAILURES } from '../messages';
import { creatable, field, out, pageable, pageOf } from './fields';
import { MESSAGE_MODES } from './records/job';
import { defineRoutes } from './route';

export const message = z.object({
  id: out.id,
  jobId: out.id,
  customerId: out.id,
  direction: z.enum(['in', 'out']),
  channel: z.enum(CHANNELS),
  body: z.string(),
  status: z.enum(MESSAGE_STATUSES),
  failure: z.enum(SMS_FAILURES).nullable(),
  /** Null for the customer. */
  senderName: z.string().nullable(),
  createdAt: out.instant,
});
export type Message = z.output<typeof message>;

export const messageFields = z.object({ ...creatable, body: field.text(LONGEST_MESSAGE) });

const thread = z.object({
  /** Why an SMS would fail now, if it would. */
  smsObstacle: z.enum(SMS_FAILURES).nullable(),
  /** The customer's private link, once one has been made. */
  link: z.object({ url: z.string(), openedAt: out.instant.nullable() }).nullable(),
});

export const messageRoutes = defineRoutes({
  listMessages: {
    method: 'GET',
    path: '/jobs/:id/messages',
    summary: "A job's conversation, newest first. Messages are sent over the socket.",
    access: 'messages',
    query: z.object(pageable),
    reply: pageOf(message),
    reads: ['messages'],
  },
  retryMessage: {
    method: 'POST',
    path: '/messages/:id/retry',
    summary: 'Send a failed SMS again',
    access: 'messages',
    reply: message,
  },
  markRepliesRead: {
    method: 'POST',
    path: '/jobs/:id/messages/read',
    summary: "Mark the customer's replies as read, for the whole office",
    access: 'messages',
    body: z.object({ upTo: field.instant }),
    reply: out.done,
  },
  listUnreadReplies: {
    method: 'GET',
    path: '/messages/unread',
    summary: 'The jobs with unread replies, by their id, newest job first',
    access: 'messages',
    query: z.object(pageable),
    reply: pageOf(z.object({ id: out.id, number: z.number(), customerName: z.string(), count: z.number() })),
    reads: ['messages'],
  },
  getThread: {
    method: 'GET',
    path: '/jobs/:id/thread',
    summary: 'How the customer can be reached',
    access: 'messages',
    reply: thread,
    reads: ['messages', 'customers', 'me'],
  },
  setMessageMode: {
    method: 'PUT',
    path: '/jobs/:id/message-mode',
    summary: 'Switch between SMS plus chat, and chat only',
    access: 'messages',
    body: z.object({ messageMode: z.enum(MESSAGE_MODES) }),
    reply: out.done,
  },
  createChatLink: {
    method: 'POST',
    path: '/jobs/:id/chat-link',
    summary: "Get the customer's private link, making it if need be, and with `email` mail it to them",
    access: 'messages',
    body: z.object({ email: z.boolean().optional() }),
    reply: z.object({ url: z.string() }),
  },
  revokeChatLink: {
    method: 'DELETE',
    path: '/jobs/:id/chat-link',
    summary: "Make the customer's link stop working",
    access: 'messages',
    reply: out.done,
  },
});
