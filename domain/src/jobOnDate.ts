import type { Job } from './api/records/job';
import { laterOf, toWallClock, type PlainDate } from './time';

/** The part of a job that falls on one date, or null if none does. */
export function jobOnDate(job: Job, date: PlainDate, zone: string) {
  const days = job.days.filter((day) => day.date === date);
  const [first] = days;
  if (!first) return null;

  const { arrivalStart, arrivalEnd } = job;
  const dates = [...new Set(job.days.map((day) => day.date))];
  const crews = job.assignments.filter(({ jobDayId }) => days.some(({ id }) => id === jobDayId));
  return {
    days,
    /** The arrival window on the date that has it, and the planned hours on the others. */
    window:
      arrivalStart && toWallClock(arrivalStart, zone).date === date
        ? { start: arrivalStart, end: arrivalEnd }
        : { start: first.start, end: days.map(({ end }) => end).reduce(laterOf) },
    /** A crew that works several of the date's stages is here once. */
    crews: [...new Map(crews.map((crew) => [[crew.truckId, ...crew.userIds].sort().join(), crew])).values()],
    dateNumber: dates.indexOf(date) + 1,
    dateCount: dates.length,
  };
}

/** The date that a list shows for a job: its next, or once it is over its last. */
export function nearestDate({ days }: Job, today: PlainDate): PlainDate | undefined {
  return (days.find(({ date }) => date >= today) ?? days.at(-1))?.date;
}

/** A move that is closed out early gives up its later dates. */
export function isOverBefore({ closedAt }: Pick<Job, 'closedAt'>, date: PlainDate, zone: string): boolean {
  return !!closedAt && toWallClock(closedAt, zone).date < date;
}

/** The moves that take place on a date, in order of time. */
export function movesOn(jobs: Job[], date: PlainDate, zone: string): Job[] {
  return jobs
    .flatMap((job) => {
      const isOn = job.status !== 'cancelled' && !isOverBefore(job, date, zone);
      const start = isOn && jobOnDate(job, date, zone)?.window.start;
      return start ? { job, start: Date.parse(start) } : [];
    })
    .sort((a, b) => a.start - b.start || a.job.number - b.job.number)
    .map(({ job }) => job);
}
