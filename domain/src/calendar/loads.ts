import type { CalendarDay, Week } from '../api/calendar';
import { needsTruck } from '../dispatch/staffing';
import { isOfficeRole } from '../permissions';
import { holderOf } from '../plan/clashes';
import { addMinutes, laterOf, overlaps, type Instant, type Span } from '../time';
import type { Column } from './columns';

export interface Load {
  needed: number;
  onHand: number;
}

type Need = Span & { count: number; holderId?: string };
type Away = Span & { holderId: string };

/** Whether the company has promised this day's work, and not yet finished it. */
export function awaitsWork({ status }: Pick<CalendarDay, 'status'>): boolean {
  return status === 'booked' || status === 'in_progress';
}

const covers = ({ start, end }: Span, moment: Instant) => start <= moment && moment < end;

/** Counted at the date's tightest moment, so a truck that does two moves in turn is needed once. */
function tightestLoad(
  column: Column,
  needs: Need[],
  onHandAt: (moment: Instant) => number,
  away: Away[],
): Load {
  const dayNeeds = needs.filter((need) => overlaps(need, column));
  const [tightest] = [...dayNeeds, ...away.filter((span) => overlaps(span, column))]
    .map(({ start }) => laterOf(start, column.start))
    .map((moment) => ({
      needed: dayNeeds.reduce((sum, need) => sum + (covers(need, moment) ? need.count : 0), 0),
      onHand: onHandAt(moment),
    }))
    .filter(({ needed }) => needed > 0)
    .sort((a, b) => a.onHand - a.needed - (b.onHand - b.needed) || b.needed - a.needed);
  return tightest ?? { needed: 0, onHand: onHandAt(addMinutes(column.start, 12 * 60)) };
}

function truckNeeds(day: CalendarDay, largestCuFt: number): Need[] {
  const assigned = day.assignments.flatMap(({ truckId, start, end }) =>
    truckId ? [{ start, end, count: 1, holderId: truckId }] : [],
  );
  if (assigned.length > 0 || !awaitsWork(day) || !needsTruck(day)) return assigned;
  const count = largestCuFt > 0 && day.volumeCuFt ? Math.ceil(day.volumeCuFt / largestCuFt) : 1;
  return [{ start: day.start, end: day.end, count }];
}

function moverNeeds(day: CalendarDay): Need[] {
  const assigned = day.assignments.map(({ userIds, start, end }) => ({ start, end, count: userIds.length }));
  const missing = (day.moversCount ?? 0) - new Set(day.assignments.flatMap(({ userIds }) => userIds)).size;
  return missing > 0 && awaitsWork(day)
    ? [...assigned, { start: day.start, end: day.end, count: missing }]
    : assigned;
}

const holdersAt = (spans: (Need | Away)[], moment: Instant) =>
  new Set(spans.filter((span) => covers(span, moment)).map(({ holderId }) => holderId));

/** For each date, the trucks and movers that its work needs against those on hand. */
export function weekLoads(week: Week, columns: readonly Column[]) {
  const spansOf = (kind: 'absence' | 'overnight') =>
    week.spans.filter((span) => span.kind === kind).map((span) => ({ ...span, holderId: holderOf(span) }));
  const [absences, nights] = [spansOf('absence'), spansOf('overnight')];
  const fleet = week.trucks.filter(({ active }) => active);
  const largestCuFt = Math.max(0, ...fleet.map(({ capacityCuFt }) => capacityCuFt ?? 0));
  const forTrucks = week.days.flatMap((day) => truckNeeds(day, largestCuFt));
  const forMovers = week.days.flatMap(moverNeeds);

  function trucksAt(moment: Instant) {
    const absent = holdersAt(absences, moment);
    const [loaded, working] = [holdersAt(nights, moment), holdersAt(forTrucks, moment)];
    // A loaded truck that is at work is already counted as needed.
    return fleet.filter(({ id }) => !absent.has(id) && (working.has(id) || !loaded.has(id))).length;
  }

  return columns.map((column) => {
    const crews = week.days
      .flatMap(({ assignments }) => assignments)
      .filter((crew) => overlaps(crew, column));
    const working = new Set(crews.flatMap(({ userIds }) => userIds));
    const movers = week.people.filter(
      ({ id, role, active }) => active && (!isOfficeRole(role) || working.has(id)),
    );
    function moversAt(moment: Instant) {
      const absent = holdersAt(absences, moment);
      return movers.filter(({ id }) => !absent.has(id)).length;
    }
    return {
      date: column.date,
      trucks: tightestLoad(column, forTrucks, trucksAt, [...absences, ...nights]),
      movers: tightestLoad(column, forMovers, moversAt, absences),
    };
  });
}
