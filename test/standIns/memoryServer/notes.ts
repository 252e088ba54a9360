import { defaultAudience, isReadableBy } from '@walkboard/domain/notes';
import { matchesSearch } from '@walkboard/domain/text';
import { nowInstant } from '@walkboard/domain/time';
import { found, page, type MemoryHandlers } from './records';

/** Newest first, and only those that the person may read and that have each of the given values. */
const readable = (records, actor, values) =>
  records
    .filter((record) => isReadableBy(actor, record))
    .filter((record) => Object.entries(values).every(([name, value]) => !value || record[name] === value))
    .reverse();

const withAttachments = ({ data, actor }, note) => ({
  ...note,
  attachments: readable(data.media, actor, { noteId: note.id }),
});

const changing =
  (list, changesOf) =>
  ({ data, params, body }) => {
    Object.assign(found(data[list], params.id), changesOf(body));
    return { ok: true };
  };

export const handlers: MemoryHandlers = {
  listNotes: (call) =>
    page(
      readable(call.data.notes, call.actor, { jobId: call.params.id, audience: call.query.audience })
        .filter((note) => !call.query.pinned || note.pinnedAt)
        .map((note) => withAttachments(call, note)),
    ),

  createNote: ({ data, actor, params, body }) =>
    data.add('notes', {
      ...{ jobId: params.id, audience: defaultAudience(actor), receivedAt: nowInstant() },
      ...{ authorId: actor.id, authorName: actor.name, authorRole: actor.role },
      ...{ editedAt: null, pinnedAt: null, removedAt: null, attachments: [], versions: [] },
      ...body,
    }),

  updateNote({ data, params, body }) {
    const note = found(data.notes, params.id);
    note.versions.unshift({ text: note.text, writtenAt: note.updatedAt });
    return Object.assign(note, body, { editedAt: nowInstant() });
  },

  listNoteVersions: ({ data, params }) => page(found(data.notes, params.id).versions),
  pinNote: changing('notes', ({ pinned }) => ({ pinnedAt: pinned ? nowInstant() : null })),
  removeNote: changing('notes', () => ({ removedAt: nowInstant() })),
  restoreNote: changing('notes', () => ({ removedAt: null })),

  searchNotes: ({ data, actor, query }) =>
    page(
      readable(data.notes, actor, { audience: query.audience })
        .filter(({ text }) => matchesSearch(text, query.q ?? ''))
        .map((note) => {
          const job = found(data.jobs, note.jobId);
          return { ...note, jobNumber: job.number, customerName: job.customer.name };
        }),
    ),

  getUnreadNotes: ({ data }) => ({ jobs: data.unreadNotes }),
  getUnseenDamage: () => ({ jobs: [] }),
  markNotesRead({ data, params }) {
    data.unreadNotes = data.unreadNotes.filter(({ jobId }) => jobId !== params.id);
    return { ok: true };
  },

  listMedia: ({ data, actor, params, query: { inventory, ...filter } }) =>
    page(
      readable(data.media, actor, { jobId: params.id, ...filter }).filter(
        (file) => !inventory || file.inventoryItemId,
      ),
    ),

  uploadMedia({ data, actor, params, body, file }) {
    const kind = file.endsWith('.mp4')
      ? { type: 'video', mimeType: 'video/mp4', extension: 'mp4' }
      : { type: 'photo', mimeType: 'image/jpeg', extension: 'jpg' };
    return data.add('media', {
      ...{ jobId: params.id, audience: defaultAudience(actor), capturedAt: nowInstant() },
      ...{ uploaderId: actor.id, uploaderName: actor.name, uploaderRole: actor.role },
      ...{ noteId: null, inventoryItemId: null, caption: null, tag: null, removedAt: null },
      ...{ ...kind, bytes: 1, url: `https://walkboard.test/${file}?link=1`, thumbnailUrl: null },
      ...body,
    });
  },

  updateMedia: ({ data, params, body }) => Object.assign(found(data.media, params.id), body),
  removeMedia: changing('media', () => ({ removedAt: nowInstant() })),
  restoreMedia: changing('media', () => ({ removedAt: null })),
  createRecordLink: () => ({ url: 'https://walkboard.test/record', fileName: 'record.zip' }),
};
