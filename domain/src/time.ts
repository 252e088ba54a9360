import { tzOffset } from '@date-fns/tz';
import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

/** UTC, as `toISOString` writes it. All instants have this one form, so they compare and sort as text. */
export type Instant = string;
/** `YYYY-MM-DD` */
export type PlainDate = string;
/** `HH:mm` */
export type WallTime = string;

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export function instantOf(value: number | string | Date): Instant {
  return new Date(value).toISOString();
}

export function nowInstant(): Instant {
  return instantOf(Date.now());
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return instantOf(Date.parse(instant) + Math.round(minutes * MINUTE_MS));
}

export function minutesBetween(start: Instant, end: Instant): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

export function earlierOf(a: Instant, b: Instant): Instant {
  return a < b ? a : b;
}

export function laterOf(a: Instant, b: Instant): Instant {
  return a > b ? a : b;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** Plain dates are reckoned in UTC, where every day has 24 hours. */
const plainDateOf = (value: number | Date): PlainDate => instantOf(value).slice(0, 10);

export function addDays(date: PlainDate, days: number): PlainDate {
  return plainDateOf(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Weeks start on Monday. */
export function startOfWeek(date: PlainDate): PlainDate {
  return plainDateOf(startOfISOWeek(date, { in: utc }));
}

const lookUpOffset = (zone: string, at: number) => tzOffset(zone, new Date(at)) * MINUTE_MS;

/** On phones Intl is plain JavaScript and a look-up is slow, while a week's calendar needs hundreds. */
const midnightOffsets = new Map<string, number>();
const MOST_KEPT_OFFSETS = 10_000;

function midnightOffset(zone: string, utcDay: number): number {
  if (midnightOffsets.size > MOST_KEPT_OFFSETS) midnightOffsets.clear();
  const key = `${zone} ${utcDay}`;
  const offset = midnightOffsets.get(key) ?? lookUpOffset(zone, utcDay * DAY_MS);
  midnightOffsets.set(key, offset);
  return offset;
}

function offsetMs(zone: string, at: number): number {
  const utcDay = Math.floor(at / DAY_MS);
  const offset = midnightOffset(zone, utcDay);
  return offset === midnightOffset(zone, utcDay + 1) ? offset : lookUpOffset(zone, at);
}

/** What a calendar and a clock in `zone` show at this instant. */
export function toWallClock(instant: Instant, zone: string): { date: PlainDate; time: WallTime } {
  const at = Date.parse(instant);
  const shown = instantOf(at + offsetMs(zone, at));
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/**
 * A time that the clocks show twice means the first; one that they skip moves on by the skipped hour.
 * Built on offsets alone, so the answer does not depend on the zone of the device.
 */
export function fromWallClock(date: PlainDate, time: WallTime, zone: string): Instant {
  const shown = Date.parse(`${date}T${time}Z`);
  const before = shown - offsetMs(zone, shown - DAY_MS);
  const after = shown - offsetMs(zone, shown + DAY_MS);
  if (before === after) return instantOf(before);
  return instantOf([before, after].find((at) => at + offsetMs(zone, at) === shown) ?? before);
}

/** An end at or before the start means the next morning. */
export function hoursSpan(date: PlainDate, startTime: WallTime, endTime: WallTime, zone: string): Span {
  return {
    start: fromWallClock(date, startTime, zone),
    end: fromWallClock(endTime > startTime ? date : addDays(date, 1), endTime, zone),
  };
}

/** From midnight on `date`, for `days` whole dates. */
export function datesSpan(date: PlainDate, days: number, zone: string): Span {
  return {
    start: fromWallClock(date, '00:00', zone),
    end: fromWallClock(addDays(date, days), '00:00', zone),
  };
}

/** The first date of the month that lies `months` after this date's. */
export function monthFrom(date: PlainDate, months: number): PlainDate {
  return plainDateOf(addMonths(startOfMonth(date, { in: utc }), months));
}

export function monthSpan(date: PlainDate, zone: string): Span {
  const first = startOfMonth(date, { in: utc });
  return datesSpan(plainDateOf(first), getDaysInMonth(first), zone);
}
