import { z } from 'zod';
import { field, pageable, pageOf } from './fields';
import { message, messageFields } from './messages';
import { defineRoutes } from './route';

const chatMessage = message.pick({ id: true, direction: true, body: true, createdAt: true });
export type ChatMessage = z.output<typeof chatMessage>;

export const CHAT_READS_PER_MINUTE = 240;

const fromGateway = { secret: z.string().optional() };

/** How customers reach us: through their private chat page, and through the SMS gateway. */
export const customerSideRoutes = defineRoutes({
  getChatPage: {
    method: 'GET',
    path: '/chat/:token',
    summary: "The customer's chat page",
    access: 'public',
    perMinute: CHAT_READS_PER_MINUTE,
    reply: 'text/html; charset=utf-8',
  },
  listChatMessages: {
    method: 'GET',
    path: '/chat/:token/messages',
    summary: 'The conversation as the customer sees it, newest first',
    access: 'public',
    perMinute: CHAT_READS_PER_MINUTE,
    query: z.object(pageable),
    reply: pageOf(chatMessage),
  },
  sendChatMessage: {
    method: 'POST',
    path: '/chat/:token/messages',
    summary: 'A message from the customer',
    access: 'public',
    perMinute: 30,
    body: messageFields,
    reply: chatMessage,
    status: 201,
  },
  takeSmsReceipt: {
    method: 'GET',
    path: '/sms/receipt',
    summary: "The gateway's report on a text. It needs the shared secret.",
    access: 'public',
    query: z.object({
      ...fromGateway,
      id: field.id,
      round: z.coerce.number<number>().int().min(0).max(1_000_000),
      status: z.enum(['1', '2', '4', '8', '16']),
    }),
    reply: 'text/plain',
  },
  takeIncomingSms: {
    method: 'GET',
    path: '/sms/incoming',
    summary: 'A text that the gateway received. It needs the shared secret.',
    access: 'public',
    query: z.object({
      ...fromGateway,
      from: field.text(40),
      to: field.text(40),
      text: z
        .string()
        .default('')
        .transform((text) => text.replaceAll('\0', '')),
      id: field.text(100).optional(),
    }),
    reply: 'text/plain',
  },
});
