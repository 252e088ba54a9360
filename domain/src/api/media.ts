import { z } from 'zod';
import { MEDIA_TAGS, MEDIA_TYPES } from '../media';
import { AUDIENCES, MODERATES } from '../notes';
import { ROLES } from '../permissions';
import { creatable, editable, field, orBlank, out, pageable, pageOf } from './fields';
import { defineRoutes } from './route';

export const media = z.object({
  id: out.id,
  jobId: out.id,
  noteId: out.id.nullable(),
  inventoryItemId: out.id.nullable(),
  uploaderId: out.id,
  uploaderName: z.string(),
  uploaderRole: z.enum(ROLES),
  audience: z.enum(AUDIENCES),
  type: z.enum(MEDIA_TYPES),
  mimeType: z.string(),
  extension: z.string(),
  bytes: z.number(),
  caption: z.string().nullable(),
  tag: z.enum(MEDIA_TAGS).nullable(),
  url: z.string(),
  /** A video has none. */
  thumbnailUrl: z.string().nullable(),
  capturedAt: out.instant,
  /** When it reached the server. */
  createdAt: out.instant,
  updatedAt: out.instant,
  /** When it, or the note that it is attached to, was removed. */
  removedAt: out.instant.nullable(),
});
export type Media = z.output<typeof media>;

/** Has no links, caption or tag if its sender may no longer read it. */
const sentMedia = media.extend({ url: z.string().nullable() });

export const mediaLabels = z.object({
  caption: orBlank(field.text(500)).optional(),
  tag: z.enum(MEDIA_TAGS).nullable().optional(),
});

/** The query of a route that is reached by a signed link, with no header. */
export const linkQuery = z.object({ link: z.string().optional(), download: field.flag.optional() });

export const mediaRoutes = defineRoutes({
  listMedia: {
    method: 'GET',
    path: '/jobs/:id/media',
    summary: "A job's photos and videos, newest first. `inventory` keeps those of inventory items.",
    access: 'signedIn',
    query: z.object({
      ...pageable,
      audience: z.enum(AUDIENCES).optional(),
      tag: z.enum(MEDIA_TAGS).optional(),
      inventory: field.flag.optional(),
      inventoryItemId: field.id.optional(),
    }),
    reply: pageOf(media),
    reads: ['media'],
  },
  getUnseenDamage: {
    method: 'GET',
    path: '/damage/unseen',
    summary:
      "Other people's files of the last 14 days that are tagged as damage, by job, until its notes are marked read",
    access: 'jobs.viewAll',
    reply: z.object({
      jobs: z.array(
        z.object({
          jobId: out.id,
          jobNumber: z.number(),
          customerName: z.string(),
          count: z.number(),
          latestAt: out.instant,
        }),
      ),
    }),
    reads: ['media', 'notes'],
  },
  uploadMedia: {
    method: 'POST',
    path: '/jobs/:id/media',
    summary: 'Add a photo of up to 50 MB, or a video of up to 200 MB',
    access: 'signedIn',
    upload: mediaLabels.extend({
      ...creatable,
      audience: z.enum(AUDIENCES).optional(),
      noteId: field.id.optional(),
      inventoryItemId: field.id.optional(),
      capturedAt: field.instant.optional(),
    }),
    reply: sentMedia,
    status: 201,
  },
  updateMedia: {
    method: 'PATCH',
    path: '/media/:id',
    summary: 'Change a caption or tag, as the uploader, an owner or a manager',
    access: 'signedIn',
    body: mediaLabels.extend(editable),
    reply: sentMedia,
  },
  removeMedia: {
    method: 'DELETE',
    path: '/media/:id',
    summary: 'Remove a file, as its uploader, an owner or a manager',
    access: 'signedIn',
    reply: out.done,
  },
  restoreMedia: {
    method: 'POST',
    path: '/media/:id/restore',
    summary: 'Bring a removed file back',
    access: MODERATES,
    reply: out.done,
  },
  getMediaFile: {
    method: 'GET',
    path: '/media/:id/file',
    summary: "What a record's `url` leads to. It serves ranges.",
    access: 'public',
    query: linkQuery,
    reply: 'application/octet-stream',
  },
  getMediaThumbnail: {
    method: 'GET',
    path: '/media/:id/thumbnail',
    summary: "What a record's `thumbnailUrl` leads to",
    access: 'public',
    query: linkQuery,
    reply: 'image/jpeg',
  },
  createRecordLink: {
    method: 'POST',
    path: '/jobs/:id/record-link',
    summary: "A link to the job's record: a ZIP of its files, with a printable page of its notes",
    access: 'jobs.viewAll',
    body: z.object({ includeOffice: z.boolean().default(false) }),
    reply: z.object({ url: z.string(), fileName: z.string() }),
  },
  getJobRecord: {
    method: 'GET',
    path: '/jobs/:id/record/:reach',
    summary: 'What a record link leads to',
    access: 'public',
    query: linkQuery,
    reply: 'application/zip',
  },
});
