import { Directory, File, Paths } from 'expo-file-system';

export interface ThumbnailFiles {
  ids(): Promise<string[]> | string[];
  /** Undefined if there is none. */
  uriOf(id: string): Promise<string | undefined> | string | undefined;
  write(id: string, jpeg: ArrayBuffer): Promise<void> | void;
  remove(id: string): Promise<void> | void;
}

function folder(): Directory {
  const thumbnails = new Directory(Paths.cache, 'thumbnails');
  thumbnails.create({ idempotent: true });
  return thumbnails;
}

const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

export const thumbnailFiles: ThumbnailFiles = {
  ids: () =>
    folder()
      .list()
      .map(({ name }) => name.replace('.jpg', '')),
  uriOf(id) {
    const file = fileOf(id);
    return file.exists ? file.uri : undefined;
  },
  write: (id, jpeg) => fileOf(id).write(new Uint8Array(jpeg)),
  remove(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
};
