import { randomUUID } from 'node:crypto';
import { MOST_LINES } from '@walkboard/domain/api/billing';
import { addsUp } from '@walkboard/domain/money';
import { newRecord } from '@walkboard/server/db/records';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { pricedMove } from '../support/money';
import { assign } from '../support/moves';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const { owner, hire } = await server.newCompany();
const statuses = (answers) => answers.map(({ status }) => status).sort();
const times = (count, act) => Promise.all(Array.from({ length: count }, act));

afterEach(() => vi.useRealTimers());

describe('an estimate', () => {
  test.each([
    [[[1.15, 12550]], 0, { totalCents: 14433 }],
    [[[0.57, 4950]], 0, { totalCents: 2822 }],
    [Array(2).fill([0.5, 1001]), 0, { totalCents: 1002 }],
    [Array(3).fill([1, 1005]), 1000, { taxCents: 302, totalCents: 3317 }],
    [
      [
        [1, 10000],
        [0.5, -1001],
      ],
      0,
      { totalCents: 9499 },
    ],
  ])('of %j at %i bps gives %j, and the app agrees', async (lines, taxRateBps, totals) => {
    const estimate = await (await pricedMove(owner, lines, { taxRateBps })).estimate();
    expect(estimate).toMatchObject(totals);
    expect(addsUp(estimate)).toBe(true);
  });

  test('follows an edited and a removed line, and refuses an older edit', async () => {
    const job = await pricedMove(owner, [[2, 1000]], { taxRateBps: 1000 });
    const params = { id: (await job.estimate()).lines[0].id };
    await owner.call('updateEstimateLine', { params, body: { taxable: false } });
    await owner.call('updateEstimateLine', { params, body: { qty: 2.5 } });
    expect(await job.estimate()).toMatchObject({ taxCents: 0, totalCents: 2500 });

    const body = { qty: 9, updatedAt: '2020-01-01T00:00:00Z' };
    expect((await owner.attempt('updateEstimateLine', { params, body })).body.code).toBe('stale_write');
    await owner.call('removeEstimateLine', { params });
    expect(await job.estimate()).toMatchObject({ lines: [], totalCents: 0 });
  });

  test.each([
    [{ qty: 1.0005 }, 'qty'],
    [{ qty: -1 }, 'qty'],
    [{ unitCents: 10.5 }, 'unitCents'],
    [{ unitCents: 2 ** 40 }, 'unitCents'],
    [{ kind: 'discount' }, 'unitCents'],
    [{ kind: 'labor', unitCents: -1 }, 'unitCents'],
    [{ label: ' ' }, 'label'],
  ])('refuses %j in a new line and in an edit', async (fields, named) => {
    const job = await pricedMove(owner, [[1, 100]]);
    const [{ id }] = (await job.estimate()).lines;
    const answers = [
      await owner.attempt('createEstimateLine', {
        params: job.params,
        body: { label: 'x', unitCents: 1, ...fields },
      }),
      await owner.attempt('updateEstimateLine', { params: { id }, body: fields }),
    ];
    for (const { status, body } of answers)
      expect([status, Object.keys(body.fields)]).toEqual([400, [named]]);
  });

  test.each([887.5, -1, 10_001])('refuses a rate of %d basis points', async (taxRateBps) => {
    const { params } = await pricedMove(owner, []);
    expect((await owner.attempt('updateEstimate', { params, body: { taxRateBps } })).status).toBe(400);
  });

  test('is exact at its largest, and takes no line more', async () => {
    const job = await pricedMove(owner, [], { taxRateBps: 10_000, status: 'lead' });
    const body = { kind: 'labor', label: 'Most', qty: 100_000, unitCents: 100_000_000 };
    const row = () => ({ ...newRecord(owner), ...body, jobId: job.id, amountCents: 1e13 });
    await server.db
      .insertInto('estimate_lines')
      .values(Array.from({ length: MOST_LINES - 1 }, row))
      .execute();
    const answers = await times(2, () => owner.attempt('createEstimateLine', { params: job.params, body }));
    expect(statuses(answers)).toEqual([201, 409]);
    expect((await job.estimate()).totalCents).toBe(8e15);
  });
});

