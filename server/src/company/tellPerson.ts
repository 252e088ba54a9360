import type { User } from '@walkboard/domain/api/records/company';
import type { Words } from '@walkboard/domain/language';
import { smsPathTo } from '../messages/smsPath';
import type { Scope } from '../scope';
import type { Services } from '../services';

interface Letter {
  subject: Words;
  text: Words;
}

async function sendText(scope: Scope, services: Services, to: string | null, text: string) {
  const path = await smsPathTo(scope, services, to);
  if (typeof path === 'string') return false;
  try {
    await path.send({ text });
    return true;
  } catch (error) {
    services.log.warn({ err: error }, 'a text to an employee failed, so it goes by mail');
    return false;
  }
}

/**
 * Reaches one of the company's people in their language: by SMS where that can be done, else by mail.
 * Gives the way it went, or null if they have no address. Throws if the mail server is down.
 */
export async function tellPerson(
  scope: Scope,
  services: Services,
  { email, phone, language }: Pick<User, 'email' | 'phone' | 'language'>,
  letter: Letter,
): Promise<'sms' | 'email' | null> {
  const text = letter.text[language];
  if (scope.company.smsEnabled && (await sendText(scope, services, phone, text))) return 'sms';
  if (!email) return null;
  await services.mail.send({
    to: email,
    fromName: scope.company.name,
    subject: letter.subject[language],
    text,
  });
  return 'email';
}
