import { z } from 'zod';
import { JOB_STATUSES } from '../status';
import { customerFields } from './customers';
import { creatable, editable, field, orBlank, pageable, pageOf, searchable } from './fields';
import { forceable } from './plan';
import { problem } from './problems';
import { ACCESS_KINDS, ADDRESS_KINDS, job, MESSAGE_MODES } from './records/job';
import { defineRoutes } from './route';

/** A job's reply holds the names of its customer, people and trucks. */
const JOB_TOPICS = ['jobs', 'customers', 'people', 'trucks'] as const;

export const firstStatus = z.enum(['lead', 'estimated', 'booked']);
export const MOST_ADDRESSES = 20;

export const addressFields = z.object({
  ...creatable,
  kind: z.enum(ADDRESS_KINDS),
  line: field.text(300),
  floor: z.int().min(-10).max(200).nullable().optional(),
  access: z.enum(ACCESS_KINDS).nullable().optional(),
  accessNote: orBlank(field.text(1000)).optional(),
});

const locatedAddress = addressFields
  .extend({
    lat: z.number().min(-90).max(90).nullable().default(null),
    lng: z.number().min(-180).max(180).nullable().default(null),
  })
  .refine(
    ({ lat, lng }) => (lat === null) === (lng === null),
    problem({ en: 'Give both lat and lng, or neither', es: 'Indica lat y lng, o ninguna' }, 'lng'),
  );
export type AddressInput = z.output<typeof locatedAddress>;

export const moveFields = z.object({
  moveSize: orBlank(field.text(100)).optional(),
  volumeCuFt: z.int().min(0).max(1_000_000).nullable().optional(),
  moversCount: z.int().min(0).max(200).nullable().optional(),
  estHours: field.decimal(1000).nullable().optional(),
  packing: z.boolean().optional(),
});

const jobFields = moveFields.extend({
  customerId: field.id.optional(),
  arrivalStart: field.instant.nullable().optional(),
  arrivalEnd: field.instant.nullable().optional(),
  messageMode: z.enum(MESSAGE_MODES).optional(),
  addresses: z
    .array(locatedAddress)
    .max(MOST_ADDRESSES)
    .refine(
      (addresses) => new Set(addresses.map(({ id }, index) => id ?? index)).size === addresses.length,
      problem({ en: 'Two addresses have the same id', es: 'Dos direcciones tienen el mismo id' }),
    )
    .optional()
    .describe('The whole route, in order. An address that keeps its id stays the place of its days.'),
});

export const jobRoutes = defineRoutes({
  listJobs: {
    method: 'GET',
    path: '/jobs',
    summary: 'Jobs, newest first. Crews get only their own. `date` finds every job with a day on that date.',
    access: 'signedIn',
    query: z.object({
      ...pageable,
      ...searchable,
      date: field.date.optional(),
      status: z.enum(JOB_STATUSES).optional(),
      customerId: field.id.optional(),
    }),
    reply: pageOf(job),
    reads: JOB_TOPICS,
  },
  getJob: {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'One job with its customer, addresses, days and assignments',
    access: 'signedIn',
    reply: job,
    reads: JOB_TOPICS,
  },
  createJob: {
    method: 'POST',
    path: '/jobs',
    summary: 'Add a job for `customerId`, or together with a new `customer`',
    access: 'jobs.edit',
    body: jobFields.extend({
      ...creatable,
      customer: customerFields.optional(),
      status: firstStatus.default('lead'),
    }),
    reply: job,
    status: 201,
  },
  updateJob: {
    method: 'PATCH',
    path: '/jobs/:id',
    summary: 'Edit a job, move it to its next status, or cancel it. Its days and crews follow.',
    access: 'jobs.edit',
    body: jobFields.extend({ ...editable, ...forceable, status: z.enum(JOB_STATUSES).optional() }),
    reply: job,
  },
});
