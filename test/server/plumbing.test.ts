import { randomUUID } from 'node:crypto';
import { routes } from '@walkboard/domain/api/routes';
import { scopedTo } from '@walkboard/server/db/companyScope';
import { mountRoutes } from '@walkboard/server/http/mountRoutes';
import { readSettings } from '@walkboard/server/settings';
import { expect, test } from 'vitest';
import { apiClient } from '../../dev/apiClient';
import { serverForFile } from '../support/serverForFile';
import { openSocket } from '../support/socket';

const server = await serverForFile();

test('the OpenAPI page describes every route', async () => {
  const { paths } = await server.guest.call('getOpenApi');
  const described = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(described.sort()).toEqual(Object.keys(routes).sort());
});

test('a route that declares no access stops the server', () => {
  const table = { open: { method: 'GET', path: '/open' } };
  expect(() => mountRoutes({}, {}, table, {})).toThrow('open does not declare who may call it');
});

test('a bad setting is named with what is wrong', () => {
  expect(() => readSettings({ ...server.environment, JWT_SECRET: 'short' })).toThrow(
    /JWT_SECRET .* 32 characters/,
  );
  expect(() => readSettings({ ...server.environment, SMS_GATEWAY_USER: 'me' })).toThrow(
    /SMS_GATEWAY_URL must be set/,
  );
});

test('a scoped handle reaches no other company, in joins and subqueries either', async () => {
  const [ours, theirs] = [await server.newCompany(), await server.newCompany()];
  const truck = await theirs.owner.call('createTruck', { body: { name: 'Theirs' } });
  const db = scopedTo(server.db, ours.id);

  const rows = await db
    .selectFrom('users as person')
    .leftJoin('trucks', (join) => join.onTrue())
    .select((eb) => [
      'person.id',
      'trucks.name',
      eb.selectFrom('companies').select(eb.fn.countAll().as('all')).as('companies'),
    ])
    .where((eb) => eb.or([eb.lit(true), eb.lit(true)]))
    .execute();
  expect(rows).toEqual([{ id: ours.owner.id, name: null, companies: 1 }]);
  expect(await db.deleteFrom('trucks').returning('id').execute()).toEqual([]);
  expect((await ours.owner.send('PATCH', `/trucks/${truck.id}`, { name: 'Ours' })).status).toBe(404);
});

test('bad input gets 400 with its fields', async () => {
  const { owner } = await server.newCompany();
  expect(await owner.send('POST', '/trucks', { name: ' ', capacityCuFt: 1.5 })).toMatchObject({
    status: 400,
    body: { code: 'invalid', fields: { name: 'This is required', capacityCuFt: 'Enter a whole number' } },
  });
  expect((await owner.send('POST', '/trucks', { name: 'a\0b' })).status).toBe(400);
  expect((await owner.send('GET', '/trucks?cursor=nonsense')).status).toBe(400);
  expect((await owner.send('PATCH', '/trucks/7', {})).status).toBe(404);
});

test('a create sent many times at once makes one record, and nobody else can use its id', async () => {
  const { owner, hire } = await server.newCompany();
  const body = { id: randomUUID(), name: 'Box 1' };
  const replies = await Promise.all(Array.from({ length: 8 }, () => owner.call('createTruck', { body })));
  expect(new Set(replies.map(({ id }) => id))).toEqual(new Set([body.id]));
  expect((await owner.call('listTrucks')).items).toHaveLength(1);
  for (const other of [await hire('manager'), (await server.newCompany()).owner]) {
    expect(await other.attempt('createTruck', { body })).toMatchObject({
      status: 409,
      body: { code: 'id_in_use' },
    });
  }
});

test('the last write wins, and a time in the future counts as now', async () => {
  const { owner } = await server.newCompany();
  const { id } = await owner.call('createTruck', { body: { name: 'First' } });
  const edit = (body) => owner.attempt('updateTruck', { params: { id }, body });
  expect((await edit({ name: 'Old', updatedAt: '2020-01-01T00:00:00-05:00' })).body.code).toBe('stale_write');
  const future = await edit({ name: 'Future', updatedAt: '2999-01-01T00:00:00Z' });
  expect(Date.parse(future.body.updatedAt)).toBeLessThanOrEqual(Date.now());
  expect((await edit({ capacityCuFt: 900, updatedAt: future.body.updatedAt })).body).toMatchObject({
    name: 'Future',
    capacityCuFt: 900,
  });
});

test('lists come 50 to a page, with nothing missed or doubled', async () => {
  const { owner } = await server.newCompany();
  await Promise.all(Array.from({ length: 60 }, () => owner.call('createTruck', { body: { name: 'Same' } })));
  const first = await owner.call('listTrucks');
  const second = await owner.call('listTrucks', { query: { cursor: first.nextCursor } });
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([50, 10, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60);
});

test('a socket token opens the socket and nothing else, and sign-out closes it', async () => {
  const { owner } = await server.newCompany();
  const { token } = await owner.call('createSocketToken');
  expect((await apiClient(server.url, token).attempt('getMe')).status).toBe(401);
  await expect(openSocket(server.url, 'nonsense')).rejects.toThrow('401');

  const socket = await openSocket(server.url, token);
  await owner.call('createTruck', { body: { name: 'Box 1' } });
  expect(await socket.heard({ topic: 'trucks' })).toEqual({ type: 'change', topic: 'trucks' });
  await owner.call('signOut');
  expect(await socket.closed).toBe(4401);
});
