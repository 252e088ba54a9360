import {
  MOST_AVAILABILITY_DAYS,
  type Availability,
  type PersonOnHand,
  type TruckOnHand,
} from '../api/dispatch';
import type { BusySpan } from '../api/plan';
import type { Assignment, Job, JobDay } from '../api/records/job';
import { hoursAdvisories, type HoursAdvisory } from '../attention/workingHours';
import { spansOfPlan } from '../plan/busy';
import { assignmentSpans, conflictsOf, isPlanned } from '../plan/clashes';
import { driverOf, fillRoles } from '../plan/crewRoles';
import { crewsOfDayBefore } from '../plan/crews';
import { holdUntil } from '../plan/holds';
import { crewsOf, dayBefore, type PlanAssignment } from '../plan/plan';
import {
  addDays,
  datesSpan,
  daysBetween,
  earlierOf,
  laterOf,
  overlaps,
  toWallClock,
  type Span,
} from '../time';
import { needsTruck, staffingOf } from './staffing';

/** One day of a job, with all the people and trucks that could work it. */
export interface Board extends Availability {
  job: Job;
  day: JobDay;
  zone: string;
}

export type Crew = PlanAssignment;
export type NamedCrew = Omit<Assignment, 'updatedAt'>;
export type OnHand = PersonOnHand | TruckOnHand;

export function isPerson(holder: OnHand): holder is PersonOnHand {
  return 'role' in holder;
}

export function isOn({ truckId, userIds }: Partial<Crew>, holderId: string): boolean {
  return truckId === holderId || Boolean(userIds?.includes(holderId));
}

/**
 * The whole dates whose availability a board needs: those of the day, its crews and its night on the truck, and one
 * on either side for a driver's rest.
 */
export function boardDates(job: Job, day: JobDay, crews: readonly Span[], zone: string): Span {
  const start = crews.map((crew) => crew.start).reduce(earlierOf, day.start);
  const end = crews.map((crew) => crew.end).reduce(laterOf, holdUntil(day, job.days, zone) ?? day.end);
  const first = addDays(toWallClock(start, zone).date, -1);
  const dates = daysBetween(first, toWallClock(end, zone).date) + 2;
  return datesSpan(first, Math.min(dates, MOST_AVAILABILITY_DAYS), zone);
}

/** What holds someone apart from this day's stored crews, which a save replaces. */
export function busyElsewhere({ day }: Board, { busy }: OnHand): BusySpan[] {
  return busy.filter((span) => span.jobDayId !== day.id || !isPlanned(span));
}

function aloneOn(crew: Crew, holder: OnHand): Crew {
  return isPerson(holder)
    ? { ...crew, userIds: [holder.id], truckId: null }
    : { ...crew, userIds: [], truckId: holder.id };
}

/** What the server would answer if they were put on this crew. A truck must be free for its night too. */
export function obstaclesTo(board: Board, crew: Crew, holder: OnHand): BusySpan[] {
  const busy = busyElsewhere(board, holder);
  if (busy.length === 0) return [];
  const plan = { days: board.job.days, assignments: [aloneOn(crew, holder)] };
  return conflictsOf(spansOfPlan(board.job, plan, board.zone), busy);
}

/** The advisories that putting them on this crew would add. On other jobs, only a driver by role is taken to drive. */
export function advisoriesFor(board: Board, crew: Crew, holder: OnHand, drives: boolean): HoursAdvisory[] {
  const busy = busyElsewhere(board, holder);
  const own = assignmentSpans(board.job, aloneOn(crew, holder));
  const drivesIn = (span: BusySpan) =>
    own.includes(span) ? drives : isPerson(holder) && holder.role === 'driver';
  const after = hoursAdvisories([...busy, ...own], drivesIn, board.zone);
  const before = after.length > 0 ? hoursAdvisories(busy, drivesIn, board.zone) : [];
  return after.filter(
    ({ kind, span, minutes }) =>
      !before.some((old) => old.kind === kind && old.span === span && old.minutes === minutes),
  );
}

