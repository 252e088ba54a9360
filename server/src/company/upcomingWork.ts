import { readPage } from '../db/paging';
import { openAssignmentsOf } from '../plan/releaseHolder';
import type { Scope } from '../scope';

/** The assignments that deactivating this person or truck would take them off, soonest first. */
export function upcomingWork(scope: Scope, holderId: string, { cursor }: { cursor?: string }) {
  const work = openAssignmentsOf(scope, holderId)
    .innerJoin('customers', 'customers.id', 'customerId')
    .select(['assignments.id', 'jobId', 'number as jobNumber', 'name as customerName', 'start', 'end']);
  return readPage(work, { cursor, by: ['start', 'assignments.id'] });
}
