import { addDays, fromWallClock, type Instant } from '../time';
import { dayAfter, type PlanDay } from './plan';

const MORNING = '08:00';

/** Until when a day's trucks stay loaded: the start of the job's next stage, or else the next morning. */
export function holdUntil(day: PlanDay, days: readonly PlanDay[], zone: string): Instant | null {
  if (!day.overnightOnTruck) return null;
  const next = dayAfter(days, day);
  if (next) return next.start > day.end ? next.start : null;
  const morning = fromWallClock(addDays(day.date, 1), MORNING, zone);
  return morning > day.end ? morning : fromWallClock(addDays(day.date, 2), MORNING, zone);
}
