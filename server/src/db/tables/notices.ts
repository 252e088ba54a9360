import type { Shift } from '@walkboard/domain/notices';
import type { Instant, PlainDate } from '@walkboard/domain/time';
import type { Generated, JSONColumnType } from 'kysely';
import type { CompanyColumn } from './columns';

export interface NoticeTables {
  crew_changes: CompanyColumn & {
    id: string;
    position: Generated<number>;
    jobId: string;
    userId: string;
    before: JSONColumnType<Shift[]>;
    after: JSONColumnType<Shift[]>;
    /** The last date that the change concerns. */
    lastDate: PlainDate;
    changedAt: Instant;
    answeredAt: Instant | null;
    /** It concerns today or tomorrow, and has not yet gone out by mail or SMS. */
    awaitsSending: boolean;
  };
}
