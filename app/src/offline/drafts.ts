import type { User } from '@walkboard/domain/api/records/company';
import type { MediaTag, MediaType } from '@walkboard/domain/media';
import { audiencesOf, type Audience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import { createStore } from 'zustand/vanilla';
import type { Outside } from '@/outside';
import { keysUnder, readJson } from './storedJson';

export interface DraftFile {
  /** The name under which `QueuedFiles` keeps it. */
  file: string;
  type: MediaType;
  capturedAt: Instant;
  caption?: string | null;
  tag?: MediaTag | null;
}

/** A note that is being written, with the files that will go with it. */
export interface Draft {
  audience: Audience;
  text: string;
  files: DraftFile[];
}

type Device = Pick<Outside, 'storage' | 'queuedFiles'>;

const ROOT = 'draft/';
export const draftKey = (userId: string, jobId: string) => `${ROOT}${userId}/${jobId}`;

/** The signed-in person's drafts, by `draftKey`. */
export const drafts = createStore<Record<string, Draft | undefined>>(() => ({}));

export function saveDraft({ storage }: Device, key: string, draft: Draft): Promise<void> {
  drafts.setState({ [key]: draft });
  const isEmpty = draft.text === '' && draft.files.length === 0;
  return isEmpty ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(draft));
}

/**
 * Loads this person's drafts, and deletes every office draft that is not theirs to read now. Other people's
 * crew drafts wait for them, unseen, as their outboxes do.
 */
export async function openDraftsOf({ storage, queuedFiles }: Device, user: User | null): Promise<void> {
  drafts.setState({}, true);
  for (const key of await keysUnder(storage, ROOT)) {
    const draft = await readJson<Draft>(storage, key);
    if (!draft) continue;
    if (user && key.startsWith(draftKey(user.id, '')) && audiencesOf(user).includes(draft.audience)) {
      drafts.setState((typed) => ({ [key]: typed[key] ?? draft }));
    } else if (draft.audience === 'office') {
      for (const { file } of draft.files) await queuedFiles.discard(file);
      await storage.removeItem(key);
    }
  }
}
