import type { Instant } from '@walkboard/domain/time';
import type { Generated } from 'kysely';
import type { CompanyColumn, RecordColumns } from './columns';

interface JobDelivery {
  jobId: string;
  /** It arrived after its job was closed out or cancelled. */
  late: Generated<boolean>;
}

export interface CrewTables {
  clock_taps: RecordColumns &
    JobDelivery & {
      userId: string;
      action: 'start' | 'loading' | 'driving' | 'unloading' | 'break' | 'resume' | 'stop';
      at: Instant;
    };
  time_entries: CompanyColumn &
    JobDelivery & {
      id: string;
      userId: string;
      kind: 'work' | 'loading' | 'driving' | 'unloading' | 'break';
      start: Instant;
      end: Instant | null;
    };
  contract_texts: CompanyColumn & { body: string; updatedAt: Instant };
  contracts: RecordColumns & JobDelivery & { bodyText: string; signerName: string; signedAt: Instant };
}