describe('a payment', () => {
  test('is above zero and at most 10,000,000 cents, forced or not', async () => {
    const job = await pricedMove(owner, []);
    const answers = await Promise.all(
      [0, -5, 1.5, 10_000_001].map((cents) => job.pay(cents, { force: true })),
    );
    expect(statuses(answers)).toEqual([400, 400, 400, 400]);
    expect((await job.pay(10_000_000, { force: true })).body).toMatchObject({
      method: 'cash',
      recordedBy: owner.id,
    });
  });

  test('of one cent more than is due needs force', async () => {
    const job = await pricedMove(owner, [[1, 10005]], { taxRateBps: 1000 });
    expect((await job.pay(11007)).body).toMatchObject({ code: 'overpayment', dueCents: 11006, overCents: 1 });
    expect((await job.pay(11006)).status).toBe(201);
    expect((await job.pay(1, { force: true })).status).toBe(201);
    expect(await job.estimate()).toMatchObject({ paidCents: 11007, dueCents: -1 });
  });

  test('sent ten times at once with one id is recorded once', async () => {
    const job = await pricedMove(owner, [[1, 50000]]);
    const id = randomUUID();
    expect(statuses(await times(10, () => job.pay(50000, { id })))).toEqual(Array(10).fill(201));
    expect(await job.payments()).toHaveLength(1);
    expect((await (await pricedMove(owner, [[1, 50000]])).pay(50000, { id })).body.code).toBe('id_in_use');
  });

  test('of the whole balance, made five times at once, goes through once', async () => {
    const job = await pricedMove(owner, [[1, 50000]]);
    expect(statuses(await times(5, () => job.pay(50000)))).toEqual([201, 409, 409, 409, 409]);
    expect((await job.estimate()).dueCents).toBe(0);
  });

  test('is voided once, with a reason, and stays in the list', async () => {
    const job = await pricedMove(owner, [[1, 50000]]);
    const params = { id: (await job.pay(20000)).body.id };
    expect((await owner.attempt('voidPayment', { params, body: { reason: ' ' } })).status).toBe(400);
    for (const reason of ['Check bounced', 'Again'])
      await owner.call('voidPayment', { params, body: { reason } });

    expect(await job.payments()).toMatchObject([{ amountCents: 20000, voidReason: 'Check bounced' }]);
    expect((await job.estimate()).dueCents).toBe(50000);
    const logged = await server.db
      .selectFrom('activity')
      .select('details')
      .where('kind', '=', 'payment_voided')
      .execute();
    expect(logged).toMatchObject([{ details: { jobNumber: job.number, reason: 'Check bounced' } }]);
  });
});

