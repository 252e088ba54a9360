import { isReadableBy, type Audience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { queuedNote, withEdits, withQueued, type ShownNote } from '@/offline/pendingNotes';
import { useAccount, useMe } from '../useAccount';
import { useIsInSight } from '../useIsInSight';
import { useEditTime, usePages, useReply, useWholeList, useWrite } from './core';
import { showing, useMediaOverlay, useUnseenDamage, type NumberedJob } from './media';
import { useOutbox, useQueued } from './outbox';

/** A job's notes, newest first, with what waits in the outbox laid over them. */
export function useNotes(jobId: string, { audience, pinned }: { audience?: Audience; pinned?: true }) {
  const { user } = useMe();
  const query = usePages('listNotes', { params: { id: jobId }, query: { audience, pinned } });
  const creates = useQueued('createNote', jobId);
  const edits = useQueued('updateNote', jobId);
  const overlayMedia = useMediaOverlay(jobId);
  const notes = useMemo(() => {
    const queued = creates
      .map((item) => queuedNote(item, user))
      .filter((note) => !pinned && (!audience || note.audience === audience) && isReadableBy(user, note));
    return withQueued<ShownNote>(query.data ?? [], queued)
      .map((note) => ({
        ...withEdits(note, edits),
        attachments: overlayMedia(note.attachments, ({ noteId }) => noteId === note.id),
      }))
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  }, [query.data, creates, edits, overlayMedia, user, audience, pinned]);
  return showing(query, notes);
}

/** Gives a function that queues a note and resolves with its id. */
export function useQueueNote(job: NumberedJob) {
  const outbox = useOutbox();
  return async (audience: Audience, text: string, createdAt: Instant) => {
    const id = randomUUID();
    await outbox.add({
      id,
      kind: 'note',
      jobId: job.id,
      jobNumber: job.number,
      summary: text,
      route: 'createNote',
      input: { params: { id: job.id }, body: { id, audience, text, createdAt } },
    });
    return id;
  };
}

export function useEditNote(job: NumberedJob) {
  const outbox = useOutbox();
  const editTime = useEditTime();
  return (note: ShownNote, text: string) =>
    outbox.add({
      id: randomUUID(),
      kind: 'noteEdit',
      jobId: job.id,
      jobNumber: job.number,
      summary: text,
      route: 'updateNote',
      input: { params: { id: note.id }, body: { text, updatedAt: editTime(note) } },
      after: note.id,
    });
}

export const useRemoveNote = () => useWrite('removeNote');
export const useRestoreNote = () => useWrite('restoreNote');
export const usePinNote = () => useWrite('pinNote');
export const useNoteVersions = (id: string) => useWholeList('listNoteVersions', { params: { id } });

export const useNoteSearch = (query: { q?: string; audience?: Audience }) =>
  usePages('searchNotes', { query }, { keepPrevious: true });

/** Every job's row shares one query. */
export const useAllUnreadNotes = () => useReply('getUnreadNotes', {}).data?.jobs ?? [];

export function useUnreadNotes(jobId: string) {
  return useAllUnreadNotes().find((unread) => unread.jobId === jobId);
}

/** Marks the job's notes and damage photos as read while all of them are in view and up to date. */
export function useMarkNotesRead(jobId: string, showsAll: boolean): void {
  const { call, queryClient } = useAccount();
  const upTo = [...useAllUnreadNotes(), ...useUnseenDamage()]
    .flatMap((unread) => (unread.jobId === jobId ? unread.latestAt : []))
    .sort()
    .at(-1);
  const isSeen = useIsInSight() && showsAll;
  useEffect(() => {
    if (!upTo || !isSeen) return;
    call('markNotesRead', { params: { id: jobId }, body: { upTo } })
      .then(() => queryClient.invalidateQueries({ queryKey: ['getUnreadNotes'] }))
      // The notes then stay unread until they are next loaded.
      .catch(() => undefined);
  }, [call, queryClient, jobId, upTo, isSeen]);
}
