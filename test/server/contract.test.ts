import { randomUUID } from 'node:crypto';
import { addMinutes, nowInstant } from '@walkboard/domain/time';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';
import { crewedMove, sign, tap } from '../support/work';

const server = await serverForFile();
const newMove = async (fields) => crewedMove(await server.newCompany(), fields);
const ago = (minutes) => addMinutes(nowInstant(), -minutes);
const BOXES = { label: 'Wardrobe box', qty: 2, unitCents: 1250 };

test("the default contract is filled with the job's data", async () => {
  const addresses = [{ kind: 'origin', line: '12 Elm St' }];
  const { foreman, params } = await newMove({
    date: '2031-07-10',
    addresses,
    customer: { name: '{total} & Co' },
  });
  const { bodyText, signedAt } = await foreman.call('getContract', { params });
  expect(signedAt).toBeNull();
  expect(bodyText).toContain(
    'Atlas Movers will move the goods of {total} & Co on July 10, 2031 (arrival 9:00 AM).',
  );
  expect(bodyText).toContain(
    'From: 12 Elm St\nTo: to be agreed\n\nMovers: 4 × $150.00 = $600.00\nTotal: $600.00',
  );
});

test('a company edits its own text, by last write wins, and an unknown variable is refused', async () => {
  const [{ owner, params }, other] = await Promise.all([newMove(), newMove()]);
  const edit = (body) => owner.attempt('updateContractText', { body });
  expect((await edit({ body: 'Pay {price}' })).body.message).toContain('Unknown variable {price}');
  await edit({ body: '{customer} pays {total}' });
  expect((await edit({ body: 'Older', updatedAt: ago(5) })).body.code).toBe('stale_write');
  expect((await owner.call('getContract', { params })).bodyText).toBe('Carla Customer pays $600.00');
  expect((await other.owner.call('getContractText')).body).toContain('Moving agreement');
});

test('a signed contract keeps its exact text and time, whatever changes or is signed afterwards', async () => {
  const { owner, foreman, job, params } = await newMove();
  const signed = { id: randomUUID(), bodyText: '  Línea 1 <b>\n\n\tTotal: $600.00 🚚\n', signedAt: ago(30) };
  const answers = await Promise.all([sign(foreman, job, signed), sign(foreman, job, signed)]);
  expect(answers.map(({ status }) => status)).toEqual([201, 201]);
  await owner.call('updateContractText', { body: { body: 'Other terms' } });
  await sign(owner, job, { signerName: 'Carl' });
  expect(await owner.call('getContract', { params })).toMatchObject({
    ...signed,
    others: [{ signerName: 'Carl', bodyText: 'Other terms' }],
  });
});

test('an empty pad, a broken picture and another kind of file are refused', async () => {
  const { foreman, job, params } = await newMove();
  const blank = await sharp({ create: { width: 300, height: 100, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  const statusOf = async (content) => (await sign(foreman, job, {}, new Blob([content]))).status;
  expect([await statusOf(blank), await statusOf(blank.subarray(0, 100)), await statusOf('<svg/>')]).toEqual([
    400, 415, 415,
  ]);
  expect((await foreman.call('getContract', { params })).signedAt).toBeNull();
});

test("a signature's link needs no header, and stops working for someone taken off the job", async () => {
  const { owner, foreman, job, assignment } = await newMove();
  const { signatureUrl } = (await sign(foreman, job)).body;
  expect((await fetch(signatureUrl)).headers.get('content-type')).toBe('image/png');
  await owner.call('deleteAssignment', { params: { id: assignment.id } });
  expect((await fetch(signatureUrl)).status).toBe(404);
  expect(await sign(foreman, job, { signedAt: ago(5), bodyText: 'Terms' })).toMatchObject({
    status: 201,
    body: { bodyText: '', signatureUrl: null },
  });
});

test('close-out asks for the contract first, then for stopped clocks, and tells no payment', async () => {
  const { foreman, helper, job, params } = await newMove();
  const closeOut = async () => (await foreman.attempt('closeOut', { params })).body;
  await tap(helper, job, 'loading', ago(90));
  await foreman.call('addExtra', { params, body: BOXES });
  expect(await closeOut()).toEqual({ code: 'contract_not_signed', message: 'Contract not signed' });
  await sign(foreman, job);
  expect(await closeOut()).toMatchObject({ code: 'clock_running', userIds: [helper.id] });

  await foreman.call('stopClockOf', { params: { ...params, userId: helper.id } });
  const summary = await foreman.call('getCloseOut', { params });
  expect(summary).toMatchObject({
    stages: [{ kind: 'loading', minutes: 90 }],
    runningClocks: [],
    extras: [{ ...BOXES, kind: 'extra' }],
    totalCents: 62_500,
  });
  expect(JSON.stringify(summary)).not.toMatch(/paid|due/i);
  const completed = await closeOut();
  expect(completed).toMatchObject({ status: 'completed', closedAt: expect.any(String) });
  expect(await closeOut()).toEqual(completed);
});

test('an extra or signature made before close-out is taken afterwards as late, once; a newer one is refused', async () => {
  const { foreman, job, params } = await newMove();
  await sign(foreman, job);
  await foreman.call('closeOut', { params });
  const body = { ...BOXES, id: randomUUID(), createdAt: ago(10) };
  await foreman.call('addExtra', { params, body });
  await foreman.call('addExtra', { params, body });
  expect(await foreman.call('getCloseOut', { params })).toMatchObject({
    extras: [{ late: true }],
    totalCents: 62_500,
  });
  expect((await sign(foreman, job, { signedAt: ago(10) })).body.late).toBe(true);
  expect((await foreman.attempt('addExtra', { params, body: BOXES })).body.code).toBe('job_closed');
  expect((await sign(foreman, job)).body.code).toBe('job_closed');
});

test('an extra cannot lower the total', async () => {
  const { foreman, params } = await newMove();
  for (const wrong of [{ unitCents: -100 }, { qty: -1 }, { qty: 0 }])
    expect((await foreman.attempt('addExtra', { params, body: { ...BOXES, ...wrong } })).status).toBe(400);
});

test('a foreman removes only their own extras, and only until the job is closed', async () => {
  const { owner, foreman, helper, params } = await newMove();
  const add = (person) => person.call('addExtra', { params, body: BOXES });
  const [wrong, kept, offices] = [await add(foreman), await add(foreman), await add(owner)];
  const [labor] = (await owner.call('getEstimate', { params })).lines;
  const remove = async (person, { id }) =>
    (await person.attempt('removeExtra', { params: { ...params, lineId: id } })).status;

  expect(await remove(helper, wrong)).toBe(403);
  expect(await remove(foreman, offices)).toBe(403);
  expect(await remove(foreman, labor)).toBe(404);
  expect(await remove(foreman, wrong)).toBe(200);
  await sign(foreman, params);
  await foreman.call('closeOut', { params });
  expect(await remove(foreman, kept)).toBe(409);
  expect(await owner.call('getEstimate', { params })).toMatchObject({ totalCents: 65_000, dueCents: 65_000 });
});
