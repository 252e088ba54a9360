import type { Instant } from '@walkboard/domain/time';
import type { Generated } from 'kysely';
import type { RecordColumns } from './columns';

export interface BillingTables {
  estimate_lines: RecordColumns & {
    jobId: string;
    kind: 'labor' | 'truck' | 'packing' | 'material' | 'extra' | 'discount';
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
    method: 'cash' | 'card' | 'check' | 'transfer';
    paidAt: Instant;
    note: string | null;
    voidedAt: Instant | null;
    voidReason: string | null;
  };
}
