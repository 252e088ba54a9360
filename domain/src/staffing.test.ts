import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PERMISSIONS, presetOf, ROLES, settlePermissions } from './permissions';
import { permissionsAfter, whyNotAllowed } from './staffing';

const CREW = ['foreman', 'driver', 'helper'];

const standing = fc
  .record({
    role: fc.constantFrom(...ROLES),
    permissions: fc.subarray([...PERMISSIONS]),
    email: fc.constantFrom('a@example.com', null),
    phone: fc.constantFrom('+12125550142', null),
    active: fc.boolean(),
  })
  .map((person) => ({ ...person, permissions: settlePermissions(person.role, person.permissions) }));

test('whatever a manager may do leaves the office as it was, and gives crew no more than a preset', () => {
  const manager = { role: 'manager', permissions: PERMISSIONS } as const;
  fc.assert(
    fc.property(fc.option(standing), standing, (before, after) => {
      if (whyNotAllowed(manager, before, after)) return;
      if (before && !CREW.includes(before.role)) return void expect(after).toEqual(before);
      expect(CREW).toContain(after.role);
      expect(after.permissions).toEqual(
        before?.role === after.role ? before.permissions : presetOf(after.role),
      );
    }),
    { seed: 3, numRuns: 3000 },
  );
});

test('a new role starts from its preset, also when the old list is sent along', () => {
  const before = { role: 'manager', permissions: PERMISSIONS } as const;
  expect(permissionsAfter(before, 'dispatcher').permissions).toEqual(presetOf('dispatcher'));
  expect(permissionsAfter(before, 'dispatcher', [...PERMISSIONS].reverse())).toEqual({
    permissions: presetOf('dispatcher'),
    problem: undefined,
  });
});
