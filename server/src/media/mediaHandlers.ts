import { DONE } from '@walkboard/domain/api/fields';
import type { mediaRoutes } from '@walkboard/domain/api/media';
import { mayChangeMedia } from '@walkboard/domain/media';
import { MODERATES } from '@walkboard/domain/notes';
import { can } from '@walkboard/domain/permissions';
import { nowInstant } from '@walkboard/domain/time';
import { logActivity } from '../company/logActivity';
import { isAnyOf } from '../db/expressions';
import { readPage } from '../db/paging';
import { claimedTime, editRecord, lockRecord } from '../db/records';
import type { Row } from '../db/tables';
import type { Handlers } from '../http/handlers';
import { forbidden, Refusal } from '../http/refusal';
import { deliverableJob, visibleJob } from '../jobs/access';
import { announceTo, audiencesAsked, mayReadNow, requireAudience } from '../notes/access';
import { getUnseenDamage } from '../notes/unreadNotes';
import type { Acting, Actor } from '../scope';
import type { LinkMaker } from './fileLinks';
import { createRecordLink, getJobRecord } from './jobRecord';
import { findMedia, selectMedia, withLinks } from './readMedia';
import { serveFile, serveThumbnail } from './serveFile';
import { storeUpload } from './storeUpload';

/** The answer to a write, which may have waited in an outbox while its sender lost the right to read. */
async function receiptFor(call: Acting & LinkMaker, id: string) {
  const row = await findMedia(call, id);
  if (await mayReadNow(call, row)) return withLinks(call, row);
  return { ...row, caption: null, tag: null, url: null, thumbnailUrl: null };
}

function requireChangeable(actor: Actor, stored: Row<'media'>) {
  requireAudience(actor, stored.audience);
  if (mayChangeMedia(actor, stored.createdBy)) return;
  throw forbidden({
    en: 'Only the person who added this file, an owner or a manager can change it.',
    es: 'Solo quien añadió este archivo, un propietario o un gerente puede cambiarlo.',
  });
}

async function setRemoved(acting: Acting, id: string, removed: boolean) {
  const stored = await lockRecord(acting, 'media', id);
  const job = await visibleJob(acting, stored.jobId);
  requireChangeable(acting.actor, stored);
  const { noteRemovedAt, uploaderName } = await findMedia(acting, id);
  if (!removed && noteRemovedAt) {
    throw new Refusal(409, 'note_removed', {
      en: 'This file belongs to a removed note. Restore the note first.',
      es: 'Este archivo pertenece a una nota quitada. Restaura primero la nota.',
    });
  }
  if (Boolean(stored.removedAt) === removed) return DONE;

  const removedAt = removed ? nowInstant() : null;
  await acting.db.updateTable('media').set({ removedAt }).where('id', '=', id).execute();
  const kind = removed ? 'media_removed' : 'media_restored';
  await logActivity(acting, { kind, jobId: job.id, jobNumber: job.number, authorName: uploaderName });
  await announceTo(acting, ['media', 'inventory'], stored);
  return DONE;
}

export const mediaHandlers: Handlers<typeof mediaRoutes> = {
  async listMedia(call) {
    const { db, actor, params, query } = call;
    await visibleJob(call, params.id);
    let files = selectMedia(db, { withRemoved: can(actor, MODERATES) })
      .where('media.jobId', '=', params.id)
      .where(isAnyOf('media.audience', audiencesAsked(actor, query.audience)));
    if (query.tag) files = files.where('media.tag', '=', query.tag);
    if (query.inventory) files = files.where('media.inventoryItemId', 'is not', null);
    if (query.inventoryItemId) files = files.where('media.inventoryItemId', '=', query.inventoryItemId);
    const page = await readPage(files, { ...query, by: ['media.capturedAt', 'media.id'], direction: 'desc' });
    return { ...page, items: page.items.map((row) => withLinks(call, row)) };
  },

  uploadMedia: async (call) => receiptFor(call, await storeUpload(call)),

  async updateMedia(call) {
    const stored = await lockRecord(call, 'media', call.params.id);
    await deliverableJob(call, stored.jobId, claimedTime(call.body.updatedAt));
    requireChangeable(call.actor, stored);
    await editRecord(call, 'media', stored, call.body);
    await announceTo(call, ['media'], stored);
    return receiptFor(call, stored.id);
  },

  removeMedia: (call) => setRemoved(call, call.params.id, true),
  restoreMedia: (call) => setRemoved(call, call.params.id, false),
  getMediaFile: serveFile,
  getMediaThumbnail: serveThumbnail,
  getUnseenDamage,
  createRecordLink,
  getJobRecord,
};
