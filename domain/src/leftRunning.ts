import type { Entry } from './clock';
import {
  addDays,
  fromWallClock,
  laterOf,
  minutesBetween,
  toWallClock,
  type Instant,
  type Span,
  type WallTime,
} from './time';

/** By this hour a late move has ended, and the morning's have not begun. */
const DEAD_OF_NIGHT = '04:00';
const LONGEST_ENTRY_MINUTES = 16 * 60;

/**
 * Whether someone plainly forgot Stop: the open entry is longer than any shift, or has run through a night
 * in which its job had no `planned` work. A break books no time, so forgetting one does no harm.
 */
export function isLeftRunning(
  { kind, start }: Pick<Entry, 'kind' | 'start'>,
  planned: readonly Span[],
  now: Instant,
  zone: string,
): boolean {
  if (kind === 'break') return false;
  const night = fromWallClock(addDays(toWallClock(start, zone).date, 1), DEAD_OF_NIGHT, zone);
  const isNightShift = planned.some((span) => span.start < night && night <= span.end);
  return minutesBetween(start, now) > LONGEST_ENTRY_MINUTES || (night <= now && !isNightShift);
}

/** When an entry ends at this time of day. A time before its start means the next morning. */
export function endAtTime(start: Instant, time: WallTime, zone: string): Instant {
  const began = toWallClock(start, zone);
  return laterOf(start, fromWallClock(addDays(began.date, time < began.time ? 1 : 0), time, zone));
}
