import { createStore } from 'zustand/vanilla';
import type { ApiError } from '@/api/ApiError';
import type { Outside } from '@/outside';
import { OUTBOX_ROOT, type OutboxItem } from './outboxItem';
import { storeAheadOfCache } from './storedCache';
import { readAllUnder, readJson } from './storedJson';

interface OutboxState {
  items: OutboxItem[];
  /** From 0 to 1, for each file that is on its way. */
  progress: Record<string, number | undefined>;
  /** Why an item's last try failed, short of a refusal. */
  setbacks: Record<string, ApiError | undefined>;
}

export type ShelfParts = Pick<Outside, 'storage' | 'queuedFiles' | 'windows'> & { userId: string };

/** One person's stored outbox items, one key each, and a copy of them in memory for the screens. */
export function createOutboxShelf({ userId, storage, queuedFiles, windows }: ShelfParts) {
  const prefix = `${OUTBOX_ROOT}${userId}/`;
  const state = createStore<OutboxState>(() => ({ items: [], progress: {}, setbacks: {} }));
  const show = (items: OutboxItem[]) =>
    state.setState({ items: items.sort((a, b) => a.position - b.position) });
  const without = (id: string) => state.getState().items.filter((item) => item.id !== id);

  /** Storage is asynchronous: without turns, a slow reload could hide an item that was added meanwhile. */
  let lastTurn: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work, work);
    lastTurn = turn;
    return turn;
  }

  async function write(item: OutboxItem) {
    await storeAheadOfCache(storage, prefix + item.id, item);
    show([...without(item.id), item]);
    windows.tell('outbox');
  }

  return {
    state,

    reload: () => inTurn(async () => show(await readAllUnder<OutboxItem>(storage, prefix))),

    append: (item: Omit<OutboxItem, 'position'>) =>
      inTurn(() =>
        write({
          ...item,
          position: Math.max(Date.now(), (state.getState().items.at(-1)?.position ?? 0) + 1),
        }),
      ),

    /** Does nothing if the item has been discarded. */
    update: (id: string, changes: Partial<OutboxItem>) =>
      inTurn(async () => {
        const stored = await readJson<OutboxItem>(storage, prefix + id);
        if (stored) await write({ ...stored, ...changes });
        else show(without(id));
      }),

    remove: ({ id, file }: OutboxItem) =>
      inTurn(async () => {
        await storage.removeItem(prefix + id);
        show(without(id));
        windows.tell('outbox');
        if (file) await queuedFiles.discard(file);
      }),
  };
}

export type OutboxShelf = ReturnType<typeof createOutboxShelf>;
