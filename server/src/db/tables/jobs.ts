import type { Address, Job } from '@walkboard/domain/api/records/job';
import type { Generated } from 'kysely';
import type { CompanyColumn, RecordColumns } from './columns';

export interface JobTables {
  customers: RecordColumns & {
    name: string;
    phone: string | null;
    email: string | null;
    searchText: Generated<string>;
  };
  job_numbers: CompanyColumn & { last: number };
  jobs: RecordColumns &
    Omit<Job, 'customer' | 'addresses' | 'days' | 'assignments' | 'packing' | 'messageMode'> & {
      packing: Generated<boolean>;
      messageMode: Generated<Job['messageMode']>;
      taxRateBps: number;
      /** Kept by triggers. */
      searchText: Generated<string>;
    };
  addresses: RecordColumns & Address & { position: number };
}
