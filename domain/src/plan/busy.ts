import type { BusySpan } from '../api/plan';
import { addMinutes, earlierOf, minutesBetween, type Instant, type Span } from '../time';
import { assignmentSpans, spansFor, type HeldCrew } from './clashes';
import { holdUntil } from './holds';
import { crewsOf, inOrder, type Plan, type PlanJob } from './plan';

/** How far ahead someone whose clock runs past their planned end counts as busy. */
export const OVERRUN_MINUTES = 30;

/** A cancelled job holds nobody, and a completed one nobody after its close-out. A night holds only the truck. */
export function plannedSpans(job: PlanJob, crew: HeldCrew, kind: 'assignment' | 'overnight'): BusySpan[] {
  const end = earlierOf(crew.end, job.closedAt ?? crew.end);
  if (job.status === 'cancelled' || end <= crew.start) return [];
  return assignmentSpans(job, { ...crew, end, userIds: kind === 'overnight' ? [] : crew.userIds }, kind);
}

/** Everything that a job's plan holds. */
export function spansOfPlan(job: PlanJob, plan: Plan, zone: string): BusySpan[] {
  return plan.days.flatMap((day) => {
    const until = holdUntil(day, plan.days, zone);
    return crewsOf(plan, day.id).flatMap((crew) => [
      ...plannedSpans(job, crew, 'assignment'),
      ...(until ? plannedSpans(job, { ...crew, start: day.end, end: until }, 'overnight') : []),
    ]);
  });
}

export function absenceSpans(
  absence: Span & Pick<HeldCrew, 'id' | 'userIds' | 'truckId'> & { reason: string | null },
): BusySpan[] {
  const { id, reason, start, end } = absence;
  const noJob = { jobId: null, jobNumber: null, jobDayId: null, assignmentId: null };
  return spansFor(absence, { kind: 'absence', ...noJob, absenceId: id, reason, start, end });
}

/** A person's open time entry, with their assignments on its job. */
export interface RunningClock {
  job: Pick<PlanJob, 'id' | 'number'>;
  userId: string;
  since: Instant;
  crews: HeldCrew[];
}

/** The person and their truck, if the clock has run past their planned end. */
export function overrunSpans({ job, userId, since, crews }: RunningClock, now: Instant): BusySpan[] {
  const [last] = crews.filter(({ start }) => start <= now).sort((a, b) => (a.end > b.end ? -1 : 1));
  if (!last || last.end >= now) return [];
  // Someone who clocks in ahead of the job's next day is early for that one, not late for the last.
  const next = inOrder(crews).find(({ start }) => start > now);
  if (next && minutesBetween(since, next.start) < minutesBetween(last.end, since)) return [];
  const late = { ...last, userIds: [userId], start: last.end, end: addMinutes(now, OVERRUN_MINUTES) };
  return assignmentSpans(job, late, 'overrun');
}
