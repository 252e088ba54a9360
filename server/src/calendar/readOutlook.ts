import type { Outlook } from '@walkboard/domain/attention/outlook';
import { isOverBefore } from '@walkboard/domain/jobOnDate';
import { addDays, datesSpan, type PlainDate, type Span } from '@walkboard/domain/time';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { compiledOnce } from '../db/compiledOnce';
import { iso, overlapsSpan } from '../db/expressions';
import { readBusySpans } from '../plan/busySpans';
import type { Scope } from '../scope';

const readDays = compiledOnce((db, args: Span & Record<'eve' | 'lastDate', PlainDate>) => {
  // A day lasts at most 24 hours, but its crews and its night on the truck can reach much further.
  const isDated = sql<boolean>`date between ${args.eve} and ${args.lastDate} and "end" > ${args.start}`;
  const dated = db.selectFrom('job_days').select('id').where(isDated);
  const worked = db
    .selectFrom('assignments')
    .select('jobDayId as id')
    .where(overlapsSpan('assignments', args));
  const loaded = db
    .selectFrom('job_days')
    .select('id')
    .where('holdUntil', 'is not', null)
    .where(sql<boolean>`tstzrange("end", "holdUntil") && tstzrange(${args.start}, ${args.end})`);

  return db
    .selectFrom('job_days as day')
    .innerJoin('jobs', 'jobs.id', 'day.jobId')
    .select([
      'day.id',
      'day.jobId',
      'date',
      'stage',
      'day.start',
      'day.end',
      'arrivalStart',
      'arrivalEnd',
      'number as jobNumber',
      'status',
      'closedAt',
      'moversCount',
      'volumeCuFt',
    ])
    .select((eb) => [
      eb
        .selectFrom('customers')
        .select('name')
        .whereRef('id', '=', 'customerId')
        .$asScalar()
        .$notNull()
        .as('customerName'),
      eb(
        eb
          .selectFrom('job_days')
          .select(eb.fn.countAll<number>().as('days'))
          .whereRef('jobId', '=', 'jobs.id'),
        '=',
        1,
      )
        .$castTo<boolean>()
        .as('isOnlyDay'),
      jsonArrayFrom(
        eb
          .selectFrom('assignments as crew')
          .select(['crew.id', 'truckId', 'userIds', 'leadId', 'driverId'])
          .select((of) => [iso(of.ref('crew.start')).as('start'), iso(of.ref('crew.end')).as('end')])
          .whereRef('jobDayId', '=', 'day.id'),
      ).as('assignments'),
    ])
    .where(sql<boolean>`(${isDated} or day.id = any(array${worked.unionAll(loaded).except(dated)}))`)
    .where('status', '<>', 'cancelled')
    .orderBy('day.start')
    .orderBy('number');
});

const readTrucks = compiledOnce((db) =>
  db.selectFrom('trucks').select(['id', 'name', 'capacityCuFt', 'active']).orderBy('name'),
);
const readPeople = compiledOnce((db) =>
  db.selectFrom('users').select(['id', 'name', 'role', 'active']).orderBy('name'),
);

/** The company's plan over `dates` dates. */
export async function readOutlook(scope: Scope, from: PlainDate, dates: number): Promise<Outlook> {
  const zone = scope.company.timezone;
  const span = datesSpan(from, dates, zone);
  const [planned, busy, trucks, people] = await Promise.all([
    readDays(scope, { ...span, eve: addDays(from, -1), lastDate: addDays(from, dates - 1) }),
    readBusySpans(scope, span),
    readTrucks(scope, {}),
    readPeople(scope, {}),
  ]);
  // Comparing instants first spares nearly every day the costly change of zone.
  const days = planned.filter(
    (day) => !day.closedAt || day.start <= day.closedAt || !isOverBefore(day, day.date, zone),
  );
  return { days, busy, trucks, people };
}
