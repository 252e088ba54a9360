import type { MediaTag, MediaType } from '@walkboard/domain/media';
import type { Audience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import type { Generated } from 'kysely';
import type { CompanyColumn, RecordColumns } from './columns';

export interface NoteTables {
  notes: RecordColumns & {
    jobId: string;
    audience: Audience;
    text: string;
    words: Generated<string>;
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
    type: MediaType;
    mimeType: string;
    extension: string;
    bytes: number;
    caption: string | null;
    tag: MediaTag | null;
    capturedAt: Instant;
    removedAt: Instant | null;
  };
}
