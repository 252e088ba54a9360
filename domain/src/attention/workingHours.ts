import type { BusySpan } from '../api/plan';
import { groupBy } from '../groupBy';
import { laterOf, minutesBetween, toWallClock } from '../time';

const LEAST_GAP_MINUTES = 30;
const LONGEST_DAY_MINUTES = 14 * 60;
const LEAST_REST_MINUTES = 10 * 60;

export interface HoursAdvisory {
  kind: 'shortRest' | 'longDay' | 'tightGap';
  /** The work to change. */
  span: BusySpan;
  minutes: number;
}

/** Assignments that overlap are a clash instead. */
function tightGaps(work: readonly BusySpan[]): HoursAdvisory[] {
  return work.flatMap((span, index) => {
    const before = work[index - 1];
    if (!before || before.jobId === span.jobId) return [];
    const minutes = minutesBetween(before.end, span.start);
    return minutes >= 0 && minutes < LEAST_GAP_MINUTES ? [{ kind: 'tightGap', span, minutes }] : [];
  });
}

/** A person's day runs from their first start on a date to their last end. It counts if they drive in any of it. */
function driverHours(
  work: readonly BusySpan[],
  drives: (span: BusySpan) => boolean,
  zone: string,
): HoursAdvisory[] {
  if (!work.some(drives)) return [];
  const advisories: HoursAdvisory[] = [];
  let restingSince: string | undefined;
  for (const spans of groupBy(work, ({ start }) => toWallClock(start, zone).date).values()) {
    const first = spans.reduce((a, b) => (b.start < a.start ? b : a));
    const last = spans.reduce((a, b) => (b.end > a.end ? b : a));
    const rest = restingSince ? minutesBetween(restingSince, first.start) : Infinity;
    const length = minutesBetween(first.start, last.end);
    restingSince = laterOf(last.end, restingSince ?? last.end);
    if (!spans.some(drives)) continue;
    if (rest >= 0 && rest < LEAST_REST_MINUTES)
      advisories.push({ kind: 'shortRest', span: first, minutes: rest });
    if (length > LONGEST_DAY_MINUTES) advisories.push({ kind: 'longDay', span: last, minutes: length });
  }
  return advisories;
}

/** What is too tight or too long among the assignments that keep one person or one truck `busy`. */
export function hoursAdvisories(
  busy: readonly BusySpan[],
  drives: (span: BusySpan) => boolean,
  zone: string,
): HoursAdvisory[] {
  const work = busy.filter(({ kind }) => kind === 'assignment').sort((a, b) => (a.start < b.start ? -1 : 1));
  return [...driverHours(work, drives, zone), ...tightGaps(work)];
}
