import type { Outside } from '../app/src/outside';

/** A device's storage, keychain and queued files, in memory. They outlast a restart of the app. */
export function memoryDevice() {
  const stored = new Map<string, string>();
  const files = new Map<string, string>();
  let token: string | null = null;
  const done = (_change: unknown) => Promise.resolve();
  const parts: Pick<Outside, 'storage' | 'tokenStore' | 'queuedFiles'> = {
    storage: {
      getItem: (key) => Promise.resolve(stored.get(key) ?? null),
      setItem: (key, value) => done(stored.set(key, value)),
      removeItem: (key) => done(stored.delete(key)),
      getAllKeys: () => Promise.resolve([...stored.keys()]),
    },
    tokenStore: {
      read: () => Promise.resolve(token),
      write: (value) => done((token = value)),
      clear: () => done((token = null)),
    },
    queuedFiles: {
      names: () => Promise.resolve([...files.keys()]),
      keep: (name, uri) => done(files.set(name, uri)),
      uriOf: (name) => Promise.resolve(files.get(name) ?? ''),
      discard: (name) => done(files.delete(name)),
    },
  };
  return { ...parts, stored, files };
}
