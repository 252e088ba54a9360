import type { Audience } from '@walkboard/domain/notes';
import { minutesBetween } from '@walkboard/domain/time';
import { useMemo } from 'react';
import { useGallery } from '@/hooks/api/media';
import { useNotes } from '@/hooks/api/notes';
import type { ShownMedia, ShownNote } from '@/offline/pendingNotes';

export const BURST_MINUTES = 15;

/** Files with no note that one person took close together. */
export interface Burst extends Pick<
  ShownNote,
  'id' | 'authorName' | 'authorRole' | 'audience' | 'createdAt' | 'removedAt'
> {
  files: ShownMedia[];
}

export type FeedEntry = ShownNote | Burst;

function burstsOf(newestFirst: ShownMedia[]): Burst[] {
  const bursts: Burst[] = [];
  const growing = new Map<string, Burst>();
  for (const file of newestFirst.filter(({ noteId, inventoryItemId }) => !noteId && !inventoryItemId)) {
    const { id, audience, uploaderName: authorName, uploaderRole: authorRole, capturedAt: createdAt } = file;
    let burst = growing.get(file.uploaderId + audience);
    if (!burst || minutesBetween(createdAt, burst.createdAt) > BURST_MINUTES) {
      burst = { id: `from ${id}`, audience, authorName, authorRole, createdAt, removedAt: null, files: [] };
      growing.set(file.uploaderId + audience, burst);
      bursts.push(burst);
    }
    burst.files.push(file);
  }
  return bursts;
}

/** A job's notes, and between them the files that came with no note. Newest first. */
export function useFeed(jobId: string, audience: Audience | undefined) {
  const notes = useNotes(jobId, { audience });
  const media = useGallery(jobId, { audience });
  const data = useMemo(() => {
    const entries: FeedEntry[] = [...(notes.data ?? []), ...burstsOf(media.data ?? [])];
    entries.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
    return notes.data || entries.length > 0 ? entries : undefined;
  }, [notes.data, media.data]);
  const unfinished = [notes, media].filter(({ hasNextPage }) => hasNextPage);

  return {
    ...notes,
    data,
    isPartial: notes.isPartial || (!!data && !notes.data),
    hasNextPage: unfinished.length > 0,
    isFetchingNextPage: notes.isFetchingNextPage || media.isFetchingNextPage,
    fetchNextPage: (options: { cancelRefetch: boolean }) =>
      Promise.all(unfinished.map((list): Promise<unknown> => list.fetchNextPage(options))),
  };
}
