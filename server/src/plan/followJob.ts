import type { Forcing } from '@walkboard/domain/api/plan';
import { estimatedDay, followTiming } from '@walkboard/domain/plan/moves';
import type { Row } from '../db/tables';
import { noteCrewChanges } from '../myJobs/noteCrewChanges';
import type { Acting } from '../scope';
import { changePlan } from './changePlan';
import { addDay } from './dayEdits';

/**
 * Makes the plan follow a job whose row was just written, and announces the job. `before` is null for a new
 * one. A cancelled job keeps its assignments, which hold nobody, and its crews are told.
 */
export async function followJob(
  acting: Acting,
  before: Row<'jobs'> | null,
  after: Row<'jobs'>,
  forcing: Forcing = {},
): Promise<void> {
  const zone = acting.company.timezone;
  const change = await changePlan(acting, ['jobs', after.id], forcing, (plan) =>
    after.arrivalStart && plan.days.length === 0
      ? addDay(acting, plan, after.id, estimatedDay(after.arrivalStart, after.estHours, zone))
      : followTiming(plan, before ?? after, after, zone),
  );
  if (after.status === 'cancelled' && before?.status !== 'cancelled')
    await noteCrewChanges(acting, after, { before: change.before.assignments, after: [] });
}
