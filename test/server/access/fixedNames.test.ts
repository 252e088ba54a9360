import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { apiClient, formOf } from '../../../dev/apiClient';
import { day } from '../../support/moves';
import { serverForFile } from '../../support/serverForFile';
import { openSocket } from '../../support/socket';
import { FILES } from './world';

// Operators' scripts rely on these paths and fields, so they are spelled out, and never read from the route table.
const FIELDS = {
  company: 'id name timezone currency taxRateBps',
  user: 'id companyId email name role permissions active',
  customer: 'id companyId name phone email createdAt isLead',
  job: `id companyId number customerId status moveSize volumeCuFt moversCount estHours packing arrivalStart
        arrivalEnd messageMode updatedAt customer addresses days assignments`,
  address: 'id jobId kind line lat lng floor access accessNote',
  day: 'id jobId date stage startTime endTime addressId overnightOnTruck priceCents',
  truck: 'id companyId name capacityCuFt active',
  assignment: 'id jobDayId truckId userIds start end',
  absence: 'id userId truckId start end reason',
  catalogItem: 'id companyId name room volumeCuFt',
  inventoryItem: 'id jobId catalogItemId room qty photoIds',
  note: 'id jobId authorId audience text createdAt editedAt',
  media: 'id jobId uploaderId type url thumbnailUrl createdAt',
  line: 'id jobId label qty unitCents amountCents kind',
  payment: 'id jobId amountCents method paidAt recordedBy',
  tap: 'id action at',
  timeEntry: 'id jobId userId kind start end',
  contract: 'id jobId bodyText signerName signatureUrl signedAt',
  message: 'id jobId customerId direction channel body status createdAt',
  template: 'id companyId name body',
};

const server = await serverForFile();
const { email } = (await server.newCompany()).owner.user;
await server.guest.send('POST', '/auth/code', { email });
const signedIn = await server.guest.send('POST', '/auth/verify', { email, code: server.mail.codeFor(email) });
const { token, user, company } = signedIn.body;
const { send } = apiClient(server.url, token);

const instant = (days, hour) => `${day(days)}T${hour}:00:00.000Z`;
const expectFields = (kind, record) =>
  expect(Object.keys(record), kind).toEqual(expect.arrayContaining(FIELDS[kind].split(/\s+/)));

async function ok(method, path, body) {
  const answer = await send(method, path, body);
  expect(answer, `${method} ${path}`).toEqual({ status: 200, body: answer.body });
  return answer.body;
}

/** Sends it twice with one id, and expects one record with the fields that were sent. */
async function create(kind, path, fields, file) {
  const sent = { id: randomUUID(), ...fields };
  const post = () => send('POST', path, file ? formOf(sent, file) : sent);
  const first = await post();
  expect(first, path).toMatchObject({ status: 201, body: sent });
  expect(await post(), path).toEqual(first);
  expectFields(kind, first.body);
  return first.body;
}

/** Expects the edit to be stored, and one that was made long before it to lose. */
async function edit(path, field, value, older) {
  expect(await ok('PATCH', path, { [field]: value, updatedAt: '2099-01-01T00:00:00Z' })).toHaveProperty(
    field,
    value,
  );
  const stale = await send('PATCH', path, { [field]: older, updatedAt: '2020-01-01T00:00:00-05:00' });
  expect(stale, path).toMatchObject({ status: 409, body: { code: 'stale_write' } });
}

async function expectListed(kind, path, { id }) {
  const page = await ok('GET', path);
  expect(page, path).toEqual({
    items: expect.arrayContaining([expect.objectContaining({ id })]),
    nextCursor: null,
  });
  expectFields(kind, page.items[0]);
}

async function book(days, more) {
  const customer = await create('customer', '/customers', { name: 'Carla Customer' });
  const window = { arrivalStart: instant(days, 14), arrivalEnd: instant(days, 15) };
  return create('job', '/jobs', { customerId: customer.id, status: 'booked', ...window, ...more });
}

test('the signed-in person and their company', async () => {
  expectFields('user', user);
  expectFields('company', company);
  expect(await ok('GET', '/me')).toEqual({ user, company });
  expect(await ok('GET', '/company')).toEqual(company);
  await edit('/company', 'name', 'Atlas', 'Older');
  await ok('GET', '/health');
  expect((await ok('GET', '/openapi.json')).paths).toHaveProperty(['/jobs/{id}', 'patch']);
});

