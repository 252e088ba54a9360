import type { User } from '../api/records/company';
import type { Assignment } from '../api/records/job';

type Member = Pick<User, 'id' | 'canDrive'> & { permissions: readonly User['permissions'][number][] };

interface Roles {
  leadId: string | null;
  driverId: string | null;
}

/** A crew with no truck may name a driver, who has nothing to drive. */
export function driverOf({ truckId, driverId }: Pick<Assignment, 'truckId' | 'driverId'>): string | null {
  return truckId && driverId;
}

/** Keeps a chosen lead and driver who are among `people`, and fills the rest. The lead drives only if nobody else can. */
export function fillRoles(people: readonly Member[], chosen: Partial<Roles> = {}): Roles {
  const member = (id: string | null | undefined) => people.find((person) => person.id === id);
  const lead = member(chosen.leadId) ?? people.find(({ permissions }) => permissions.includes('jobs.run'));
  const drivers = people.filter(({ canDrive }) => canDrive);
  const driver = member(chosen.driverId) ?? drivers.find((person) => person !== lead) ?? drivers[0];
  return { leadId: lead?.id ?? null, driverId: driver?.id ?? null };
}
