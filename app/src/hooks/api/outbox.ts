import type { RouteName } from '@walkboard/domain/api/routes';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Outbox } from '@/offline/outbox';
import type { OutboxItem } from '@/offline/outboxItem';
import { useAccount } from '../useAccount';
import { useRuntime } from '../useRuntime';

export function useOutbox(): Outbox {
  return useAccount().outbox;
}

function useItems(matches: (item: OutboxItem) => boolean): OutboxItem[] {
  return useStore(
    useOutbox().state,
    useShallow(({ items }) => items.filter(matches)),
  );
}

/** All that the server does not have yet, oldest first. */
export function useUnsent(): OutboxItem[] {
  return useItems((item) => !item.delivered);
}

/** Counts a draft's files too, so that a photo which was attached but never sent is not forgotten. */
export function useUnsentCount(): number {
  const inDrafts = useStore(
    useAccount().drafts.state,
    (all) => Object.values(all).flatMap(({ files }) => files).length,
  );
  return useUnsent().length + inDrafts;
}

/** What the server said when it last failed to take this item, such as that its disk is full. */
export function useServerTrouble(id: string): string | undefined {
  const setback = useStore(useOutbox().state, ({ setbacks }) => setbacks[id]);
  return setback?.status ? setback.message : undefined;
}

/**
 * This route's items, oldest first, to lay over cached data. One that is `delivered` needs no badge, and
 * may be in that data already.
 */
export function useQueued<Name extends RouteName>(route: Name, jobId?: string): OutboxItem<Name>[] {
  return useItems((item) => item.route === route && (!jobId || item.jobId === jobId)) as OutboxItem<Name>[];
}

/** From 0 to 1 while the item's file is on its way. */
export function useUploadProgress(id: string): number | undefined {
  return useStore(useOutbox().state, ({ progress }) => progress[id]);
}

/** An address at which an item's `file` can be shown before it is sent. */
export function useQueuedFileUri(file: string | undefined): string | undefined {
  const { queuedFiles } = useRuntime().outside;
  const [found, setFound] = useState<{ file: string; uri: string }>();
  useEffect(() => {
    if (file) void queuedFiles.uriOf(file).then((uri) => setFound({ file, uri }));
  }, [queuedFiles, file]);
  return found?.file === file ? found?.uri : undefined;
}
