import { randomUUID } from 'node:crypto';
import { BURST_MINUTES, newsOf, type Shift } from '@walkboard/domain/notices';
import { addMinutes, nowInstant, toWallClock } from '@walkboard/domain/time';
import { enqueue } from '../background/task';
import { isAnyOf } from '../db/expressions';
import type { Row } from '../db/tables';
import { todayOf, type Acting } from '../scope';
import { sendNotices } from './tasks';

function shiftsByPerson(assignments: Row<'assignments'>[], zone: string): Map<string, Shift[]> {
  const shifts = new Map<string, Shift[]>();
  const inOrder = [...assignments].sort((a, b) => a.start.localeCompare(b.start));
  for (const { start, end, truckId, userIds } of inOrder) {
    const dates = { date: toWallClock(start, zone).date, lastDate: toWallClock(end, zone).date };
    for (const userId of userIds)
      shifts.set(userId, [...(shifts.get(userId) ?? []), { start, end, truckId, ...dates }]);
  }
  return shifts;
}

/** These people know how the job stands, so they are sent nothing more of it and owe no answer. */
export async function settleNotices({ db }: Acting, jobId: string, userIds: string[]): Promise<void> {
  await db
    .updateTable('crew_changes')
    .set({ answeredAt: nowInstant(), awaitsSending: false })
    .where('jobId', '=', jobId)
    .where('answeredAt', 'is', null)
    .where(isAnyOf('userId', userIds))
    .execute();
}

/**
 * Tells crews how a change to a job's plan touched them. A cancelled job has no assignments `after`.
 * Open apps learn of it from the plan's own change event.
 */
export async function noteCrewChanges(
  acting: Acting,
  job: Pick<Row<'jobs'>, 'id'>,
  plan: Record<'before' | 'after', Row<'assignments'>[]>,
): Promise<void> {
  const { db, company, actor } = acting;
  const [today, changedAt] = [todayOf(acting), nowInstant()];
  const before = shiftsByPerson(plan.before, company.timezone);
  const after = shiftsByPerson(plan.after, company.timezone);

  const changes = [...new Set([...before.keys(), ...after.keys()])].flatMap((userId) => {
    const sides = { before: before.get(userId) ?? [], after: after.get(userId) ?? [] };
    const news = newsOf(sides, today);
    if (!news) return [];
    return {
      id: randomUUID(),
      companyId: company.id,
      jobId: job.id,
      userId,
      before: JSON.stringify(sides.before),
      after: JSON.stringify(sides.after),
      lastDate: news.lastDate,
      changedAt,
      awaitsSending: news.isUrgent && userId !== actor.id,
    };
  });
  if (changes.length === 0) return;
  await db.insertInto('crew_changes').values(changes).execute();
  if (changes.some(({ userId }) => userId === actor.id)) await settleNotices(acting, job.id, [actor.id]);

  const userIds = changes.filter(({ awaitsSending }) => awaitsSending).map(({ userId }) => userId);
  if (userIds.length > 0)
    await enqueue(
      acting,
      sendNotices,
      { userIds, changedAt },
      { runAt: addMinutes(changedAt, BURST_MINUTES) },
    );
}

/** A completed job awaits no answer from its crews, and those of its later dates are told that they are off. */
export async function noteCloseOut(
  acting: Acting,
  job: Pick<Row<'jobs'>, 'id'>,
  crews: Row<'assignments'>[],
): Promise<void> {
  const userIds = crews.flatMap((crew) => crew.userIds);
  await settleNotices(acting, job.id, userIds);
  const today = todayOf(acting);
  const worked = crews.filter(({ start }) => toWallClock(start, acting.company.timezone).date <= today);
  await noteCrewChanges(acting, job, { before: crews, after: worked });
}
