import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { EVENT_CHANNEL, type LiveEvent } from './events';
import type { Hub } from './hub';

const RETRY_MS = 1000;

/** Feeds the hub with every process's events, and connects again when the database has been away. */
export async function listenForEvents(
  url: string,
  hub: Hub,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function connect() {
    const attempt = (client = new pg.Client({ connectionString: url, keepAlive: true }));
    const giveUp = (error: unknown) => {
      log.warn({ err: error }, 'not listening for changes');
      void attempt.end();
    };
    attempt.on('notification', ({ payload = '' }) => hub.take(JSON.parse(payload) as LiveEvent));
    attempt.on('error', giveUp).once('end', () => {
      hub.setListening(false);
      retry = setTimeout(() => void connect(), RETRY_MS);
    });
    try {
      await attempt.connect();
      await attempt.query(`listen ${EVENT_CHANNEL}`);
      hub.setListening(true);
    } catch (error) {
      giveUp(error);
    }
  }

  await connect();
  return async () => {
    await client.end();
    clearTimeout(retry);
  };
}
