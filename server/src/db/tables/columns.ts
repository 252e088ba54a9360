import type { Instant } from '@walkboard/domain/time';

export interface CompanyColumn {
  companyId: string;
}

export interface RecordColumns extends CompanyColumn {
  id: string;
  /** Null for what the operator or the server made. */
  createdBy: string | null;
  createdAt: Instant;
  /** When a person last edited it, which is what last write wins compares. The server's own changes leave it. */
  updatedAt: Instant;
}
