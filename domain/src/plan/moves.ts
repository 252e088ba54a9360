import type { NewStart } from '../api/plan';
import type { Job } from '../api/records/job';
import {
  addDays,
  addMinutes,
  daysBetween,
  fromWallClock,
  hoursSpan,
  minutesBetween,
  toWallClock,
  type Instant,
  type PlainDate,
  type Span,
} from '../time';
import { inOrder, type DayHours, type Plan } from './plan';

const USUAL_START = '08:00';
const USUAL_HOURS = 4;
const MINUTES_IN_A_DAY = 24 * 60;

type TypedHours = Pick<DayHours, 'date' | 'startTime' | 'endTime'>;
type Arrival = Pick<Job, 'arrivalStart' | 'arrivalEnd'>;
type Timing = Pick<Job, 'arrivalStart' | 'estHours'>;

function hoursOf({ start, end }: Span, zone: string): DayHours {
  const { date, time } = toWallClock(start, zone);
  return { date, startTime: time, endTime: toWallClock(end, zone).time, start, end };
}

/** From `start` for the estimated hours: four if there are none, and 24 at most. */
export function estimatedDay(start: Instant, estHours: number | null, zone: string): DayHours {
  const minutes = Math.round((estHours ?? 0) * 60) || USUAL_HOURS * 60;
  return hoursOf({ start, end: addMinutes(start, Math.min(minutes, MINUTES_IN_A_DAY)) }, zone);
}

export function newDayHours(typed: Partial<TypedHours> & { date: PlainDate }, zone: string): DayHours {
  const { date, startTime = USUAL_START, endTime } = typed;
  return endTime
    ? hoursOf(hoursSpan(date, startTime, endTime, zone), zone)
    : estimatedDay(fromWallClock(date, startTime, zone), null, zone);
}

/** A time that reads as before keeps its instant, which matters in the hour that the clocks show twice. */
export function editedHours(day: DayHours, typed: Partial<TypedHours>, zone: string): DayHours {
  const { date = day.date, startTime = day.startTime, endTime = day.endTime } = typed;
  const was = hoursSpan(day.date, day.startTime, day.endTime, zone);
  const { start, end } = hoursSpan(date, startTime, endTime, zone);
  return hoursOf(
    { start: start === was.start ? day.start : start, end: end === was.end ? day.end : end },
    zone,
  );
}

function followDay(crew: Span, from: Span, to: Span): Span {
  const shift = minutesBetween(from.start, to.start);
  const start = addMinutes(crew.start, shift);
  const end = crew.end === from.end ? to.end : addMinutes(crew.end, shift);
  // A late crew whose day now ends before it would start gets the whole day.
  return { start: start < end ? start : to.start, end };
}

/** Gives a day new hours. Its assignments shift with its start, and those that ended with it still do. */
export function moveDay<P extends Plan>(plan: P, dayId: string, hours: DayHours): P {
  const from = plan.days.find(({ id }) => id === dayId);
  if (!from) return plan;
  return {
    ...plan,
    days: plan.days.map((day) => (day === from ? { ...day, ...hours } : day)),
    assignments: plan.assignments.map((crew) =>
      crew.jobDayId === dayId ? { ...crew, ...followDay(crew, from, hours) } : crew,
    ),
  };
}

function datesLater(at: Instant, dates: number, zone: string): Instant {
  if (dates === 0) return at;
  const { date, time } = toWallClock(at, zone);
  const seconds = at.slice(16);
  return fromWallClock(addDays(date, dates), time, zone).slice(0, 16) + seconds;
}

function spanDatesLater(span: Span, dates: number, zone: string): Span {
  const [start, end] = [datesLater(span.start, dates, zone), datesLater(span.end, dates, zone)];
  // A start in the hour that the clocks skip can pass its end. Then the length is kept.
  return { start, end: end > start ? end : addMinutes(start, minutesBetween(span.start, span.end)) };
}

function minutesLater({ start, end }: Span, minutes: number): Span {
  return { start: addMinutes(start, minutes), end: addMinutes(end, minutes) };
}

