import type { User } from '@walkboard/domain/api/records/company';
import type { MediaTag, MediaType } from '@walkboard/domain/media';
import { audiencesOf, type Audience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import type { DeviceStores } from '@/outside';
import { openDraftShelf, type AnyDraft } from './draftShelf';
import { wipeMessageDrafts } from './messageDrafts';
import { keysUnder, readJson } from './storedJson';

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
export interface Draft extends AnyDraft {
  audience: Audience;
  files: DraftFile[];
}

export const DRAFT_ROOT = 'draft/';

const prefixOf = ({ id }: User) => `${DRAFT_ROOT}${id}/`;

async function wipeOfficeNotes({ storage, queuedFiles }: DeviceStores, user: User): Promise<void> {
  for (const key of await keysUnder(storage, prefixOf(user))) {
    const draft = await readJson<Draft>(storage, key);
    if (draft?.audience !== 'office') continue;
    await storage.removeItem(key);
    for (const { file } of draft.files) await queuedFiles.discard(file);
  }
}

/** This person's office notes and messages. Every other draft waits for its author, unseen, as their outbox does. */
export async function wipeOfficeDrafts(device: DeviceStores, user: User): Promise<void> {
  await Promise.all([wipeOfficeNotes(device, user), wipeMessageDrafts(device, user)]);
}

export const openDrafts = (device: DeviceStores, user: User) =>
  openDraftShelf(device, user, {
    prefixOf,
    isBlank,
    mayKeep: (rights) => audiencesOf(rights).includes('office'),
    wipe: wipeOfficeNotes,
  });

export const isBlank = ({ text, files }: Draft) => text.trim() === '' && files.length === 0;
