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

export const truck = z.object({
  id: out.id,
  companyId: out.id,
  name: z.string(),
  capacityCuFt: z.number().nullable(),
  active: z.boolean(),
  updatedAt: out.instant,
});
export type Truck = z.output<typeof truck>;
