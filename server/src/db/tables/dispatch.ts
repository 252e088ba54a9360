import type { Assignment, JobDay } from '@walkboard/domain/api/records/job';
import type { Instant, Span } from '@walkboard/domain/time';
import type { Generated } from 'kysely';
import type { CompanyColumn, RecordColumns } from './columns';

export interface DispatchTables {
  job_days: RecordColumns &
    Omit<JobDay, 'priceCents'> & {
      priceCents: number | null;
      /** New estimated hours leave such an end alone. */
      endSetByHand: Generated<boolean>;
      /** Until when the day's trucks stay loaded, if `overnightOnTruck`. */
      holdUntil: Instant | null;
    };
  assignments: RecordColumns & Omit<Assignment, 'truckName' | 'userNames'> & { jobId: string };
  /** Written by a trigger on assignments. */
  crew_stints: CompanyColumn & {
    jobId: string;
    jobNumber: number;
    assignmentId: string;
    userId: string;
    addedAt: Instant;
    removedAt: Instant | null;
  };
  absences: RecordColumns & Span & { userId: string | null; truckId: string | null; reason: string };
}
