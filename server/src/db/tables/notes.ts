import type { Instant } from '@walkboard/domain/time';
import type { Generated } from 'kysely';
import type { CompanyColumn, RecordColumns } from './columns';

type Audience = 'office' | 'crew';

export interface NoteTables {
  notes: RecordColumns & {
    jobId: string;
    audience: Audience;
    text: string;
    receivedAt: Instant;
    editedAt: Instant | null;
    pinnedAt: Instant | null;
    removedAt: Instant | null;
  };
  note_versions: CompanyColumn & { id: Generated<number>; noteId: string; text: string; writtenAt: Instant };
  note_reads: CompanyColumn & { userId: string; jobId: string; readAt: Instant };
  media: RecordColumns & {
    jobId: string;
    noteId: string | null;
    inventoryItemId: string | null;
    audience: Audience;
    type: 'photo' | 'video';
    mimeType: string;
    bytes: number;
    caption: string | null;
    tag: 'before' | 'after' | 'damage' | 'paperwork' | null;
    capturedAt: Instant;
    removedAt: Instant | null;
  };
}
