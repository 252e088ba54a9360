import { afterEach, describe, expect, test, vi } from 'vitest';
import { serverForFile } from '../support/serverForFile';
import { newEmail } from '../support/testServer';

const server = await serverForFile();

const ask = (email, more) => server.guest.attempt('requestCode', { body: { email, ...more } });
const verify = (email, code) => server.guest.attempt('verifyCode', { body: { email, code } });
const guess = (email) => verify(email, server.mail.codeFor(email) === '000000' ? '111111' : '000000');
const outcome = ({ status, body }) => [status, body.code];

async function newAccount(fields = {}) {
  const company = await server.newCompany();
  const body = { name: 'Hal Helper', role: 'helper', email: newEmail('crew'), ...fields };
  return { company, ...(await company.owner.call('createUser', { body })) };
}

function pass(minutes) {
  const later = Date.now() + minutes * 60_000;
  vi.useFakeTimers({ toFake: ['Date'] }).setSystemTime(later);
}

async function useUpTheDay(email) {
  let last;
  for (let code = 0; code < 6; code++) {
    pass(16);
    await ask(email);
    for (let wrong = 0; wrong < 5; wrong++) last = await guess(email);
  }
  return last;
}

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  server.mail.down = server.sms.down = false;
});

describe('codes', () => {
  test('an email is trimmed and compared without case, and spaces in a code are ignored', async () => {
    await newAccount({ email: 'crew@example.com' });
    expect((await ask(' Crew@Example.com ')).status).toBe(200);
    const code = server.mail.codeFor('crew@example.com').replace(/^.../, ' $& ');
    expect(await verify('CREW@EXAMPLE.COM', code)).toMatchObject({
      status: 200,
      body: { user: { role: 'helper', permissions: [] }, company: { name: 'Atlas Movers' } },
    });
  });

  test('an unknown or deactivated email has no account', async () => {
    const { company, id, email } = await newAccount();
    await company.owner.call('updateUser', { params: { id }, body: { active: false } });
    for (const address of ['nobody@example.com', email])
      expect(await ask(address)).toMatchObject({
        status: 404,
        body: { message: 'No account for this email' },
      });
  });

  test('a code is stored hashed and works once, even when sent several times at once', async () => {
    const { id, email } = await newAccount();
    await ask(email);
    const code = server.mail.codeFor(email);
    const [stored] = await server.db
      .selectFrom('sign_in_codes')
      .selectAll()
      .where('userId', '=', id)
      .execute();
    expect(stored.hash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(stored)).not.toContain(code);
    const replies = await Promise.all([1, 2, 3, 4].map(() => verify(email, code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  test.each([
    [9.9, [200, undefined]],
    [10.1, [401, 'code_expired']],
  ])('after %s minutes a code answers %j', async (minutes, expected) => {
    const { email } = await newAccount();
    pass(0);
    await ask(email);
    pass(minutes);
    expect(outcome(await verify(email, server.mail.codeFor(email)))).toEqual(expected);
  });

  test('the fifth wrong try kills the code, and a new one works', async () => {
    const { email } = await newAccount();
    await ask(email);
    for (const triesLeft of [4, 3, 2, 1])
      expect(await guess(email)).toMatchObject({ status: 401, body: { triesLeft } });
    expect(outcome(await guess(email))).toEqual([429, 'too_many_tries']);
    expect((await verify(email, server.mail.codeFor(email))).status).toBe(429);
    await ask(email);
    expect((await verify(email, server.mail.codeFor(email))).status).toBe(200);
  });

  test('twenty guesses at once get no more than five tries', async () => {
    const { email } = await newAccount();
    await ask(email);
    const replies = await Promise.all(Array.from({ length: 20 }, () => guess(email)));
    expect(replies.filter(({ status }) => status === 401)).toHaveLength(4);
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(16);
  });

  test('an account gets five codes in 15 minutes, and the newest is the one that works', async () => {
    const { email } = await newAccount();
    pass(0);
    for (let count = 0; count < 5; count++) expect((await ask(email)).status).toBe(200);
    expect(outcome(await ask(email))).toEqual([429, 'too_many_codes']);
    expect((await verify(email, server.mail.codeFor(email))).status).toBe(200);
    pass(15);
    expect((await ask(email)).status).toBe(200);
  });

  test('a hundred people sign in from one address', async () => {
    const { hire } = await server.newCompany();
    const crew = await Promise.all(Array.from({ length: 100 }, () => hire('helper')));
    expect(new Set(crew.map(({ token }) => token)).size).toBe(100);
  });

  test("the mail is in the person's language and carries the company's name", async () => {
    const { email } = await newAccount({ language: 'es' });
    await ask(email);
    expect(server.mail.to(email)).toContainEqual(
      expect.objectContaining({ fromName: 'Atlas Movers', subject: 'Tu código de acceso de Atlas Movers' }),
    );
  });

  test('a mail server that is down gives an honest error, and uses up no codes', async () => {
    const { email } = await newAccount();
    server.mail.down = true;
    for (let count = 0; count < 6; count++) expect(outcome(await ask(email))).toEqual([503, 'mail_failed']);
    server.mail.down = false;
    expect((await ask(email)).status).toBe(200);
  });

  test('guesses made while a mail hangs still count when it fails', async () => {
    const { id, user } = (await server.newCompany()).owner;
    vi.spyOn(server.mail, 'send').mockImplementation(async ({ to }) => {
      if (to === user.email) await Promise.all([guess(to), guess(to)]);
      throw new Error('timed out');
    });
    expect((await ask(user.email)).status).toBe(503);
    const codes = server.db
      .selectFrom('sign_in_codes')
      .select(['wrongTries', 'spent'])
      .where('userId', '=', id);
    expect(await codes.execute()).toContainEqual({ wrongTries: 2, spent: true });
  });
});

describe('thirty wrong tries in a day', () => {
  test('lock the account until a manager unlocks it', async () => {
    const { company, id, email } = await newAccount();
    const manager = await company.hire('manager');
    expect(outcome(await useUpTheDay(email))).toEqual([429, 'locked_out']);
    expect(outcome(await ask(email))).toEqual([429, 'locked_out']);
    expect((await manager.call('getUser', { params: { id } })).lockedOut).toBe(true);

    await manager.call('unlockUser', { params: { id } });
    expect((await manager.call('getUser', { params: { id } })).lockedOut).toBe(false);
    expect((await server.signIn(email)).id).toBe(id);
  });

  test('are forgotten a day later', async () => {
    const { email } = await newAccount();
    await useUpTheDay(email);
    pass(24 * 60);
    expect((await ask(email)).status).toBe(200);
  });

  test('can be lifted for an owner by a manager only once a day', async () => {
    const { owner, hire } = await server.newCompany();
    const manager = await hire('manager');
    const unlock = (actor) => actor.attempt('unlockUser', { params: { id: owner.id } });
    expect((await unlock(manager)).status).toBe(200);
    expect((await unlock(manager)).status).toBe(403);
    expect((await unlock(owner)).status).toBe(200);
  });
});

describe('a sign-in ends', () => {
  test('after 30 idle days, counted from its last use', async () => {
    const { owner } = await server.newCompany();
    for (const [days, status] of [
      [29, 200],
      [29, 200],
      [30.1, 401],
    ]) {
      pass(days * 24 * 60);
      expect((await owner.attempt('getMe')).status).toBe(status);
    }
  });

  test('at sign-out, on that device alone', async () => {
    const { owner } = await server.newCompany();
    const tablet = await server.signIn(owner.user.email);
    await owner.call('signOut');
    expect((await owner.attempt('getMe')).status).toBe(401);
    expect((await tablet.attempt('getMe')).status).toBe(200);
  });

  test.each([
    ['deactivation', () => ({ active: false }), () => ({ active: true })],
    ['a change of email', () => ({ email: newEmail('other') }), ({ email }) => ({ email })],
  ])(
    'at %s, with the code that was on its way, and undoing it brings neither back',
    async (_, edit, undo) => {
      const { owner, hire } = await server.newCompany();
      const helper = await hire('helper');
      const { id, email } = helper.user;
      const socket = await helper.socket();
      await ask(email);
      await owner.call('updateUser', { params: { id }, body: edit() });
      expect(await socket.closed).toBe(4401);
      await owner.call('updateUser', { params: { id }, body: undo({ email }) });
      expect((await helper.attempt('getMe')).status).toBe(401);
      expect((await verify(email, server.mail.codeFor(email))).status).toBe(401);
    },
  );
});

describe('codes by SMS', () => {
  let numbers = 0;
  const phone = '+12125550142';

  async function textingAccount({ smsEnabled = true, hasNumber = true, ...fields } = {}) {
    const account = await newAccount({ phone: '(212) 555-0142', ...fields });
    const smsNumber = hasNumber ? `+1718555${1000 + numbers++}` : null;
    await server.db.updateTable('companies').set({ smsNumber }).where('id', '=', account.companyId).execute();
    await account.company.owner.call('updateCompany', { body: { smsEnabled } });
    return { ...account, smsNumber };
  }

  test("go from the company's number, and by mail when the person asks for that", async () => {
    const { email, smsNumber } = await textingAccount();
    expect((await ask(email)).body).toEqual({ channel: 'sms' });
    const sms = server.sms.sent.at(-1);
    expect(sms).toMatchObject({ from: smsNumber, to: phone });
    expect(server.mail.codeFor(email)).toBeUndefined();
    expect((await verify(email, sms.text.slice(0, 6))).status).toBe(200);
    expect((await ask(email, { channel: 'email' })).body).toEqual({ channel: 'email' });
  });

  test.each([
    ['the company has them off', { smsEnabled: false }],
    ['the company has no number', { hasNumber: false }],
    ['the person has no phone', { phone: null }],
    ['the gateway is down', { gatewayDown: true }],
  ])('go by mail when %s', async (_, { gatewayDown = false, ...options }) => {
    const { email } = await textingAccount(options);
    server.sms.down = gatewayDown;
    expect((await ask(email)).body).toEqual({ channel: 'email' });
    expect((await verify(email, server.mail.codeFor(email))).status).toBe(200);
  });

  test('die when the phone number changes', async () => {
    const { company, id, email } = await textingAccount();
    await ask(email);
    await company.owner.call('updateUser', { params: { id }, body: { phone: '212 555 0199' } });
    expect((await verify(email, server.sms.sent.at(-1).text.slice(0, 6))).status).toBe(401);
  });
});
