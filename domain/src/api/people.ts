import { z } from 'zod';
import { LANGUAGES } from '../language';
import { PERMISSIONS, ROLES } from '../permissions';
import { creatable, editable, field, orBlank, pageable, pageOf } from './fields';
import { user } from './records/company';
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
    reads: ['people'],
  },
  getUser: {
    method: 'GET',
    path: '/users/:id',
    summary: 'One person',
    access: 'jobs.viewAll',
    reply: user,
    reads: ['people'],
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
});
