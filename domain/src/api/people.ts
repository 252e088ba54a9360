import { z } from 'zod';
import { LANGUAGES } from '../language';
import { PERMISSIONS, ROLES } from '../permissions';
import { creatable, editable, field, orBlank, out, pageable, pageOf } from './fields';
import { device, upcomingWork, user } from './records/company';
import { defineRoutes } from './route';

export const personFields = z.object({
  name: field.text(100),
  role: z.enum(ROLES),
  email: orBlank(field.email).optional(),
  phone: orBlank(field.text(40)).optional(),
  canDrive: z.boolean().optional(),
  language: z.enum(LANGUAGES).optional(),
  permissions: z.array(z.enum(PERMISSIONS)).max(50).optional(),
  active: z.boolean().optional(),
});
export type PersonFields = z.output<typeof personFields>;

export const peopleRoutes = defineRoutes({
  listUsers: {
    method: 'GET',
    path: '/users',
    summary: 'People by name, inactive ones too',
    access: 'jobs.viewAll',
    query: z.object(pageable),
    reply: pageOf(user),
    reads: ['people', 'activity'],
  },
  getUser: {
    method: 'GET',
    path: '/users/:id',
    summary: 'One person, and whether wrong codes have locked their sign-in',
    access: 'jobs.viewAll',
    reply: user.extend({ lockedOut: z.boolean() }),
    reads: ['people', 'activity'],
  },
  createUser: {
    method: 'POST',
    path: '/users',
    summary: 'Add a person, who gets a welcome mail. Office roles and single permissions need an owner.',
    access: 'company.manage',
    body: personFields.extend(creatable),
    reply: user,
    status: 201,
  },
  updateUser: {
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Edit, deactivate or reactivate a person. A new role resets their permissions.',
    access: 'company.manage',
    body: personFields.partial().extend(editable),
    reply: user,
  },
  listUserUpcoming: {
    method: 'GET',
    path: '/users/:id/upcoming',
    summary: 'The assignments that deactivating a person would take them off',
    access: 'company.manage',
    query: z.object(pageable),
    reply: pageOf(upcomingWork),
    reads: ['jobs'],
  },
  unlockUser: {
    method: 'POST',
    path: '/users/:id/unlock',
    summary: "Forget a person's wrong sign-in codes",
    access: 'company.manage',
    reply: out.done,
  },
  listDevices: {
    method: 'GET',
    path: '/users/:id/devices',
    summary: "Where a person is signed in. Another person's need company.manage.",
    access: 'signedIn',
    query: z.object(pageable),
    reply: pageOf(device),
    reads: ['me', 'activity'],
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/users/:id/devices/:deviceId',
    summary: "End one sign-in: one's own, with company.manage a crew member's, as an owner anyone's",
    access: 'signedIn',
    reply: out.done,
  },
  signOutEverywhere: {
    method: 'DELETE',
    path: '/users/:id/devices',
    summary: "End all sign-ins: one's own, with company.manage a crew member's, as an owner anyone's",
    access: 'signedIn',
    reply: out.done,
  },
});
