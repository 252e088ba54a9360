import type { BlockMove, CalendarDay } from '../api/calendar';
import { can, type Rights } from '../permissions';
import { addDays, daysBetween, type PlainDate } from '../time';
import type { CalendarRow, JobBlock } from './rows';

/** Moving a job's only day reschedules the job. Moving one day of several edits its plan. */
export function mayChangeDate(person: Rights, day: Pick<CalendarDay, 'isOnlyDay'>): boolean {
  return can(person, day.isOnlyDay ? 'dispatch' : 'jobs.edit');
}

/** Whether a block can go to this row. A crew is never dropped by a slip of the hand: that is done in Dispatch. */
export function takesBlock(row: CalendarRow, { rowId, crew }: JobBlock): boolean {
  if (row.id === rowId) return true;
  if (row.kind === 'noTruck') return Boolean(crew?.userIds.length);
  return row.kind !== 'unassigned' && row.active && !crew?.userIds.includes(row.id);
}

/** The change that puts a block in this cell, or null if it is there already or cannot go there. */
export function blockMove(block: JobBlock, row: CalendarRow, date: PlainDate): BlockMove | null {
  const dates = daysBetween(block.date, date);
  const changesRow = row.id !== block.rowId;
  if (!takesBlock(row, block) || (dates === 0 && !changesRow)) return null;

  const move = dates === 0 ? {} : { date: addDays(block.day.date, dates) };
  if (!changesRow) return move;
  const assignmentId = block.crew?.id;
  if (row.kind !== 'person') return { ...move, assignmentId, truckId: row.kind === 'truck' ? row.id : null };
  const inPlaceOfUserId = block.rowId === 'unassigned' ? undefined : block.rowId;
  return { ...move, assignmentId, userId: row.id, inPlaceOfUserId };
}