describe('the summary', () => {
  test("counts a payment at 2027-02-01T04:30Z in January, by the company's zone", async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-02-01T04:45Z') });
    const { owner } = await server.newCompany();
    const job = await pricedMove(owner, [[1, 50000]]);
    await job.pay(1, { paidAt: '2027-01-01T04:59:59Z' });
    await job.pay(20, { paidAt: '2027-02-01T04:30:00Z' });
    await job.pay(300, { paidAt: '2027-02-01T05:00:00Z' });
    expect((await owner.call('getSummary')).receivedCents).toBe(20);
    expect((await owner.call('listReceived')).items).toMatchObject([
      { amountCents: 20, jobNumber: job.number },
    ]);
    vi.setSystemTime('2027-02-01T05:00Z');
    expect((await owner.call('getSummary')).receivedCents).toBe(300);
  });

  test('follows every change to a status, line, rate and payment, and equals its lists', async () => {
    const { owner } = await server.newCompany();
    const sum = ({ items }, name) => items.reduce((total, item) => total + item[name], 0);
    async function expectTiles(receivedCents, owedCents, newLeads) {
      expect(await owner.call('getSummary')).toEqual({ receivedCents, owedCents, newLeads });
      expect(sum(await owner.call('listReceived'), 'amountCents')).toBe(receivedCents);
      expect(sum(await owner.call('listOwed'), 'dueCents')).toBe(owedCents);
    }
    await expectTiles(0, 0, 0);

    const job = await pricedMove(owner, [[1, 10000]], { status: 'lead' });
    const { params } = job;
    const become = (status) => owner.call('updateJob', { params, body: { status } });
    await expectTiles(0, 0, 1);
    await become('estimated');
    await expectTiles(0, 0, 0);
    await become('booked');
    await expectTiles(0, 10000, 0);
    await owner.call('updateEstimate', { params, body: { taxRateBps: 1000 } });
    await expectTiles(0, 11000, 0);

    const line = await owner.call('createEstimateLine', {
      params,
      body: { label: 'Boxes', unitCents: 1000 },
    });
    await owner.call('updateEstimateLine', { params: line, body: { qty: 2 } });
    await expectTiles(0, 13200, 0);
    await owner.call('removeEstimateLine', { params: line });
    const { body: payment } = await job.pay(4000);
    await expectTiles(4000, 7000, 0);

    // One job's credit does not lower what another owes.
    await (await pricedMove(owner, [[1, 100]])).pay(600, { force: true });
    await expectTiles(4600, 7000, 0);
    await owner.call('voidPayment', { params: payment, body: { reason: 'Wrong job' } });
    await expectTiles(600, 11000, 0);
    await owner.call('tapClock', { params, body: { action: 'start' } });
    await expectTiles(600, 11000, 0);
    await become('cancelled');
    await expectTiles(600, 0, 0);
  });

  test('shows an earlier month on request', async () => {
    const { owner } = await server.newCompany();
    await (await pricedMove(owner, [[1, 300]])).pay(100, { paidAt: '2025-02-01T04:30:00.000Z' });
    const query = { month: '2025-01-01' };
    expect(await owner.call('getSummary', { query })).toMatchObject({ receivedCents: 100 });
    expect((await owner.call('listReceived', { query })).items).toMatchObject([{ amountCents: 100 }]);
    expect((await owner.call('listReceived', { query: { month: '2025-02-28' } })).items).toEqual([]);
  });

  test('stays right under writes at once, and its lists page', async () => {
    const { owner } = await server.newCompany();
    await times(55, async () => (await pricedMove(owner, [[1, 300]])).pay(100));
    expect(await owner.call('getSummary')).toEqual({ receivedCents: 5500, owedCents: 11000, newLeads: 0 });
    for (const list of ['listOwed', 'listReceived']) {
      const first = await owner.call(list);
      const second = await owner.call(list, { query: { cursor: first.nextCursor } });
      expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(55);
    }
  });
});

test("money is closed to the job's foreman, and unknown to another company", async () => {
  const job = await pricedMove(owner, [[1, 50000]]);
  const [line] = (await job.estimate()).lines;
  const { body: payment } = await job.pay(100);
  const foreman = await hire('foreman');
  await assign(owner, job, [foreman]);
  const tries = (person) =>
    Promise.all([
      person.attempt('getEstimate', { params: job }),
      person.attempt('listPayments', { params: job }),
      person.attempt('createPayment', { params: job, body: { amountCents: 1 } }),
      person.attempt('removeEstimateLine', { params: line }),
      person.attempt('voidPayment', { params: payment, body: { reason: 'No' } }),
    ]);
  expect(statuses(await tries(foreman))).toEqual(Array(5).fill(403));
  expect(statuses(await tries((await server.newCompany()).owner))).toEqual(Array(5).fill(404));
});
