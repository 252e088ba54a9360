import type { Job } from './api/records/job';
import type { Words } from './language';
import type { JobStatus } from './status';
import { addMinutes, minutesBetween, toWallClock } from './time';

export type ArrivalWindow = Pick<Job, 'arrivalStart' | 'arrivalEnd'>;

export const NO_WINDOW: ArrivalWindow = { arrivalStart: null, arrivalEnd: null };

/** The customer has said yes: the job needs an arrival window, and they are a lead no longer. */
export const WON_STATUSES: readonly JobStatus[] = ['booked', 'in_progress', 'completed'];

export const WINDOW_NEEDED: Words = {
  en: 'A booked move needs an arrival window',
  es: 'Una mudanza reservada necesita un horario de llegada',
};

export const ENDS_TOO_EARLY: Words = {
  en: 'The window ends before it starts',
  es: 'El horario termina antes de empezar',
};

/** The window after an edit that may name only one of its ends. An end that no longer fits follows the start. */
export function windowAfter(
  stored: ArrivalWindow,
  edit: Partial<ArrivalWindow>,
  zone: string,
): ArrivalWindow {
  const { arrivalStart = stored.arrivalStart, arrivalEnd } = edit;
  if (!arrivalStart) return { arrivalStart, arrivalEnd: arrivalEnd ?? null };
  if (arrivalEnd !== undefined || !stored.arrivalStart || !stored.arrivalEnd)
    return { arrivalStart, arrivalEnd: arrivalEnd ?? arrivalStart };

  const isSameDate = toWallClock(arrivalStart, zone).date === toWallClock(stored.arrivalStart, zone).date;
  if (isSameDate && arrivalStart <= stored.arrivalEnd) return { arrivalStart, arrivalEnd: stored.arrivalEnd };
  const length = minutesBetween(stored.arrivalStart, stored.arrivalEnd);
  return { arrivalStart, arrivalEnd: addMinutes(arrivalStart, length) };
}

/** What is wrong with this window for a job of this status, by field. */
export function windowProblem(
  status: JobStatus,
  { arrivalStart, arrivalEnd }: ArrivalWindow,
): Record<string, Words> | null {
  if (arrivalStart) {
    return arrivalEnd && arrivalEnd < arrivalStart ? { arrivalEnd: ENDS_TOO_EARLY } : null;
  }
  if (WON_STATUSES.includes(status)) return { arrivalStart: WINDOW_NEEDED };
  return arrivalEnd
    ? { arrivalStart: { en: 'The window needs a start', es: 'El horario necesita un inicio' } }
    : null;
}
