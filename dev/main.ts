import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import cors from '@fastify/cors';
import { exitWith } from '@walkboard/server/exitWith';
import { diskFileStore } from '@walkboard/server/outside/files';
import { buildServer } from '@walkboard/server/server';
import { environment, readSettings } from '@walkboard/server/settings';
import closeWithGrace from 'close-with-grace';
import { buildPages } from '../server/buildPages';
import { signIn } from './apiClient';
import { createIfMissing, databaseUrl } from './database';
import { loadDemoOnce } from './demo/load';
import { TEST_LOGINS } from './demo/people';
import { devInbox } from './inbox';
import { devPhone } from './phone';

/** The Expo dev server, which reloads the app as its source changes. */
function startApp(port: string, apiUrl: string) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, 'start', '--port', port], {
    cwd: new URL('../app', import.meta.url),
    env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function main() {
  const { built } = parseArgs({ options: { built: { type: 'boolean' } } }).values;
  const given = readSettings({
    JWT_SECRET: 'a secret for development and nothing else',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MEDIA_DIR: 'data/dev-media',
    LOG_LEVEL: 'warn',
    ...environment(),
    DATABASE_URL: databaseUrl(),
  });
  const settings = { ...given, SMS_CALLBACK_SECRET: 'development' };
  await createIfMissing(settings.DATABASE_URL);
  await buildPages();

  let ready = false;
  const inbox = devInbox(({ to, text }) => ready && console.log(`Mail to ${to}: ${text}`));
  const phone = devPhone(settings, ({ to, text }) => ready && console.log(`Text to ${to}: ${text}`));
  const files = await diskFileStore(settings.MEDIA_DIR);
  const { app, services } = await buildServer({ settings, files, mail: inbox.mailer, sms: phone.gateway });

  const appPort = process.env.APP_PORT ?? '8081';
  await app.register(cors, {
    origin: new RegExp(`^http://(localhost|127\\.0\\.0\\.1):${appPort}$`),
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
  });
  app.get('/dev/inbox', (_request, reply) => reply.type('text/html').send(inbox.page()));
  phone.mount(app);
  const ownUrl = await app.listen({ host: settings.HOST, port: settings.PORT });

  const expo = built ? undefined : startApp(appPort, settings.PUBLIC_URL);
  process.on('exit', () => expo?.kill());
  closeWithGrace(async () => await app.close());
  await loadDemoOnce(services.unscopedDb, (email) => signIn(ownUrl, email, inbox.codeFor));
  ready = true;

  console.log(`
Walkboard is running.
  App     ${built ? settings.PUBLIC_URL : `http://localhost:${appPort}`}/app/
  Server  ${settings.PUBLIC_URL}
  Inbox   ${settings.PUBLIC_URL}/dev/inbox
  Phone   ${settings.PUBLIC_URL}/dev/phone

Test logins. Each sign-in code is printed here and shown in the inbox.
${TEST_LOGINS.map(({ email, who }) => `  ${email.padEnd(28)}${who}`).join('\n')}
`);
}

main().catch(exitWith);
