import type { User } from '@walkboard/domain/api/records/company';
import type { Instant } from '@walkboard/domain/time';
import { createStore } from 'zustand/vanilla';
import type { DeviceStores } from '@/outside';
import { storeAheadOfCache } from './storedCache';
import { readAllUnder } from './storedJson';

export interface AnyDraft {
  job: { id: string; number: number };
  text: string;
  changedAt: Instant;
}

interface DraftKind<Draft> {
  prefixOf: (user: User) => string;
  isBlank: (draft: Draft) => boolean;
  /** Whether these rights are enough to keep what `wipe` deletes. */
  mayKeep: (rights: User) => boolean;
  wipe: (device: DeviceStores, user: User) => Promise<void>;
}

/** One person's drafts of one kind, by job. Every window shows the same ones, so none sends what another has sent. */
export async function openDraftShelf<Draft extends AnyDraft>(
  device: DeviceStores,
  user: User,
  { prefixOf, isBlank, mayKeep, wipe }: DraftKind<Draft>,
) {
  const { storage, windows } = device;
  const prefix = prefixOf(user);
  const state = createStore<Record<string, Draft>>(() => ({}));

  async function reload() {
    const stored = await readAllUnder<Draft>(storage, prefix);
    state.setState(Object.fromEntries(stored.map((draft) => [draft.job.id, draft])), true);
  }

  async function holdTo(rights: User) {
    if (!mayKeep(rights)) await wipe(device, user);
    await reload();
  }

  await holdTo(user);
  return {
    state,
    holdTo,
    close: windows.hear('drafts', () => void reload()),

    async save(draft: Draft): Promise<void> {
      const key = prefix + draft.job.id;
      state.setState({ [draft.job.id]: draft });
      await (isBlank(draft) ? storage.removeItem(key) : storeAheadOfCache(storage, key, draft));
      windows.tell('drafts');
    },
  };
}
