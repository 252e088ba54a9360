import { createStore, del, get, keys, set } from 'idb-keyval';
import type { ThumbnailFiles } from './thumbnailFiles';

const store = createStore('thumbnails', 'thumbnails');
const addresses = new Map<string, string>();

export const thumbnailFiles: ThumbnailFiles = {
  ids: () => keys<string>(store),
  async uriOf(id) {
    const picture = addresses.has(id) ? undefined : await get<Blob>(id, store);
    if (picture) addresses.set(id, URL.createObjectURL(picture));
    return addresses.get(id);
  },
  write: (id, jpeg) => set(id, new Blob([jpeg], { type: 'image/jpeg' }), store),
  remove(id) {
    URL.revokeObjectURL(addresses.get(id) ?? '');
    addresses.delete(id);
    return del(id, store);
  },
};
