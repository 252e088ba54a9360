import type { Instant, PlainDate } from '@walkboard/domain/time';
import type { CompanyColumn } from './columns';

export interface NoticeTables {
  crew_notices: CompanyColumn & {
    id: string;
    jobId: string;
    userId: string;
    kind: 'added' | 'moved' | 'removed';
    date: PlainDate;
    changedAt: Instant;
    answeredAt: Instant | null;
  };
}
