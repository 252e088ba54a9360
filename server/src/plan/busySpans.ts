import type { BusySpan } from '@walkboard/domain/api/plan';
import {
  absenceSpans,
  OVERRUN_MINUTES,
  overrunSpans,
  plannedSpans,
  type RunningClock,
} from '@walkboard/domain/plan/busy';
import { distinctSpans, holderOf, type HeldCrew } from '@walkboard/domain/plan/clashes';
import type { PlanJob } from '@walkboard/domain/plan/plan';
import { addMinutes, nowInstant, overlaps, type Instant, type Span } from '@walkboard/domain/time';
import { sql, type SqlBool } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import type { Db } from '../db/connection';
import { overlapsSpan } from '../db/expressions';
import type { Scope } from '../scope';

export interface HolderIds {
  userIds: readonly string[];
  truckIds: readonly string[];
}

type Args = Span & HolderIds & { everyone: boolean; withClocks: boolean };

/** The one shape of the four parts of the query. An absence has no job, and only a clock has `since`. */
interface BusyRow extends HeldCrew, Omit<PlanJob, 'id'> {
  kind: 'assignment' | 'overnight' | 'absence' | 'clock';
  jobId: string;
  reason: string | null;
  since: Instant;
}

const kind = (name: BusyRow['kind']) => sql.lit(name).as('kind');
const noReason = sql`null::text`.as('reason');
const noSince = sql`null::timestamptz`.as('since');

const crews = (db: Db) =>
  db
    .selectFrom('assignments')
    .innerJoin('jobs', 'jobs.id', 'assignments.jobId')
    .select(['assignments.id', 'truckId', 'assignments.jobId', 'jobDayId', 'number', 'status', 'closedAt']);

const holdsAnyOf = ({ everyone, userIds, truckIds }: Args) =>
  sql<SqlBool>`(${everyone} or "userIds" && ${userIds} or "truckId" = any(${truckIds}))`;

const assigned = (db: Db, args: Args) =>
  crews(db)
    .select([kind('assignment'), 'userIds', 'start', 'end', noReason, noSince])
    .where(overlapsSpan('assignments', args))
    .where(holdsAnyOf(args))
    .$castTo<BusyRow>();

const loadedOvernight = (db: Db, { start, end }: Args) =>
  crews(db)
    .innerJoin('job_days', 'job_days.id', 'jobDayId')
    .select([kind('overnight'), 'userIds', 'job_days.end as start', 'holdUntil as end', noReason, noSince])
    .where('holdUntil', '>', start)
    .where('job_days.end', '<', end)
    .$castTo<BusyRow>();

const clockedIn = (db: Db, { withClocks }: Args) =>
  crews(db)
    .innerJoin('time_entries', 'time_entries.jobId', 'assignments.jobId')
    .select([kind('clock'), sql`array["userId"]`.as('userIds'), 'assignments.start', 'assignments.end'])
    .select([noReason, 'time_entries.start as since'])
    .where(sql<SqlBool>`${withClocks} and "userId" = any("userIds")`)
    .where('time_entries.end', 'is', null)
    .where('closedAt', 'is', null)
    .$castTo<BusyRow>();

const absent = (db: Db, args: Args) =>
  db
    .selectFrom('absences')
    .select(['id', 'truckId'])
    .select(['jobId', 'jobDayId', 'number', 'status', 'closedAt'].map((name) => sql`null`.as(name)))
    .select([kind('absence'), sql`array_remove(array["userId"], null)`.as('userIds')])
    .select(['start', 'end', 'reason', noSince])
    .where(overlapsSpan('absences', args))
    .$castTo<BusyRow>();

const readRows = compiledOnce((db, args: Args) =>
  assigned(db, args)
    .unionAll(loadedOvernight(db, args))
    .unionAll(clockedIn(db, args))
    .unionAll(absent(db, args)),
);

const jobOf = ({ jobId, number, status, closedAt }: BusyRow) => ({ id: jobId, number, status, closedAt });

function runningClocks(rows: BusyRow[]): RunningClock[] {
  const clocks = new Map<string, RunningClock>();
  for (const row of rows) {
    const [userId] = row.userIds;
    if (row.kind !== 'clock' || !userId) continue;
    const crews = [...(clocks.get(userId)?.crews ?? []), row];
    clocks.set(userId, { job: jobOf(row), userId, since: row.since, crews });
  }
  return [...clocks.values()];
}

/** Every busy span that overlaps `span`, whole and in no order, for everyone or `only` for some. One query. */
export async function readBusySpans(scope: Scope, span: Span, only?: HolderIds): Promise<BusySpan[]> {
  const now = nowInstant();
  const { userIds = [], truckIds = [] } = only ?? {};
  const withClocks = span.start < addMinutes(now, OVERRUN_MINUTES);
  const rows = await readRows(scope, { ...span, userIds, truckIds, everyone: !only, withClocks });

  const stored = rows.flatMap((row) => {
    if (row.kind === 'clock') return [];
    return row.kind === 'absence' ? absenceSpans(row) : plannedSpans(jobOf(row), row, row.kind);
  });
  // Several late people on one truck make it late once.
  const overruns = distinctSpans(runningClocks(rows).flatMap((clock) => overrunSpans(clock, now)));
  const wanted = new Set([...userIds, ...truckIds]);
  return [...stored, ...overruns].filter(
    (busy) => overlaps(busy, span) && (!only || wanted.has(holderOf(busy))),
  );
}
