import type { Language } from './language';

export const ROLES = ['owner', 'manager', 'dispatcher', 'foreman', 'driver', 'helper'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Language, Record<Role, string>> = {
  en: {
    owner: 'Owner',
    manager: 'Manager',
    dispatcher: 'Dispatcher',
    foreman: 'Foreman',
    driver: 'Driver',
    helper: 'Helper',
  },
  es: {
    owner: 'Propietario',
    manager: 'Gerente',
    dispatcher: 'Despachador',
    foreman: 'Capataz',
    driver: 'Conductor',
    helper: 'Ayudante',
  },
};

export const PERMISSIONS = [
  'jobs.viewAll',
  'jobs.edit',
  'dispatch',
  'notes.office',
  'finance',
  'messages',
  'jobs.run',
  'company.manage',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export interface Rights {
  role: Role;
  permissions: readonly Permission[];
}

/** What something asks of a person. A list asks for any one of its permissions. */
export type Requirement = 'signedIn' | 'owner' | 'ownerOrManager' | Permission | readonly Permission[];

type Preset = Record<'always' | 'mayLose' | 'mayGain', readonly Permission[]>;

const PRESETS: Record<Role, Preset> = {
  owner: { always: PERMISSIONS, mayLose: [], mayGain: [] },
  manager: {
    always: ['jobs.viewAll', 'jobs.edit', 'dispatch', 'notes.office'],
    mayLose: ['finance', 'messages', 'jobs.run', 'company.manage'],
    mayGain: [],
  },
  dispatcher: {
    always: ['jobs.viewAll', 'dispatch'],
    mayLose: ['jobs.edit', 'notes.office'],
    mayGain: ['finance', 'messages', 'jobs.run', 'company.manage'],
  },
  foreman: { always: ['jobs.run'], mayLose: [], mayGain: [] },
  driver: { always: [], mayLose: [], mayGain: ['jobs.run'] },
  helper: { always: [], mayLose: [], mayGain: ['jobs.run'] },
};

/** Threads and contracts quote totals, so an office role holds these only together with `finance`. */
const NEEDS_FINANCE: readonly Permission[] = ['messages', 'jobs.run'];

/** Who may see prices. Payments, paid and due need `finance` itself. */
export const SEES_PRICES: Requirement = ['finance', 'jobs.run'];

export function isOfficeRole(role: Role): boolean {
  return PRESETS[role].always.includes('jobs.viewAll');
}

export function isSwitchable(role: Role, permission: Permission): boolean {
  return PRESETS[role].mayLose.includes(permission) || PRESETS[role].mayGain.includes(permission);
}

/** The permissions that a person of this role ends up with when `wanted` is asked for. */
export function settlePermissions(role: Role, wanted: readonly Permission[]): Permission[] {
  const held = PERMISSIONS.filter((permission) =>
    (isSwitchable(role, permission) ? wanted : PRESETS[role].always).includes(permission),
  );
  const lacksFinance = isOfficeRole(role) && !held.includes('finance');
  return lacksFinance ? held.filter((permission) => !NEEDS_FINANCE.includes(permission)) : held;
}

export function presetOf(role: Role): Permission[] {
  return settlePermissions(role, PRESETS[role].mayLose);
}

export function can({ role, permissions }: Rights, requirement: Requirement): boolean {
  if (requirement === 'signedIn') return true;
  if (requirement === 'owner') return role === 'owner';
  if (requirement === 'ownerOrManager') return role === 'owner' || role === 'manager';
  if (typeof requirement === 'string') return permissions.includes(requirement);
  return requirement.some((permission) => permissions.includes(permission));
}
