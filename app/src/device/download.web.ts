/** The browser keeps downloads in the person's own folder. */
export function forgetDownloads(): void {}

export function download(address: string, fileName: string, onFetched?: () => void): Promise<void> {
  Object.assign(document.createElement('a'), { href: address, download: fileName }).click();
  onFetched?.();
  return Promise.resolve();
}

/** The browser adds the extension that the file's type calls for. */
export const saveCopy = (uri: string, stem: string): Promise<void> => download(uri, stem);
