import type { Job } from '@walkboard/domain/api/records/job';
import type { Input } from '@walkboard/domain/api/routes';
import type { MediaTag, MediaType } from '@walkboard/domain/media';
import { isReadableBy, type Audience } from '@walkboard/domain/notes';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import type { OutboxEntry } from '@/offline/outboxItem';
import { queuedMedia, withEdits, withQueued, type ShownMedia } from '@/offline/pendingNotes';
import { fileAddress, keepThumbnail } from '@/offline/thumbnails';
import { useAccount, useCan, useMe, useOnline } from '../useAccount';
import { useRuntime } from '../useRuntime';
import { useEditTime, usePages, useReply, useWholeList, useWrite } from './core';
import { useOutbox, useQueued } from './outbox';

export type NumberedJob = Pick<Job, 'id' | 'number'>;
export type MediaFields = Omit<Input<'uploadMedia'>['body'], 'id'>;
export type MediaLabels = Pick<MediaFields, 'caption' | 'tag'>;

export interface MediaFilter {
  audience?: Audience;
  tag?: MediaTag;
}

/** Gives a function that lays the queued files which `belong`, and queued captions, over stored files. */
export function useMediaOverlay(jobId: string) {
  const { user } = useMe();
  const uploads = useQueued('uploadMedia', jobId);
  const edits = useQueued('updateMedia', jobId);
  return useMemo(() => {
    const queued = uploads.map((item) => queuedMedia(item, user)).filter((file) => isReadableBy(user, file));
    return (stored: readonly ShownMedia[], belongs: (file: ShownMedia) => boolean) =>
      withQueued(stored, queued)
        .map((file) => withEdits(file, edits))
        .filter(belongs);
  }, [user, uploads, edits]);
}

/** A query with its pending items, which show even if it was never loaded. Then `isPartial` is true. */
export function showing<Query extends { data: unknown }, Item>(query: Query, items: Item[]) {
  const { data: stored, ...rest } = query;
  const isPartial = !stored && items.length > 0;
  return { ...rest, isPartial, data: stored || isPartial ? items : undefined };
}

export function useGallery(jobId: string, { audience, tag }: MediaFilter) {
  const query = usePages('listMedia', { params: { id: jobId }, query: { audience, tag } });
  const overlay = useMediaOverlay(jobId);
  const files = useMemo(
    () =>
      overlay(
        query.data ?? [],
        (file) => (!audience || file.audience === audience) && (!tag || file.tag === tag),
      ).sort((a, b) => Date.parse(b.capturedAt) - Date.parse(a.capturedAt)),
    [overlay, query.data, audience, tag],
  );
  return showing(query, files);
}

export const useUnseenDamage = () =>
  useReply('getUnseenDamage', {}, { enabled: useCan('jobs.viewAll') }).data?.jobs ?? [];

/** All of a job's items share one query. */
export function useInventoryPhotos(jobId: string, itemId: string) {
  const query = useWholeList('listMedia', { params: { id: jobId }, query: { inventory: true } });
  const overlay = useMediaOverlay(jobId);
  return showing(
    query,
    overlay(query.data ?? [], (file) => file.inventoryItemId === itemId && !file.removedAt),
  );
}

/** Gives the function that dates a capture: the device's clock, corrected by the server's. */
export const useServerClock = () => useAccount().now;

export function uploadEntry(
  job: NumberedJob,
  { id, type }: { id: string; type: MediaType },
  fields: MediaFields,
): OutboxEntry<'uploadMedia'> {
  return {
    id,
    kind: type,
    jobId: job.id,
    jobNumber: job.number,
    summary: fields.caption ?? undefined,
    route: 'uploadMedia',
    input: { params: { id: job.id }, body: { id, ...fields } },
    after: fields.noteId,
  };
}

export function useQueueMedia(job: NumberedJob) {
  const outbox = useOutbox();
  return ({ uri, type }: { uri: string; type: MediaType }, fields: MediaFields) =>
    outbox.add(uploadEntry(job, { id: randomUUID(), type }, fields), uri);
}

/** Queued, so that a photo can be tagged where it is taken, before it is sent. */
export function useLabelMedia(job: NumberedJob) {
  const outbox = useOutbox();
  const editTime = useEditTime();
  return (media: ShownMedia, labels: MediaLabels) =>
    outbox.add({
      id: randomUUID(),
      kind: 'caption',
      jobId: job.id,
      jobNumber: job.number,
      summary: labels.caption ?? undefined,
      route: 'updateMedia',
      input: { params: { id: media.id }, body: { ...labels, updatedAt: editTime(media) } },
      after: media.id,
    });
}

export const useRemoveMedia = () => useWrite('removeMedia');
export const useRestoreMedia = () => useWrite('restoreMedia');
export const useRecordLink = () => useWrite('createRecordLink');

/** Gives a function that turns a file link from the server into an address that this device can load. */
export function useFileAddress(): (link: string) => string {
  const { apiUrl } = useRuntime().outside;
  return (link) => fileAddress(apiUrl, link);
}

/** A stored photo's thumbnail, from the device where it is there. */
export function useThumbnail({ id, thumbnailUrl }: Partial<Pick<ShownMedia, 'id' | 'thumbnailUrl'>>) {
  const addressOf = useFileAddress();
  const address = thumbnailUrl && addressOf(thumbnailUrl);
  const online = useOnline();
  const [kept, setKept] = useState<{ id: string; uri?: string }>();
  useEffect(() => {
    let isCurrent = true;
    if (id && address) void keepThumbnail(id, address).then((uri) => isCurrent && setKept({ id, uri }));
    return () => void (isCurrent = false);
  }, [id, address, online]);
  return kept?.id === id ? kept?.uri : undefined;
}
