import type { mediaRoutes } from '@walkboard/domain/api/media';
import { LARGEST_BYTES, type MediaType } from '@walkboard/domain/media';
import { defaultAudience } from '@walkboard/domain/notes';
import { nowInstant } from '@walkboard/domain/time';
import { claimedTime, findRepeat, newRecord } from '../db/records';
import type { Call } from '../http/handlers';
import { invalid, notFound } from '../http/refusal';
import { receiveFile, type ReceivedFile } from '../http/upload';
import { deliverableJob } from '../jobs/access';
import { announceTo, requireAudience } from '../notes/access';
import type { StagedFile } from '../outside/files';
import { inTransaction } from '../scope';
import { developPhoto } from './photos';
import { fileKey, thumbnailKey } from './readMedia';

type Upload = Call<typeof mediaRoutes.uploadMedia>;

function mediaTypeOf(mimeType: string): MediaType | undefined {
  if (mimeType.startsWith('video/')) return 'video';
  return /^image\/(jpeg|a?png|webp|gif|tiff|avif|hei[cf])/.test(mimeType) ? 'photo' : undefined;
}

const PHOTOS_AND_VIDEOS = {
  limitFor(mimeType: string) {
    const type = mediaTypeOf(mimeType);
    return type && LARGEST_BYTES[type];
  },
  wrongType: {
    en: 'This is not a photo (JPEG, HEIC, PNG, WebP, GIF, TIFF, AVIF) or a video.',
    es: 'Esto no es una foto (JPEG, HEIC, PNG, WebP, GIF, TIFF, AVIF) ni un video.',
  },
};

/** Where the file belongs and who may see it. Refuses before any of the file is read. */
async function placeOf(call: Upload) {
  const { db, actor, body, params } = call;
  const capturedAt = claimedTime(body.capturedAt);
  await deliverableJob(call, params.id, capturedAt);

  const note = body.noteId
    ? await db
        .selectFrom('notes')
        .select(['id', 'audience'])
        .where('id', '=', body.noteId)
        .where('jobId', '=', params.id)
        .executeTakeFirstOrThrow(notFound)
    : undefined;
  // The item may have been deleted while its photo waited in an outbox. The photo then stays with the job.
  const item = body.inventoryItemId
    ? await db
        .selectFrom('inventory_items')
        .select(['id', 'jobId'])
        .where('id', '=', body.inventoryItemId)
        .executeTakeFirst()
    : undefined;
  if (item && item.jobId !== params.id) throw notFound();

  const audience =
    note?.audience ?? (body.inventoryItemId ? 'crew' : (body.audience ?? defaultAudience(actor)));
  requireAudience(actor, audience);
  if (body.inventoryItemId && audience === 'office') {
    throw invalid('noteId', {
      en: 'Crews see inventory photos, so one cannot be attached to an office note',
      es: 'Los equipos ven las fotos del inventario, así que no pueden ir en una nota de oficina',
    });
  }
  return {
    jobId: params.id,
    noteId: note?.id ?? null,
    inventoryItemId: item?.id ?? null,
    audience,
    capturedAt,
  };
}

type Place = Awaited<ReturnType<typeof placeOf>>;

function commit(call: Upload, place: Place, file: ReceivedFile, thumbnail?: StagedFile): Promise<string> {
  const { id, caption, tag } = call.body;
  const { mimeType, extension, bytes } = file;
  const row = {
    ...newRecord(call, id, place.capturedAt),
    ...place,
    createdAt: nowInstant(),
    type: thumbnail ? ('photo' as const) : ('video' as const),
    mimeType,
    extension,
    bytes,
    caption,
    tag,
  };
  return inTransaction(call, async (acting) => {
    if (await findRepeat(acting, 'media', id)) return row.id;
    await acting.db.insertInto('media').values(row).execute();
    await announceTo(acting, row.inventoryItemId ? ['media', 'inventory'] : ['media'], row);
    await Promise.all([file.keepAs(fileKey(row)), thumbnail?.keepAs(thumbnailKey(row))]);
    return row.id;
  });
}

async function commitPhoto(call: Upload, place: Place, original: ReceivedFile): Promise<string> {
  const { files } = call.services;
  const developed = await developPhoto(original.path);
  const staging = [files.stage([developed.photo]), files.stage([developed.thumbnail])] as const;
  try {
    const [photo, thumbnail] = await Promise.all(staging);
    return await commit(call, place, { ...photo, mimeType: 'image/jpeg', extension: 'jpg' }, thumbnail);
  } finally {
    await Promise.allSettled(staging.map(async (staged) => (await staged).discard()));
  }
}

/** Gives the record's id once both it and its files are durable. */
export async function storeUpload(call: Upload): Promise<string> {
  const repeat = await findRepeat(call, 'media', call.body.id);
  if (repeat) return repeat.id;
  const place = await placeOf(call);
  return receiveFile(call, PHOTOS_AND_VIDEOS, async (file) => {
    if (mediaTypeOf(file.mimeType) === 'photo') return commitPhoto(call, place, file);
    await file.flush();
    return commit(call, place, file);
  });
}
