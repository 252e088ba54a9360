import type { Chore } from '../background/task';

/** Far longer than the silence after which an upload is ended, so no living upload is this idle. */
const ABANDONED_AFTER_MS = 30 * 60_000;

export const mediaChores: Chore[] = [
  {
    name: 'sweep_uploads',
    schedule: '*/15 * * * *',
    run: ({ files }) => files.sweep(new Date(Date.now() - ABANDONED_AFTER_MS)),
  },
];
