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
const CREW = ['crew.id', 'crew.truckId', 'crew.jobId', 'crew.jobDayId'] as const;

const during = (from: string, to: string, { start, end }: Span) =>
  sql<SqlBool>`tstzrange(${sql.ref(from)}, ${sql.ref(to)}) && tstzrange(${start}, ${end})`;

const holdsAnyOf = ({ everyone, userIds, truckIds }: Args) =>
  sql<SqlBool>`(${everyone}::boolean or "userIds" || "truckId" && (select ${userIds}::uuid[] || ${truckIds}::uuid[]))`;

/** The joins are lateral, with an offset that keeps them so: rows are then looked up by index, however many. */
const crewsWhere = (db: Db, column: 'jobId' | 'jobDayId', equals: string) =>
  db
    .selectFrom('assignments')
    .selectAll()
    .where(column, '=', sql.ref<string>(equals))
    .offset(sql.lit(0))
    .as('crew');

const assigned = (db: Db, args: Args) =>
  db
    .selectFrom('assignments as crew')
    .select([kind('assignment'), ...CREW, 'userIds', 'start', 'end', noReason, noSince])
    .where(during('start', 'end', args))
    .where(holdsAnyOf(args))
    .$castTo<BusyRow>();

const loadedOvernight = (db: Db, args: Args) =>
  db
    .selectFrom('job_days')
    .crossJoinLateral(crewsWhere(db, 'jobDayId', 'job_days.id'))
    .select([
      kind('overnight'),
      ...CREW,
      'userIds',
      'job_days.end as start',
      'holdUntil as end',
      noReason,
      noSince,
    ])
    .where('holdUntil', 'is not', null)
    .where(during('job_days.end', 'holdUntil', args))
    .$castTo<BusyRow>();

const clockedIn = (db: Db, { withClocks }: Args) =>
  db
    .selectFrom('time_entries')
    .crossJoinLateral(crewsWhere(db, 'jobId', 'time_entries.jobId'))
    .select([kind('clock'), ...CREW, sql`array["userId"]`.as('userIds'), 'crew.start', 'crew.end'])
    .select([noReason, 'time_entries.start as since'])
    .where(sql<SqlBool>`${withClocks}::boolean and "userId" = any("userIds")`)
    .where('time_entries.end', 'is', null)
    .$castTo<BusyRow>();

const absent = (db: Db, args: Args) =>
  db
    .selectFrom('absences')
    .select([kind('absence'), 'id', 'truckId', sql`null`.as('jobId'), sql`null`.as('jobDayId')])
    .select([sql`array_remove(array["userId"], null)`.as('userIds'), 'start', 'end', 'reason', noSince])
    .where(during('start', 'end', args))
    .$castTo<BusyRow>();

const readRows = compiledOnce((db, args: Args) => {
  const busy = assigned(db, args).unionAll([
    loadedOvernight(db, args),
    clockedIn(db, args),
    absent(db, args),
  ]);
  const job = db
    .selectFrom('jobs')
    .select(['number', 'status', 'closedAt'])
    .where('id', '=', sql.ref<string>('busy.jobId'))
    .offset(sql.lit(0));
  return (
    db
      .selectFrom(busy.as('busy'))
      .leftJoinLateral(job.as('job'), (join) => join.onTrue())
      .selectAll()
      // Callers sort the spans, which is far quicker when they are nearly in order.
      .orderBy('start')
      .$castTo<BusyRow>()
  );
});

const jobOf = ({ jobId, number, status, closedAt }: BusyRow) => ({ id: jobId, number, status, closedAt });

function runningClocks(rows: BusyRow[]): RunningClock[] {
  const clocks = new Map<string, RunningClock>();
  for (const row of rows) {
    const [userId] = row.userIds;
    if (row.kind !== 'clock' || row.closedAt || !userId) continue;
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
