import { afterAll } from 'vitest';
import { startTestServer } from './testServer';

/** A server that lasts as long as the test file which awaits it. */
export async function serverForFile(options) {
  const server = await startTestServer(options);
  afterAll(() => server.discard());
  return server;
}
