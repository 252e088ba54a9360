import type { AssignmentFields } from '../api/plan';
import type { Words } from '../language';
import { minutesBetween } from '../time';
import { crewsOf, dayBefore, type Plan, type PlanAssignment, type PlanDay } from './plan';

const LONGEST_DAYS = 31;

export type WantedCrew = AssignmentFields & { id?: string };

/** An assignment starts out with nobody, and with its day's hours. */
export function emptyCrew({ id, start, end }: PlanDay): Omit<PlanAssignment, 'id'> {
  return { jobDayId: id, truckId: null, userIds: [], leadId: null, driverId: null, start, end };
}

/** The assignment with the fields that were given. `fillRoles` then settles its lead and driver. */
export function editedCrew<Crew extends PlanAssignment>(crew: Crew, fields: AssignmentFields): Crew {
  const { truckId = crew.truckId, leadId = crew.leadId, driverId = crew.driverId } = fields;
  const { userIds = crew.userIds, start = crew.start, end = crew.end } = fields;
  return { ...crew, truckId, userIds: [...new Set(userIds)], leadId, driverId, start, end };
}

/** What is wrong with the `fields` that made this assignment, if anything. */
export function crewProblem(
  { userIds, start, end }: PlanAssignment,
  fields: AssignmentFields,
): { field: keyof AssignmentFields; words: Words } | undefined {
  if (end <= start) {
    const words = { en: 'The end must be after the start', es: 'El fin debe ser posterior al inicio' };
    return { field: 'end', words };
  }
  if (minutesBetween(start, end) > LONGEST_DAYS * 24 * 60) {
    const words = {
      en: `An assignment lasts at most ${LONGEST_DAYS} days`,
      es: `Una asignación dura como máximo ${LONGEST_DAYS} días`,
    };
    return { field: 'end', words };
  }
  const field = (['leadId', 'driverId'] as const).find(
    (role) => fields[role] && !userIds.includes(fields[role]),
  );
  return (
    field && { field, words: { en: 'Choose someone on this crew', es: 'Elige a alguien de este equipo' } }
  );
}

/**
 * For each wanted crew of a day, the stored one that it stands for: by id, or without an id by truck. So
 * saving a day again changes nothing, and tells no crew that it was taken off and put back.
 */
export function matchCrews<Crew extends PlanAssignment>(
  stored: readonly Crew[],
  wanted: readonly WantedCrew[],
): (Crew | undefined)[] {
  const unclaimed = stored.filter((crew) => !wanted.some(({ id }) => id === crew.id));
  return wanted.map(({ id, truckId = null }) => {
    if (id) return stored.find((crew) => crew.id === id);
    const index = unclaimed.findIndex((crew) => crew.truckId === truckId);
    return index < 0 ? undefined : unclaimed.splice(index, 1)[0];
  });
}

/** The trucks and people of the day before, without their hours. */
export function crewsOfDayBefore(plan: Plan, day: Pick<PlanDay, 'id' | 'start'>): WantedCrew[] {
  const before = dayBefore(plan.days, day);
  const crews = before ? crewsOf(plan, before.id) : [];
  return crews.map(({ truckId, userIds, leadId, driverId }) => ({ truckId, userIds, leadId, driverId }));
}

/** Text that changes whenever a day's crews do, also when they only follow their day. */
export function crewsVersion(crews: readonly PlanAssignment[]): string {
  return crews
    .map(({ id, truckId, userIds, leadId, driverId, start, end }) =>
      [id, truckId, ...userIds, leadId, driverId, start, end].join(),
    )
    .sort()
    .join(';');
}
