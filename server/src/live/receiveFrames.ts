import { clientFrame } from '@walkboard/domain/api/socket';
import { z } from 'zod';
import { actingAs } from '../auth/acting';
import { refusalFor } from '../http/errors';
import { parseInput } from '../http/input';
import { invalid } from '../http/refusal';
import { sendMessage } from '../messages/sendMessage';
import { inTransaction } from '../scope';
import type { Services } from '../services';
import { sendFrame, type Listener } from './delivery';

const withId = z.object({ id: z.string() });
const NOT_JSON = invalid('frame', { en: 'This must be JSON', es: 'Debe ser JSON' });

async function answer(services: Services, { socket, acting: { actor } }: Listener, text: string) {
  let frame: unknown;
  try {
    frame = JSON.parse(text);
    const asked = parseInput(clientFrame, frame);
    const repeat = await inTransaction(await actingAs(services.unscopedDb, actor.signInId), (acting) =>
      sendMessage(acting, asked),
    );
    // A new message reaches its sender as it reaches everyone.
    if (repeat) sendFrame(socket, { type: 'message.new', message: repeat });
  } catch (error) {
    const { status, code, words } = error instanceof SyntaxError ? NOT_JSON : refusalFor(error);
    if (status >= 500) services.log.error({ err: error }, 'a frame failed');
    sendFrame(socket, {
      type: 'error',
      id: withId.safeParse(frame).data?.id,
      code,
      message: words[actor.language],
    });
  }
}

/** Answers a socket's frames one by one, and reads no more of them meanwhile. */
export function receiveFrames(services: Services, listener: Listener): void {
  const { socket } = listener;
  let queue = Promise.resolve();
  let waiting = 0;
  socket.on('message', (data: Buffer) => {
    waiting++;
    socket.pause();
    queue = queue.then(async () => {
      await answer(services, listener, data.toString());
      if (--waiting === 0) socket.resume();
    });
  });
}
