import type { Mail, Mailer } from '@walkboard/server/outside/mail';
import { devCard, devPage } from './page';

/** Stands in for the mail server: keeps each mail, hands it to `onMail`, and shows them all on a page. */
export function devInbox(onMail: (mail: Mail) => void) {
  const mails: Mail[] = [];
  const mailer: Mailer = {
    send(mail) {
      mails.unshift(mail);
      onMail(mail);
      return Promise.resolve();
    },
  };
  const show = ({ to, subject, text }: Mail) => devCard(subject, `To ${to}`, text);
  return {
    mailer,
    codeFor: (email: string) =>
      mails.flatMap(({ to, text }) => (to === email && text.match(/^\d{6}\b/)) || [])[0] ?? '',
    page: () =>
      devPage('Inbox', `<h1>Inbox</h1>${mails.slice(0, 50).map(show).join('') || 'No mail yet.'}`, true),
  };
}
