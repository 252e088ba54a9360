import type { Job } from '@walkboard/domain/api/records/job';
import { jobAsSeenBy } from '@walkboard/domain/jobView';
import { can } from '@walkboard/domain/permissions';
import { sql, type ExpressionBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { compiledOnce } from '../db/compiledOnce';
import type { Db } from '../db/connection';
import { iso } from '../db/expressions';
import type { Tables } from '../db/tables';
import { notFound } from '../http/refusal';
import type { Acting } from '../scope';

type OfJob = ExpressionBuilder<Tables, 'jobs'>;

const customerOf = (job: OfJob) =>
  job
    .selectFrom('customers')
    .select(['customers.id', 'name', 'phone', 'email'])
    .whereRef('customers.id', '=', 'jobs.customerId');

const addressesOf = (job: OfJob) =>
  job
    .selectFrom('addresses')
    .select(['addresses.id', 'jobId', 'kind', 'line', 'lat', 'lng', 'floor', 'access', 'accessNote'])
    .whereRef('jobId', '=', 'jobs.id')
    .orderBy('position');

const daysOf = (job: OfJob) =>
  job
    .selectFrom('job_days')
    .select([
      'job_days.id',
      'jobId',
      'date',
      'stage',
      'startTime',
      'endTime',
      'addressId',
      'overnightOnTruck',
      'priceCents',
    ])
    .select((eb) => [
      iso(eb.ref('start')).as('start'),
      iso(eb.ref('end')).as('end'),
      iso(eb.ref('job_days.updatedAt')).as('updatedAt'),
    ])
    .whereRef('jobId', '=', 'jobs.id')
    .orderBy('job_days.start');

const assignmentsOf = (job: OfJob) =>
  job
    .selectFrom('assignments')
    .select(['assignments.id', 'jobDayId', 'truckId', 'userIds', 'leadId', 'driverId'])
    .select((eb) => {
      const nameOfMember = eb
        .selectFrom('users')
        .select('name')
        .where('users.id', '=', sql.ref<string>('member'));
      return [
        iso(eb.ref('start')).as('start'),
        iso(eb.ref('end')).as('end'),
        iso(eb.ref('assignments.updatedAt')).as('updatedAt'),
        eb.selectFrom('trucks').select('name').whereRef('trucks.id', '=', 'truckId').as('truckName'),
        sql<string[]>`array(select ${nameOfMember} from unnest("userIds") as member)`.as('userNames'),
      ];
    })
    .whereRef('jobId', '=', 'jobs.id')
    .orderBy('assignments.start')
    .orderBy('assignments.createdAt');

/** Whole jobs, in one query. Each row must go through `jobAsSeenBy` before it leaves the server. */
export function selectJobs(db: Db) {
  return db
    .selectFrom('jobs')
    .select([
      'jobs.id',
      'jobs.companyId',
      'jobs.number',
      'jobs.customerId',
      'jobs.status',
      'jobs.moveSize',
      'jobs.volumeCuFt',
      'jobs.moversCount',
      'jobs.estHours',
      'jobs.packing',
      'jobs.arrivalStart',
      'jobs.arrivalEnd',
      'jobs.messageMode',
      'jobs.closedAt',
      'jobs.updatedAt',
    ])
    .select((job) => [
      jsonObjectFrom(customerOf(job)).$notNull().as('customer'),
      jsonArrayFrom(addressesOf(job)).as('addresses'),
      jsonArrayFrom(daysOf(job)).as('days'),
      jsonArrayFrom(assignmentsOf(job)).as('assignments'),
    ]);
}

const jobById = compiledOnce((db, { id }: { id: string }) => selectJobs(db).where('jobs.id', '=', id));

/** One whole job as the caller may see it, or 404. */
export async function readJob(acting: Acting, id: string): Promise<Job> {
  const { actor } = acting;
  const [job] = await jobById(acting, { id });
  const isOnCrew = job?.assignments.some(({ userIds }) => userIds.includes(actor.id));
  if (!job || !(isOnCrew || can(actor, 'jobs.viewAll'))) throw notFound();
  return jobAsSeenBy(actor, job);
}
