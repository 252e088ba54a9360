import { addDays, minutesBetween, type Instant, type PlainDate, type Span } from './time';

export const NOTICE_KINDS = ['added', 'moved', 'removed'] as const;

/** Edits that follow each other more closely than this are one burst, and count as one change. */
export const BURST_MINUTES = 1;

/** A person's place on one assignment. `lastDate` differs from `date` if it runs past midnight. */
export interface Shift extends Span {
  date: PlainDate;
  lastDate: PlainDate;
  truckId: string | null;
}

/** All of a person's shifts on one job, on each side of an edit. */
type Sides = Record<'before' | 'after', Shift[]>;

export interface CrewChange extends Sides {
  changedAt: Instant;
  answeredAt: Instant | null;
}

const isSame = (a: Shift, b: Shift) => a.start === b.start && a.end === b.end && a.truckId === b.truckId;

/** What a person needs to hear about an edit, or null if it leaves their work from `today` on as it was. */
export function newsOf({ before, after }: Sides, today: PlainDate) {
  const onlyIn = (side: Shift[], other: Shift[]) =>
    side.filter((shift) => shift.lastDate >= today && !other.some((each) => isSame(each, shift)));
  const [lost, gained] = [onlyIn(before, after), onlyIn(after, before)];
  const touched = [...gained, ...lost];
  const [shift] = touched;
  if (!shift) return null;

  let kind: (typeof NOTICE_KINDS)[number] = 'moved';
  if (lost.length === 0) kind = 'added';
  if (gained.length === 0) kind = 'removed';
  return {
    kind,
    /** The first shift that they gained, or else the first that they lost. */
    shift,
    formerDate: lost[0] && lost[0].date !== shift.date ? lost[0].date : null,
    /** It concerns today or tomorrow. */
    isUrgent: touched.some(({ date }) => date <= addDays(today, 1)),
    /** After this date it is of no use. */
    lastDate: touched.reduce((last, { lastDate }) => (lastDate > last ? lastDate : last), today),
  };
}

export type News = NonNullable<ReturnType<typeof newsOf>>;

/** "Got it" ends a burst too, since the person then counts on what they saw. */
function burstsOf(changes: readonly CrewChange[]): CrewChange[] {
  const bursts: CrewChange[] = [];
  for (const change of changes) {
    const open = bursts.at(-1);
    const continues =
      open?.answeredAt === change.answeredAt &&
      minutesBetween(open.changedAt, change.changedAt) < BURST_MINUTES;
    if (continues) bursts[bursts.length - 1] = { ...change, before: open.before };
    else bursts.push(change);
  }
  return bursts;
}

/** Sums up one person's changes on one job, given oldest first. A burst that undoes itself tells nothing. */
export function newsOfChanges(changes: readonly CrewChange[], today: PlainDate): News | null {
  const bursts = burstsOf(changes).filter((burst) => newsOf(burst, today));
  const [first, last] = [bursts[0], bursts.at(-1)];
  if (!first || !last) return null;
  // Where a later burst undoes an earlier one, the person may have heard of the earlier.
  return newsOf({ before: first.before, after: last.after }, today) ?? newsOf(last, today);
}
