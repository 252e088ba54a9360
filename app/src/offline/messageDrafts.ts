import type { User } from '@walkboard/domain/api/records/company';
import { can } from '@walkboard/domain/permissions';
import type { DeviceStores } from '@/outside';
import { openDraftShelf, type AnyDraft } from './draftShelf';
import { keysUnder } from './storedJson';

/** A half-written message to a job's customer. */
export interface MessageDraft extends AnyDraft {
  /** The last send that the server did not confirm. */
  tried?: { id: string; body: string };
}

const prefixOf = ({ id }: User) => `messageDraft/${id}/`;

export const isBlankMessage = ({ text }: MessageDraft) => text.trim() === '';

/** They may quote totals, so they leave the device at sign-out and with the right to message. */
export async function wipeMessageDrafts({ storage }: DeviceStores, user: User): Promise<void> {
  for (const key of await keysUnder(storage, prefixOf(user))) await storage.removeItem(key);
}

export const openMessageDrafts = (device: DeviceStores, user: User) =>
  openDraftShelf(device, user, {
    prefixOf,
    isBlank: isBlankMessage,
    mayKeep: (rights) => can(rights, 'messages'),
    wipe: wipeMessageDrafts,
  });
