import type { Happening } from '@walkboard/domain/api/records/activity';
import type { User } from '@walkboard/domain/api/records/company';
import { permissionChange, usualPermissions } from '@walkboard/domain/staffing';

export const about = ({ id, name }: User) => ({ personId: id, personName: name });

/** What the activity log keeps of a person being added (`before` is null) or edited. */
export function* personHappenings(before: User | null, after: User): Generator<Happening> {
  const person = about(after);
  if (!before) yield { kind: 'person_added', ...person, role: after.role };
  else if (before.role !== after.role)
    yield { kind: 'role_changed', ...person, from: before.role, to: after.role };

  const change = permissionChange(usualPermissions(before, after.role), after.permissions);
  if (change) yield { kind: 'permissions_changed', ...person, ...change };

  if (!before) return;
  if (before.email !== after.email) yield { kind: 'email_changed', ...person, to: after.email };
  if (before.phone !== after.phone) yield { kind: 'phone_changed', ...person, to: after.phone };
  if (before.active !== after.active)
    yield { kind: after.active ? 'person_reactivated' : 'person_deactivated', ...person };
}
