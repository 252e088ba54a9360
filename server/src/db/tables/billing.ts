import type { LineKind, PaymentMethod } from '@walkboard/domain/money';
import type { JobStatus } from '@walkboard/domain/status';
import type { Instant } from '@walkboard/domain/time';
import type { Generated, GeneratedAlways } from 'kysely';
import type { CompanyColumn, RecordColumns } from './columns';

export interface BillingTables {
  estimate_lines: RecordColumns & {
    jobId: string;
    kind: LineKind;
    label: string;
    qty: number;
    unitCents: number;
    amountCents: number;
    taxable: Generated<boolean>;
    /** An extra that arrived after its job was closed out or cancelled. */
    late: Generated<boolean>;
  };
  payments: RecordColumns & {
    jobId: string;
    amountCents: number;
    method: PaymentMethod;
    paidAt: Instant;
    note: string | null;
    voidedAt: Instant | null;
    voidReason: string | null;
  };
  job_balances: CompanyColumn & {
    jobId: string;
    jobNumber: number;
    status: JobStatus;
    totalCents: number;
    paidCents: number;
    owedCents: GeneratedAlways<number>;
  };
  balance_tallies: CompanyColumn & { slot: number; owedCents: number; leads: number };
}
