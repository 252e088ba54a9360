import { z } from 'zod';
import { JOB_PLACEHOLDERS, textWithPlaceholders } from '../placeholders';
import { creatable, editable, field, out, pageable, pageOf } from './fields';
import { defineRoutes } from './route';

const template = z.object({
  id: out.id,
  companyId: out.id,
  name: z.string(),
  body: z.string(),
  updatedAt: out.instant,
});
export type Template = z.output<typeof template>;

export const templateFields = z.object({
  name: field.text(60),
  body: textWithPlaceholders(1200, JOB_PLACEHOLDERS),
});

export const templateRoutes = defineRoutes({
  listTemplates: {
    method: 'GET',
    path: '/templates',
    summary: 'Message templates by name',
    access: ['messages', 'company.manage'],
    query: z.object(pageable),
    reply: pageOf(template),
    reads: ['templates'],
  },
  createTemplate: {
    method: 'POST',
    path: '/templates',
    summary: 'Add a template, which may hold {customer}, {date}, {window} and {total}',
    access: 'company.manage',
    body: templateFields.extend(creatable),
    reply: template,
    status: 201,
  },
  updateTemplate: {
    method: 'PATCH',
    path: '/templates/:id',
    summary: 'Edit a template',
    access: 'company.manage',
    body: templateFields.partial().extend(editable),
    reply: template,
  },
  deleteTemplate: {
    method: 'DELETE',
    path: '/templates/:id',
    summary: 'Remove a template',
    access: 'company.manage',
    reply: out.done,
  },
});
