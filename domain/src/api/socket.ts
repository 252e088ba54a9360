import type { Topic } from './topics';

/** Carries ids only: whoever hears it asks again for what they may read. */
export interface ChangeFrame {
  type: 'change';
  topic: Topic;
  jobId?: string;
}

export type ServerFrame = ChangeFrame | { type: 'heartbeat' };

/** The server sends a frame at least this often, so silence tells the app that the line is dead. */
export const HEARTBEAT_MS = 25_000;

/** The close code for a sign-in that has ended, or a company that is inactive. */
export const CLOSED_ACCESS_ENDED = 4401;
