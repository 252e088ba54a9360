import { nowInstant } from '@walkboard/domain/time';
import { sql, type SqlBool } from 'kysely';
import { overlapsSpan } from '../db/expressions';
import { readPage } from '../db/paging';
import type { Scope } from '../scope';

/** The assignments of open jobs that hold this person or truck and have not ended, soonest first. */
export function upcomingWork({ db }: Scope, holderId: string, { cursor }: { cursor?: string }) {
  const work = db
    .selectFrom('assignments')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .innerJoin('customers', 'customers.id', 'customerId')
    .select(['assignments.id', 'jobId', 'number as jobNumber', 'name as customerName', 'start', 'end'])
    .where(overlapsSpan('assignments', { start: nowInstant(), end: 'infinity' }))
    .where(sql<SqlBool>`${holderId} = any("userIds" || "truckId")`)
    .where('closedAt', 'is', null);
  return readPage(work, { cursor, by: ['start', 'assignments.id'] });
}
