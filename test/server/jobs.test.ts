import { randomUUID } from 'node:crypto';
import { addMinutes } from '@walkboard/domain/time';
import { expect, test } from 'vitest';
import { assign, at, bookMove, day } from '../support/moves';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const { owner, hire } = await server.newCompany();

const addLead = (body = {}, office = owner) =>
  office.call('createJob', { body: { customer: { name: 'Lena Lead' }, ...body } });
const patch = ({ id }, body, person = owner) => person.attempt('updateJob', { params: { id }, body });
const windowOf = ({ arrivalStart, arrivalEnd }) => [arrivalStart, arrivalEnd];

test('jobs made at once are numbered from 1 in each company, and one sent twice is stored once', async () => {
  const other = await server.newCompany();
  const id = randomUUID();
  const jobs = await Promise.all([{ id }, { id }, {}, {}].map((body) => addLead(body, other.owner)));
  expect(jobs[0]).toEqual(jobs[1]);
  expect((await other.owner.call('listJobs')).items.map(({ number }) => number)).toEqual([3, 2, 1]);
  expect((await other.owner.call('listCustomers')).items).toHaveLength(3);
});

test('a lead needs only a customer, moves a step at a time, and is booked only with a window', async () => {
  const job = await addLead();
  expect(job).toMatchObject({ status: 'lead', arrivalStart: null, days: [] });
  const arrivalStart = at(day(3), '09:00');
  expect((await patch(job, { status: 'booked', arrivalStart })).body.code).toBe('invalid_transition');
  expect((await patch(job, { status: 'estimated' })).status).toBe(200);
  expect((await patch(job, { status: 'booked' })).body.fields).toHaveProperty('arrivalStart');
  expect((await patch(job, { status: 'booked', arrivalStart })).body).toMatchObject({
    status: 'booked',
    days: [{ date: day(3), startTime: '09:00', endTime: '13:00' }],
  });
  for (const status of ['lead', 'in_progress', 'completed'])
    expect((await patch(job, { status })).status).toBe(409);
  expect((await patch(job, { arrivalStart: null })).status).toBe(400);
});

test('cancelling records when, frees the crew, and is final', async () => {
  const helper = await hire('helper');
  const [first, second] = [await bookMove(owner, { date: day(5) }), await bookMove(owner, { date: day(5) })];
  await assign(owner, first, [helper]);
  const { body: cancelled } = await patch(first, { status: 'cancelled' });
  expect(cancelled.closedAt).toEqual(expect.any(String));
  await assign(owner, second, [helper]);
  expect((await patch(first, { status: 'cancelled' })).body.closedAt).toBe(cancelled.closedAt);
  expect((await patch(first, { status: 'booked' })).status).toBe(409);
});

test('an edit older than the stored one loses, and one of another field leaves the rest', async () => {
  const job = await addLead({ moveSize: 'Studio', addresses: [{ kind: 'origin', line: '1 Elm St' }] });
  const { body: edited } = await patch(job, { moversCount: 3 });
  const stale = await patch(job, {
    moveSize: 'Loft',
    addresses: [],
    updatedAt: addMinutes(edited.updatedAt, -1),
  });
  expect(stale).toMatchObject({ status: 409, body: { code: 'stale_write' } });
  expect(await owner.call('getJob', { params: job })).toMatchObject({
    moveSize: 'Studio',
    moversCount: 3,
    addresses: [{ line: '1 Elm St' }],
  });
});

test('a window whose start alone changes keeps its end if that still fits, and else its length', async () => {
  const job = await bookMove(owner, { date: day(8), arrivalEnd: at(day(8), '11:00') });
  const moveTo = async (date, time) => windowOf((await patch(job, { arrivalStart: at(date, time) })).body);
  expect(await moveTo(day(8), '10:00')).toEqual([at(day(8), '10:00'), at(day(8), '11:00')]);
  expect(await moveTo(day(8), '14:00')).toEqual([at(day(8), '14:00'), at(day(8), '15:00')]);
  expect(await moveTo(day(7), '16:00')).toEqual([at(day(7), '16:00'), at(day(7), '17:00')]);
  expect((await patch(job, { arrivalEnd: at(day(7), '08:00') })).body.fields).toHaveProperty('arrivalEnd');
});

test('an edited address stays the place of its day, and a removed one leaves the day without', async () => {
  const addresses = [
    { kind: 'origin', line: '1 Elm St', floor: 3, access: 'stairs' },
    { kind: 'destination', line: '9 Oak St', lat: 40.7, lng: -74 },
  ];
  const job = await bookMove(owner, { addresses });
  const [origin, destination] = job.addresses;
  await owner.call('updateDay', { params: job.days[0], body: { addressId: destination.id } });

  const stop = { kind: 'stop', line: 'Storage' };
  const { body } = await patch(job, { addresses: [origin, stop, { ...destination, line: '10 Oak St' }] });
  expect(body.addresses).toMatchObject([addresses[0], stop, { id: destination.id, line: '10 Oak St' }]);
  expect(body.days[0].addressId).toBe(destination.id);
  expect((await patch(job, { addresses: [origin] })).body.days[0].addressId).toBeNull();
});

test("a job cannot take another company's address or customer", async () => {
  const other = await server.newCompany();
  const theirs = await addLead({ addresses: [{ kind: 'origin', line: '1 Elm St' }] }, other.owner);
  const ours = await addLead();
  expect((await patch(ours, { addresses: [{ ...theirs.addresses[0], line: 'Ours' }] })).status).toBe(409);
  expect((await patch(ours, { customerId: theirs.customerId })).status).toBe(404);
  expect((await patch(theirs, { moveSize: 'Ours' })).status).toBe(404);
  expect(await other.owner.call('getJob', { params: theirs })).toEqual(theirs);
});

test.each([
  ['customerId', { customer: undefined }],
  ['customer.phone', { customer: { name: 'Ann', phone: '555' } }],
  ['status', { status: 'completed' }],
  ['arrivalStart', { status: 'booked' }],
  ['addresses.0.lng', { addresses: [{ kind: 'origin', line: '1 Elm St', lat: 40 }] }],
])('a new job with a bad %s is refused by that name, and leaves no customer behind', async (name, fields) => {
  const { body } = await owner.attempt('createJob', { body: { customer: { name: 'Nobody' }, ...fields } });
  expect(Object.keys(body.fields)).toEqual([name]);
  expect((await owner.call('listCustomers', { query: { q: 'nobody' } })).items).toEqual([]);
});

test('a customer is a lead for as long as none of their jobs is booked, running or completed', async () => {
  const customer = await owner.call('createCustomer', {
    body: { name: 'Ida', phone: '', email: ' Ida@X.org ' },
  });
  expect(customer).toMatchObject({ isLead: true, phone: null, email: 'ida@x.org' });
  const isLead = async () => (await owner.call('getCustomer', { params: customer })).isLead;
  const job = await addLead({ customerId: customer.id, status: 'estimated' });
  expect(await isLead()).toBe(true);
  await patch(job, { status: 'booked', arrivalStart: at(day(2), '09:00') });
  expect(await isLead()).toBe(false);
  await patch(job, { status: 'cancelled' });
  expect(await isLead()).toBe(true);
});
