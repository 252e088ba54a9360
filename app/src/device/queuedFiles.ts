import { Directory, File, Paths } from 'expo-file-system';
import type { QueuedFiles } from '@/outside';

/** Looked up anew each time: iOS moves the documents folder when the app is updated. */
function queueFolder(): Directory {
  const folder = new Directory(Paths.document, 'outbox');
  folder.create({ idempotent: true });
  return folder;
}

export const queuedFile = (name: string) => new File(queueFolder(), name);

export const queuedFiles: QueuedFiles = {
  names: () =>
    Promise.resolve(
      queueFolder()
        .list()
        .map(({ name }) => name),
    ),
  keep: (name, uri) => new File(uri).move(queuedFile(name)),
  uriOf: (name) => Promise.resolve(queuedFile(name).uri),
  discard(name) {
    const file = queuedFile(name);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
