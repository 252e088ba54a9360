import { nowInstant } from '@walkboard/domain/time';
import { sql, type SqlBool } from 'kysely';
import { overlapsSpan } from '../db/expressions';
import type { Acting, Scope } from '../scope';
import { changePlan } from './changePlan';
import type { CrewRow } from './storedPlan';

/** A person's or truck's assignments that have not ended, on jobs that are not closed. */
export function openAssignmentsOf({ db }: Scope, holderId: string) {
  return db
    .selectFrom('assignments')
    .innerJoin('jobs', 'jobs.id', 'assignments.jobId')
    .where(overlapsSpan('assignments', { start: nowInstant(), end: 'infinity' }))
    .where(sql<SqlBool>`${holderId} = any("userIds" || "truckId")`)
    .where('jobs.closedAt', 'is', null);
}

/**
 * Takes a person or truck off their open assignments, and gives those jobs. Call it after marking them
 * inactive: the lock on their row then keeps a new assignment from slipping in.
 */
export async function releaseHolder(
  acting: Acting,
  holder: { userId: string } | { truckId: string },
): Promise<{ jobId: string; jobNumber: number }[]> {
  const id = 'userId' in holder ? holder.userId : holder.truckId;
  const now = nowInstant();
  const jobs = await openAssignmentsOf(acting, id)
    .select(['jobId', 'number as jobNumber'])
    .distinct()
    .orderBy('number')
    .execute();

  function release(crew: CrewRow): CrewRow[] {
    if (crew.end <= now || ![crew.truckId, ...crew.userIds].includes(id)) return [crew];
    const truckId = crew.truckId === id ? null : crew.truckId;
    const userIds = crew.userIds.filter((userId) => userId !== id);
    return truckId || userIds.length > 0 ? [{ ...crew, truckId, userIds }] : [];
  }

  for (const { jobId } of jobs) {
    await changePlan(acting, ['jobs', jobId], {}, (plan) => ({
      ...plan,
      assignments: plan.assignments.flatMap(release),
    }));
  }
  return jobs;
}
