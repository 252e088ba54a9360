import { z } from 'zod';
import { ENTRY_KINDS } from '../clock';
import { SEES_PRICES } from '../permissions';
import { estimateLine, lineFields } from './billing';
import { timeEntry } from './clock';
import { creatable, field, out } from './fields';
import { problem } from './problems';
import { job } from './records/job';
import { defineRoutes } from './route';

const { label, qty, unitCents, taxable } = lineFields.shape;

export const extraFields = z.object({
  label,
  qty: qty
    .refine((count) => count > 0, problem({ en: 'Enter more than zero', es: 'Debe ser mayor que cero' }))
    .default(1),
  unitCents: unitCents.min(0),
  taxable: taxable.default(true),
});

const closeOut = z.object({
  contractSigned: z.boolean(),
  runningClocks: z.array(timeEntry),
  /** Everyone's time, added up. */
  stages: z.array(z.object({ kind: z.enum(ENTRY_KINDS), minutes: z.number() })),
  /** The whole estimate, extras included. */
  lines: z.array(estimateLine),
  /** `mine` marks those that the caller added. */
  extras: z.array(estimateLine.extend({ mine: z.boolean() })),
  taxRateBps: z.number(),
  subtotalCents: z.number(),
  taxCents: z.number(),
  totalCents: z.number(),
});

export const closeOutRoutes = defineRoutes({
  addExtra: {
    method: 'POST',
    path: '/jobs/:id/extras',
    summary: 'Add an estimate line of kind extra',
    access: 'jobs.run',
    body: extraFields.extend({ ...creatable, createdAt: field.instant.optional() }),
    reply: estimateLine,
    status: 201,
  },
  removeExtra: {
    method: 'DELETE',
    path: '/jobs/:id/extras/:lineId',
    summary: 'Remove an extra that one added oneself, until the job is closed',
    access: 'jobs.run',
    reply: out.done,
  },
  getCloseOut: {
    method: 'GET',
    path: '/jobs/:id/close-out',
    summary: 'Time for each stage, extras and the total, and what stands in the way of closing out',
    access: SEES_PRICES,
    reply: closeOut,
    reads: ['clock', 'contract', 'estimate'],
  },
  closeOut: {
    method: 'POST',
    path: '/jobs/:id/close-out',
    summary: 'Complete the job. 409 contract_not_signed, else clock_running.',
    access: 'jobs.run',
    reply: job,
  },
});
