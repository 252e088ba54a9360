/** The picture as a `data:` address, or undefined. A page that fetched it itself would be printed even if that failed. */
export async function inlinePicture(address: string): Promise<string | undefined> {
  try {
    const response = await fetch(address);
    const type = response.headers.get('content-type');
    // A Wi-Fi login page answers 200 too.
    if (!response.ok || !type?.startsWith('image/')) return undefined;
    const bytes = new Uint8Array(await response.arrayBuffer());
    return `data:${type};base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
  } catch {
    return undefined;
  }
}
