import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { User } from '@walkboard/domain/api/records/company';
import type { Call } from '@/api/client';
import type { KeyValueStorage } from '@/outside';
import { queryOfKey } from './routeQueries';
import { keysUnder } from './storedJson';

const ROOT = 'cache/';
/** Raise it when a reply changes shape. The cache is only a copy, so an older one is dropped. */
const FORMAT = 1;
/** Android gives the app 6 MB in all and about 2 MB a row, a browser about 5 MB. The rest is the outbox's. */
const MOST_CHARACTERS = 2_000_000;
const LARGEST_ROW = 600_000;

interface StoredQuery {
  queryKey: readonly unknown[];
  data: unknown;
  dataUpdatedAt: number;
}

/** Names the rights too, so that what was read under other rights can never be restored. */
export function cachePrefixOf({ id, role, permissions }: User): string {
  return `${ROOT}${FORMAT}/${id}/${role}:${permissions.join()}/`;
}

export async function wipeStoredCache(storage: KeyValueStorage, keptPrefix?: string): Promise<void> {
  const keys = (await keysUnder(storage, ROOT)).filter((key) => !keptPrefix || !key.startsWith(keptPrefix));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** Stores something that a person recorded. If storage is full, the cache, which is only a copy, makes room. */
export async function storeAheadOfCache(storage: KeyValueStorage, key: string, value: object): Promise<void> {
  const store = () => storage.setItem(key, JSON.stringify(value));
  await store().catch(() => wipeStoredCache(storage).then(store));
}

const isPaged = (queryKey: readonly unknown[], _data: unknown): _data is InfiniteData<unknown> =>
  queryKey.at(-1) === 'pages';

/** A list that was scrolled too far to fit keeps its first pages. */
function rowOf(stored: StoredQuery): string | undefined {
  const row = JSON.stringify(stored);
  if (row.length <= LARGEST_ROW) return row;
  const { queryKey, data } = stored;
  if (!isPaged(queryKey, data) || data.pages.length < 2) return undefined;
  const half = Math.floor(data.pages.length / 2);
  return rowOf({
    ...stored,
    data: { pages: data.pages.slice(0, half), pageParams: data.pageParams.slice(0, half) },
  });
}

/** Restores the person's cache, then stores each query under a key of its own until `stop` is aborted. */
export async function keepCacheStored(
  client: QueryClient,
  call: Call,
  storage: KeyValueStorage,
  user: User,
  stop: AbortSignal,
) {
  const prefix = cachePrefixOf(user);
  const cache = client.getQueryCache();
  const sizes = new Map<Query, number>();

  function restore(row: string) {
    const { queryKey, data, dataUpdatedAt } = JSON.parse(row) as StoredQuery;
    const query: Query = cache.build(client, { ...queryOfKey(call, queryKey), queryKey });
    if (query.state.data === undefined)
      query.setState({ data, dataUpdatedAt, status: 'success', isInvalidated: true });
    sizes.set(query, row.length);
  }

  function forget(query: Query) {
    if (sizes.delete(query)) void storage.removeItem(prefix + query.queryHash);
  }

  /** What is in use goes last: today's jobs were fetched first thing, so they are the oldest of all. */
  function evictOldest() {
    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [query, size] of [...sizes].sort(
      ([a], [b]) =>
        Number(a.isActive()) - Number(b.isActive()) || a.state.dataUpdatedAt - b.state.dataUpdatedAt,
    )) {
      if (total <= MOST_CHARACTERS) return;
      total -= size;
      forget(query);
      if (!query.isActive()) cache.remove(query);
    }
  }

  function store(query: Query) {
    const { data, dataUpdatedAt } = query.state;
    if (data === undefined || query.options.gcTime === 0) return forget(query);
    const row = rowOf({ queryKey: query.queryKey, data, dataUpdatedAt });
    if (!row) return forget(query);
    sizes.set(query, row.length);
    evictOldest();
    storage.setItem(prefix + query.queryHash, row).catch(() => forget(query));
  }

  const unsubscribe = cache.subscribe((event) => {
    const query = event.query as Query;
    if (event.type === 'removed') forget(query);
    if (event.type === 'updated' && (event.action.type === 'success' || query.state.data === undefined))
      store(query);
  });
  stop.addEventListener('abort', unsubscribe);

  await wipeStoredCache(storage, prefix);
  const rows = await Promise.all((await keysUnder(storage, prefix)).map((key) => storage.getItem(key)));
  for (const row of rows) if (row && !stop.aborted) restore(row);
}
