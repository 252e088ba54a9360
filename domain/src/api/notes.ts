import { z } from 'zod';
import { AUDIENCES, LONGEST_NOTE, MODERATES } from '../notes';
import { ROLES } from '../permissions';
import { creatable, editable, field, out, pageable, pageOf, searchable } from './fields';
import { media } from './media';
import { defineRoutes } from './route';

const note = z.object({
  id: out.id,
  jobId: out.id,
  authorId: out.id,
  authorName: z.string(),
  authorRole: z.enum(ROLES),
  audience: z.enum(AUDIENCES),
  text: z.string(),
  attachments: z.array(media),
  /** When it was written, which may be long before it was received. */
  createdAt: out.instant,
  receivedAt: out.instant,
  updatedAt: out.instant,
  editedAt: out.instant.nullable(),
  pinnedAt: out.instant.nullable(),
  removedAt: out.instant.nullable(),
});
export type Note = z.output<typeof note>;

/** Has no text or attachments if its author may no longer read it. */
const sentNote = note.extend({ text: z.string().nullable() });

const foundNote = note
  .omit({ attachments: true })
  .extend({ jobNumber: z.number(), customerName: z.string() });

export const noteFields = z.object({ text: field.text(LONGEST_NOTE) });
const audience = z.enum(AUDIENCES).optional();

export const noteRoutes = defineRoutes({
  listNotes: {
    method: 'GET',
    path: '/jobs/:id/notes',
    summary: "A job's notes with their attachments, newest first",
    access: 'signedIn',
    query: z.object({ ...pageable, audience, pinned: field.flag.optional() }),
    reply: pageOf(note),
    reads: ['notes', 'media'],
  },
  createNote: {
    method: 'POST',
    path: '/jobs/:id/notes',
    summary: 'Add a note. One that waited in an outbox says when it was written.',
    access: 'signedIn',
    body: noteFields.extend({ ...creatable, audience, createdAt: field.instant.optional() }),
    reply: sentNote,
    status: 201,
  },
  updateNote: {
    method: 'PATCH',
    path: '/notes/:id',
    summary: "Edit one's own note. The earlier text is kept.",
    access: 'signedIn',
    body: noteFields.partial().extend(editable),
    reply: sentNote,
  },
  removeNote: {
    method: 'DELETE',
    path: '/notes/:id',
    summary: 'Remove a crew note with its attachments',
    access: MODERATES,
    reply: out.done,
  },
  restoreNote: {
    method: 'POST',
    path: '/notes/:id/restore',
    summary: 'Bring a removed note back',
    access: MODERATES,
    reply: out.done,
  },
  pinNote: {
    method: 'PUT',
    path: '/notes/:id/pin',
    summary: 'Pin a crew note to the top of the Crew Job, or unpin it',
    access: 'jobs.viewAll',
    body: z.object({ pinned: z.boolean().default(true) }),
    reply: out.done,
  },
  listNoteVersions: {
    method: 'GET',
    path: '/notes/:id/versions',
    summary: "A note's earlier texts, newest first",
    access: 'signedIn',
    query: z.object(pageable),
    reply: pageOf(z.object({ text: z.string(), writtenAt: out.instant })),
    reads: ['notes'],
  },
  searchNotes: {
    method: 'GET',
    path: '/notes',
    summary: 'Notes of every job that hold all the words of `q`, latest to arrive first',
    access: 'jobs.viewAll',
    query: z.object({ ...pageable, ...searchable, audience }),
    reply: pageOf(foundNote),
    reads: ['notes'],
  },
  getUnreadNotes: {
    method: 'GET',
    path: '/notes/unread',
    summary: "How many of other people's notes the caller has not read, by job",
    access: 'signedIn',
    reply: z.object({ jobs: z.array(z.object({ jobId: out.id, count: z.number(), latestAt: out.instant })) }),
    reads: ['notes', 'notices'],
  },
  markNotesRead: {
    method: 'PUT',
    path: '/jobs/:id/notes/read',
    summary: "Mark a job's notes as read, up to the one that was received at `upTo`",
    access: 'signedIn',
    body: z.object({ upTo: field.instant.optional() }),
    reply: out.done,
  },
});
