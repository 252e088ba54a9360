import { mediaRoutes, type Media } from '@walkboard/domain/api/media';
import type { InferResult } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import type { Db } from '../db/connection';
import { notFound } from '../http/refusal';
import type { Scope } from '../scope';
import { fileLink, type LinkMaker } from './fileLinks';

/** Files with their uploaders. A file counts as removed while its note is. */
export function selectMedia(db: Db, { withRemoved }: { withRemoved: boolean }) {
  return db
    .selectFrom('media')
    .innerJoin('users', 'users.id', 'media.createdBy')
    .leftJoin('notes', 'notes.id', 'media.noteId')
    .select([
      'media.id',
      'media.companyId',
      'media.jobId',
      'media.noteId',
      'media.inventoryItemId',
      'media.audience',
      'media.type',
      'media.mimeType',
      'media.extension',
      'media.bytes',
      'media.caption',
      'media.tag',
      'media.capturedAt',
      'media.createdAt',
      'media.updatedAt',
      'users.id as uploaderId',
      'users.name as uploaderName',
      'users.role as uploaderRole',
      'notes.removedAt as noteRemovedAt',
    ])
    .select((eb) => eb.fn.coalesce('media.removedAt', 'notes.removedAt').as('removedAt'))
    .$if(!withRemoved, (query) =>
      query.where('media.removedAt', 'is', null).where('notes.removedAt', 'is', null),
    );
}

export type MediaRow = InferResult<ReturnType<typeof selectMedia>>[number];

const mediaById = compiledOnce((db, { id }: { id: string }) =>
  selectMedia(db, { withRemoved: true }).where('media.id', '=', id),
);

/** Checks nobody's right to it. */
export async function findMedia(scope: Scope, id: string): Promise<MediaRow> {
  const [row] = await mediaById(scope, { id });
  if (!row) throw notFound();
  return row;
}

export function withLinks(maker: LinkMaker, row: MediaRow): Media {
  const { id } = row;
  return {
    ...row,
    url: fileLink(maker, mediaRoutes.getMediaFile, { id }),
    thumbnailUrl: row.type === 'photo' ? fileLink(maker, mediaRoutes.getMediaThumbnail, { id }) : null,
  };
}

type Placed = Pick<MediaRow, 'companyId' | 'jobId' | 'id' | 'extension'>;

export const fileKey = ({ companyId, jobId, id, extension }: Placed) =>
  `${companyId}/${jobId}/${id}.${extension}`;
export const thumbnailKey = (row: Placed) => fileKey({ ...row, extension: 'thumbnail.jpg' });