test.each([
  ['user', '/users', { name: 'Hal', email: 'hal@example.com', role: 'helper', permissions: ['jobs.run'] }],
  ['truck', '/trucks', { name: 'Blue', capacityCuFt: 1700, active: true }],
  ['catalogItem', '/catalog', { name: 'Sofa', room: 'Den', volumeCuFt: 42.5 }],
  ['template', '/templates', { name: 'Due', body: '{customer} {date} {window} {total}' }],
  ['customer', '/customers', { name: 'Noor', phone: '+12125550142', email: 'noor@example.com' }],
])('a %s is created, listed and edited', async (kind, path, fields) => {
  const record = await create(kind, path, fields);
  await expectListed(kind, path, record);
  expect(await ok('PATCH', `${path}/${record.id}`, record)).toEqual(record);
  await edit(`${path}/${record.id}`, 'name', 'Newer', 'Older');
});

test('jobs and days', async () => {
  const place = {
    kind: 'origin',
    line: '1 Elm',
    lat: 40.7,
    lng: -74,
    floor: 3,
    access: 'stairs',
    accessNote: 'Narrow',
  };
  const move = { moveSize: 'Studio', volumeCuFt: 300, moversCount: 2, estHours: 2.5, packing: true };
  const job = await book(10, { ...move, messageMode: 'chat_only', addresses: [place] });
  const path = `/jobs/${job.id}`;
  expectFields('address', job.addresses[0]);
  expect(await ok('PATCH', path, await ok('GET', path))).toEqual(job);
  await expectListed('job', `/jobs?date=${day(10)}&status=booked&q=carla&cursor=`, job);
  await edit(path, 'moversCount', 3, 4);

  const hours = { date: day(11), stage: 'unloading', startTime: '08:00', endTime: '12:30' };
  const more = { addressId: job.addresses[0].id, overnightOnTruck: true, priceCents: 50_000 };
  const second = await create('day', `${path}/days`, { ...hours, ...more });
  await edit(`/days/${second.id}`, 'endTime', '13:00', '14:00');
  const moved = await ok('POST', `${path}/reschedule`, { date: day(20) });
  expect(moved.days).toMatchObject([{ date: day(20) }, { date: day(21) }]);
  await ok('DELETE', `/days/${second.id}`);

  const { id: catalogItemId } = await create('catalogItem', '/catalog', { name: 'Bed' });
  await create('inventoryItem', `${path}/inventory`, { catalogItemId, room: 'Attic', qty: 2 });
});

test('dispatch and its conflicts', async () => {
  const [first, second, third] = [await book(5), await book(5), await book(6)];
  const { id: truckId } = await create('truck', '/trucks', { name: 'Red' });
  const hours = { start: instant(5, 14), end: instant(5, 18) };
  const crew = { truckId, userIds: [user.id], ...hours };
  const held = await create('assignment', '/assignments', { jobDayId: first.days[0].id, ...crew });
  const later = await create('assignment', '/assignments', { jobDayId: third.days[0].id, truckId });

  const clashing = { jobDayId: second.days[0].id, ...crew };
  const busy = { key: expect.any(String), kind: 'assignment', jobNumber: first.number, ...hours };
  const { conflicts } = (await send('POST', '/assignments', clashing)).body;
  expect(conflicts).toContainEqual(expect.objectContaining({ ...busy, userId: user.id }));
  expect(conflicts).toContainEqual(expect.objectContaining({ ...busy, truckId }));

  for (const days of [7, 8, 9]) {
    await create('absence', '/absences', {
      truckId,
      start: instant(days, 10),
      end: instant(days, 22),
      reason: 'Brakes',
    });
  }
  for (const [method, path, body] of [
    ['POST', '/assignments', clashing],
    ['POST', `/jobs/${third.id}/reschedule`, { date: day(7), keepCrew: true }],
    ['PATCH', `/days/${third.days[0].id}`, { date: day(8) }],
    ['PATCH', `/jobs/${third.id}`, { arrivalStart: instant(9, 14), arrivalEnd: instant(9, 15) }],
    ['PATCH', `/assignments/${later.id}`, { start: instant(8, 21) }],
    ['PUT', `/days/${(await book(5)).days[0].id}/assignments`, { assignments: [crew] }],
  ]) {
    const refused = await send(method, path, body);
    expect(refused, path).toMatchObject({ status: 409, body: { code: 'conflict' } });
    expect((await send(method, path, { ...body, force: true, accepted: [] })).status, path).toBe(409);
    const accepted = refused.body.conflicts.map(({ key }) => key);
    expect((await send(method, path, { ...body, force: true, accepted })).status, path).toBeLessThan(300);
  }
  expect((await send('POST', '/assignments', { ...clashing, force: true })).status).toBe(201);

  await ok('GET', `/availability?start=${hours.start}&end=${hours.end}`);
  await ok('GET', `/calendar?from=${day(5)}`);
  await edit(`/assignments/${held.id}`, 'end', instant(5, 17), instant(5, 16));
  await ok('DELETE', `/assignments/${held.id}`);
});

