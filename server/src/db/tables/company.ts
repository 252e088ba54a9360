import type { Language } from '@walkboard/domain/language';
import type { Permission, Role } from '@walkboard/domain/permissions';
import type { Instant } from '@walkboard/domain/time';
import type { Generated } from 'kysely';
import type { CompanyColumn, RecordColumns } from './columns';

export interface CompanyTables {
  companies: {
    id: string;
    name: string;
    country: Generated<string>;
    timezone: string;
    currency: string;
    taxRateBps: Generated<number>;
    phone: string | null;
    smsEnabled: Generated<boolean>;
    smsNumber: string | null;
    active: Generated<boolean>;
    createdAt: Instant;
    updatedAt: Instant;
  };
  users: RecordColumns & {
    name: string;
    email: string | null;
    phone: string | null;
    role: Role;
    permissions: Permission[];
    canDrive: Generated<boolean>;
    language: Generated<Language>;
    active: Generated<boolean>;
    lastSeenAt: Instant | null;
  };
  trucks: RecordColumns & { name: string; capacityCuFt: number | null; active: Generated<boolean> };
  sign_in_codes: CompanyColumn & {
    id: string;
    userId: string;
    position: Generated<number>;
    hash: string;
    wrongTries: Generated<number>;
    spent: Generated<boolean>;
    createdAt: Instant;
  };
  sign_ins: CompanyColumn & {
    id: string;
    userId: string;
    deviceName: string | null;
    createdAt: Instant;
    lastSeenAt: Instant;
  };
  activity: CompanyColumn & {
    id: string;
    position: Generated<number>;
    actorId: string;
    kind: string;
    details: object;
    /** Whom it was done to. */
    personId: Generated<string | null>;
    createdAt: Instant;
  };
}
