import type { Instant } from '@walkboard/domain/time';
import type { CompanyColumn, RecordColumns } from './columns';

export interface MessageTables {
  messages: RecordColumns & {
    jobId: string;
    customerId: string;
    direction: 'in' | 'out';
    channel: 'sms' | 'chat';
    body: string;
    status: 'queued' | 'sent' | 'delivered' | 'failed';
    failure: string | null;
    readAt: Instant | null;
  };
  templates: RecordColumns & { name: string; body: string };
  chat_links: CompanyColumn & { jobId: string; token: string; openedAt: Instant | null };
  sms_opt_outs: CompanyColumn & { phone: string; createdAt: Instant };
}