/** The clashes and advisories of the truck and the people that are on this crew. */
export function troublesOf(board: Board, crew: Crew) {
  const members = [...board.trucks, ...board.people].filter(({ id }) => isOn(crew, id));
  return {
    clashes: members.flatMap((holder) => obstaclesTo(board, crew, holder)),
    advisories: members.flatMap((holder) => advisoriesFor(board, crew, holder, driverOf(crew) === holder.id)),
  };
}

/** The trucks on which the goods spent the night before this day. */
export function loadedTruckIds({ job, day }: Board): string[] {
  if (!dayBefore(job.days, day)?.overnightOnTruck || !needsTruck(day)) return [];
  return crewsOfDayBefore(job, day).flatMap(({ truckId }) => truckId ?? []);
}

/** The ids of the people and trucks on the job's day before this one. */
export function veteransOf({ job, day }: Board): Set<string> {
  return new Set(
    crewsOfDayBefore(job, day).flatMap(({ truckId, userIds = [] }) => userIds.concat(truckId ?? [])),
  );
}

/** The ids of the people and trucks that go out with any of these people on another job that date. */
export function companionsOf(board: Board, userIds: readonly string[]): Set<string> {
  const date = datesSpan(board.day.date, 1, board.zone);
  const crewIdsOf = ({ busy }: OnHand) =>
    busy
      .filter((span) => span.kind === 'assignment' && span.jobId !== board.job.id && overlaps(span, date))
      .map(({ assignmentId }) => assignmentId);
  const shared = new Set(board.people.filter(({ id }) => userIds.includes(id)).flatMap(crewIdsOf));
  const holders = [...board.people, ...board.trucks];
  return new Set(holders.filter((each) => crewIdsOf(each).some((id) => shared.has(id))).map(({ id }) => id));
}

/** The crew with the lead and driver that the server would fill in. */
export function withRoles({ people }: Availability, crew: Crew): Crew {
  const members = crew.userIds.map((id) => {
    const { canDrive = false, canLead = false } = people.find((person) => person.id === id) ?? {};
    return { id, canDrive, permissions: canLead ? (['jobs.run'] as const) : [] };
  });
  return { ...crew, ...fillRoles(members, crew) };
}

/** The crews as a save would leave them: with names and roles, and without anyone deactivated since they were picked. */
export function settledCrews(board: Board, crews: readonly Crew[]): NamedCrew[] {
  const names = new Map([...board.people, ...board.trucks].map(({ id, name }) => [id, name]));
  // Those who are inactive stay on work that they have done.
  for (const { truckId, truckName, userIds, userNames } of crewsOf(board.job, board.day.id)) {
    if (truckId && truckName) names.set(truckId, truckName);
    userIds.forEach((id, index) => names.set(id, userNames[index] ?? ''));
  }
  return crews.map((crew) => {
    const truckName = names.get(crew.truckId ?? '') ?? null;
    const userIds = crew.userIds.filter((id) => names.has(id));
    const settled = withRoles(board, { ...crew, truckId: truckName && crew.truckId, userIds });
    return { ...settled, truckName, userNames: userIds.flatMap((id) => names.get(id) ?? []) };
  });
}

export function staffingOn({ job, day, trucks }: Board, crews: readonly Crew[]) {
  return staffingOf(job, day, crews, (truckId) => trucks.find(({ id }) => id === truckId)?.capacityCuFt);
}

/** The part of the job's volume that these crews' trucks are not known to hold. */
export function volumeLeft({ job, trucks }: Board, crews: readonly Crew[]): number {
  const taken = trucks.filter(({ id }) => crews.some((crew) => crew.truckId === id));
  return taken.reduce((left, { capacityCuFt }) => left - (capacityCuFt ?? 0), job.volumeCuFt ?? 0);
}
