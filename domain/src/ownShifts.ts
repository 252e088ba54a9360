import type { Assignment, Job } from './api/records/job';
import { isOverBefore } from './jobOnDate';
import { datesSpan, toWallClock, addDays, type PlainDate } from './time';

interface OwnShift {
  job: Job;
  assignment: Assignment;
  /** The date that it is listed under. Null for work that is still running from an earlier one. */
  date: PlainDate | null;
}

/**
 * What My Jobs lists on `today`, in order. The jobs may have been fetched on an earlier day, on a device with
 * no signal. `clockJobId` is the job on which the person's clock is running.
 */
export function ownShifts(
  { jobs, clockJobId }: { jobs: Job[]; clockJobId?: string | null },
  userId: string,
  today: PlainDate,
  zone: string,
): OwnShift[] {
  const yesterday = datesSpan(addDays(today, -1), 1, zone);

  function shiftsOn(job: Job): OwnShift[] {
    const own = job.assignments.filter(({ userIds }) => userIds.includes(userId));
    const coming = own
      .filter(({ start }) => start >= yesterday.end)
      .map((assignment) => ({ job, assignment, date: toWallClock(assignment.start, zone).date }))
      .filter(({ date }) => !isOverBefore(job, date, zone));
    const earlier = own.filter(({ start }) => start < yesterday.end).at(-1);
    if (!earlier || job.status === 'completed') return coming;

    const awaitsCloseOut =
      job.status === 'in_progress' &&
      earlier.end > yesterday.start &&
      job.days.every(({ date }) => date < today);
    const clockRuns = job.id === clockJobId && coming[0]?.date !== today;
    const stillRuns = earlier.end > yesterday.end || awaitsCloseOut || clockRuns;
    return stillRuns ? [{ job, assignment: earlier, date: null }, ...coming] : coming;
  }

  // Within a date, finished work makes way for the next move.
  const rankOf = ({ date, job, assignment }: OwnShift) =>
    [date ?? '0', Number(job.status === 'completed'), assignment.start].join();
  return jobs.flatMap(shiftsOn).sort((a, b) => rankOf(a).localeCompare(rankOf(b)));
}
