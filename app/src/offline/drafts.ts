import type { User } from '@walkboard/domain/api/records/company';
import type { MediaTag, MediaType } from '@walkboard/domain/media';
import { audiencesOf, type Audience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import { createStore } from 'zustand/vanilla';
import type { Outside } from '@/outside';
import { storeAheadOfCache } from './storedCache';
import { keysUnder, readAllUnder, readJson } from './storedJson';

export interface DraftFile {
  /** The id of its record to be, so that sending the draft twice cannot double it. */
  id: string;
  /** The name under which `QueuedFiles` keeps it. */
  file: string;
  type: MediaType;
  capturedAt: Instant;
  caption?: string | null;
  tag?: MediaTag | null;
}

/** A note that is being written, with the files that will go with it. */
export interface Draft {
  job: { id: string; number: number };
  audience: Audience;
  text: string;
  files: DraftFile[];
  changedAt: Instant;
}

type Device = Pick<Outside, 'storage' | 'queuedFiles' | 'windows'>;

export const DRAFT_ROOT = 'draft/';

const prefixOf = ({ id }: User) => `${DRAFT_ROOT}${id}/`;

/** Only this person's. Every other draft waits for its author, unseen, as their outbox does. */
export async function wipeOfficeDrafts({ storage, queuedFiles }: Device, user: User): Promise<void> {
  for (const key of await keysUnder(storage, prefixOf(user))) {
    const draft = await readJson<Draft>(storage, key);
    if (draft?.audience !== 'office') continue;
    await storage.removeItem(key);
    for (const { file } of draft.files) await queuedFiles.discard(file);
  }
}

/** One person's drafts, by job. Every window shows the same ones, so none sends what another has sent. */
export async function openDrafts(device: Device, user: User) {
  const { storage, windows } = device;
  const prefix = prefixOf(user);
  const state = createStore<Record<string, Draft>>(() => ({}));

  async function reload() {
    const stored = await readAllUnder<Draft>(storage, prefix);
    state.setState(Object.fromEntries(stored.map((draft) => [draft.job.id, draft])), true);
  }

  async function holdTo(rights: User) {
    if (!audiencesOf(rights).includes('office')) await wipeOfficeDrafts(device, user);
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

export const isBlank = ({ text, files }: Draft) => text.trim() === '' && files.length === 0;
