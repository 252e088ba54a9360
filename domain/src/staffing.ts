import type { Words } from './language';
import {
  can,
  isOfficeRole,
  isSwitchable,
  PERMISSIONS,
  presetOf,
  settlePermissions,
  type Permission,
  type Rights,
  type Role,
} from './permissions';

/** What decides who can sign in as a person, and what they may do then. */
interface Standing extends Rights {
  email: string | null;
  phone: string | null;
  active: boolean;
}

/**
 * Whether the actor may give this role, and decide the email, phone, role, active mark and devices of someone
 * who has it. Whoever can redirect a sign-in code can become that person.
 */
export function governs(actor: Rights, role: Role): boolean {
  return can(actor, isOfficeRole(role) ? 'owner' : 'company.manage');
}

export function maySignOut(actor: Rights & { id: string }, person: { id: string; role: Role }): boolean {
  return actor.id === person.id || governs(actor, person.role);
}

export function permissionChange(before: readonly Permission[], after: readonly Permission[]) {
  const gained = PERMISSIONS.filter((each) => after.includes(each) && !before.includes(each));
  const lost = PERMISSIONS.filter((each) => before.includes(each) && !after.includes(each));
  return gained.length + lost.length > 0 ? { gained, lost } : null;
}

/** What a person holds in `role` unless an owner says otherwise: a new role starts from its preset. */
export function usualPermissions(before: Rights | null, role: Role): readonly Permission[] {
  return before?.role === role ? before.permissions : presetOf(role);
}

/**
 * The permissions after an edit, and any that were asked for in vain. A list that only repeats the stored
 * one asks for nothing, so a whole record sent back with a new role carries no rights over.
 */
export function permissionsAfter(before: Rights | null, role: Role, asked?: readonly Permission[]) {
  const usual = usualPermissions(before, role);
  const wanted = asked && (!before || permissionChange(before.permissions, asked)) ? asked : usual;
  const permissions = settlePermissions(role, wanted);
  const denied = wanted.find((each) => !permissions.includes(each) && !usual.includes(each));
  return { permissions, problem: denied && whyDenied(role, denied) };
}

function whyDenied(role: Role, permission: Permission): Words {
  return isSwitchable(role, permission)
    ? { en: `${permission} needs finance too`, es: `${permission} también necesita finance` }
    : { en: `This role cannot have ${permission}`, es: `Este rol no puede tener ${permission}` };
}

/** Why the actor may not turn `before` (null for a new person) into `after`, or null if they may. */
export function whyNotAllowed(actor: Rights, before: Standing | null, after: Standing): Words | null {
  const guarded = ['email', 'phone', 'role', 'active'] as const;
  if (before && !governs(actor, before.role) && guarded.some((name) => before[name] !== after[name])) {
    return {
      en: "Only an owner can change an office user's email, phone or role, or deactivate or reactivate them.",
      es: 'Solo un propietario puede cambiar el correo, el teléfono o el rol de alguien de oficina, o darle de baja o de alta.',
    };
  }
  if (after.role !== before?.role && !governs(actor, after.role)) {
    return {
      en: 'Only an owner can give an office role.',
      es: 'Solo un propietario puede dar un rol de oficina.',
    };
  }
  if (!can(actor, 'owner') && permissionChange(usualPermissions(before, after.role), after.permissions)) {
    return {
      en: 'Only an owner can change single permissions.',
      es: 'Solo un propietario puede cambiar permisos sueltos.',
    };
  }
  return null;
}

/** A company always keeps one such person. */
export function isOwnerWhoCanSignIn({ role, active, email }: Standing): boolean {
  return role === 'owner' && active && email !== null;
}
