import { setTimeout as pause } from 'node:timers/promises';

/** Turns are long because the chunks that wait through a rest outlive quick garbage collection. */
const BYTES_A_TURN = 6 * 1024 * 1024;
const REST_MS = 60;

let lastTurn = Promise.resolve();

/**
 * A process's large uploads take turns, and so share about 100 MB a second. On a fast line, a few videos
 * would otherwise hold up every other request.
 */
export async function* paced(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  let allowed = BYTES_A_TURN;
  for await (const chunk of chunks) {
    yield chunk;
    for (allowed -= chunk.length; allowed < 0; allowed += BYTES_A_TURN) {
      await (lastTurn = lastTurn.then(() => pause(REST_MS)));
    }
  }
}
