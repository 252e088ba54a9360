import { overlaps } from '../time';
import { isPerson, type Crew, type OnHand } from './board';

export function isBlank({ truckId, userIds }: Crew): boolean {
  return truckId === null && userIds.length === 0;
}

/** The crews with this one in the place of its earlier self, or added at the end. */
export function withCrew(crews: readonly Crew[], crew: Crew): Crew[] {
  return crews.some(({ id }) => id === crew.id)
    ? crews.map((each) => (each.id === crew.id ? crew : each))
    : [...crews, crew];
}

/** The crew without this person or truck. */
export function takeOff(crew: Crew, holderId: string): Crew {
  const unless = (id: string | null) => (id === holderId ? null : id);
  return {
    ...crew,
    truckId: unless(crew.truckId),
    userIds: crew.userIds.filter((id) => id !== holderId),
    leadId: unless(crew.leadId),
    driverId: unless(crew.driverId),
  };
}

/** Puts a person on a crew, and takes them off the day's other crews that work at the same time. */
export function seat(crews: readonly Crew[], crew: Crew, userId: string): Crew[] {
  const vacated = crews.map((other) => (overlaps(other, crew) ? takeOff(other, userId) : other));
  return withCrew(vacated, { ...crew, userIds: [...new Set([...crew.userIds, userId])] });
}

/** The crew with a newcomer in someone's place, and in those of their roles that the newcomer can fill. */
export function replaceOn(crew: Crew, leavingId: string, newcomer: OnHand): Crew {
  if (!isPerson(newcomer)) return { ...crew, truckId: newcomer.id };
  const heir = (roleId: string | null, isAble: boolean) => {
    if (roleId !== leavingId) return roleId;
    return isAble ? newcomer.id : null;
  };
  return {
    ...crew,
    userIds: crew.userIds.map((id) => (id === leavingId ? newcomer.id : id)),
    leadId: heir(crew.leadId, newcomer.canLead),
    driverId: heir(crew.driverId, newcomer.canDrive),
  };
}
