import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { assign, bookMove, day } from '../support/moves';
import { serverForFile } from '../support/serverForFile';
import { newEmail } from '../support/testServer';
import { crewedMove, entriesOf, tap } from '../support/work';

const server = await serverForFile();

const add = (actor, body) =>
  actor.attempt('createUser', { body: { name: 'New Hire', role: 'helper', ...body } });
const edit = (actor, { id }, body) => actor.attempt('updateUser', { params: { id }, body });
const statusOf = async (attempt) => (await attempt).status;

describe('adding a person', () => {
  test('needs only a name and a role', async () => {
    const { owner } = await server.newCompany();
    expect(await add(owner, { role: 'driver' })).toMatchObject({
      status: 201,
      body: { email: null, phone: null, permissions: [], canDrive: true, active: true, lastSeenAt: null },
    });
  });

  test('sends one welcome mail in their language, also when the create is sent twice', async () => {
    const { owner } = await server.newCompany();
    const body = { id: randomUUID(), email: newEmail('new'), language: 'es' };
    await add(owner, body);
    await expect.poll(() => server.mail.to(body.email), { timeout: 10_000 }).toHaveLength(1);
    expect((await add(owner, body)).body.id).toBe(body.id);
    expect(server.mail.to(body.email)).toMatchObject([
      { subject: 'Te damos la bienvenida a Atlas Movers', text: expect.stringContaining(server.url) },
    ]);
  });

  test("reads a phone in the company's country, and refuses part of one", async () => {
    const { owner } = await server.newCompany();
    expect((await add(owner, { phone: '212.555.0142' })).body.phone).toBe('+12125550142');
    expect((await add(owner, { phone: '555' })).body.fields).toHaveProperty('phone');
    await owner.call('updateCompany', { body: { country: 'GB' } });
    expect((await add(owner, { phone: '020 7946 0958' })).body.phone).toBe('+442079460958');
  });

  test('keeps one address to one active account, across companies too', async () => {
    const [ours, theirs] = [await server.newCompany(), await server.newCompany()];
    const email = newEmail('shared');
    const { body: first } = await add(ours.owner, { email });
    const taken = { status: 409, body: { code: 'email_in_use' } };
    expect(await add(theirs.owner, { email: email.toUpperCase() })).toMatchObject(taken);

    await edit(ours.owner, first, { active: false });
    expect(await statusOf(add(theirs.owner, { email }))).toBe(201);
    expect(await edit(ours.owner, first, { active: true })).toMatchObject(taken);
    expect((await edit(ours.owner, first, { active: true, email: null })).body.active).toBe(true);
  });

  test('people and trucks are listed as a person would sort them', async () => {
    const { owner } = await server.newCompany();
    for (const name of ['Zoe', 'Ángel', 'de la Cruz']) await add(owner, { name });
    for (const name of ['Truck 10', 'Truck 2']) await owner.call('createTruck', { body: { name } });
    const names = async (list) => (await owner.call(list)).items.map(({ name }) => name);
    expect(await names('listUsers')).toEqual(['Ángel', 'de la Cruz', 'Olive Owner', 'Zoe']);
    expect(await names('listTrucks')).toEqual(['Truck 2', 'Truck 10']);
  });
});

