import type { Scope } from '../scope';

/** Call once a job's `closedAt` is stored: an entry with no Stop ends when its job is closed out or cancelled. */
// TO BUILD
export async function endOpenEntries(_scope: Scope, _jobId: string): Promise<void> {}
