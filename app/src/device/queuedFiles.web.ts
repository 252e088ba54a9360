import { del, get, set } from 'idb-keyval';
import type { QueuedFiles } from '@/outside';

const shown = new Map<string, string>();

/** Empty if the browser has cleared it: the server then refuses it, and the person is told. */
export async function queuedBlob(name: string): Promise<Blob> {
  return (await get<Blob>(name)) ?? new Blob();
}

export const queuedFiles: QueuedFiles = {
  keep: async (name, uri) => set(name, await (await fetch(uri)).blob()),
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