test('notes and media', async () => {
  const path = `/jobs/${(await book(1)).id}`;
  const note = await create('note', `${path}/notes`, { audience: 'crew', text: 'Gate 12' });
  await expectListed('note', `${path}/notes`, note);
  await edit(`/notes/${note.id}`, 'text', 'Gate 13', 'Gate 11');

  const labels = {
    audience: 'crew',
    noteId: note.id,
    caption: 'Dent',
    tag: 'damage',
    capturedAt: instant(-2, 14),
  };
  const media = await create('media', `${path}/media`, labels, FILES.photo);
  await expectListed('media', `${path}/media`, await create('media', `${path}/media`, {}, FILES.photo));
  for (const url of [media.url, media.thumbnailUrl]) expect((await fetch(url)).status).toBe(200);
  await ok('DELETE', `/media/${media.id}`);
  await ok('DELETE', `/notes/${note.id}`);
});

test("money and the crew's day", async () => {
  const path = `/jobs/${(await book(-2)).id}`;
  const refusalOf = async (route, body) => (await send('POST', path + route, body)).body.code;
  await create('line', `${path}/estimate-lines`, { label: 'Movers', qty: 2, unitCents: 1999, kind: 'labor' });
  await create('line', `${path}/extras`, { label: 'Tape', qty: 0.5, unitCents: 1001 });
  const payment = await create('payment', `${path}/payments`, { amountCents: 4000, method: 'card' });
  await expectListed('payment', `${path}/payments`, payment);
  const totals = { subtotalCents: 4499, taxCents: 0, totalCents: 4499, paidCents: 4000, dueCents: 499 };
  expect(await ok('GET', `${path}/estimate`)).toMatchObject({ lines: [{}, { kind: 'extra' }], ...totals });
  expect(await ok('GET', '/summary')).toEqual({ receivedCents: 4000, owedCents: 499, newLeads: 0 });
  const tooMuch = { amountCents: 500, method: 'cash', paidAt: instant(-2, 20) };
  expect(await refusalOf('/payments', tooMuch)).toBe('overpayment');
  expect((await send('POST', `${path}/payments`, { ...tooMuch, force: true })).body).toMatchObject(tooMuch);

  const start = await create('tap', `${path}/clock`, { action: 'start', at: instant(-2, 14) });
  await expectListed('timeEntry', `${path}/time-entries`, start);
  expect(await refusalOf('/close-out')).toBe('contract_not_signed');
  const unsigned = await ok('GET', `${path}/contract`);
  expectFields('contract', unsigned);
  const signed = { signerName: 'Carla', bodyText: unsigned.bodyText, signedAt: instant(-2, 15) };
  await create('contract', `${path}/contract/signature`, signed, FILES.signature);
  expect(await refusalOf('/close-out')).toBe('clock_running');
  await create('tap', `${path}/clock`, { action: 'stop', at: instant(-2, 18) });
  await ok('GET', `${path}/close-out`);
  expect(await ok('POST', `${path}/close-out`)).toMatchObject({ status: 'completed' });
});

test('messages, and signing out', async () => {
  const { id: jobId } = await book(1);
  const socket = await openSocket(server.url, token);
  const sent = { id: randomUUID(), jobId, body: 'On our way', channel: 'sms' };
  socket.send({ type: 'message.send', ...sent });
  expect(await socket.heard({ type: 'message.new' })).toMatchObject({ message: sent });
  expect(await socket.heard({ type: 'message.status' })).toMatchObject({ id: sent.id, status: 'failed' });
  await expectListed('message', `/jobs/${jobId}/messages`, sent);

  await ok('POST', '/auth/sign-out');
  expect((await send('GET', '/me')).status).toBe(401);
});
