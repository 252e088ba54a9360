import type { Truck, User } from '@walkboard/domain/api/records/company';
import type { Job } from '@walkboard/domain/api/records/job';
import type { Db } from '@walkboard/server/db/connection';
import type { SignedIn } from '../apiClient';

/** What the demo's steps have made so far. */
export interface Demo {
  /** For what only the operator can set. */
  db: Db;
  owner: SignedIn;
  as: (email: string) => Promise<SignedIn>;
  trucks: Truck[];
  people: User[];
  jobs: Job[];
}
