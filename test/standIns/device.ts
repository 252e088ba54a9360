/** A device's storage, keychain and queued files, in memory. They outlast a restart of the app. */
export function memoryDevice() {
  const stored = new Map();
  const files = new Map();
  let token = null;
  return {
    stored,
    files,
    storage: {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      removeItem: async (key) => void stored.delete(key),
      getAllKeys: async () => [...stored.keys()],
    },
    tokenStore: {
      read: async () => token,
      write: async (value) => void (token = value),
      clear: async () => void (token = null),
    },
    queuedFiles: {
      keep: async (name, uri) => void files.set(name, uri),
      uriOf: async (name) => files.get(name),
      discard: async (name) => void files.delete(name),
    },
  };
}
