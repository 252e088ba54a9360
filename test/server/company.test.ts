import { describe, expect, test } from 'vitest';
import { assign, bookMove, day } from '../support/moves';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

describe('the profile', () => {
  test('is edited by an owner alone', async () => {
    const { owner, hire } = await server.newCompany();
    const body = { name: 'Mudanzas Sol', country: 'mx', currency: 'mxn', timezone: 'America/Mexico_City' };
    expect((await (await hire('manager')).attempt('updateCompany', { body })).status).toBe(403);
    await owner.call('updateCompany', { body: { ...body, phone: '55 1234 5678', taxRateBps: 1600 } });
    expect(await owner.call('getCompany')).toMatchObject({
      name: 'Mudanzas Sol',
      country: 'MX',
      currency: 'MXN',
      phone: '+525512345678',
      taxRateBps: 1600,
    });
    expect(await (await hire('helper')).call('getCompany')).not.toHaveProperty('taxRateBps');
  });

  test.each([
    ['taxRateBps', 887.5],
    ['taxRateBps', -1],
    ['timezone', 'Mars/Olympus'],
    ['timezone', ''],
    ['currency', 'dollars'],
    ['currency', 'UDS'],
    ['country', 'XX'],
    ['name', ' '],
    ['phone', 'call us'],
  ])('refuses %s = %j', async (name, value) => {
    const { owner } = await server.newCompany();
    const { status, body } = await owner.attempt('updateCompany', { body: { [name]: value } });
    expect([status, Object.keys(body.fields)]).toEqual([400, [name]]);
  });

  test("leaves the operator's fields alone", async () => {
    const { owner } = await server.newCompany();
    await owner.call('updateCompany', { body: { smsNumber: '+12125550100', active: false } });
    expect((await owner.call('getCompany')).smsNumber).toBeNull();
  });

  test('fixes time zone and currency at the first job, which may still be sent unchanged', async () => {
    const { owner } = await server.newCompany();
    await bookMove(owner);
    for (const body of [{ timezone: 'America/Chicago' }, { currency: 'CAD' }])
      expect(Object.keys((await owner.attempt('updateCompany', { body })).body.fields)).toEqual(
        Object.keys(body),
      );
    const body = { ...(await owner.call('getCompany')), name: 'Atlas & Sons' };
    expect((await owner.call('updateCompany', { body })).name).toBe('Atlas & Sons');
  });

  test('offers named countries, zones and currencies', async () => {
    const { owner } = await server.newCompany();
    const { countries, currencies } = await owner.call('getCompanyChoices', { query: { language: 'es' } });
    const usa = countries.find(({ value }) => value === 'US');
    expect(usa.label).toBe('Estados Unidos');
    expect(usa.timezones).toContainEqual(
      expect.objectContaining({ value: 'America/New_York', label: 'New York' }),
    );
    expect(currencies).toContainEqual({ value: 'EUR', label: 'euro', hint: 'EUR' });
  });
});

test("a new company's first steps are ticked off as they are taken", async () => {
  const { owner } = await server.newCompany();
  expect(await owner.call('getCompanySetup')).toEqual({ hasTruck: false, hasPeople: false, hasJob: false });
  await owner.call('createTruck', { body: { name: 'Box 1' } });
  await owner.call('createUser', { body: { name: 'Hal', role: 'helper' } });
  await bookMove(owner);
  expect(await owner.call('getCompanySetup')).toEqual({ hasTruck: true, hasPeople: true, hasJob: true });
});

describe('the activity log', async () => {
  const { owner, hire } = await server.newCompany();
  const helper = await hire('helper');
  const clerk = await hire('dispatcher');
  const [job, other] = [await bookMove(owner, { date: day(2) }), await bookMove(owner, { date: day(2) })];
  const params = { id: job.id };
  await owner.call('updateUser', { params: { id: helper.id }, body: { role: 'driver' } });
  await owner.call('updateUser', {
    params: { id: clerk.id },
    body: { permissions: ['jobs.edit', 'company.manage'] },
  });
  await assign(owner, other, [helper]);
  await assign(owner, job, [helper], { force: true });
  const note = await helper.call('createNote', { params, body: { audience: 'crew', text: 'Wrong job' } });
  await owner.send('DELETE', `/notes/${note.id}`);
  const payment = await owner.call('createPayment', {
    params,
    body: { amountCents: 765_432, method: 'cash', force: true },
  });
  await owner.call('voidPayment', { params: { id: payment.id }, body: { reason: 'It was 76.54' } });
  const read = async (query, reader = owner) => (await reader.call('listActivity', { query })).items;

  test('holds who did what, newest first', async () => {
    expect(await read()).toMatchObject([
      { kind: 'payment_voided', jobNumber: job.number, amountCents: 765_432, reason: 'It was 76.54' },
      { kind: 'note_removed', actorName: 'Olive Owner', authorName: 'The helper' },
      { kind: 'assignment_forced', names: ['The helper'] },
      { kind: 'permissions_changed', gained: ['company.manage'], lost: ['notes.office'] },
      { kind: 'role_changed', personName: 'The helper', from: 'helper', to: 'driver' },
      ...[clerk, helper, owner].map(({ id }) => ({ kind: 'signed_in', actorId: id })),
    ]);
  });

  test('is filtered by kind, and by who did it or had it done to them', async () => {
    const kinds = async (query) => (await read(query)).map(({ kind }) => kind);
    expect(await kinds({ group: 'rights' })).toEqual(['permissions_changed', 'role_changed']);
    expect(await kinds({ userId: helper.id })).toEqual(['role_changed', 'signed_in']);
    expect(await kinds({ userId: helper.id, group: 'sign_ins' })).toEqual(['signed_in']);
    expect(await read({ userId: helper.id }, (await server.newCompany()).owner)).toEqual([]);
  });

  test('shows no amount or reason without finance', async () => {
    const entries = await read({ group: 'payments' }, clerk);
    expect(entries).toHaveLength(1);
    expect(JSON.stringify(entries)).not.toMatch(/amountCents|reason/);
  });

  test('cannot be edited, even in the database', async () => {
    await expect(server.db.updateTable('activity').set({ kind: 'x' }).execute()).rejects.toThrow(
      'only be added to',
    );
    await expect(server.db.deleteFrom('activity').execute()).rejects.toThrow('only be added to');
  });
});
