import type { PersonOnHand, TruckOnHand } from '../api/dispatch';
import { MOST_CREWS_A_DAY } from '../api/plan';
import { isOfficeRole } from '../permissions';
import { holderOf } from '../plan/clashes';
import { crewsOfDayBefore, emptyCrew } from '../plan/crews';
import {
  companionsOf,
  isOn,
  loadedTruckIds,
  staffingOn,
  troublesOf,
  veteransOf,
  volumeLeft,
  withRoles,
  type Board,
  type Crew,
} from './board';
import { isBlank, seat, takeOff, withCrew } from './draft';
import { rankBy, rankFor, type Candidate } from './ranking';
import { smallestFleet } from './smallestFleet';
import type { Shortfall } from './staffing';

/** For a job that does not say how many movers it needs. */
const MOVERS_TO_A_CREW = 2;

export interface Suggestion {
  crews: Crew[];
  /** The names of those who were picked already, and came off because they are busy. */
  takenOff: string[];
  /** What nobody free could fill. `loadedTruck`: the truck that holds the goods overnight is busy. */
  unfilled: (Shortfall | 'loadedTruck')[];
}

const isPicked = (crews: readonly Crew[], id: string) => crews.some((crew) => isOn(crew, id));

/** The crews without whoever is busy. A busy truck gives way to a free one, unless it holds the load. */
function withoutBusy(board: Board, picked: readonly Crew[]): Crew[] {
  let crews = [...picked];
  const loaded = loadedTruckIds(board);
  for (const crew of picked) {
    const busyIds = troublesOf(board, crew).clashes.map(holderOf);
    let freed = busyIds.filter((id) => !loaded.includes(id)).reduce(takeOff, crew);
    if (freed.truckId !== crew.truckId) {
      const asLarge = board.trucks.find(({ id }) => id === crew.truckId)?.capacityCuFt ?? 0;
      const volumeCuFt = board.job.volumeCuFt ? volumeLeft(board, withCrew(crews, freed)) : asLarge;
      const standIn = rankFor(board, freed, board.trucks, { volumeCuFt }).find(
        ({ id, obstacles }) => obstacles.length === 0 && !isPicked(crews, id),
      );
      if (standIn && loaded.length === 0) freed = { ...freed, truckId: standIn.id };
    }
    crews = withCrew(crews, freed);
  }
  return crews;
}

const largestFirst = (trucks: TruckOnHand[]) => rankBy(trucks, ({ capacityCuFt }) => [-(capacityCuFt ?? 0)]);

function chooseTrucks(board: Board, crews: readonly Crew[], free: Candidate<TruckOnHand>[]): TruckOnHand[] {
  const trucks = free.map(({ holder }) => holder);
  const veterans = free.filter(({ isVeteran }) => isVeteran).map(({ holder }) => holder);
  // With no volume to go by, too large a truck costs less than a second trip.
  if (!board.job.volumeCuFt) return veterans.length > 0 ? veterans : largestFirst(trucks).slice(0, 1);
  const volume = volumeLeft(board, crews);
  const unmeasured = trucks.find(({ capacityCuFt }) => capacityCuFt === null);
  const nextBest = unmeasured ? [unmeasured] : trucks;
  return largestFirst(smallestFleet(veterans, volume) ?? smallestFleet(trucks, volume) ?? nextBest);
}

function addTrucks(board: Board, picked: Crew[], newCrew: () => Crew): Crew[] {
  let crews = picked;
  // A truck may go to a crew that has none or to a new one, so it must be free for the hours of each.
  const places = [newCrew(), ...picked.filter(({ truckId }) => !truckId)];
  const ranked = places.flatMap((crew) => rankFor(board, crew, board.trucks));
  const busyIds = new Set(ranked.filter(({ obstacles }) => obstacles.length > 0).map(({ id }) => id));
  const free = () =>
    ranked.slice(0, board.trucks.length).filter(({ id }) => !busyIds.has(id) && !isPicked(crews, id));

  function add(trucks: { id: string }[]) {
    for (const { id } of trucks.slice(0, MOST_CREWS_A_DAY - crews.length))
      crews = withCrew(crews, { ...(crews.find(({ truckId }) => !truckId) ?? newCrew()), truckId: id });
  }

  const loaded = loadedTruckIds(board);
  add(free().filter(({ id }) => loaded.includes(id)));
  // Once loading is over, the goods are on those trucks, whatever the volume says.
  if (loaded.length > 0 && board.day.stage !== 'loading') return crews;
  const { shortfalls } = staffingOn(board, crews);
  if (shortfalls.includes('noTruck') || shortfalls.includes('overCapacity'))
    add(chooseTrucks(board, crews, free()));
  return crews;
}

