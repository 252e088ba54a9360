import type { JobDay } from '../api/records/job';
import {
  addDays,
  addMinutes,
  fromWallClock,
  toWallClock,
  type Instant,
  type PlainDate,
  type Span,
  type WallTime,
} from '../time';

/** How long before its day a crew may start on the date before. */
const YARD_MINUTES = 180;

/** As `fromWallClock`, but `kept` stays if it reads the same: on the night the clocks go back, two instants do. */
export function instantAt(date: PlainDate, time: WallTime, zone: string, kept?: Instant): Instant {
  const shown = kept && toWallClock(kept, zone);
  return kept && shown && shown.date === date && shown.time === time ? kept : fromWallClock(date, time, zone);
}

/** A crew's hours from two clock times. They start on the day's date, unless the day runs near or past midnight. */
export function crewHours(
  day: Pick<JobDay, 'date' | 'start' | 'end'>,
  crew: Span,
  { startTime, endTime }: Pick<JobDay, 'startTime' | 'endTime'>,
  zone: string,
): Span {
  const startsWithDay = (date: PlainDate) => {
    const start = fromWallClock(date, startTime, zone);
    return start >= addMinutes(day.start, -YARD_MINUTES) && start < day.end;
  };
  const date = [0, 1, -1].map((offset) => addDays(day.date, offset)).find(startsWithDay) ?? day.date;
  return {
    start: instantAt(date, startTime, zone, crew.start),
    end: instantAt(endTime > startTime ? date : addDays(date, 1), endTime, zone, crew.end),
  };
}
