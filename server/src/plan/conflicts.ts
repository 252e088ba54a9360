import type { BusySpan, Conflict } from '@walkboard/domain/api/plan';
import type { Assignment } from '@walkboard/domain/api/records/job';
import { spansOfPlan } from '@walkboard/domain/plan/busy';
import { conflictsOf, holderOf, isHeld, isPlanned } from '@walkboard/domain/plan/clashes';
import type { Plan, PlanJob } from '@walkboard/domain/plan/plan';
import type { Scope } from '../scope';
import { readBusyAround } from './busyAround';

type NamedPlan = Pick<Plan, 'days'> & { assignments: Assignment[] };

function nameOf(span: BusySpan, { assignments }: NamedPlan): string {
  const names = assignments.map(({ truckId, truckName, userIds, userNames }) =>
    truckId === span.truckId ? truckName : userNames[userIds.indexOf(holderOf(span))],
  );
  return names.find(Boolean) ?? '';
}

/** What stands in the way of the time that `after` holds and `before` did not. It writes nothing. */
export async function findConflicts(
  scope: Scope,
  job: PlanJob,
  before: Plan,
  after: NamedPlan,
): Promise<Conflict[]> {
  const held = spansOfPlan(job, before, scope.company.timezone);
  const planned = spansOfPlan(job, after, scope.company.timezone);
  const gained = planned.filter((span) => !isHeld(span, held));
  if (gained.length === 0) return [];

  const stored = await readBusyAround(scope, gained);
  const outsidePlan = stored.filter((span) => span.jobId !== job.id || !isPlanned(span));
  return conflictsOf(gained, [...outsidePlan, ...planned], held)
    .map((span) => ({ ...span, name: nameOf(span, after) }))
    .sort((a, b) => a.start.localeCompare(b.start) || a.name.localeCompare(b.name));
}
