import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { compiledOnce } from '../db/compiledOnce';
import { isAnyOf } from '../db/expressions';
import type { Row } from '../db/tables';
import { notFound } from '../http/refusal';
import type { Scope } from '../scope';
import type { HolderIds } from './busySpans';
import type { CrewRow } from './storedPlan';

/** A job, or one of its days or assignments. */
export type PlanPart = [table: 'jobs' | 'job_days' | 'assignments', id: string];

const jobLockBy = (table: PlanPart[0]) =>
  compiledOnce((db, { id }: { id: string }) =>
    db
      .selectFrom('jobs')
      .selectAll()
      .where('id', '=', (eb) =>
        table === 'jobs' ? eb.val(id) : eb.selectFrom(table).select('jobId').where('id', '=', id),
      )
      .forNoKeyUpdate(),
  );

const JOB_LOCKS = {
  jobs: jobLockBy('jobs'),
  job_days: jobLockBy('job_days'),
  assignments: jobLockBy('assignments'),
};

export async function lockJobOf(scope: Scope, [table, id]: PlanPart): Promise<Row<'jobs'>> {
  const [job] = await JOB_LOCKS[table](scope, { id });
  if (!job) throw notFound();
  return job;
}

export interface Holders {
  people: Pick<Row<'users'>, 'id' | 'name' | 'active' | 'permissions' | 'canDrive'>[];
  trucks: Pick<Row<'trucks'>, 'id' | 'name' | 'active'>[];
}

const lockRows = compiledOnce((db, { userIds, truckIds }: HolderIds) =>
  db.selectNoFrom((eb) => [
    jsonArrayFrom(
      eb
        .selectFrom('users')
        .select(['id', 'name', 'active', 'permissions', 'canDrive'])
        .where(isAnyOf('id', userIds))
        .orderBy('id')
        .forNoKeyUpdate(),
    ).as('people'),
    jsonArrayFrom(
      eb
        .selectFrom('trucks')
        .select(['id', 'name', 'active'])
        .where(isAnyOf('id', truckIds))
        .orderBy('id')
        .forNoKeyUpdate(),
    ).as('trucks'),
  ]),
);

/** Locks people and then trucks, each by id, so that no two changes wait for each other. 404 if one is not the company's. */
export async function lockHolders(scope: Scope, crews: CrewRow[]): Promise<Holders> {
  const userIds = [...new Set(crews.flatMap((crew) => crew.userIds))];
  const truckIds = [...new Set(crews.flatMap((crew) => crew.truckId ?? []))];
  if (userIds.length + truckIds.length === 0) return { people: [], trucks: [] };
  const [holders] = await lockRows(scope, { userIds, truckIds });
  if (holders?.people.length !== userIds.length || holders.trucks.length !== truckIds.length)
    throw notFound();
  return holders;
}