describe('an owner', () => {
  // Y: always. L: yes, may lose. G: may gain. N: never.
  const ROLES = ['owner', 'manager', 'dispatcher', 'foreman', 'driver', 'helper'];
  const TABLE = {
    'jobs.viewAll': 'YYYNNN',
    'jobs.edit': 'YYLNNN',
    dispatch: 'YYYNNN',
    'notes.office': 'YYLNNN',
    finance: 'YLGNNN',
    messages: 'YLGNNN',
    'jobs.run': 'YLGYGG',
    'company.manage': 'YLGNNN',
  };

  test.each(ROLES)("switches a %s's permissions only where the table says so", async (role) => {
    const marked = (marks) =>
      Object.keys(TABLE).filter((name) => marks.includes(TABLE[name][ROLES.indexOf(role)]));
    const { owner } = await server.newCompany();
    const { body: person } = await add(owner, { role });
    expect(person.permissions).toEqual(marked('YL'));
    expect((await edit(owner, person, { permissions: [] })).body.permissions).toEqual(marked('Y'));
    expect((await edit(owner, person, { permissions: marked('YLG') })).body.permissions).toEqual(
      marked('YLG'),
    );
    for (const never of marked('N')) {
      expect((await edit(owner, person, { permissions: [never] })).body.fields).toHaveProperty('permissions');
      expect(await statusOf(add(owner, { role, permissions: [never] }))).toBe(400);
    }
  });

  test('takes messages and the running of jobs away with finance, and cannot give them without it', async () => {
    const { owner } = await server.newCompany();
    const { body: manager } = await add(owner, { role: 'manager' });
    const permissions = manager.permissions.filter((name) => name !== 'finance');
    const { body: after } = await edit(owner, manager, { permissions });
    expect(after.permissions).toEqual([
      'jobs.viewAll',
      'jobs.edit',
      'dispatch',
      'notes.office',
      'company.manage',
    ]);
    expect(await statusOf(edit(owner, manager, { permissions }))).toBe(400);
  });

  test('resets permissions with a new role, and leaves them with the same one', async () => {
    const { owner } = await server.newCompany();
    const { body: person } = await add(owner, { role: 'driver', permissions: ['jobs.run'] });
    expect((await edit(owner, person, { role: 'driver' })).body.permissions).toEqual(['jobs.run']);
    expect((await edit(owner, person, { role: 'helper' })).body.permissions).toEqual([]);
  });

  test('who is the last stays an active owner with an email', async () => {
    const { owner, hire } = await server.newCompany();
    await add(owner, { role: 'owner' });
    for (const body of [{ active: false }, { role: 'manager' }, { email: null }])
      expect(await edit(owner, owner, body)).toMatchObject({ status: 409, body: { code: 'last_owner' } });
    await hire('owner');
    expect((await edit(owner, owner, { role: 'manager' })).body.role).toBe('manager');
  });

  test.each([{ active: false }, { role: 'manager' }])(
    'and another, each sending the other %j at once, leave one active owner',
    async (body) => {
      for (let round = 0; round < 8; round++) {
        const { owner, hire } = await server.newCompany();
        const owners = [owner, await hire('owner')];
        const replies = await Promise.all(owners.map((actor, index) => edit(actor, owners[1 - index], body)));
        const winners = owners.filter((_, index) => replies[index].status === 200);
        expect(winners).toHaveLength(1);
        const { items } = await winners[0].call('listUsers');
        expect(items.filter(({ role, active }) => role === 'owner' && active)).toMatchObject([
          { id: winners[0].id },
        ]);
      }
    },
  );
});

describe.each([
  ['manager', undefined],
  ['dispatcher', ['jobs.viewAll', 'dispatch', 'company.manage']],
])('a %s who manages the company', async (role, permissions) => {
  const { owner, hire } = await server.newCompany();
  const actor = await hire(role, permissions && { permissions });
  const colleague = await hire('dispatcher', { phone: '+12125550142' });

  test('adds and edits crew, with any crew role', async () => {
    const { body: person } = await add(actor, { role: 'foreman', permissions: ['jobs.run'] });
    const changes = { role: 'driver', email: newEmail('crew'), phone: '+12125550143', active: false };
    expect((await edit(actor, person, changes)).body).toMatchObject({ ...changes, permissions: [] });
  });

  test('gives no office role and no single permission', async () => {
    const { body: helper } = await add(actor, {});
    for (const body of [
      { role: 'owner' },
      { role: 'manager' },
      { role: 'dispatcher' },
      { permissions: ['jobs.run'] },
      { permissions: ['finance'] },
      { role: 'driver', permissions: ['jobs.run'] },
    ]) {
      expect(await statusOf(add(actor, body))).toBe(403);
      expect(await statusOf(edit(actor, helper, body))).toBe(403);
    }
    for (const person of [actor, colleague])
      expect(await statusOf(edit(actor, person, { permissions: ['finance', 'company.manage'] }))).toBe(403);
  });

  test("changes no office user's email, phone, role or active mark, their own included", async () => {
    const changes = [{ email: newEmail('mine') }, { email: '' }, { phone: '212 555 0199' }];
    for (const person of [owner, actor, colleague]) {
      for (const body of [...changes, { role: 'helper' }, { active: false }])
        expect(await statusOf(edit(actor, person, body))).toBe(403);
    }
  });

  test('does not bring a former office user back, as crew either', async () => {
    const { body: former } = await add(owner, { role: 'manager', active: false });
    expect(await statusOf(edit(actor, former, { active: true }))).toBe(403);
    expect(await statusOf(edit(actor, former, { active: true, role: 'helper' }))).toBe(403);
  });

  test('may send unchanged values along, in any spelling, and signs nobody out by it', async () => {
    const { updatedAt, ...stored } = colleague.user;
    const same = { ...stored, email: stored.email.toUpperCase(), phone: '(212) 555-0142' };
    expect((await edit(actor, colleague, { ...same, canDrive: true })).body).toMatchObject({
      ...stored,
      canDrive: true,
    });
    expect(await statusOf(colleague.attempt('getMe'))).toBe(200);
  });

  test("sees an office user's devices, and ends only a crew member's", async () => {
    const [device] = (await actor.call('listDevices', { params: { id: owner.id } })).items;
    const params = { id: owner.id, deviceId: device.id };
    expect(await statusOf(actor.attempt('signOutDevice', { params }))).toBe(403);
    expect(await statusOf(actor.attempt('signOutEverywhere', { params }))).toBe(403);
    expect(await statusOf(actor.attempt('signOutDevice', { params: { ...params, id: actor.id } }))).toBe(404);
    expect(await statusOf(owner.attempt('getMe'))).toBe(200);

    const phone = await hire('helper');
    const tablet = await server.signIn(phone.user.email);
    await actor.call('signOutEverywhere', { params: { id: phone.id } });
    for (const lost of [phone, tablet]) expect(await statusOf(lost.attempt('getMe'))).toBe(401);
  });
});

