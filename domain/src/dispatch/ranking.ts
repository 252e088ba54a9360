import type { BusySpan } from '../api/plan';
import type { HoursAdvisory } from '../attention/workingHours';
import { isOfficeRole } from '../permissions';
import { assignmentSpans, holderOf } from '../plan/clashes';
import { driverOf } from '../plan/crewRoles';
import { crewsOf } from '../plan/plan';
import { overlaps } from '../time';
import {
  advisoriesFor,
  isOn,
  isPerson,
  obstaclesTo,
  veteransOf,
  volumeLeft,
  type Board,
  type Crew,
  type OnHand,
} from './board';
import { needsTruck } from './staffing';

type Misfit = 'cannotDrive' | 'cannotLead' | 'tooSmall';

/** A person or truck as offered for one crew. */
export interface Candidate<Holder extends OnHand = OnHand> {
  id: string;
  holder: Holder;
  obstacles: BusySpan[];
  misfits: Misfit[];
  /** Worked the job's day before this one. */
  isVeteran: boolean;
}

/** A candidate as a dispatcher sees them. */
export interface Offer extends Candidate {
  advisories: HoursAdvisory[];
}

/** What a place on a crew asks for. */
interface Needs {
  drive?: boolean;
  lead?: boolean;
  volumeCuFt?: number;
}

/** Sorts by the first key that differs, lowest and false first. Ties keep their order. */
export function rankBy<Item>(items: readonly Item[], keysOf: (item: Item) => (number | boolean)[]): Item[] {
  return items
    .map((item) => ({ item, keys: keysOf(item).map(Number) }))
    .sort((a, b) => a.keys.map((key, index) => key - (b.keys[index] ?? 0)).find(Boolean) ?? 0)
    .map(({ item }) => item);
}

function misfitsOf(holder: OnHand, { drive, lead, volumeCuFt = 0 }: Needs): Misfit[] {
  if (!isPerson(holder)) return (holder.capacityCuFt ?? Infinity) < volumeCuFt ? ['tooSmall'] : [];
  const misfits: Misfit[] = [];
  if (drive && !holder.canDrive) misfits.push('cannotDrive');
  if (lead && !holder.canLead) misfits.push('cannotLead');
  return misfits;
}

function preferenceFor({ holder, isVeteran, misfits }: Candidate) {
  if (isPerson(holder)) return [!isVeteran, isOfficeRole(holder.role), holder.weekMinutes];
  const size = holder.capacityCuFt ?? Number.MAX_SAFE_INTEGER;
  return [!isVeteran, misfits.length > 0 ? -size : size];
}

/**
 * Those who are free come first, and among them those who fit. Then the job's crew of the day before, and then
 * field staff with the fewest hours that week, or the truck nearest to the size that is needed.
 */
export function rankFor<Holder extends OnHand>(
  board: Board,
  crew: Crew,
  holders: readonly Holder[],
  needs: Needs = {},
): Candidate<Holder>[] {
  const veterans = veteransOf(board);
  const candidates = holders.map((holder) => ({
    id: holder.id,
    holder,
    obstacles: obstaclesTo(board, crew, holder),
    misfits: misfitsOf(holder, needs),
    isVeteran: veterans.has(holder.id),
  }));
  return rankBy(candidates, (each) => [
    each.obstacles.length > 0,
    each.misfits.length,
    ...preferenceFor(each),
  ]);
}

/** Among those who are free and fit alike, whoever would have hours too tight or too long goes last. */
function offers(board: Board, crew: Crew, ranked: Candidate[], mayDrive: boolean): Offer[] {
  const offered = ranked.map((each) => {
    const drives = mayDrive && isPerson(each.holder) && each.holder.canDrive;
    const isFree = each.obstacles.length === 0;
    return { ...each, advisories: isFree ? advisoriesFor(board, crew, each.holder, drives) : [] };
  });
  return rankBy(offered, ({ obstacles, misfits, holder, isVeteran, advisories }) => [
    obstacles.length > 0,
    misfits.length,
    !isVeteran,
    isPerson(holder) && isOfficeRole(holder.role),
    advisories.length > 0,
  ]);
}

/** The rows of a picker. The day's stored crews lead, and no pick changes the order, so no row moves under a thumb. */
export function pickList(board: Board, crew: Crew, holders: readonly OnHand[]): Offer[] {
  const stored = crewsOf(board.job, board.day.id);
  const ranked = rankFor(board, crew, holders, { volumeCuFt: board.job.volumeCuFt ?? 0 });
  // Where the job needs several trucks anyway, none of them is "too small".
  const hasFit = ranked.some(({ misfits }) => misfits.length === 0);
  const rows = hasFit ? ranked : ranked.map((each) => ({ ...each, misfits: [] }));
  return rankBy(offers(board, crew, rows, needsTruck(board.day)), ({ id }) => [
    !stored.some((each) => isOn(each, id)),
  ]);
}

/** Who or what could take the place of one person, or of the truck, on a stored crew. */
export function replacementsFor(board: Board, crew: Crew, leavingId: string): Offer[] {
  const others = crewsOf(board.job, board.day.id).filter(({ id }) => id !== crew.id);
  const holders: OnHand[] = leavingId === crew.truckId ? board.trucks : board.people;
  const [drive, lead] = [driverOf(crew) === leavingId, crew.leadId === leavingId];
  const ranked = rankFor(
    board,
    crew,
    holders.filter(({ id }) => !isOn(crew, id)),
    { drive, lead, volumeCuFt: volumeLeft(board, others) },
  );
  // The day's other crews stay as they are, so they keep their people busy.
  const alongside = others
    .filter((other) => overlaps(other, crew))
    .flatMap((other) => assignmentSpans(board.job, other));
  const candidates = ranked.map((each) => ({
    ...each,
    obstacles: [...each.obstacles, ...alongside.filter((span) => holderOf(span) === each.id)],
  }));
  // The free foremen and drivers are kept for the next call from someone sick.
  const isSpared = (holder: OnHand) =>
    isPerson(holder) && !lead && (holder.canLead || (holder.canDrive && !drive));
  return offers(
    board,
    crew,
    rankBy(candidates, ({ holder }) => [isSpared(holder)]),
    drive,
  );
}
