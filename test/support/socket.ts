import { once } from 'node:events';
import WebSocket from 'ws';

/** Opens /ws and gathers what it hears in `frames`. `closed` gives the close code. */
export async function openSocket(baseUrl, token) {
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws?token=${token}`);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    frames,
    closed,
    send: (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame)),
    close: () => socket.close(),
    /** The first frame, past or to come, that has these fields. */
    async heard(fields) {
      const find = () =>
        frames.find((frame) => Object.entries(fields).every(([key, value]) => frame[key] === value));
      while (!find()) await once(socket, 'message');
      return find();
    },
  };
}
