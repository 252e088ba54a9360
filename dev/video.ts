/** An MP4 by its first bytes, of this size. Nothing can play it. */
export function video(bytes = 5000): Blob {
  const head = Buffer.from('\0\0\0\x18ftypisom\0\0\0\0isommp42', 'latin1');
  const block = new Blob([Buffer.alloc(1024 * 1024, 'frame')]);
  return new Blob([head, ...Array<Blob>(Math.ceil(bytes / block.size)).fill(block)]).slice(0, bytes);
}
