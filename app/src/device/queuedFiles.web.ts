import { del, get, keys, set } from 'idb-keyval';
import type { QueuedFiles } from '@/outside';

const shown = new Map<string, string>();

/** Empty if the browser has cleared it: the server then refuses it, and the person is told. */
export async function queuedBlob(name: string): Promise<Blob> {
  return (await get<Blob>(name)) ?? new Blob();
}

export const queuedFiles: QueuedFiles = {
  names: () => keys<string>(),
  async keep(name, uri) {
    await set(name, await (await fetch(uri)).blob());
    // Unless it grants this, a browser that is short of space may clear the site's storage.
    void navigator.storage.persist();
  },
  async uriOf(name) {
    const uri = shown.get(name) ?? URL.createObjectURL(await queuedBlob(name));
    shown.set(name, uri);
    return uri;
  },
  async discard(name) {
    URL.revokeObjectURL(shown.get(name) ?? '');
    shown.delete(name);
    await del(name);
  },
};
