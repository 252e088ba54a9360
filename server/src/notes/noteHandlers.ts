import { DONE } from '@walkboard/domain/api/fields';
import type { noteRoutes } from '@walkboard/domain/api/notes';
import { defaultAudience, MODERATES } from '@walkboard/domain/notes';
import { can } from '@walkboard/domain/permissions';
import { nowInstant } from '@walkboard/domain/time';
import { logActivity } from '../company/logActivity';
import { isAnyOf } from '../db/expressions';
import { readPage } from '../db/paging';
import { claimedTime, editTime, findRepeat, lockRecord, newRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { forbidden, Refusal } from '../http/refusal';
import { deliverableJob, visibleJob } from '../jobs/access';
import type { LinkMaker } from '../media/fileLinks';
import type { Acting } from '../scope';
import { announceTo, audiencesAsked, mayReadNow, requireAudience, requireReadable } from './access';
import { findNote, selectNotes, withAttachments } from './readNotes';
import { searchNotes } from './searchNotes';
import { getUnreadNotes, markNotesRead } from './unreadNotes';

/** The answer to a write, which may have waited in an outbox while its author lost the right to read. */
async function receiptFor(call: Acting & LinkMaker, id: string) {
  const row = await findNote(call, id);
  const [note] = (await mayReadNow(call, row)) ? await withAttachments(call, [row]) : [];
  return note ?? { ...row, text: null, pinnedAt: null, attachments: [] };
}

async function lockCrewNote(acting: Acting, id: string) {
  const stored = await lockRecord(acting, 'notes', id);
  if (stored.audience === 'crew') return stored;
  throw forbidden({
    en: 'An office note cannot be pinned or removed. Its author can edit it.',
    es: 'Una nota de oficina no se puede fijar ni quitar. Su autor puede editarla.',
  });
}

async function setRemoved(acting: Acting, id: string, removed: boolean) {
  const stored = await lockCrewNote(acting, id);
  if (Boolean(stored.removedAt) === removed) return DONE;
  const removedAt = removed ? nowInstant() : null;
  await acting.db.updateTable('notes').set({ removedAt }).where('id', '=', id).execute();
  await logActivity(acting, {
    kind: removed ? 'note_removed' : 'note_restored',
    jobId: stored.jobId,
    jobNumber: (await visibleJob(acting, stored.jobId)).number,
    authorName: (await findNote(acting, id)).authorName,
  });
  await announceTo(acting, ['notes', 'media'], stored);
  return DONE;
}

export const noteHandlers: Handlers<typeof noteRoutes> = {
  async listNotes(call) {
    const { db, actor, params, query } = call;
    await visibleJob(call, params.id);
    const notes = selectNotes(db, { withRemoved: can(actor, MODERATES) && !query.pinned })
      .where('notes.jobId', '=', params.id)
      .where(isAnyOf('notes.audience', audiencesAsked(actor, query.audience)))
      .$if(query.pinned === true, (all) => all.where('notes.pinnedAt', 'is not', null));
    const page = await readPage(notes, { ...query, by: ['notes.createdAt', 'notes.id'], direction: 'desc' });
    return { ...page, items: await withAttachments(call, page.items) };
  },

  async createNote(call) {
    const { id, text, createdAt, audience = defaultAudience(call.actor) } = call.body;
    const repeat = await findRepeat(call, 'notes', id);
    if (repeat) return receiptFor(call, repeat.id);
    const note = { ...newRecord(call, id, createdAt), jobId: call.params.id, audience, text };
    await deliverableJob(call, note.jobId, note.createdAt);
    requireAudience(call.actor, audience);
    await call.db
      .insertInto('notes')
      .values({ ...note, receivedAt: nowInstant() })
      .execute();
    await announceTo(call, ['notes'], note);
    return receiptFor(call, note.id);
  },

  async updateNote(call) {
    const { db, actor, body } = call;
    const stored = await lockRecord(call, 'notes', call.params.id);
    await deliverableJob(call, stored.jobId, claimedTime(body.updatedAt));
    requireAudience(actor, stored.audience);
    if (stored.createdBy !== actor.id)
      throw forbidden({ en: 'Only its author can edit a note.', es: 'Solo su autor puede editar una nota.' });
    // An edit whose reply was lost comes again, and must leave no second version.
    if (body.text === undefined || body.text === stored.text) return receiptFor(call, stored.id);
    if (stored.removedAt) {
      throw new Refusal(404, 'not_found', {
        en: 'This note was removed, so it cannot be edited.',
        es: 'Esta nota se quitó, así que no se puede editar.',
      });
    }

    const editedAt = editTime(stored, body.updatedAt);
    await db
      .insertInto('note_versions')
      .values({
        companyId: stored.companyId,
        noteId: stored.id,
        text: stored.text,
        writtenAt: stored.updatedAt,
      })
      .execute();
    await db
      .updateTable('notes')
      .set({ text: body.text, editedAt, updatedAt: editedAt })
      .where('id', '=', stored.id)
      .execute();
    await announceTo(call, ['notes'], stored);
    return receiptFor(call, stored.id);
  },

  removeNote: (call) => setRemoved(call, call.params.id, true),
  restoreNote: (call) => setRemoved(call, call.params.id, false),

  async pinNote(call) {
    const stored = await lockCrewNote(call, call.params.id);
    const pinnedAt = call.body.pinned ? nowInstant() : null;
    await call.db.updateTable('notes').set({ pinnedAt }).where('id', '=', stored.id).execute();
    await announceTo(call, ['notes'], stored);
    return DONE;
  },

  async listNoteVersions(call) {
    await requireReadable(call, await findNote(call, call.params.id));
    const versions = call.db.selectFrom('note_versions').selectAll().where('noteId', '=', call.params.id);
    return readPage(versions, { ...call.query, by: ['id'], direction: 'desc' });
  },

  searchNotes,
  getUnreadNotes,
  markNotesRead,
};
