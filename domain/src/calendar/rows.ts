import type { CalendarDay, Week } from '../api/calendar';
import type { BusySpan } from '../api/plan';
import { isOfficeRole } from '../permissions';
import { groupBy } from '../groupBy';
import { holderOf } from '../plan/clashes';
import { overlaps, type PlainDate, type Span } from '../time';
import type { Column } from './columns';
import { awaitsWork } from './loads';

export type RowMode = 'trucks' | 'people';

interface Placed extends Span {
  id: string;
  rowId: string;
  /** Of its cell. What runs past midnight has a block on each date. */
  date: PlainDate;
  clashes: boolean;
}

export interface JobBlock extends Placed {
  day: CalendarDay;
  crew?: CalendarDay['assignments'][number];
}

interface SpanBlock extends Placed {
  span: BusySpan;
}

export type Block = JobBlock | SpanBlock;

export interface CalendarRow {
  id: string;
  kind: 'unassigned' | 'noTruck' | 'truck' | 'person';
  /** Of its truck or person. */
  name?: string;
  capacityCuFt?: number | null;
  role?: Week['people'][number]['role'];
  active: boolean;
  cells: { date: PlainDate; blocks: Block[] }[];
}

const fixedRow = (kind: 'unassigned' | 'noTruck') => ({ id: kind, kind, active: true });

function blocksOfDay(
  day: CalendarDay,
  mode: RowMode,
  clashing: Week['clashing'],
): (Omit<JobBlock, 'date' | 'clashes'> & { clashTimes: Span[] })[] {
  const blocks = day.assignments.flatMap((crew) => {
    const { id, truckId, userIds, start, end } = crew;
    if (!truckId && userIds.length === 0) return [];
    const sides = clashing.filter(({ kind, assignmentId }) => kind === 'assignment' && assignmentId === id);
    return (mode === 'people' ? userIds : [truckId ?? 'noTruck']).map((rowId) => {
      const clashTimes = sides.filter(({ userId }) => mode === 'trucks' || userId === rowId);
      return { id, rowId, start, end, day, crew, clashTimes };
    });
  });
  if (blocks.length > 0 || !awaitsWork(day)) return blocks;
  const { id, start, end, assignments } = day;
  return [{ id, rowId: 'unassigned', start, end, day, crew: assignments[0], clashTimes: [] }];
}

/** The rows of a week. Inactive trucks and people, and office staff, have one only if something is in it. */
export function weekRows(week: Week, mode: RowMode, columns: readonly Column[]): CalendarRow[] {
  const spanBlocks = week.spans.map((span) => {
    const clashTimes = week.clashing.filter(({ key }) => key === span.key);
    return { id: span.key, rowId: holderOf(span), start: span.start, end: span.end, span, clashTimes };
  });
  const blocks = [...week.days.flatMap((day) => blocksOfDay(day, mode, week.clashing)), ...spanBlocks];
  const byRow = groupBy(
    blocks.sort((a, b) => a.start.localeCompare(b.start)),
    ({ rowId }) => rowId,
  );

  const heads: Omit<CalendarRow, 'cells'>[] =
    mode === 'trucks'
      ? [...week.trucks.map((truck) => ({ ...truck, kind: 'truck' as const })), fixedRow('noTruck')]
      : week.people.map((person) => ({ ...person, kind: 'person' }));

  return [fixedRow('unassigned'), ...heads].flatMap((head: Omit<CalendarRow, 'cells'>) => {
    const cells = columns.map(({ date, ...span }) => ({
      date,
      blocks: (byRow.get(head.id) ?? [])
        .filter((block) => overlaps(block, span))
        .map(({ clashTimes, ...block }) => ({
          ...block,
          date,
          clashes: clashTimes.some((time) => overlaps(time, span)),
        })),
    }));
    const isAlwaysShown = head.active && !(head.role && isOfficeRole(head.role));
    return isAlwaysShown || cells.some((cell) => cell.blocks.length > 0) ? [{ ...head, cells }] : [];
  });
}
