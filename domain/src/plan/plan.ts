import type { Assignment, Job, JobDay } from '../api/records/job';

export type PlanJob = Pick<Job, 'id' | 'number' | 'status' | 'closedAt'>;
export type DayHours = Pick<JobDay, 'date' | 'startTime' | 'endTime' | 'start' | 'end'>;
export type PlanDay = DayHours & Pick<JobDay, 'id' | 'overnightOnTruck'> & { endSetByHand?: boolean };
export type PlanAssignment = Omit<Assignment, 'truckName' | 'userNames' | 'updatedAt'>;

/** A job's days and who works them. A whole `Job` is one, and so are the server's rows. */
export interface Plan {
  days: PlanDay[];
  assignments: PlanAssignment[];
}

export function inOrder<Day extends Pick<PlanDay, 'id' | 'start' | 'end'>>(days: readonly Day[]): Day[] {
  const rank = ({ start, end, id }: Day) => start + end + id;
  return [...days].sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}

/** The latest day that starts before this one. */
export function dayBefore<Day extends PlanDay>(
  days: readonly Day[],
  day: Pick<PlanDay, 'id' | 'start'>,
): Day | undefined {
  return inOrder(days.filter(({ id, start }) => id !== day.id && start < day.start)).at(-1);
}

/** The earliest day that starts after this one. */
export function dayAfter<Day extends PlanDay>(
  days: readonly Day[],
  day: Pick<PlanDay, 'id' | 'start'>,
): Day | undefined {
  return inOrder(days).find(({ id, start }) => id !== day.id && start > day.start);
}

/** A job with an arrival window always has a day, and a completed job's days are the record of who worked. */
export function canLoseDay({
  status,
  arrivalStart,
  days,
}: Pick<Job, 'status' | 'arrivalStart'> & Pick<Plan, 'days'>): boolean {
  return status !== 'completed' && (!arrivalStart || days.length > 1);
}

export function crewsOf<Crew extends PlanAssignment>(plan: { assignments: Crew[] }, dayId: string): Crew[] {
  return plan.assignments.filter(({ jobDayId }) => jobDayId === dayId);
}