test("everyone sees and ends their own devices, and nobody else's", async () => {
  const { hire } = await server.newCompany();
  const [lost, other] = [await hire('helper'), await hire('helper')];
  const helper = await server.signIn(lost.user.email);
  const { items } = await helper.call('listDevices', { params: { id: helper.id } });
  expect(items.map(({ isCurrent }) => isCurrent)).toEqual([true, false]);
  await helper.call('signOutDevice', { params: { id: helper.id, deviceId: items[1].id } });
  expect(await statusOf(lost.attempt('getMe'))).toBe(401);
  for (const route of ['listDevices', 'signOutEverywhere'])
    expect(await statusOf(helper.attempt(route, { params: { id: other.id } }))).toBe(403);
});

test('a manager who is made a helper loses the activity log on the same token, and its events', async () => {
  const { owner, hire } = await server.newCompany();
  const manager = await hire('manager');
  const socket = await manager.socket();
  expect(await statusOf(manager.attempt('listActivity'))).toBe(200);
  await edit(owner, manager, { role: 'helper' });
  expect(await manager.attempt('listActivity')).toMatchObject({ status: 403, body: { code: 'forbidden' } });

  await bookMove(owner);
  await owner.call('createTruck', { body: { name: 'Box 1' } });
  await socket.heard({ topic: 'trucks' });
  const topics = socket.frames.map(({ topic }) => topic);
  expect(topics.slice(topics.lastIndexOf('me'))).toEqual(['me', 'trucks']);
});

test('deactivating takes a person or truck off the work that was listed, and leaves their past', async () => {
  const { owner, hire } = await server.newCompany();
  const [leaver, stayer] = [await hire('driver'), await hire('helper')];
  const truck = await owner.call('createTruck', { body: { name: 'Box 1' } });
  const jobs = [];
  for (const offset of [-2, 2, 3]) {
    jobs.push(await bookMove(owner, { date: day(offset) }));
    await assign(owner, jobs.at(-1), [leaver, stayer], { truckId: truck.id });
  }
  const upcoming = async (route, { id }) =>
    (await owner.call(route, { params: { id } })).items.map(({ jobNumber }) => jobNumber);
  const crewOf = async ({ id }) => (await owner.call('getJob', { params: { id } })).assignments[0];
  expect(await upcoming('listUserUpcoming', leaver)).toEqual([jobs[1].number, jobs[2].number]);
  expect(await upcoming('listTruckUpcoming', truck)).toEqual([jobs[1].number, jobs[2].number]);

  await edit(owner, leaver, { active: false });
  await owner.call('updateTruck', { params: { id: truck.id }, body: { active: false } });
  expect(await crewOf(jobs[0])).toMatchObject({
    userNames: ['The driver', 'The helper'],
    truckName: 'Box 1',
  });
  for (const job of jobs.slice(1))
    expect(await crewOf(job)).toMatchObject({ userIds: [stayer.id], driverId: null, truckId: null });
  await expect(assign(owner, jobs[1], [leaver], { force: true })).rejects.toThrow(/answered 4/);

  await edit(owner, leaver, { active: true });
  expect(await upcoming('listUserUpcoming', leaver)).toEqual([]);
  expect((await assign(owner, jobs[1], [leaver])).userIds).toEqual([leaver.id]);
});

test('deactivating someone stops their clock, which they no longer can', async () => {
  const { owner, helper, job } = await crewedMove(await server.newCompany());
  await tap(helper, job, 'start');
  await owner.call('updateUser', { params: { id: helper.id }, body: { active: false } });
  expect(await entriesOf(owner, job)).toMatchObject([{ userId: helper.id, end: expect.any(String) }]);
});
