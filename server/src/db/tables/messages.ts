import type { Message } from '@walkboard/domain/api/messages';
import type { Instant } from '@walkboard/domain/time';
import type { Generated, GeneratedAlways } from 'kysely';
import type { CompanyColumn, RecordColumns } from './columns';

export interface MessageTables {
  messages: RecordColumns &
    Omit<Message, 'senderName'> & {
      /** How often a person has pressed Retry. Receipts carry it. */
      round: Generated<number>;
      readAt: Instant | null;
      unread: GeneratedAlways<boolean>;
    };
  templates: RecordColumns & { name: string; body: string };
  chat_links: CompanyColumn & { jobId: string; customerId: string; token: string; openedAt: Instant | null };
  sms_opt_outs: CompanyColumn & { phone: string; createdAt: Instant };
}
