import { execFile } from 'node:child_process';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';
import { newEmail } from '../support/testServer';

const server = await serverForFile();
const SLOW = { timeout: 90_000 };

function operator(...args) {
  const env = { ...process.env, DATABASE_URL: server.environment.DATABASE_URL };
  return new Promise((resolve) => {
    execFile('npm', ['run', '-s', 'company', '--', ...args], { env }, (error, stdout, stderr) =>
      resolve({ failed: !!error, printed: (stdout + stderr).trim() }),
    );
  });
}

const create = (email, timezone = 'America/Chicago') =>
  operator(
    'create',
    ...['--name', "O'Neil & Sons", '--timezone', timezone, '--currency', 'usd'],
    ...['--owner-name', 'Pat O’Neil', '--owner-email', email],
  );

test('create prints the id of a company whose owner can sign in', SLOW, async () => {
  const email = newEmail('pat');
  const { printed } = await create(email.toUpperCase());
  expect(await server.signIn(email)).toMatchObject({
    user: { role: 'owner' },
    company: { id: printed.split('\n').at(-1), name: "O'Neil & Sons", currency: 'USD', country: 'US' },
  });
});

test('a mistake is named, and makes nothing', SLOW, async () => {
  const { owner } = await server.newCompany();
  const companies = () => server.db.selectFrom('companies').select('id').execute();
  const before = await companies();
  for (const [command, told] of [
    [() => create(owner.user.email), 'already belongs to an active account'],
    [() => create(newEmail('pat'), 'Eastern'), 'timezone: Use a zone such as America/New_York'],
    [() => operator('deactivate', '7'), 'No company has the id "7"'],
    [() => operator('constructor'), 'Usage:'],
  ]) {
    expect(await command()).toEqual({ failed: true, printed: expect.stringContaining(told) });
  }
  expect(await companies()).toEqual(before);
});

test('an inactive company gets 403 and loses its sockets, until it is active again', SLOW, async () => {
  const { id, owner } = await server.newCompany();
  const socket = await owner.socket();
  await operator('deactivate', id);
  expect(await socket.closed).toBe(4401);
  const inactive = { status: 403, body: { code: 'company_inactive' } };
  expect(await owner.attempt('listTrucks')).toMatchObject(inactive);
  expect(await server.guest.attempt('requestCode', { body: { email: owner.user.email } })).toMatchObject(
    inactive,
  );
  await expect(owner.socket()).rejects.toThrow('403');
  expect((await operator('list')).printed).toContain(`${id}\tinactive`);

  await operator('activate', id);
  expect((await owner.attempt('listTrucks')).status).toBe(200);
});

test('each company texts from a number of its own', SLOW, async () => {
  const [ours, theirs] = [await server.newCompany(), await server.newCompany()];
  await operator('sms-number', ours.id, '(212) 555-0100');
  expect((await ours.owner.call('getCompany')).smsNumber).toBe('+12125550100');
  expect(await operator('sms-number', theirs.id, '+12125550100')).toMatchObject({ failed: true });
});

test('add-owner lets a company back in whose only owner is out of reach', SLOW, async () => {
  const { id } = await server.newCompany();
  const email = newEmail('heir');
  await operator('add-owner', id, '--owner-name', 'Hana Heir', '--owner-email', email);
  expect((await server.signIn(email)).user).toMatchObject({ companyId: id, role: 'owner' });
});
