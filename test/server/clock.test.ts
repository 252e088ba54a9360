import { randomUUID } from 'node:crypto';
import { CLOCK_ACTIONS, deriveEntries } from '@walkboard/domain/clock';
import { addMinutes, minutesBetween } from '@walkboard/domain/time';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { assign, at, bookMove, day } from '../support/moves';
import { serverForFile } from '../support/serverForFile';
import { crewedMove, entriesOf, sign, tap } from '../support/work';

const server = await serverForFile();
const YESTERDAY = day(-1);
const time = (wallTime) => at(YESTERDAY, wallTime);
const newMove = async () => crewedMove(await server.newCompany(), { date: YESTERDAY });
const lengths = (entries) => entries.map(({ kind, start, end }) => [kind, end && minutesBetween(start, end)]);
const cancel = (owner, job) =>
  owner.call('updateJob', { params: { id: job.id }, body: { status: 'cancelled' } });

afterEach(() => vi.useRealTimers());

test('a clock run offline from 09:00 to 11:00 and synced later is 2 hours, and starts the job', async () => {
  const { helper, job, params } = await newMove();
  await tap(helper, job, 'stop', time('11:00'));
  expect((await helper.call('getJob', { params })).status).toBe('booked');
  await tap(helper, job, 'start', time('09:00'));
  expect(lengths(await entriesOf(helper, job))).toEqual([['work', 120]]);
  expect(await helper.call('getJob', { params })).toMatchObject({
    status: 'in_progress',
    updatedAt: job.updatedAt,
  });
});

test('Start at 08:00 and Loading at 12:00 is 4 hours of work, then loading', async () => {
  const { helper, job } = await newMove();
  await tap(helper, job, 'start', time('08:00'));
  await tap(helper, job, 'loading', time('12:00'));
  expect(lengths(await entriesOf(helper, job))).toEqual([
    ['work', 240],
    ['loading', null],
  ]);
});

test('taps from 09:00 to 15:05 that arrive after a close-out at 15:00 are 6 h 5 min, marked late', async () => {
  const { owner, foreman, helper, job, params } = await newMove();
  await sign(foreman, job);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(time('15:00')) });
  await foreman.call('closeOut', { params });
  vi.useRealTimers();

  await tap(helper, job, 'start', time('09:00'));
  expect(lengths(await entriesOf(owner, job))).toEqual([['work', 360]]);
  expect((await helper.call('getMyClock')).clock).toBeNull();
  await tap(helper, job, 'stop', time('15:05'));
  expect(await entriesOf(owner, job)).toMatchObject([
    { start: time('09:00'), end: time('15:05'), late: true },
  ]);
  expect((await owner.call('getJob', { params })).status).toBe('completed');
  await expect(tap(helper, job, 'start', time('15:10'))).rejects.toThrow(/409.*job_closed/);
});

test('cancelling ends open entries, and a later start elsewhere does not lengthen them', async () => {
  const { owner, helper, job } = await newMove();
  await tap(helper, job, 'loading', time('09:00'));
  const { closedAt } = await cancel(owner, job);
  expect((await owner.call('listRunningClocks')).items).toEqual([]);
  const next = await bookMove(owner);
  await assign(owner, next, [helper]);
  await tap(helper, next, 'start');
  expect(await entriesOf(owner, job)).toMatchObject([{ end: closedAt, late: false }]);
});

test('the clock does not run on a lead, and a time in the future counts as now', async () => {
  const { owner, helper, job } = await newMove();
  await expect(tap(owner, await bookMove(owner, { status: 'lead' }), 'start')).rejects.toThrow(
    /409.*job_not_booked/,
  );
  expect(Date.parse((await tap(helper, job, 'start', at(day(2), '09:00'))).at)).toBeLessThanOrEqual(
    Date.now(),
  );
});

test("a helper reads only their own entries, and cannot stop another's clock or reuse their tap's id", async () => {
  const { foreman, helper, job } = await newMove();
  const { id } = await tap(foreman, job, 'start');
  await tap(helper, job, 'start');
  expect(await entriesOf(helper, job)).toMatchObject([{ userId: helper.id }]);
  expect(await entriesOf(foreman, job)).toHaveLength(2);
  expect((await helper.attempt('stopClockOf', { params: { id: job.id, userId: foreman.id } })).status).toBe(
    403,
  );
  await expect(tap(helper, job, 'stop', undefined, id)).rejects.toThrow(/409/);
});

test("a foreman stops another's clock at an earlier time, but not before its entry began", async () => {
  const { foreman, helper, job } = await newMove();
  await tap(helper, job, 'start', time('09:00'));
  await tap(helper, job, 'unloading', time('14:00'));
  const params = { id: job.id, userId: helper.id };
  const stopAt = (wallTime) => foreman.call('stopClockOf', { params, body: { at: time(wallTime) } });
  await expect(stopAt('13:00')).rejects.toThrow(/400/);
  await stopAt('17:30');
  expect(lengths(await entriesOf(helper, job))).toEqual([
    ['work', 300],
    ['unloading', 210],
  ]);
});

test('someone taken off a job delivers their earlier taps and can still stop, but starts nothing new', async () => {
  const { owner, helper, job, assignment } = await newMove();
  await owner.call('deleteAssignment', { params: { id: assignment.id } });
  await tap(helper, job, 'start', time('09:00'));
  await expect(entriesOf(helper, job)).rejects.toThrow(/404/);
  await expect(tap(helper, job, 'driving')).rejects.toThrow(/404/);
  const stop = await tap(helper, job, 'stop');
  expect(await entriesOf(owner, job)).toMatchObject([{ kind: 'work', end: stop.at }]);
  await expect(tap(helper, await bookMove(owner), 'stop')).rejects.toThrow(/404/);
});

test('random taps delivered late, twice, out of order and at once always give the same entries', async () => {
  const someTap = fc.record({
    job: fc.nat(1),
    action: fc.constantFrom(...CLOCK_ACTIONS),
    minute: fc.nat(50),
    twice: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(someTap, { minLength: 8, maxLength: 24 }),
      fc.nat(24),
      fc.boolean(),
      async (drawn, beforeClosing, atOnce) => {
        const { owner } = await server.newCompany();
        const jobs = [await bookMove(owner), await bookMove(owner)];
        const taps = drawn.map(({ job, minute, ...rest }) => ({
          ...rest,
          id: randomUUID(),
          jobId: jobs[job].id,
          at: addMinutes(time('09:00'), minute),
        }));
        const deliveries = [...taps, ...taps.filter(({ twice }) => twice)];
        const send = (each) => tap(owner, { id: each.jobId }, each.action, each.at, each.id);
        async function deliver(batch) {
          if (atOnce) await Promise.all(batch.map(send));
          else for (const each of batch) await send(each);
        }

        await deliver(deliveries.slice(0, beforeClosing));
        const { closedAt } = await cancel(owner, jobs[0]);
        await deliver(deliveries.slice(beforeClosing));

        const stored = (await Promise.all(jobs.map((job) => entriesOf(owner, job)))).flat();
        const outline = (entries) =>
          entries.map(({ start, end, kind, jobId }) => [start, end ?? 'open', kind, jobId]).sort();
        expect(outline(stored)).toEqual(
          outline(deriveEntries(taps, null, new Map([[jobs[0].id, closedAt]]))),
        );
        const edges = outline(stored).flatMap(([start, end]) => [start, end]);
        expect(edges).toEqual(edges.toSorted());
        expect(stored.filter(({ end }) => !end).length).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 7, numRuns: 25, endOnFailure: true },
  );
}, 120_000);
