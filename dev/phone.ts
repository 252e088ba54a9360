import { setTimeout } from 'node:timers/promises';
import type { Sms, SmsGateway } from '@walkboard/server/outside/sms';
import type { Settings } from '@walkboard/server/settings';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { DEMO_SMS_NUMBER } from './demo/messages';
import { devPage } from './page';

/** Stands in for the SMS gateway, and plays the customer's phone on a page. It calls the real callbacks. */
export function devPhone({ SMS_CALLBACK_SECRET: secret = '' }: Settings, onText: (sms: Sms) => void) {
  const texts: Sms[] = [];
  let last = { from: DEMO_SMS_NUMBER, to: '+12125550199' };
  let failNext = false;
  let server: FastifyInstance | undefined;

  const gateway: SmsGateway = {
    send(sms) {
      const status = failNext ? 2 : 1;
      if (!failNext) texts.unshift(sms);
      [last, failNext] = [sms, false];
      onText(sms);
      if (sms.receiptUrl)
        setTimeout(1000)
          .then(() => server?.inject(`${sms.receiptUrl}&status=${status}`))
          .catch(console.error);
      return Promise.resolve();
    },
  };

  const show = ({ from, to, text }: Sms) =>
    `<article><small>${escapeHtml(`${from} to ${to}`)}</small><p>${escapeHtml(text)}</p></article>`;
  const controls = () => `<h1>The customer's phone</h1>
    <form action="/dev/phone/reply">
      <label>From <input name="from" value="${escapeHtml(last.to)}"></label> <label>to <input name="to" value="${escapeHtml(last.from)}"></label><br>
      <label>Text <input name="text" size="40" required autofocus></label> <button>Send</button>
    </form>
    <form action="/dev/phone/fail"><button ${failNext ? 'disabled' : ''}>Fail the next text</button></form>
    <iframe title="Texts" src="/dev/phone/texts"></iframe>`;

  function mount(app: FastifyInstance) {
    server = app;
    app.get('/dev/phone', (_request, reply) => reply.type('text/html').send(devPage('Phone', controls())));
    app.get('/dev/phone/texts', (_request, reply) =>
      reply.type('text/html').send(devPage('Texts', texts.map(show).join('') || 'No texts yet.', true)),
    );
    app.get('/dev/phone/fail', (_request, reply) => {
      failNext = true;
      return reply.redirect('/dev/phone');
    });
    app.get<{ Querystring: Record<string, string> }>('/dev/phone/reply', async ({ query }, reply) => {
      const { statusCode, body } = await app.inject({ url: '/sms/incoming', query: { ...query, secret } });
      return statusCode === 200 ? reply.redirect('/dev/phone') : reply.status(statusCode).send(body);
    });
  }

  return { gateway, mount };
}
