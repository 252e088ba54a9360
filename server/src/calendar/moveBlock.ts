import type { BlockMove } from '@walkboard/domain/api/calendar';
import type { Forcing } from '@walkboard/domain/api/plan';
import { mayChangeDate } from '@walkboard/domain/calendar/blockMove';
import { arrivalDrift, shiftPlan } from '@walkboard/domain/plan/moves';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { isClosed } from '@walkboard/domain/status';
import { daysBetween, type PlainDate } from '@walkboard/domain/time';
import { editTime } from '../db/records';
import { forbidden, Refusal } from '../http/refusal';
import { changePlan } from '../plan/changePlan';
import { addCrew, checkedCrew } from '../plan/crewEdits';
import { moveArrival } from '../plan/dayEdits';
import { jobClosed } from '../plan/refusals';
import { partOf, replacing, type StoredPlan } from '../plan/storedPlan';
import type { Acting } from '../scope';

const crewChanged = () =>
  new Refusal(409, 'stale_write', {
    en: 'Someone has just changed this crew. Check it and try again.',
    es: 'Alguien acaba de cambiar este equipo. Revísalo e inténtalo de nuevo.',
  });

function withDate({ actor, company }: Acting, plan: StoredPlan, dayId: string, date?: PlainDate): StoredPlan {
  const day = partOf(plan.days, dayId);
  if (!date || date === day.date) return plan;
  if (!mayChangeDate(actor, { isOnlyDay: plan.days.length === 1 })) throw forbidden();
  const part = { days: [{ ...day, updatedAt: editTime(day, undefined) }], assignments: crewsOf(plan, dayId) };
  const moved = shiftPlan(part, daysBetween(day.date, date), company.timezone);
  return {
    days: moved.days.reduce(replacing, plan.days),
    assignments: moved.assignments.reduce(replacing, plan.assignments),
  };
}

function withCrew(acting: Acting, plan: StoredPlan, dayId: string, move: BlockMove): StoredPlan {
  const { assignmentId, truckId, userId, inPlaceOfUserId } = move;
  const joining = userId ? [userId] : [];
  if (!assignmentId)
    return truckId || userId
      ? addCrew(acting, plan, partOf(plan.days, dayId), { truckId, userIds: joining })
      : plan;

  const stored = partOf(crewsOf(plan, dayId), assignmentId);
  if (inPlaceOfUserId && !stored.userIds.includes(inPlaceOfUserId)) throw crewChanged();
  const userIds = [...stored.userIds.filter((id) => id !== inPlaceOfUserId), ...joining];
  const crew = { ...checkedCrew(stored, { truckId, userIds }), updatedAt: editTime(stored, undefined) };
  return { ...plan, assignments: replacing(plan.assignments, crew) };
}

/** The date and the crew change together, so only the place where the block lands is checked. */
export async function moveBlock(acting: Acting, dayId: string, move: BlockMove & Forcing): Promise<void> {
  const { job, before, after } = await changePlan(acting, ['job_days', dayId], move, (plan, { status }) => {
    if (isClosed(status)) throw jobClosed();
    return withCrew(acting, withDate(acting, plan, dayId, move.date), dayId, move);
  });
  await moveArrival(acting, job, arrivalDrift(job, before, after, acting.company.timezone));
}
