import { Directory, File, Paths } from 'expo-file-system';
import type { QueuedFiles } from '@/outside';

/** Looked up anew each time: iOS moves the documents folder when the app is updated. */
export function queuedFile(name: string): File {
  const folder = new Directory(Paths.document, 'outbox');
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export const queuedFiles: QueuedFiles = {
  keep: (name, uri) => new File(uri).move(queuedFile(name)),
  uriOf: (name) => Promise.resolve(queuedFile(name).uri),
  discard(name) {
    const file = queuedFile(name);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
