import { z } from 'zod';
import { JOB_STATUSES } from '../../status';
import { out } from '../fields';

export const ADDRESS_KINDS = ['origin', 'stop', 'destination'] as const;
export const ACCESS_KINDS = ['ground', 'stairs', 'elevator'] as const;
export const STAGES = ['packing', 'loading', 'driving', 'unloading'] as const;
export const MESSAGE_MODES = ['sms_chat', 'chat_only'] as const;

export const customer = z.object({
  id: out.id,
  companyId: out.id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  isLead: z.boolean(),
  createdAt: out.instant,
  updatedAt: out.instant,
});
export type Customer = z.output<typeof customer>;

export const address = z.object({
  id: out.id,
  jobId: out.id,
  kind: z.enum(ADDRESS_KINDS),
  line: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  floor: z.number().nullable(),
  access: z.enum(ACCESS_KINDS).nullable(),
  accessNote: z.string().nullable(),
});
export type Address = z.output<typeof address>;

export const jobDay = z.object({
  id: out.id,
  jobId: out.id,
  date: out.date,
  stage: z.enum(STAGES),
  startTime: out.time,
  endTime: out.time,
  start: out.instant,
  end: out.instant,
  addressId: out.id.nullable(),
  overnightOnTruck: z.boolean(),
  /** Only with `finance`. */
  priceCents: z.number().nullable().optional(),
  updatedAt: out.instant,
});
export type JobDay = z.output<typeof jobDay>;

export const assignment = z.object({
  id: out.id,
  jobDayId: out.id,
  truckId: out.id.nullable(),
  truckName: z.string().nullable(),
  userIds: z.array(out.id),
  /** In the order of `userIds`. Crews cannot list the company's people, so the names come along. */
  userNames: z.array(z.string()),
  leadId: out.id.nullable(),
  driverId: out.id.nullable(),
  start: out.instant,
  end: out.instant,
  updatedAt: out.instant,
});
export type Assignment = z.output<typeof assignment>;

export const job = z.object({
  id: out.id,
  companyId: out.id,
  number: z.number(),
  customerId: out.id,
  status: z.enum(JOB_STATUSES),
  moveSize: z.string().nullable(),
  volumeCuFt: z.number().nullable(),
  moversCount: z.number().nullable(),
  estHours: z.number().nullable(),
  packing: z.boolean(),
  arrivalStart: out.instant.nullable(),
  arrivalEnd: out.instant.nullable(),
  messageMode: z.enum(MESSAGE_MODES),
  /** When it was closed out or cancelled. */
  closedAt: out.instant.nullable(),
  updatedAt: out.instant,
  /** Crews get the name, and with `jobs.run` the phone. */
  customer: customer
    .pick({ id: true, name: true, phone: true, email: true })
    .partial({ phone: true, email: true }),
  addresses: z.array(address),
  days: z.array(jobDay),
  assignments: z.array(assignment),
});
export type Job = z.output<typeof job>;
