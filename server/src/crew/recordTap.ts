import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { clockAfter, deriveEntries, positionOf, type Clock, type Tap } from '@walkboard/domain/clock';
import { laterOf, type Instant } from '@walkboard/domain/time';
import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import { isAnyOf } from '../db/expressions';
import { claimedTime, newRecord } from '../db/records';
import type { Row } from '../db/tables';
import { invalid, notFound } from '../http/refusal';
import { announce } from '../live/events';
import type { Acting, Scope } from '../scope';

type Place = Pick<Row<'clock_taps'>, 'userId' | 'position'>;

/** Sorts after the position of every tap. */
const END_OF_TAPS = '~';

const lockJobAndPerson = compiledOnce((db, { jobId, userId }: { jobId: string; userId: string }) =>
  db
    .selectFrom(['jobs', 'users'])
    .select(['jobs.status', 'jobs.closedAt'])
    .where('jobs.id', '=', jobId)
    .where('users.id', '=', userId)
    .forNoKeyUpdate(),
);

/** Holds the job, then the person, as changes to the plan do. A person's taps are recorded one at a time. */
export async function lockClock(scope: Scope, jobId: string, userId: string) {
  const [job] = await lockJobAndPerson(scope, { jobId, userId });
  if (!job) throw notFound();
  return job;
}

/** With the number and closing time of the job on which that tap left the clock running. */
const tapBefore = compiledOnce((db, { userId, position }: Place) =>
  db
    .selectFrom(
      db
        .selectFrom('clock_taps')
        .select(['at', 'clock'])
        .where('userId', '=', userId)
        .where('position', '<', position)
        .orderBy('position', 'desc')
        .limit(sql.lit(1))
        .as('tap'),
    )
    .leftJoin('jobs', (join) => join.on('jobs.id', '=', sql<string>`(tap.clock ->> 'jobId')::uuid`))
    .select(['tap.at', 'tap.clock', 'jobs.number as jobNumber', 'jobs.closedAt']),
);

export async function lastTapOf(scope: Scope, userId: string) {
  return (await tapBefore(scope, { userId, position: END_OF_TAPS }))[0];
}

const tapAfter = compiledOnce((db, { userId, position }: Place) =>
  db
    .selectFrom('clock_taps')
    .selectAll()
    .select((eb) =>
      eb.selectFrom('jobs').select('closedAt').whereRef('jobs.id', '=', 'clock_taps.jobId').as('closedAt'),
    )
    .where('userId', '=', userId)
    .where('position', '>', position)
    .orderBy('position')
    .limit(sql.lit(1)),
);

/**
 * A tap that arrives out of order changes the clock that later taps found. Corrects them one by one, until
 * the clock is what it was without the new tap: the entry that is running then is `settled`, as are all after it.
 */
async function replayLaterTaps(scope: Scope, inserted: Row<'clock_taps'>, before: Clock) {
  const replayed: Awaited<ReturnType<typeof tapAfter>> = [];
  let { clock } = inserted;
  let former = before;
  while (!isDeepStrictEqual(clock, former)) {
    const [next] = await tapAfter(scope, replayed.at(-1) ?? inserted);
    if (!next) return { replayed, settled: null };
    replayed.push(next);
    former = next.clock;
    clock = clockAfter(clock, next);
    await scope.db.updateTable('clock_taps').set({ clock }).where('id', '=', next.id).execute();
  }
  return { replayed, settled: clock };
}

/** Stores a tap and brings the person's entries in line with it. Call `lockClock` first. */
export async function recordTap(acting: Acting, userId: string, tap: Tap, closedAt: Instant | null) {
  const { db, company } = acting;
  const place = { userId, position: positionOf(tap) };
  const [previous] = await tapBefore(acting, place);
  const before = previous?.clock ?? null;
  const row = { ...newRecord(acting, tap.id), ...tap, ...place, clock: clockAfter(before, tap) };
  await db.insertInto('clock_taps').values(row).execute();

  const { replayed, settled } = await replayLaterTaps(acting, row, before);
  const closings = new Map([...replayed, { ...tap, closedAt }].map((each) => [each.jobId, each.closedAt]));
  if (previous?.clock) closings.set(previous.clock.jobId, previous.closedAt);
  const isUnsettled = ({ id }: { id: string }) => id !== settled?.id;

  const outdatedIds = replayed.filter(isUnsettled).map(({ id }) => id);
  if (outdatedIds.length > 0) await db.deleteFrom('time_entries').where(isAnyOf('id', outdatedIds)).execute();

  const entries = deriveEntries([tap, ...replayed], before, closings).filter(isUnsettled);
  if (entries.length > 0) {
    await db
      .insertInto('time_entries')
      .values(entries.map((entry) => ({ ...entry, userId, companyId: company.id })))
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((eb) => ({
          kind: eb.ref('excluded.kind'),
          end: eb.ref('excluded.end'),
          late: eb.ref('excluded.late'),
        })),
      )
      .execute();
  }

  for (const jobId of closings.keys()) await announce(acting, 'clock', { jobId, alsoUserIds: [userId] });
  return row;
}

const BEFORE_START = {
  en: 'The running entry began after this time',
  es: 'El registro en marcha empezó después de esta hora',
};

/** Stops another person's clock, if it is running on this job. */
export async function stopClock(acting: Acting, jobId: string, userId: string, at?: Instant): Promise<void> {
  const { closedAt } = await lockClock(acting, jobId, userId);
  const last = await lastTapOf(acting, userId);
  if (closedAt || last?.clock?.jobId !== jobId) return;
  if (at && at < last.clock.start) throw invalid('at', BEFORE_START);
  const end = laterOf(claimedTime(at), last.at);
  const stop = { id: randomUUID(), jobId, action: 'stop', at: end, late: false } as const;
  await recordTap(acting, userId, stop, closedAt);
}
