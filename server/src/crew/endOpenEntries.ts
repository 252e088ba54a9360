import { announce } from '../live/events';
import type { Scope } from '../scope';

/** Call once a job's `closedAt` is stored: an entry with no Stop ends when its job is closed out or cancelled. */
export async function endOpenEntries(scope: Scope, jobId: string): Promise<void> {
  const { db } = scope;
  // Their taps on other jobs can rewrite entries of this one, so those wait until the closing is visible.
  await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', (eb) => eb.selectFrom('time_entries').select('userId').where('jobId', '=', jobId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const ended = await db
    .updateTable('time_entries')
    .from('jobs')
    .set((eb) => ({ end: eb.fn('greatest', ['time_entries.start', 'jobs.closedAt']) }))
    .where('jobs.id', '=', jobId)
    .where('time_entries.jobId', '=', jobId)
    .where('time_entries.end', 'is', null)
    .returning('time_entries.userId')
    .execute();
  if (ended.length > 0)
    await announce(scope, 'clock', { jobId, alsoUserIds: ended.map(({ userId }) => userId) });
}