function addPeople(board: Board, picked: Crew[], leastMovers: number): Crew[] {
  let crews = picked;
  const before = crewsOfDayBefore(board.job, board.day);
  const veterans = new Set(before.flatMap(({ userIds = [] }) => userIds));
  const wanted = Math.max(
    leastMovers,
    board.job.moversCount || veterans.size || MOVERS_TO_A_CREW * crews.length,
  );
  const seatsLeft = () => wanted - staffingOn(board, crews).movers;
  const rodeWith = ({ truckId }: Crew, userId: string) =>
    before.some((crew) => crew.truckId === truckId && isOn(crew, userId));
  const goesOut = ({ id, role, weekMinutes }: PersonOnHand) =>
    !isOfficeRole(role) || veterans.has(id) || weekMinutes > 0;
  const ranked = new Map(crews.map((crew) => [crew.id, rankFor(board, crew, board.people.filter(goesOut))]));

  /** Seats the best free person who `fits` on one of these crews. `spares` are those better kept for other places. */
  function fill(
    places: Crew[],
    fits: (each: Candidate<PersonOnHand>) => boolean,
    spares: (person: PersonOnHand) => boolean,
  ) {
    const options = places.flatMap((crew) => {
      const companions = companionsOf(board, crew.userIds);
      return (ranked.get(crew.id) ?? [])
        .filter((each) => each.obstacles.length === 0 && !isPicked(crews, each.id) && fits(each))
        .map((each) => ({ crew, isCompanion: companions.has(each.id), ...each }));
    });
    const [best] = rankBy(options, ({ crew, id, holder, isVeteran, isCompanion }) => [
      !rodeWith(crew, id),
      !isVeteran,
      isOfficeRole(holder.role),
      spares(holder),
      crew.userIds.length,
      !isCompanion,
    ]);
    if (best) crews = seat(crews, best.crew, best.id);
    return best !== undefined;
  }

  const driverless = picked.filter((crew) => crew.truckId && !withRoles(board, crew).driverId);
  if (!picked.some((crew) => withRoles(board, crew).leadId)) {
    const mustDrive = driverless.length > 0 && seatsLeft() <= driverless.length;
    fill(
      crews,
      ({ holder }) => holder.canLead,
      ({ canDrive }) => mustDrive && !canDrive,
    );
  }

  // Trucks with nobody to drive come first. A lead who can drive is then relieved if there is a seat to spare,
  // though not by a newcomer who would push out one of the day before's crew.
  const needy = crews.filter((crew) => driverless.some(({ id }) => id === crew.id));
  for (const crew of rankBy(needy, (each) => [withRoles(board, each).driverId !== null])) {
    const { driverId } = withRoles(board, crew);
    if (driverId && seatsLeft() <= 0) continue;
    const onlyVeterans = driverId !== null && veterans.has(driverId);
    fill(
      [crew],
      (each) => each.holder.canDrive && (each.isVeteran || !onlyVeterans),
      ({ canLead }) => canLead,
    );
  }

  const isSkilled = ({ canLead, canDrive }: PersonOnHand) => canLead || canDrive;
  while (seatsLeft() > 0) if (!fill(crews, () => true, isSkilled)) break;
  return crews;
}

/** A lone crew stays on the truck that it has for another job that date, if that one is free and surely large enough. */
function onOwnTruck(board: Board, crews: Crew[]): Crew[] {
  const [crew, ...others] = crews;
  const suggested = board.trucks.find(({ id }) => id === crew?.truckId);
  if (!crew || !suggested || others.length > 0 || veteransOf(board).has(suggested.id)) return crews;
  const companions = companionsOf(board, crew.userIds.slice(0, 1));
  const volume = board.job.volumeCuFt || (suggested.capacityCuFt ?? 0);
  const own = rankFor(board, crew, board.trucks).find(
    ({ id, holder, obstacles }) =>
      companions.has(id) && obstacles.length === 0 && (holder.capacityCuFt ?? 0) >= volume,
  );
  return own ? [{ ...crew, truckId: own.id }] : crews;
}

/**
 * Completes a day's crews: the smallest free trucks that hold the volume, a lead, a driver for each truck, and
 * helpers up to the job's number of movers. What is `picked` already stays if it is free, and nobody busy is
 * added. Office staff are the last resort, and only those who are on some crew that week.
 */
export function suggestCrew(board: Board, picked: readonly Crew[], newId: () => string): Suggestion {
  const newCrew = () => ({ id: newId(), ...emptyCrew(board.day) });
  const withTrucks = addTrucks(board, picked.length > 0 ? withoutBusy(board, picked) : [newCrew()], newCrew);
  const manned = addPeople(board, withTrucks, staffingOn(board, picked).movers);
  const crews = (picked.some(({ truckId }) => truckId) ? manned : onOwnTruck(board, manned))
    .filter((crew) => !isBlank(crew))
    .map((crew) => withRoles(board, crew));

  const { movers, shortfalls } = staffingOn(board, crews);
  const unfilled = new Set<Suggestion['unfilled'][number]>(shortfalls);
  if (movers === 0) unfilled.add('fewMovers');
  const busyIds = crews.flatMap((crew) => troublesOf(board, crew).clashes.map(holderOf));
  if (loadedTruckIds(board).some((id) => !isPicked(crews, id) || busyIds.includes(id)))
    unfilled.add('loadedTruck').delete('noTruck');
  const takenOff = [...board.trucks, ...board.people]
    .filter(({ id }) => isPicked(picked, id) && !isPicked(crews, id))
    .map(({ name }) => name);
  return { crews, takenOff, unfilled: [...unfilled] };
}
