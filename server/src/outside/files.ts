import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface FileStore {
  /** Resolves once the file would survive a power cut. A failure leaves nothing behind. */
  save(key: string, content: Readable): Promise<void>;
  read(key: string, range?: { start: number; end: number }): Promise<Readable>;
  remove(key: string): Promise<void>;
}

export async function diskFileStore(root: string): Promise<FileStore> {
  const incoming = path.join(root, 'incoming');
  await mkdir(incoming, { recursive: true });
  return {
    async save(key, content) {
      const partial = path.join(incoming, randomUUID());
      const final = path.join(root, key);
      try {
        await pipeline(content, createWriteStream(partial, { flush: true }));
        await mkdir(path.dirname(final), { recursive: true });
        await rename(partial, final);
      } finally {
        await rm(partial, { force: true });
      }
      const folder = await open(path.dirname(final));
      await folder.sync().finally(() => folder.close());
    },
    read: async (key, range) => (await open(path.join(root, key))).createReadStream(range),
    remove: (key) => rm(path.join(root, key), { force: true }),
  };
}
