import { z } from 'zod';
import { LANGUAGES } from '../../language';
import { PERMISSIONS, ROLES } from '../../permissions';
import { out } from '../fields';

export const company = z.object({
  id: out.id,
  name: z.string(),
  country: z.string(),
  timezone: z.string(),
  currency: z.string(),
  /** Only for those who see prices. */
  taxRateBps: z.number().optional(),
  phone: z.string().nullable(),
  /** Whether sign-in codes and crew notices go by SMS to people who have a phone number. */
  smsEnabled: z.boolean(),
  /** The number that the company texts from, which the operator sets. */
  smsNumber: z.string().nullable(),
  updatedAt: out.instant,
});
export type Company = z.output<typeof company>;

export const user = z.object({
  id: out.id,
  companyId: out.id,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  permissions: z.array(z.enum(PERMISSIONS)),
  canDrive: z.boolean(),
  language: z.enum(LANGUAGES),
  active: z.boolean(),
  lastSeenAt: out.instant.nullable(),
  updatedAt: out.instant,
});
export type User = z.output<typeof user>;

/** One sign-in of a person's. */
export const device = z.object({
  id: out.id,
  deviceName: z.string().nullable(),
  createdAt: out.instant,
  lastSeenAt: out.instant,
  /** It is the one that is asking. */
  isCurrent: z.boolean(),
});
export type Device = z.output<typeof device>;

/** An assignment that a person or truck would be taken off by being deactivated. */
export const upcomingWork = z.object({
  id: out.id,
  jobId: out.id,
  jobNumber: z.number(),
  customerName: z.string(),
  start: out.instant,
  end: out.instant,
});
export type UpcomingWork = z.output<typeof upcomingWork>;

export const truck = z.object({
  id: out.id,
  companyId: out.id,
  name: z.string(),
  capacityCuFt: z.number().nullable(),
  active: z.boolean(),
  updatedAt: out.instant,
});
export type Truck = z.output<typeof truck>;
