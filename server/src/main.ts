import closeWithGrace from 'close-with-grace';
import { exitWith } from './exitWith';
import { diskFileStore } from './outside/files';
import { smtpMailer } from './outside/mail';
import { kannelGateway } from './outside/sms';
import { buildServer } from './server';
import { environment, readSettings } from './settings';

async function main() {
  const settings = readSettings(environment());
  const files = await diskFileStore(settings.MEDIA_DIR).catch((error: Error) => {
    throw new Error(`MEDIA_DIR cannot be used: ${error.message}.`);
  });
  const { SMS_GATEWAY_URL, SMS_GATEWAY_USER = '', SMS_GATEWAY_PASSWORD = '' } = settings;
  const { app } = await buildServer({
    settings,
    files,
    mail: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: SMS_GATEWAY_URL ? kannelGateway(SMS_GATEWAY_URL, SMS_GATEWAY_USER, SMS_GATEWAY_PASSWORD) : null,
  });
  closeWithGrace({ delay: 20_000 }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'stopping after a fault');
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch(exitWith);
