import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  /** Shown as the sender, before the operator's address. */
  fromName: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has taken the mail. */
  send(mail: Mail): Promise<void>;
}

const PATIENCE_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const withTimeouts = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!withTimeouts.searchParams.has(option)) withTimeouts.searchParams.set(option, String(PATIENCE_MS));
  }
  const transport = createTransport(withTimeouts.href);
  const address = /<(.+)>/.exec(from)?.[1] ?? from;
  return {
    async send({ fromName, ...mail }) {
      await transport.sendMail({ ...mail, from: { name: fromName, address } });
    },
  };
}
