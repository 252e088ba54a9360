import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const downloads = () => new Directory(Paths.cache, 'downloads');

/** The last download stays until now, because the app that it was shared with may read it late. */
export function forgetDownloads(): void {
  if (downloads().exists) downloads().delete();
}

/** Fetches a file and opens the share sheet, which saves it or sends it on. A sheet of ours must close in `onFetched`. */
export async function download(address: string, fileName: string, onFetched?: () => void): Promise<void> {
  forgetDownloads();
  downloads().create();
  const file = await File.downloadFileAsync(address, new File(downloads(), fileName));
  onFetched?.();
  await shareAsync(file.uri);
}
