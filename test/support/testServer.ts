import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { presetOf } from '@walkboard/domain/permissions';
import { createCompany } from '@walkboard/server/company/createCompany';
import { newRecord } from '@walkboard/server/db/records';
import { diskFileStore } from '@walkboard/server/outside/files';
import { buildServer } from '@walkboard/server/server';
import { readSettings } from '@walkboard/server/settings';
import { apiClient, signIn } from '../../dev/apiClient';
import { mailStandIn } from '../standIns/mail';
import { smsStandIn } from '../standIns/sms';
import { newDatabase } from './databases';
import { freePort } from '../../dev/freePort';
import { openSocket } from './socket';

export const newEmail = (name) => `${name}.${randomUUID().slice(0, 8)}@example.com`;

/** The real server on a database of its own, with stand-ins for mail and SMS. `outside` replaces any part. */
export async function startTestServer({ settings: moreSettings, database: prepared, ...outside } = {}) {
  const database = prepared ?? (await newDatabase());
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: database.url,
    PORT: String(port),
    PUBLIC_URL: url,
    JWT_SECRET: 'a secret for tests and for nothing else',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'walkboard-media-')),
    LOG_LEVEL: 'error',
    ...moreSettings,
  };
  const settings = readSettings(environment);
  const parts = {
    settings,
    mail: mailStandIn(),
    sms: smsStandIn(),
    files: await diskFileStore(settings.MEDIA_DIR),
    ...outside,
  };
  let app;

  const server = {
    ...parts,
    url,
    environment,
    guest: apiClient(url),

    async start() {
      const built = await buildServer(parts);
      app = built.app;
      server.services = built.services;
      server.db = built.services.unscopedDb;
      await app.listen({ host: '127.0.0.1', port });
    },
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
    },
    async discard() {
      await server.stop();
      await Promise.all([database.drop(), rm(settings.MEDIA_DIR, { recursive: true, force: true })]);
    },

    /** A person with `user`, `company`, `token`, the calls of `apiClient`, and `socket()`. */
    async signIn(email) {
      const person = await signIn(url, email, parts.mail.codeFor);
      return { ...person, id: person.user.id, socket: () => openSocket(url, person.token) };
    },

    /** A company with its signed-in `owner`. `hire(role, fields)` adds a signed-in person. */
    async newCompany(options = {}) {
      const email = newEmail('owner');
      const company = { name: 'Atlas Movers', timezone: 'America/New_York', 'owner-name': 'Olive Owner' };
      const created = await createCompany(server.db, { ...company, 'owner-email': email, ...options });
      const owner = await server.signIn(created.email);
      async function hire(role, fields = {}) {
        const preset = { role, permissions: presetOf(role), canDrive: role === 'driver' };
        const person = { name: `The ${role}`, email: newEmail(role), ...preset, ...fields };
        await server.db
          .insertInto('users')
          .values({ ...newRecord(owner), ...person })
          .execute();
        return server.signIn(person.email);
      }
      return { id: owner.company.id, owner, hire };
    },
  };
  await server.start();
  return server;
}
