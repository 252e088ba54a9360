import type { Job } from './api/records/job';
import type { JobStatus } from './status';
import { earlierOf, laterOf, minutesBetween, toWallClock, type Instant, type PlainDate } from './time';

/** Taps made in the same millisecond count in this order. */
export const CLOCK_ACTIONS = ['start', 'loading', 'driving', 'unloading', 'break', 'resume', 'stop'] as const;
export type ClockAction = (typeof CLOCK_ACTIONS)[number];

export const ENTRY_KINDS = ['work', 'loading', 'driving', 'unloading', 'break'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** A stage button this soon after Start names the entry that Start opened. */
const NAMING_MINUTES = 10;

export interface Tap {
  id: string;
  jobId: string;
  action: ClockAction;
  at: Instant;
  /** It arrived after its job was closed out or cancelled. */
  late: boolean;
}

export interface Entry {
  /** The id of the tap that opened it. */
  id: string;
  jobId: string;
  kind: EntryKind;
  start: Instant;
  end: Instant | null;
  /** A late tap opened, named or ended it. */
  late: boolean;
}

export interface RunningClock extends Omit<Entry, 'end'> {
  /** Start opened it, and no stage has named it yet. */
  unnamed: boolean;
  /** During a break, what Resume goes back to. */
  resumes: EntryKind | null;
}

/** One person's clock, across all jobs. Null while it is stopped. */
export type Clock = RunningClock | null;

/** The clock, extras, the signature and close-out are for jobs in these states. */
export function isWorkable(status: JobStatus): boolean {
  return status === 'booked' || status === 'in_progress';
}

/** The date on which a job that nobody has started begins, yard time included, if that is still to come. */
export function comingStartDate(job: Job, today: PlainDate, zone: string): PlainDate | undefined {
  const [first] = [...job.days, ...job.assignments].map(({ start }) => toWallClock(start, zone).date).sort();
  return job.status === 'booked' && first && first > today ? first : undefined;
}

/** Text that sorts a person's taps the same way everywhere, in whatever order they arrive. */
export function positionOf({ at, action, id }: Tap): string {
  return `${at} ${CLOCK_ACTIONS.indexOf(action)} ${id}`;
}

/** Whether this button does anything, given what the person's clock shows on the button's own job. */
export function changesClock(action: ClockAction, running: EntryKind | undefined): boolean {
  switch (action) {
    case 'start':
      return running === undefined;
    case 'stop':
      return running !== undefined;
    case 'break':
      return running !== undefined && running !== 'break';
    case 'resume':
      return running === 'break';
    default:
      return running !== action;
  }
}

export function clockAfter(clock: Clock, { id, jobId, action, at, late }: Tap): Clock {
  const here = clock?.jobId === jobId ? clock : null;
  if (!changesClock(action, here?.kind)) return clock;
  const opened = { id, jobId, start: at, late, unnamed: false, resumes: null };
  switch (action) {
    case 'start':
      return { ...opened, kind: 'work', unnamed: true };
    case 'stop':
      return null;
    case 'break':
      return { ...opened, kind: 'break', resumes: here?.kind ?? null };
    case 'resume':
      return { ...opened, kind: here?.resumes ?? 'work' };
    default:
      return here?.unnamed && minutesBetween(here.start, at) <= NAMING_MINUTES
        ? { ...here, kind: action, unnamed: false, late: here.late || late }
        : { ...opened, kind: action };
  }
}

/** When each job was closed out or cancelled. */
export type ClosingTimes = ReadonlyMap<string, Instant | null>;

/** Only a tap on the entry's own job can carry it past that job's closing. */
function entryOf(
  { id, jobId, kind, start, late }: RunningClock,
  closings: ClosingTimes,
  endedBy?: Tap,
): Entry {
  const entry = { id, jobId, kind, start, late };
  if (endedBy?.jobId === jobId) return { ...entry, end: endedBy.at, late: late || endedBy.late };
  const closedAt = closings.get(jobId);
  if (!closedAt) return { ...entry, end: endedBy?.at ?? null };
  return { ...entry, end: laterOf(start, earlierOf(closedAt, endedBy?.at ?? closedAt)) };
}

/** One person's entries from their taps, given in any order, and their clock as it stood `before` the first. */
export function deriveEntries(
  taps: readonly Tap[],
  before: Clock = null,
  closings: ClosingTimes = new Map(),
) {
  const entries: Entry[] = [];
  let clock = before;
  for (const tap of [...taps].sort((a, b) => (positionOf(a) < positionOf(b) ? -1 : 1))) {
    const next = clockAfter(clock, tap);
    if (clock && clock.id !== next?.id) entries.push(entryOf(clock, closings, tap));
    clock = next;
  }
  return clock ? [...entries, entryOf(clock, closings)] : entries;
}

type Timed = Pick<Entry, 'kind' | 'start' | 'end'>;

/** An open entry counts until `now`. */
export function minutesOf(entries: readonly Timed[], now: Instant): number {
  return entries.reduce((sum, { start, end }) => sum + Math.max(0, minutesBetween(start, end ?? now)), 0);
}

export function workedMinutes(entries: readonly Timed[], now: Instant): number {
  return minutesOf(
    entries.filter(({ kind }) => kind !== 'break'),
    now,
  );
}

/** Everyone's time added up, for each stage that has any entry. */
export function minutesByStage(entries: readonly Timed[], now: Instant) {
  return ENTRY_KINDS.flatMap((kind) => {
    const ofKind = entries.filter((entry) => entry.kind === kind);
    return ofKind.length > 0 ? [{ kind, minutes: Math.round(minutesOf(ofKind, now)) }] : [];
  });
}

/**
 * What a crew is doing, from its open entries, oldest first. Often only the foreman taps stages, so the
 * newest stage speaks for all, and a crew is on a break only when everyone is.
 */
export function crewStage(open: readonly Timed[]): EntryKind | undefined {
  const kinds = open.map(({ kind }) => kind).reverse();
  const working = kinds.filter((kind) => kind !== 'break');
  return working.find((kind) => kind !== 'work') ?? working[0] ?? kinds[0];
}
