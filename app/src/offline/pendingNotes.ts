import type { Media } from '@walkboard/domain/api/media';
import type { Note } from '@walkboard/domain/api/notes';
import type { User } from '@walkboard/domain/api/records/company';
import { defaultAudience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import type { OutboxItem } from './outboxItem';

interface Overlaid {
  id: string;
  updatedAt: Instant;
  /** The outbox item whose badge it wears. */
  pending?: OutboxItem;
}

type OnlyOnceStored = 'url' | 'thumbnailUrl' | 'mimeType' | 'extension' | 'bytes' | 'createdAt';

/** A file that the server has, or one that waits in the outbox as `file`. */
export type ShownMedia = Overlaid & Omit<Media, OnlyOnceStored> & Partial<Media> & { file?: string };
export type ShownNote = Overlaid & Omit<Note, 'attachments' | 'receivedAt'> & { attachments: ShownMedia[] };

export function queuedMedia(item: OutboxItem<'uploadMedia'>, user: User): ShownMedia {
  const { body } = item.input;
  const capturedAt = body.capturedAt ?? item.queuedAt;
  return {
    id: item.id,
    jobId: item.jobId,
    noteId: body.noteId ?? null,
    inventoryItemId: body.inventoryItemId ?? null,
    uploaderId: user.id,
    uploaderName: user.name,
    uploaderRole: user.role,
    audience: body.audience ?? defaultAudience(user),
    type: item.kind === 'video' ? 'video' : 'photo',
    caption: body.caption ?? null,
    tag: body.tag ?? null,
    capturedAt,
    updatedAt: capturedAt,
    removedAt: null,
    file: item.file,
    pending: item.delivered ? undefined : item,
  };
}

export function queuedNote(item: OutboxItem<'createNote'>, user: User): ShownNote {
  const { text, audience = defaultAudience(user), createdAt = item.queuedAt } = item.input.body;
  return {
    id: item.id,
    jobId: item.jobId,
    authorId: user.id,
    authorName: user.name,
    authorRole: user.role,
    audience,
    text,
    attachments: [],
    createdAt,
    updatedAt: createdAt,
    editedAt: null,
    pinnedAt: null,
    removedAt: null,
    pending: item.delivered ? undefined : item,
  };
}

/** Each record once. If the server already has a queued one, as after a lost reply, its copy is shown. */
export function withQueued<Shown extends Overlaid>(stored: readonly Shown[], queued: Shown[]): Shown[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  return [...stored, ...queued.filter(({ id }) => !storedIds.has(id))];
}

/** A record as it will be once its queued edits arrive. A refused edit only marks it. */
export function withEdits<Shown extends Overlaid>(
  record: Shown,
  edits: OutboxItem<'updateNote' | 'updateMedia'>[],
): Shown {
  return edits
    .filter(({ input }) => input.params.id === record.id)
    .reduce((shown, edit) => {
      const { updatedAt = edit.queuedAt, ...changes } = edit.input.body;
      const applies = !edit.refusal && updatedAt >= shown.updatedAt;
      return {
        ...shown,
        ...(applies && { ...changes, updatedAt, editedAt: updatedAt }),
        pending: shown.pending ?? (edit.delivered ? undefined : edit),
      };
    }, record);
}
