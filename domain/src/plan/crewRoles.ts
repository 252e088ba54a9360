import type { User } from '../api/records/company';

type Member = Pick<User, 'id' | 'canDrive'> & { permissions: readonly User['permissions'][number][] };

interface Roles {
  leadId: string | null;
  driverId: string | null;
}

/** Keeps a chosen lead and driver who are among `people`, and fills the rest. The lead drives only if nobody else can. */
export function fillRoles(people: readonly Member[], chosen: Partial<Roles> = {}): Roles {
  const member = (id: string | null | undefined) => people.find((person) => person.id === id);
  const lead = member(chosen.leadId) ?? people.find(({ permissions }) => permissions.includes('jobs.run'));
  const drivers = people.filter(({ canDrive }) => canDrive);
  const driver = member(chosen.driverId) ?? drivers.find((person) => person !== lead) ?? drivers[0];
  return { leadId: lead?.id ?? null, driverId: driver?.id ?? null };
}
