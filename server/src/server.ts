import { routes } from '@walkboard/domain/api/routes';
import type { FastifyInstance } from 'fastify';
import { startWorker } from './background/worker';
import { connect } from './db/connection';
import { migrate } from './db/migrate';
import { handlers } from './features';
import { serveBrowserApp } from './http/browserApp';
import { createHttpServer } from './http/createHttpServer';
import { mountRoutes } from './http/mountRoutes';
import { Hub } from './live/hub';
import { listenForEvents } from './live/listener';
import { mountSockets } from './live/mountSockets';
import type { Outside, Services } from './services';

/** The whole server on a migrated database, ready to listen. `close` lets running work finish, then stops it all. */
export async function buildServer(outside: Outside): Promise<{ app: FastifyInstance; services: Services }> {
  const { db, pool } = connect(outside.settings.DATABASE_URL);
  await migrate({ db, pool });

  const app = await createHttpServer(outside.settings);
  const services: Services = { ...outside, unscopedDb: db, log: app.log };
  const hub = new Hub(services);
  mountRoutes(app, services, routes, handlers);
  mountSockets(app, services, hub);
  await serveBrowserApp(app);

  const stopListening = await listenForEvents(outside.settings.DATABASE_URL, hub, app.log);
  const worker = await startWorker(pool, services);
  app.addHook('onClose', async () => {
    await Promise.all([worker.stop(), stopListening()]);
    await pool.end();
  });
  return { app, services };
}
