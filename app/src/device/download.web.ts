/** The browser keeps downloads in the person's own folder. */
export function forgetDownloads(): void {}

export function download(address: string, fileName: string, onFetched?: () => void): Promise<void> {
  Object.assign(document.createElement('a'), { href: address, download: fileName }).click();
  onFetched?.();
  return Promise.resolve();
}
