import { setTimeout } from 'node:timers/promises';
import type { Sms, SmsGateway } from '@walkboard/server/outside/sms';
import type { Settings } from '@walkboard/server/settings';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { DEMO_SMS_NUMBER } from './demo/messages';
import { devCard, devPage } from './page';

/** Stands in for the SMS gateway, and plays the customer's phone on a page. It calls the real callbacks. */
export function devPhone({ SMS_CALLBACK_SECRET: secret = '' }: Settings, onText: (sms: Sms) => void) {
  const cards: string[] = [];
  const show = (title: string, { from, to, text }: Partial<Sms>) =>
    cards.unshift(devCard(title, `${from} to ${to}`, text ?? ''));
  let last = { from: DEMO_SMS_NUMBER, to: '+12125550199' };
  let failNext = false;
  let server: FastifyInstance | undefined;

  const gateway: SmsGateway = {
    send(sms) {
      const status = failNext ? 2 : 1;
      show(failNext ? 'Not delivered' : 'Received', sms);
      [last, failNext] = [sms, false];
      onText(sms);
      if (sms.receiptUrl)
        setTimeout(1000)
          .then(() => server?.inject(`${sms.receiptUrl}&status=${status}`))
          .catch(console.error);
      return Promise.resolve();
    },
  };

  const controls = () => `<h1>The customer's phone</h1>
    <form action="/dev/phone/reply">
      <label>From <input name="from" value="${escapeHtml(last.to)}"></label> <label>To <input name="to" value="${escapeHtml(last.from)}"></label>
      <label style="flex-basis: 70%">Text <input name="text" required autofocus></label> <button>Send</button>
    </form>
    <form action="/dev/phone/fail"><button ${failNext ? 'disabled' : ''}>Fail the next text</button></form>
    <iframe title="Texts" src="/dev/phone/texts"></iframe>`;

  function mount(app: FastifyInstance) {
    server = app;
    app.get('/dev/phone', (_request, reply) => reply.type('text/html').send(devPage('Phone', controls())));
    app.get('/dev/phone/texts', (_request, reply) =>
      reply.type('text/html').send(devPage('Texts', cards.join('') || 'No texts yet.', true)),
    );
    app.get('/dev/phone/fail', (_request, reply) => {
      failNext = true;
      return reply.redirect('/dev/phone');
    });
    app.get<{ Querystring: Record<string, string> }>('/dev/phone/reply', async ({ query }, reply) => {
      const { statusCode, body } = await app.inject({ url: '/sms/incoming', query: { ...query, secret } });
      if (statusCode !== 200) return reply.status(statusCode).send(body);
      show('Sent', query);
      last = { from: query.to ?? last.from, to: query.from ?? last.to };
      return reply.redirect('/dev/phone');
    });
  }

  return { gateway, mount };
}
