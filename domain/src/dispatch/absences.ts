import { addDays, toWallClock, type PlainDate, type Span, type WallTime } from '../time';
import { instantAt } from './hours';

/** The reasons that the app offers, the usual one first. The API takes any short text. */
export const ABSENCE_REASONS = { person: ['off', 'sick'], truck: ['shop'] } as const;

export function knownReason(reason: string) {
  return [...ABSENCE_REASONS.person, ...ABSENCE_REASONS.truck].find((known) => known === reason);
}

/** An absence's time as people say it: whole days from the first to the last, or from one hour to another. */
interface AbsenceDays {
  allDay: boolean;
  firstDate: PlainDate;
  /** Null for an absence that is over by the next morning. */
  lastDate: PlainDate | null;
  startTime: WallTime;
  endTime: WallTime;
}

export function daysOfAbsence({ start, end }: Span, zone: string): AbsenceDays {
  const [from, to] = [toWallClock(start, zone), toWallClock(end, zone)];
  const allDay = from.time === '00:00' && to.time === '00:00';
  const last = allDay ? addDays(to.date, -1) : to.date;
  const lastDate = last > from.date ? last : null;
  return { allDay, firstDate: from.date, lastDate, startTime: from.time, endTime: to.time };
}

/** `stored` is the absence that is being edited. */
export function spanOfAbsence(days: AbsenceDays, zone: string, stored?: Span): Span {
  const { allDay, firstDate, lastDate } = days;
  const [startTime, endTime] = allDay ? ['00:00', '00:00'] : [days.startTime, days.endTime];
  const last = lastDate ?? firstDate;
  const passesMidnight = allDay || (last === firstDate && endTime <= startTime);
  return {
    start: instantAt(firstDate, startTime, zone, stored?.start),
    end: instantAt(addDays(last, passesMidnight ? 1 : 0), endTime, zone, stored?.end),
  };
}
