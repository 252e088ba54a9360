import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { assign, bookMove } from '../support/moves';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const { owner, hire } = await server.newCompany();
const sofa = await owner.call('createCatalogItem', {
  body: { name: 'Sofa', room: 'Living room', volumeCuFt: 50 },
});
const box = await owner.call('createCatalogItem', { body: { name: 'Box', room: 'Boxes', volumeCuFt: 1.5 } });

const count = (job, ...counts) =>
  owner.attempt('countInventory', {
    params: job,
    body: { counts: counts.map(([room, { id }, qty]) => ({ room, catalogItemId: id, qty })) },
  });

async function listed(job, reader = owner) {
  const { items } = await reader.call('listInventory', { params: job });
  return items.map(({ room, qty, name }) => `${room}: ${qty} ${name}`).sort();
}

test('the starter catalog loads once, however often and in whichever language it is asked for', async () => {
  const { owner } = await server.newCompany();
  await Promise.all([1, 2, 3].map(() => owner.call('loadStarterCatalog', { body: { language: 'es' } })));
  await owner.call('loadStarterCatalog', { body: {} });
  const first = await owner.call('listCatalog');
  const second = await owner.call('listCatalog', { query: { cursor: first.nextCursor } });
  const items = [...first.items, ...second.items];
  expect([items.length, second.nextCursor]).toEqual([84, null]);
  expect(items.find(({ name }) => name === 'Caja grande')).toMatchObject({ room: 'Cajas', volumeCuFt: 4.5 });
});

test('counts set only what they name, and can be sent again', async () => {
  const job = await bookMove(owner);
  await Promise.all([1, 2].map(() => count(job, ['Den', sofa, 1], ['Den', box, 4], ['Attic', box, 9])));
  expect(await listed(job)).toEqual(['Attic: 9 Box', 'Den: 1 Sofa', 'Den: 4 Box']);
  await count(job, ['Den', box, 0], ['Den', sofa, 5], ['Den', sofa, 2]);
  expect(await listed(job)).toEqual(['Attic: 9 Box', 'Den: 2 Sofa']);
});

test("another company's catalog item is refused, and nothing of that request is saved", async () => {
  const job = await bookMove(owner);
  const foreign = await (
    await server.newCompany()
  ).owner.call('createCatalogItem', { body: { name: 'Safe' } });
  expect((await count(job, ['Den', sofa, 1], ['Den', foreign, 1])).status).toBe(404);
  expect(await listed(job)).toEqual([]);
});

test('an item is added once, moved unless that room has it, and removed', async () => {
  const job = await bookMove(owner);
  const input = { params: job, body: { id: randomUUID(), catalogItemId: sofa.id } };
  const [item] = await Promise.all([1, 2].map(() => owner.call('createInventoryItem', input)));
  expect(item).toMatchObject({ room: 'Living room', qty: 1, volumeCuFt: 50, photoIds: [] });

  await count(job, ['Den', sofa, 1]);
  const twin = await owner.attempt('updateInventoryItem', { params: item, body: { room: 'Den' } });
  expect(twin.body.fields.room).toMatch(/already lists/);
  await owner.call('updateInventoryItem', { params: item, body: { room: 'Loft', qty: 3 } });
  expect(await listed(job)).toEqual(['Den: 1 Sofa', 'Loft: 3 Sofa']);
  await owner.call('removeInventoryItem', { params: item });
  expect(await listed(job)).toEqual(['Den: 1 Sofa']);
});

test('crews read the inventory of their own jobs only, and change none', async () => {
  const job = await bookMove(owner);
  await count(job, ['Den', sofa, 1]);
  const helper = await hire('helper');
  expect((await helper.attempt('listInventory', { params: job })).status).toBe(404);
  await assign(owner, job, [helper]);
  expect(await listed(job, helper)).toEqual(['Den: 1 Sofa']);
  expect((await helper.attempt('countInventory', { params: job, body: { counts: [] } })).status).toBe(403);
});
