import type { Clock, Entry, Tap } from '@walkboard/domain/clock';
import type { Language } from '@walkboard/domain/language';
import type { Instant } from '@walkboard/domain/time';
import type { CompanyColumn, RecordColumns } from './columns';

export interface CrewTables {
  clock_taps: RecordColumns &
    Tap & {
      userId: string;
      /** From `positionOf`. */
      position: string;
      /** The person's clock just after this tap, so that the next one needs no earlier history. */
      clock: Clock;
    };
  time_entries: CompanyColumn & Entry & { userId: string };
  contract_texts: CompanyColumn & { body: string; language: Language; updatedAt: Instant };
  contracts: RecordColumns & {
    jobId: string;
    bodyText: string;
    signerName: string;
    signedAt: Instant;
    late: boolean;
  };
}
