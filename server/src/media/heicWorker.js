// Plain JavaScript, because a worker thread starts without the loader that runs TypeScript in dev and tests.
import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';
import { readFile } from 'node:fs/promises';

export default async function decodeHeic(path) {
  const image = await decode({ buffer: await readFile(path) });
  // Handed over, since copying the pixels would hold up the server's event loop.
  return move({ [transferableSymbol]: [image.data.buffer], [valueSymbol]: image });
}
