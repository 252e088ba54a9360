import { field, orBlank } from '@walkboard/domain/api/fields';
import { problem } from '@walkboard/domain/api/problems';
import {
  ENDS_TOO_EARLY,
  NO_WINDOW,
  WINDOW_NEEDED,
  WON_STATUSES,
  type ArrivalWindow,
} from '@walkboard/domain/arrival';
import type { Words } from '@walkboard/domain/language';
import { JOB_STATUSES } from '@walkboard/domain/status';
import { hoursSpan, minutesBetween, toWallClock } from '@walkboard/domain/time';
import { z } from 'zod';

/** 23:00 to 01:00 runs past midnight. 14:00 to 10:00 is an end that someone forgot to change. */
const LONGEST_OVERNIGHT_MINUTES = 12 * 60;

const typedArrival = z.object({
  status: z.enum(JOB_STATUSES),
  date: orBlank(field.date),
  from: orBlank(field.time),
  to: orBlank(field.time),
});
export type ArrivalValues = z.output<typeof typedArrival>;

function problemOf({ status, date, from, to }: ArrivalValues): [Words, keyof ArrivalValues] | null {
  if (!date && (from ?? to)) return [{ en: 'Enter the date', es: 'Indica la fecha' }, 'date'];
  if (!date) return WON_STATUSES.includes(status) ? [WINDOW_NEEDED, 'date'] : null;
  if (!from) return [{ en: 'Enter a time, even a rough one', es: 'Indica una hora aproximada' }, 'from'];
  if (!to || to >= from) return null;
  const { start, end } = hoursSpan('2000-01-01', from, to, 'UTC');
  return minutesBetween(start, end) > LONGEST_OVERNIGHT_MINUTES ? [ENDS_TOO_EARLY, 'to'] : null;
}

/** The window as it is typed: a date and two times on the company's clock. */
export const arrivalSchema = typedArrival.superRefine((values, context) => {
  const found = problemOf(values);
  if (found) context.addIssue({ code: 'custom', ...problem(...found) });
});

export function arrivalValuesOf({ arrivalStart, arrivalEnd }: ArrivalWindow, zone: string) {
  if (!arrivalStart) return { date: '', from: '', to: '' };
  const { date, time } = toWallClock(arrivalStart, zone);
  return {
    date,
    from: time,
    to: arrivalEnd && arrivalEnd !== arrivalStart ? toWallClock(arrivalEnd, zone).time : '',
  };
}

export function windowOf({ date, from, to }: ArrivalValues, zone: string): ArrivalWindow {
  if (!date || !from) return NO_WINDOW;
  const { start, end } = hoursSpan(date, from, to || from, zone);
  return { arrivalStart: start, arrivalEnd: to && to !== from ? end : start };
}
