import { randomUUID } from 'node:crypto';
import { kannelGateway } from '@walkboard/server/outside/sms';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { kannelStandIn } from '../standIns/kannel';
import { bookMove, day } from '../support/moves';
import { serverForFile } from '../support/serverForFile';
import { giveSmsNumber } from '../support/texting';

const PHONE = '+12125550142';
const secret = 'shared & 100%d secret';
const kannel = await kannelStandIn();
const server = await serverForFile({
  sms: kannelGateway(kannel.url, 'walkboard', 'gate'),
  settings: {
    SMS_GATEWAY_URL: kannel.url,
    SMS_GATEWAY_USER: 'walkboard',
    SMS_GATEWAY_PASSWORD: 'gate',
    SMS_CALLBACK_SECRET: secret,
  },
});
afterAll(kannel.close);
beforeEach(() => void Object.assign(kannel, { accepted: [], calls: 0, status: 202 }));

const skipWaits = () =>
  sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    server.db,
  );

async function conversation({ numbered = true } = {}) {
  const company = await server.newCompany();
  const { owner } = company;
  const to = numbered && (await giveSmsNumber(server, company));
  const job = await bookMove(owner, { date: day(5), customer: { phone: PHONE, email: 'carla@example.com' } });
  const socket = await owner.socket();
  const params = { id: job.id };
  const thread = async () => (await owner.call('listMessages', { params })).items;
  return {
    ...company,
    job,
    socket,
    params,
    thread,
    send(body, more) {
      const frame = { type: 'message.send', id: randomUUID(), jobId: job.id, body, channel: 'sms', ...more };
      socket.send(frame);
      return frame;
    },
    settles: ({ id }, fields) =>
      expect
        .poll(async () => (await skipWaits().then(thread)).find((message) => message.id === id))
        .toMatchObject(fields),
    text: (text, more) =>
      server.guest.attempt('takeIncomingSms', {
        query: { secret, from: PHONE, to, text, id: randomUUID(), ...more },
      }),
    setMode: (messageMode) => owner.call('setMessageMode', { params, body: { messageMode } }),
  };
}

test('a repeated send makes one text, whole, and only those with the permission hear of it', async () => {
  const { hire, send, settles, socket, thread, job } = await conversation();
  const outsider = await (await hire('dispatcher')).socket();
  const frame = send('Mañana 🚚 <b>&amp;');
  socket.send(frame);
  await settles(frame, { status: 'sent', senderName: 'Olive Owner' });
  await socket.heard({ type: 'message.status', id: frame.id, status: 'sent' });
  await expect.poll(() => socket.frames.filter(({ type }) => type === 'message.new').length).toBe(2);
  expect(await thread()).toHaveLength(1);
  expect(kannel.accepted).toMatchObject([{ to: PHONE, text: frame.body }]);

  outsider.send({ ...frame, id: randomUUID(), jobId: job.id });
  expect((await outsider.heard({ type: 'error' })).code).toBe('forbidden');
  expect(JSON.stringify(outsider.frames)).not.toMatch(/message\.(new|status)|"messages"/);
  expect((await socket.heard({ type: 'error', id: send(' ').id })).message).toBe('body: This is required');
});

test('receipts out of order never move a status backwards, nor does one for an earlier try', async () => {
  const { owner, send, settles } = await conversation();
  const frame = send('Hello');
  await settles(frame, { status: 'sent' });
  for (const code of [2, 8]) await kannel.accepted[0].report(code);
  await settles(frame, { status: 'failed', failure: 'undelivered' });

  await owner.call('retryMessage', { params: { id: frame.id } });
  await settles(frame, { status: 'sent', failure: null });
  await kannel.accepted[0].report(16);
  await settles(frame, { status: 'sent' });
  for (const code of [1, 4, 2]) await kannel.accepted[1].report(code);
  await settles(frame, { status: 'delivered' });
});

test('a gateway that is down is tried again, and in the end the text fails with that reason', async () => {
  const { send, settles } = await conversation();
  kannel.status = 503;
  await settles(send('Hello'), { status: 'failed', failure: 'gateway_down' });
  expect(kannel.calls).toBe(5);
});

test('chat-only sends no SMS: not when asked, not on Retry, and not one that was queued', async () => {
  const { owner, send, settles, setMode } = await conversation();
  kannel.status = 400;
  const failed = send('Refused');
  await settles(failed, { status: 'failed', failure: 'refused' });
  kannel.status = 503;
  const queued = send('Waiting');
  await expect.poll(() => kannel.calls).toBeGreaterThan(1);

  await setMode('chat_only');
  kannel.status = 202;
  await owner.call('retryMessage', { params: { id: failed.id } });
  for (const frame of [send('Asked'), failed, queued])
    await settles(frame, { channel: 'chat', status: 'sent' });
  expect(kannel.accepted).toEqual([]);
});

