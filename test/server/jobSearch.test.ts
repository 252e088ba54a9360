import { describe, expect, test } from 'vitest';
import { assign, bookMove, day } from '../support/moves';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const { owner, hire } = await server.newCompany();

const numbers = async (query, person = owner) =>
  (await person.call('listJobs', { query })).items.map(({ number }) => number);
const names = async (query) => (await owner.call('listCustomers', { query })).items.map(({ name }) => name);
const from = (line) => [{ kind: 'origin', line }];

const jose = await bookMove(owner, {
  customer: { name: 'José Álvarez', phone: '(212) 555-0142', email: 'pepe@example.com' },
  addresses: from('31-18 Peñasco Ave, Astoria'),
});
const erin = await bookMove(owner, {
  date: day(1),
  status: 'estimated',
  customer: { name: 'erin O’Connell', phone: '718.555.0199' },
  addresses: from('1 Elm St'),
});

describe.each([
  'jose',
  'ALVAREZ josé',
  'jo',
  '(212) 555-0142',
  '212.555.0142',
  '+1 212 555 0142',
  '12125550142',
  '555-0142',
  '(212) 555-01',
  'jose 212 555 0142',
  'Pepe@Example.com',
])('searching for %s', (q) => {
  test('finds the job', async () => expect(await numbers({ q })).toEqual([1]));
  test('finds the customer', async () => expect(await names({ q })).toEqual(['José Álvarez']));
});

test.each([
  ['penasco', [1]],
  ['31-18 Peñasco Ave, Astoria', [1]],
  ['astoria alvarez', [1]],
  ['Peñasco Avenue', [1]],
  ['1 North Elm Street', [2]],
  ['jose west', []],
  ['boulevard', []],
  ["o'connell", [2]],
  ['#1', [1]],
  ['Job #2', [2]],
  ['1', [1, 2]],
  ['jose elm', []],
  ['%', []],
  ['j_se', []],
  ['\\', []],
  ['#99999999999', []],
])('searching jobs for %s finds %j', async (q, found) => expect(await numbers({ q })).toEqual(found));

test('a phone is stored in one spelling, and a customer is found by the same phone or email', async () => {
  expect(jose.customer.phone).toBe('+12125550142');
  expect(await names({ phone: '212.555.0142' })).toEqual(['José Álvarez']);
  expect(await names({ phone: '7185550199', email: 'PEPE@example.com' })).toEqual([
    'erin O’Connell',
    'José Álvarez',
  ]);
  expect(await names({ phone: '212' })).toEqual([]);
});

test('filters combine, and a date finds a job by any of its days', async () => {
  await owner.call('createDay', {
    params: jose,
    body: { date: day(1), stage: 'unloading', startTime: '09:00', endTime: '12:00' },
  });
  expect(await numbers({ date: day() })).toEqual([1]);
  expect(await numbers({ date: day(1) })).toEqual([2, 1]);
  expect(await numbers({ date: day(1), status: 'booked' })).toEqual([1]);
  expect(await numbers({ date: day(), q: 'erin' })).toEqual([]);
  expect(await numbers({ customerId: erin.customerId })).toEqual([2]);
});

test('crews list only their own jobs, and neither see nor search contacts', async () => {
  const helper = await hire('helper');
  await assign(owner, jose, [helper]);
  const { items } = await helper.call('listJobs');
  expect(items.map(({ customer }) => customer)).toEqual([{ id: jose.customerId, name: 'José Álvarez' }]);
  expect(JSON.stringify(items)).not.toMatch(/Cents|taxRate/);
  for (const query of [{ date: day(1) }, { q: 'jose astoria' }])
    expect(await numbers(query, helper)).toEqual([1]);
  for (const q of ['0142', 'pepe@', 'erin', '2', '#2']) expect(await numbers({ q }, helper)).toEqual([]);
  expect((await helper.attempt('listCustomers')).status).toBe(403);
  expect((await helper.attempt('updateJob', { params: jose, body: { packing: true } })).status).toBe(403);
});

test('search follows an edited customer and address, and stays inside the company', async () => {
  const { owner: other } = await server.newCompany();
  const job = await bookMove(other, { addresses: from('5 Birch Rd') });
  await other.call('updateCustomer', { params: job.customer, body: { name: 'Renata' } });
  expect(await numbers({ q: 'renata birch' }, other)).toEqual([1]);
  await other.call('updateJob', {
    params: job,
    body: { addresses: [{ ...job.addresses[0], line: '7 Cedar' }] },
  });
  expect(await numbers({ q: 'cedar' }, other)).toEqual([1]);
  await other.call('updateJob', { params: job, body: { addresses: [] } });
  for (const q of ['carla', 'birch', 'cedar', 'jose']) expect(await numbers({ q }, other)).toEqual([]);
  expect((await other.call('listCustomers', { query: { q: 'jose' } })).items).toEqual([]);
});

test('every kind of list comes 50 to a page, with each record once', async () => {
  const { owner: busy } = await server.newCompany();
  await Promise.all(Array.from({ length: 53 }, () => bookMove(busy, { addresses: from('7 Main St') })));
  for (const [list, query] of [
    ['listJobs', {}],
    ['listJobs', { date: day() }],
    ['listJobs', { q: 'main' }],
    ['listJobs', { q: '7' }],
    ['listCustomers', {}],
    ['listCustomers', { q: 'carla' }],
  ]) {
    const first = await busy.call(list, { query });
    const rest = await busy.call(list, { query: { ...query, cursor: first.nextCursor } });
    expect([first.items.length, rest.items.length, rest.nextCursor]).toEqual([50, 3, null]);
    expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(53);
  }
});

test('a house number finds that house, and longer numbers only if there is no such house', async () => {
  const { owner: office } = await server.newCompany();
  const customer = { name: 'Ida Kim', phone: '212 555 0914' };
  for (const line of ['14 Maple St', '140 Maple St', '214 Maple St', '14B Maple St', '31-18 Maple St'])
    await bookMove(office, { customer, addresses: from(line) });
  expect(await numbers({ q: '14 Maple Street' }, office)).toEqual([4, 1]);
  expect(await numbers({ q: '18 maple' }, office)).toEqual([5]);
  expect(await numbers({ q: '0914 kim' }, office)).toEqual([5, 4, 3, 2, 1]);
});
