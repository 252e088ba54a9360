import type { Note } from '@walkboard/domain/api/notes';
import { isReadableBy } from '@walkboard/domain/notes';
import type { InferResult } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import type { Db } from '../db/connection';
import { isAnyOf } from '../db/expressions';
import { notFound } from '../http/refusal';
import type { LinkMaker } from '../media/fileLinks';
import { selectMedia, withLinks } from '../media/readMedia';
import type { Acting, Scope } from '../scope';

/** Notes with their authors. */
export function selectNotes(db: Db, { withRemoved }: { withRemoved: boolean }) {
  return db
    .selectFrom('notes')
    .innerJoin('users', 'users.id', 'notes.createdBy')
    .select([
      'notes.id',
      'notes.jobId',
      'notes.audience',
      'notes.text',
      'notes.createdAt',
      'notes.receivedAt',
      'notes.updatedAt',
      'notes.editedAt',
      'notes.pinnedAt',
      'notes.removedAt',
      'users.id as authorId',
      'users.name as authorName',
      'users.role as authorRole',
    ])
    .$if(!withRemoved, (query) => query.where('notes.removedAt', 'is', null));
}

export type NoteRow = InferResult<ReturnType<typeof selectNotes>>[number];

const noteById = compiledOnce((db, { id }: { id: string }) =>
  selectNotes(db, { withRemoved: true }).where('notes.id', '=', id),
);

/** Checks nobody's right to it. */
export async function findNote(scope: Scope, id: string): Promise<NoteRow> {
  const [row] = await noteById(scope, { id });
  if (!row) throw notFound();
  return row;
}

const attachmentsOf = compiledOnce((db, { noteIds }: { noteIds: string[] }) =>
  selectMedia(db, { withRemoved: true })
    .where(isAnyOf('media.noteId', noteIds))
    .orderBy('media.capturedAt')
    .orderBy('media.id'),
);

export async function withAttachments(call: Acting & LinkMaker, notes: NoteRow[]): Promise<Note[]> {
  const files = notes.length > 0 ? await attachmentsOf(call, { noteIds: notes.map(({ id }) => id) }) : [];
  const readable = files.filter((file) => isReadableBy(call.actor, file));
  return notes.map((note) => ({
    ...note,
    attachments: readable.filter(({ noteId }) => noteId === note.id).map((file) => withLinks(call, file)),
  }));
}
