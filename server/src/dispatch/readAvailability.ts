import type { Availability } from '@walkboard/domain/api/dispatch';
import { groupBy } from '@walkboard/domain/groupBy';
import { holderOf } from '@walkboard/domain/plan/clashes';
import { datesSpan, startOfWeek, toWallClock, type PlainDate, type Span } from '@walkboard/domain/time';
import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import { overlapsSpan } from '../db/expressions';
import { readBusySpans } from '../plan/busySpans';
import type { Scope } from '../scope';

const readPeople = compiledOnce((db) =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'role', 'canDrive', sql<boolean>`'jobs.run' = any(permissions)`.as('canLead')])
    .where('active', 'is', true)
    .orderBy('name')
    .orderBy('id'),
);

const readTrucks = compiledOnce((db) =>
  db
    .selectFrom('trucks')
    .select(['id', 'name', 'capacityCuFt'])
    .where('active', 'is', true)
    .orderBy('name')
    .orderBy('id'),
);

/** Summed by the database, which sends a row for each person and not one for each of the week's assignments. */
const readMinutes = compiledOnce((db, week: Span) => {
  // A subquery looks each job up by its id, where a join might read all of the company's jobs.
  const releasedAt = db
    .selectFrom('jobs')
    .select(sql`case when status = 'cancelled' then start else "closedAt" end`.as('at'))
    .where('jobs.id', '=', sql.ref<string>('assignments.jobId'));
  const worked = sql`least("end", ${releasedAt}, ${week.end}) - greatest(start, ${week.start})`;
  const crews = db
    .selectFrom('assignments')
    .select(['userIds', sql`date_part('epoch', ${worked})`.as('seconds')])
    .where(overlapsSpan('assignments', week))
    // With an offset, the time is worked out once for a crew, and not for each of its people.
    .offset(sql.lit(0));
  const shifts = db
    .selectFrom(crews.as('crews'))
    .select([sql<string>`unnest("userIds")`.as('userId'), 'seconds']);
  return db
    .selectFrom(shifts.as('shifts'))
    .select(['userId', sql<number>`(sum(greatest(seconds, 0)) / 60)::int`.as('minutes')])
    .groupBy('userId');
});

export async function readAvailability(
  scope: Scope,
  span: Span & { week?: PlainDate },
): Promise<Availability> {
  const { timezone } = scope.company;
  const week = datesSpan(startOfWeek(span.week ?? toWallClock(span.start, timezone).date), 7, timezone);
  const [worked, spans, people, trucks] = await Promise.all([
    readMinutes(scope, week),
    readBusySpans(scope, span),
    readPeople(scope, {}),
    readTrucks(scope, {}),
  ]);
  const minutes = new Map(worked.map((row) => [row.userId, row.minutes]));
  const busy = groupBy(
    spans.sort((a, b) => (a.start < b.start ? -1 : 1)),
    holderOf,
  );
  // V8 is several times slower to add a field after a spread than before it.
  return {
    people: people.map((person) => ({
      weekMinutes: minutes.get(person.id) ?? 0,
      busy: busy.get(person.id) ?? [],
      ...person,
    })),
    trucks: trucks.map((truck) => ({ busy: busy.get(truck.id) ?? [], ...truck })),
  };
}
