import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** A file that is whole, but that no key leads to yet. */
export interface StagedFile {
  path: string;
  bytes: number;
  /** Does the slow part of `keepAs`, so that a large file holds no transaction open. */
  flush(): Promise<void>;
  /** Resolves once the file would survive a power cut under this key. */
  keepAs(key: string): Promise<void>;
  /** Does nothing once the file is kept. */
  discard(): Promise<void>;
}

export interface FileStore {
  /** A failure leaves nothing behind. */
  stage(content: Iterable<Uint8Array> | AsyncIterable<Uint8Array>): Promise<StagedFile>;
  read(key: string, range?: { start: number; end: number }): Promise<Readable>;
  /** Deletes staged files that nothing has written to since then, as a killed process leaves them. */
  sweep(idleSince: Date): Promise<void>;
}

async function sync(fileOrFolder: string) {
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

export async function diskFileStore(root: string): Promise<FileStore> {
  const incoming = path.join(root, 'incoming');
  await mkdir(incoming, { recursive: true });

  async function move(from: string, key: string) {
    await sync(from);
    await mkdir(path.dirname(path.join(root, key)), { recursive: true });
    await rename(from, path.join(root, key));
    // Any folder on the way may be new, and its name is only durable once its parent is synced.
    const parts = key.split('/');
    await Promise.all(parts.map((_part, depth) => sync(path.join(root, ...parts.slice(0, depth)))));
  }

  return {
    async stage(content) {
      const staged = path.join(incoming, randomUUID());
      const discard = () => rm(staged, { force: true });
      // Opened first, so that a failure cannot come before the file that it must delete.
      const sink = createWriteStream(staged, { fd: await open(staged, 'wx') });
      try {
        await pipeline(content, sink);
      } catch (error) {
        await discard();
        throw error;
      }
      return {
        path: staged,
        bytes: sink.bytesWritten,
        flush: () => sync(staged),
        keepAs: (key) => move(staged, key),
        discard,
      };
    },

    read: async (key, range) => (await open(path.join(root, key))).createReadStream(range),

    async sweep(idleSince) {
      for (const name of await readdir(incoming)) {
        const file = path.join(incoming, name);
        const found = await stat(file).catch(() => null);
        if (found && found.mtime < idleSince) await rm(file, { force: true });
      }
    },
  };
}
