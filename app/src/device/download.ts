import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const downloads = () => new Directory(Paths.cache, 'downloads');

/** The last download stays until now, because the app that it was shared with may read it late. */
export function forgetDownloads(): void {
  if (downloads().exists) downloads().delete();
}

function newDownload(fileName: string): File {
  forgetDownloads();
  downloads().create();
  return new File(downloads(), fileName);
}

/** Fetches a file and opens the share sheet, which saves it or sends it on. A sheet of ours must close in `onFetched`. */
export async function download(address: string, fileName: string, onFetched?: () => void): Promise<void> {
  const file = await File.downloadFileAsync(address, newDownload(fileName));
  onFetched?.();
  await shareAsync(file.uri);
}

/** As `download`, for a file on this device. `stem` is its name without the extension. */
export async function saveCopy(uri: string, stem: string): Promise<void> {
  const original = new File(uri);
  const copy = newDownload(stem + original.extension);
  await original.copy(copy);
  await shareAsync(copy.uri);
}
