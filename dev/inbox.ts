import type { Mail, Mailer } from '@walkboard/server/outside/mail';
import escapeHtml from 'escape-html';

const STYLE = `body { font: 16px/1.5 system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem; color-scheme: light dark }
  article { border: 1px solid #8886; border-radius: 12px; padding: 0 1rem; margin: 1rem 0 } p { white-space: pre-wrap }`;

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
  const show = ({ to, subject, text }: Mail) =>
    `<article><h3>${escapeHtml(subject)}</h3><small>To ${escapeHtml(to)}</small><p>${escapeHtml(text)}</p></article>`;
  return {
    mailer,
    codeFor: (email: string) =>
      mails.flatMap(({ to, text }) => (to === email && text.match(/^\d{6}\b/)) || [])[0] ?? '',
    page: () =>
      `<!doctype html><meta charset="utf-8"><meta http-equiv="refresh" content="3"><title>Inbox</title><style>${STYLE}</style>
      <h1>Development inbox</h1>${mails.slice(0, 50).map(show).join('') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}`,
  };
}