test('without a number of its own, a company is told so', async () => {
  const { send, settles } = await conversation({ numbered: false });
  await settles(send('Hello'), { status: 'failed', failure: 'no_number' });
});

test("STOP blocks one company's texts until START, and another company with the same customer hears nothing", async () => {
  const [ours, theirs] = [await conversation(), await conversation()];
  await ours.text(' Opt out. ', { id: 'stop-1' });
  const blocked = ours.send('Hello');
  await ours.settles(blocked, { failure: 'opted_out' });
  await ours.owner.call('retryMessage', { params: { id: blocked.id } });
  await ours.settles(blocked, { failure: 'opted_out' });
  expect((await ours.owner.call('getThread', { params: ours.params })).smsObstacle).toBe('opted_out');
  expect([kannel.accepted, await theirs.thread()]).toEqual([[], []]);
  await theirs.settles(theirs.send('Hello'), { status: 'sent' });

  await ours.text('start');
  await ours.text(' Opt out. ', { id: 'stop-1' });
  await ours.text('Please stop at the bank');
  await ours.text('请在银行 stop');
  await ours.owner.call('retryMessage', { params: { id: blocked.id } });
  await ours.settles(blocked, { status: 'sent' });
});

test("a text joins the next job, a stranger's makes a lead, and an employee's makes nothing", async () => {
  const { owner, hire, job, text, thread } = await conversation();
  for (const date of [day(-3), day(9)]) await bookMove(owner, { date, customerId: job.customerId });
  await hire('driver', { phone: '+12125550177' });
  expect((await text('Hi', { secret: 'guess' })).status).toBe(403);

  await text('Two  spaces', { from: '12125550142' });
  await text('ok', { from: '+12125550177' });
  await Promise.all(['A quote?', 'For a studio'].map((body) => text(body, { from: '+12125550188' })));
  expect(await thread()).toMatchObject([{ direction: 'in', channel: 'sms', body: 'Two  spaces' }]);
  expect((await owner.call('listUnreadReplies')).items).toMatchObject([
    { customerName: '(212) 555-0188', count: 2 },
    { id: job.id, count: 1 },
  ]);
  expect((await owner.call('listJobs', { query: { status: 'lead' } })).items).toHaveLength(1);
});

test("an employee's text is mailed to those who dispatch, without a sign-in code that it quotes", async () => {
  const { owner, hire, text } = await conversation();
  const from = '+12125550155';
  await hire('driver', { name: 'Dee Driver', phone: from });
  const [dispatcher, foreman] = [await hire('dispatcher'), await hire('foreman')];
  const passedTo = ({ user }) =>
    server.mail
      .to(user.email)
      .flatMap((mail) => (mail.subject === 'A text from Dee Driver' ? mail.text : []));

  await text('I am sick. > Your code is 123456.', { from });
  for (const reader of [owner, dispatcher])
    await expect
      .poll(() => passedTo(reader))
      .toEqual(['Dee Driver, (212) 555-0155:\n\nI am sick. > Your code is ******.']);
  expect(passedTo(foreman)).toEqual([]);
});

test('with no job ahead, a text joins the last move, in whatever order they were booked', async () => {
  const { owner, text } = await conversation();
  const from = '+12125550166';
  const last = await bookMove(owner, { date: day(-2), customer: { phone: from } });
  await bookMove(owner, { date: day(-30), customerId: last.customerId });
  await text('A lamp is missing', { from });
  expect((await owner.call('listUnreadReplies')).items).toMatchObject([{ id: last.id }]);
});

test("the customer's link shows that conversation alone, is mailed on request, and can be revoked", async () => {
  const { owner, params, send, settles } = await conversation();
  const frame = send('Hello', { channel: 'chat' });
  await settles(frame, { status: 'sent' });
  const { url } = await owner.call('createChatLink', { params, body: { email: true } });
  await expect.poll(() => server.mail.to('carla@example.com')[0]?.text).toContain(url);

  const path = `${new URL(url).pathname}/messages`;
  expect((await server.guest.send('GET', path)).body.items).toEqual([
    { id: frame.id, direction: 'out', body: 'Hello', createdAt: expect.any(String) },
  ]);
  await settles(frame, { status: 'delivered' });
  expect((await server.guest.send('POST', path, { id: frame.id, body: 'Mine' })).status).toBe(409);

  await owner.call('revokeChatLink', { params });
  expect([(await server.guest.send('GET', path)).status, (await fetch(url)).status]).toEqual([404, 404]);
});
