import type { Language } from '@walkboard/domain/language';
import type { Task } from '../background/task';
import type { Db } from '../db/connection';
import { notFound } from '../http/refusal';
import { scopeOf } from '../scope';
import type { Services } from '../services';

export const chatUrlOf = ({ settings }: Services, token: string) => `${settings.PUBLIC_URL}/chat/${token}`;

/** A link belongs to the customer that it was made for, and dies if the job is given to another. */
export function selectLinks(db: Db) {
  return db
    .selectFrom('chat_links')
    .innerJoin('jobs', (join) =>
      join.onRef('jobs.id', '=', 'chat_links.jobId').onRef('jobs.customerId', '=', 'chat_links.customerId'),
    )
    .selectAll('chat_links');
}

/** The conversation behind a customer's token, or 404. */
export async function chatOf({ unscopedDb }: Services, token: string) {
  if (!/^[\w-]+$/.test(token)) throw notFound();
  const link = await selectLinks(unscopedDb).where('token', '=', token).executeTakeFirstOrThrow(notFound);
  const scope = await scopeOf(unscopedDb, link.companyId);
  if (!scope.company.active) throw notFound();
  return { ...scope, link };
}

export const mailChatLink: Task<{ jobId: string; to: string; language: Language }> = {
  name: 'mail_chat_link',
  maxAttempts: 10,
  async run({ db, company, services }, { jobId, to, language }) {
    const link = await selectLinks(db).where('jobId', '=', jobId).executeTakeFirst();
    if (!link) return;
    const url = chatUrlOf(services, link.token);
    const letter = {
      en: {
        subject: `Messages about your move with ${company.name}`,
        text: `Read and answer our messages about your move here:\n${url}\n\nThe link is private. Please do not share it.`,
      },
      es: {
        subject: `Mensajes sobre su mudanza con ${company.name}`,
        text: `Lea y responda aquí nuestros mensajes sobre su mudanza:\n${url}\n\nEl enlace es privado. Por favor, no lo comparta.`,
      },
    };
    await services.mail.send({ to, fromName: company.name, ...letter[language] });
  },
};