/** Shifts every day and assignment by whole dates, keeping wall-clock times. */
export function shiftPlan<P extends Plan>(plan: P, dates: number, zone: string): P {
  return {
    ...plan,
    days: plan.days.map((day) => ({ ...day, ...hoursOf(spanDatesLater(day, dates, zone), zone) })),
    assignments: plan.assignments.map((crew) => ({ ...crew, ...spanDatesLater(crew, dates, zone) })),
  };
}

export function shiftArrival({ arrivalStart, arrivalEnd }: Arrival, dates: number, zone: string): Arrival {
  if (!arrivalStart) return { arrivalStart, arrivalEnd };
  const { start, end } = spanDatesLater(
    { start: arrivalStart, end: arrivalEnd ?? arrivalStart },
    dates,
    zone,
  );
  return { arrivalStart: start, arrivalEnd: arrivalEnd && end };
}

/** By how many dates a plan shifts if its first day is to be on `date`. */
function datesToShift({ days }: Pick<Plan, 'days'>, date: PlainDate): number {
  return daysBetween(inOrder(days)[0]?.date ?? date, date);
}

/** The first day, unless the arrival window is on another date, as it is after a day of packing. */
export function arrivalDay({ days, arrivalStart }: Pick<Plan, 'days'> & Arrival, zone: string) {
  const [first] = inOrder(days);
  return !arrivalStart || toWallClock(arrivalStart, zone).date === first?.date ? first : undefined;
}

/** The plan and the arrival window of a job that starts at another date or hour. A new hour moves only the first day. */
export function reschedule<P extends Plan>(plan: P, window: Arrival, { date, time }: NewStart, zone: string) {
  const dates = datesToShift(plan, date);
  const shifted = { plan: shiftPlan(plan, dates, zone), arrival: shiftArrival(window, dates, zone) };
  const [first] = inOrder(shifted.plan.days);
  if (!first) return shifted;
  const { arrivalStart, arrivalEnd } = shifted.arrival;
  const from = arrivalStart ?? first.start;
  const shown = toWallClock(from, zone);
  if (!time || time === shown.time) return shifted;

  const minutes = minutesBetween(from, fromWallClock(shown.date, time, zone));
  return {
    plan: moveDay(shifted.plan, first.id, hoursOf(minutesLater(first, minutes), zone)),
    arrival: {
      arrivalStart: arrivalStart && addMinutes(arrivalStart, minutes),
      arrivalEnd: arrivalEnd && addMinutes(arrivalEnd, minutes),
    },
  };
}

/**
 * By how many dates the arrival window shifts so that it stays on a planned date. It goes along with the last
 * day to leave its date, or to the first day if that one is removed.
 */
export function arrivalDrift({ arrivalStart }: Arrival, before: Plan, after: Plan, zone: string): number {
  if (!arrivalStart) return 0;
  const { date } = toWallClock(arrivalStart, zone);
  if (after.days.some((day) => day.date === date)) return 0;
  const left = before.days.find((day) => day.date === date);
  const landing = left && (after.days.find(({ id }) => id === left.id) ?? inOrder(after.days)[0]);
  return daysBetween(date, landing?.date ?? date);
}

function followArrival<P extends Plan>(plan: P, was: Instant | null, arrival: Instant, zone: string): P {
  const [first] = inOrder(plan.days);
  const { date } = toWallClock(arrival, zone);
  const fitsPlanMadeByHand = !was && plan.days.some((day) => day.date === date && day.endSetByHand);
  if (!first || was === arrival || fitsPlanMadeByHand) return plan;

  const from = was ?? first.start;
  const dates = daysBetween(toWallClock(from, zone).date, date);
  const minutes = minutesBetween(datesLater(from, dates, zone), arrival);
  const hours = hoursOf(minutesLater(spanDatesLater(first, dates, zone), minutes), zone);
  return moveDay(shiftPlan(plan, dates, zone), first.id, hours);
}

/** The plan after its job's arrival or estimated hours changed. */
export function followTiming<P extends Plan>(plan: P, before: Timing, after: Timing, zone: string): P {
  const moved = after.arrivalStart
    ? followArrival(plan, before.arrivalStart, after.arrivalStart, zone)
    : plan;
  const [only, ...others] = moved.days;
  if (!only || others.length > 0 || only.endSetByHand || before.estHours === after.estHours) return moved;
  return moveDay(moved, only.id, estimatedDay(only.start, after.estHours, zone));
}
