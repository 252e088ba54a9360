import { matchesSearch } from './text';

export interface Counted {
  qty: number;
  /** Of one piece, with at most three decimals. */
  volumeCuFt: number;
}

/** Summed in thousandths, so that thirty times 0.1 is 3, and does not round up to 4. */
export function loadOf(items: readonly Counted[]) {
  const volumeCuFt =
    items.reduce((sum, item) => sum + item.qty * Math.round(item.volumeCuFt * 1000), 0) / 1000;
  return {
    pieces: items.reduce((sum, item) => sum + item.qty, 0),
    volumeCuFt,
    /** A job's volume is whole, and a load must fit in it. */
    jobVolumeCuFt: Math.ceil(volumeCuFt),
  };
}

export function roomsOf(items: readonly { room: string }[]): string[] {
  return [...new Set(items.map(({ room }) => room))].sort((a, b) => a.localeCompare(b));
}

/** Whether a catalog item is at home in a job's room: a "Bedroom" item is, in "Master bedroom" too. */
export function belongsIn(room: string, catalogItem: { room: string }): boolean {
  return matchesSearch(room, catalogItem.room);
}

/** A typed room takes the spelling of a known one that differs only in case. */
export function knownRoom(typed: string, rooms: readonly string[]): string {
  return rooms.find((room) => room.toLowerCase() === typed.toLowerCase()) ?? typed;
}
