import { z } from 'zod';
import { CHANNELS } from '../messages';
import { field } from './fields';
import { messageFields, type Message } from './messages';
import type { Topic } from './topics';

/** Carries ids only: whoever hears it asks again for what they may read. */
export interface ChangeFrame {
  type: 'change';
  topic: Topic;
  jobId?: string;
}

export type ServerFrame =
  | ChangeFrame
  | { type: 'heartbeat' }
  | { type: 'message.new'; message: Message }
  | ({ type: 'message.status' } & Pick<Message, 'id' | 'status' | 'failure'>)
  | { type: 'error'; id?: string; code: string; message: string };

/** It is answered by `message.new`, or by `error` with the same id. */
export const clientFrame = messageFields.extend({
  type: z.literal('message.send'),
  jobId: field.id,
  channel: z.enum(CHANNELS).optional(),
});
export type ClientFrame = z.output<typeof clientFrame>;

/** The server sends a frame at least this often, so silence tells the app that the line is dead. */
export const HEARTBEAT_MS = 25_000;

/** The close code for a sign-in that has ended, a company that is inactive, or a chat link that was revoked. */
export const CLOSED_ACCESS_ENDED = 4401;
