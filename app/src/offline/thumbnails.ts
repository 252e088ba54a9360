import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Page } from '@walkboard/domain/api/fields';
import type { Media } from '@walkboard/domain/api/media';
import type { Note } from '@walkboard/domain/api/notes';
import { thumbnailFiles } from '@/device/thumbnailFiles';

/*
 * Thumbnails are kept under their record's id, which outlasts every link. The server forbids HTTP caches to
 * hold them, so what is deleted here is gone from the device.
 */

const PATIENCE_MS = 60_000;
const TIDY_AFTER_MS = 2000;

const loading = new Map<string, { uri: Promise<string | undefined>; stop: AbortController }>();

/** A link names the server's public address. The app goes by the address at which it reaches the server. */
export function fileAddress(apiUrl: string, link: string): string {
  return link.replace(/^https?:\/\/[^/]+/, apiUrl);
}

async function fetchAndKeep(id: string, address: string, signal: AbortSignal) {
  const kept = await thumbnailFiles.uriOf(id);
  if (kept) return kept;
  const response = await fetch(address, { signal });
  // A Wi-Fi login page answers 200 too.
  if (!response.ok || response.headers.get('content-type') !== 'image/jpeg') return undefined;
  const jpeg = await response.arrayBuffer();
  if (signal.aborted) return undefined;
  try {
    await thumbnailFiles.write(id, jpeg);
    return await thumbnailFiles.uriOf(id);
  } catch {
    // With no room to keep it, it can still be shown.
    return address;
  }
}

/** Where a photo's thumbnail is on this device, fetching it first if need be. Undefined if that fails. */
export function keepThumbnail(id: string, address: string): Promise<string | undefined> {
  const underWay = loading.get(id);
  if (underWay) return underWay.uri;
  const stop = new AbortController();
  // On a signal that hangs, it would else be waited for until the next restart.
  const patience = setTimeout(() => stop.abort(), PATIENCE_MS);
  const uri = fetchAndKeep(id, address, stop.signal)
    .catch(() => undefined)
    .finally(() => {
      clearTimeout(patience);
      loading.delete(id);
    });
  loading.set(id, { uri, stop });
  return uri;
}

export async function forgetThumbnails(isWanted: (id: string) => boolean = () => false): Promise<void> {
  for (const [id, { stop }] of loading) if (!isWanted(id)) stop.abort();
  for (const id of await thumbnailFiles.ids()) if (!isWanted(id)) await thumbnailFiles.remove(id);
}

type Listed = Media | Note;
type CachedList = InfiniteData<Page<Listed>> | Listed[];

/** The files in a cached list of notes or media. */
export function mediaIn(list: CachedList = []): Media[] {
  const items = Array.isArray(list) ? list : list.pages.flatMap((page) => page.items);
  return items.flatMap((item) => ('attachments' in item ? item.attachments : item));
}

function forgetUnlistedThumbnails(client: QueryClient): Promise<void> {
  const lists = ['listMedia', 'listNotes'].flatMap((name) =>
    client.getQueriesData<CachedList>({ queryKey: [name] }),
  );
  const listed = new Set(lists.flatMap(([, list]) => mediaIn(list).map(({ id }) => id)));
  return forgetThumbnails((id) => listed.has(id));
}

/** A thumbnail stays only while a cached record names it, so it goes with a lost job, a lost right or a removal. */
export function tieThumbnailsTo(client: QueryClient): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tidy() {
    timer = undefined;
    void forgetUnlistedThumbnails(client);
  }
  const unsubscribe = client.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') timer ??= setTimeout(tidy, TIDY_AFTER_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
