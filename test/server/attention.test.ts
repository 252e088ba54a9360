import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { assign, at, bookMove, day } from '../support/moves';
import { serverForFile } from '../support/serverForFile';
import { smallFirm } from '../support/smallFirm';

const server = await serverForFile();
const newFirm = async () => smallFirm(await server.newCompany());
const itemsOf = async (office) => (await office.call('getAttention')).items;

// A week in which the clocks do not change, so that each night has its usual length.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date('2037-06-01T12:00Z') }));
afterEach(() => vi.useRealTimers());

test('clashes come first, then unassigned days, then advisories, over seven dates', async () => {
  const { owner, two, ten, foreman, driver, helper } = await newFirm();
  const short = await bookMove(owner, { date: day(1), moversCount: 3, volumeCuFt: 1001 });
  await assign(owner, short, [helper], { truckId: ten.id });
  await bookMove(owner, { date: day(6) });
  for (const time of ['09:00', '12:00']) {
    const job = await bookMove(owner, { date: day(3), time, moversCount: 2, volumeCuFt: 1000 });
    await assign(owner, job, [foreman, driver], { truckId: two.id, force: true });
  }
  await assign(owner, await bookMove(owner, { date: day(4) }), [foreman]);
  const packing = await bookMove(owner, { date: day(5) });
  await owner.call('updateDay', { params: { id: packing.days[0].id }, body: { stage: 'packing' } });
  await assign(owner, packing, [foreman]);
  await bookMove(owner, { date: day(7) });
  await bookMove(owner, { date: day(-1) });
  await bookMove(owner, { date: day(2), status: 'estimated' });

  expect(await itemsOf(owner)).toMatchObject([
    { kind: 'clash', jobNumber: 4, other: { jobNumber: 3 }, names: ['Truck 2', 'Fay Foreman', 'Dan Driver'] },
    { kind: 'unassigned', jobNumber: 2 },
    {
      kind: 'staffing',
      dayId: short.days[0].id,
      shortfalls: ['noDriver', 'fewMovers', 'overCapacity', 'noLead'],
    },
    { kind: 'staffing', jobNumber: 5, shortfalls: ['noTruck'] },
  ]);
  expect((await foreman.attempt('getAttention')).status).toBe(403);
});

test('an absence that hits an assignment is a clash until the person is replaced', async () => {
  const { owner, two, foreman, driver, helper } = await newFirm();
  const job = await bookMove(owner, { date: day(1) });
  const crew = await assign(owner, job, [foreman, driver, helper], { truckId: two.id });
  const sick = { userId: helper.id, start: at(day(1), '10:00'), end: at(day(2), '00:00'), reason: 'sick' };
  const { body: absence } = await owner.send('POST', '/absences', sick);
  expect(await itemsOf(owner)).toMatchObject([
    { kind: 'clash', names: ['Hal Helper'], other: { absenceId: absence.id } },
  ]);
  await owner.call('updateAssignment', {
    params: { id: crew.id },
    body: { userIds: [foreman.id, driver.id] },
  });
  expect(await itemsOf(owner)).toEqual([]);
});

test('of two jobs that want one truck, the one whose load it does not hold gives way', async () => {
  const { owner, two } = await newFirm();
  const [loaded, other] = [await bookMove(owner), await bookMove(owner, { date: day(1), time: '08:00' })];
  for (const job of [loaded, other]) await assign(owner, job, [], { truckId: two.id });
  await owner.call('updateDay', { params: { id: loaded.days[0].id }, body: { overnightOnTruck: true } });
  await owner.call('createDay', {
    params: { id: loaded.id },
    body: { date: day(1), stage: 'unloading', startTime: '09:00', sameCrewAsDayBefore: true, force: true },
  });
  const clashes = (await itemsOf(owner)).filter(({ kind }) => kind === 'clash');
  expect(clashes).toMatchObject([{ jobId: other.id, names: ['Truck 2'], other: { jobId: loaded.id } }]);
});

test.each([
  ['06:00-12:00 12:30-20:00', '06:00-10:00', []],
  ['06:00-12:00 12:29-20:00', '06:00-10:00', [{ kind: 'tightGap', jobNumber: 2, minutes: 29 }]],
  ['05:59-12:00 12:30-20:00', '06:00-10:00', [{ kind: 'longDay', jobNumber: 2, names: ['Dan Driver'] }]],
  ['06:00-12:00 12:30-20:00', '05:59-10:00', [{ kind: 'shortRest', jobNumber: 3, names: ['Dan Driver'] }]],
  ['20:00-02:00', '09:00-13:00', [{ kind: 'shortRest', minutes: 420 }]],
])('working %s, and %s the day after, gives %j', async (first, second, expected) => {
  const { owner, two, foreman, driver } = await newFirm();
  for (const [index, shifts] of [first, second].entries()) {
    for (const [time, endTime] of shifts.split(' ').map((hours) => hours.split('-'))) {
      const job = await bookMove(owner, { date: day(index + 1), time });
      await owner.call('updateDay', { params: { id: job.days[0].id }, body: { endTime } });
      await assign(owner, job, [foreman, driver], { truckId: two.id });
    }
  }
  expect(await itemsOf(owner)).toMatchObject(expected);
});

test('a move is late once its window ends with no clock, and an overrun clashes with the next move', async () => {
  const { owner, two, foreman, driver } = await newFirm();
  const date = day(1);
  const job = await bookMove(owner, { date, arrivalEnd: at(date, '10:00') });
  for (const each of [job, await bookMove(owner, { date, time: '14:00' })])
    await assign(owner, each, [foreman, driver], { truckId: two.id });

  vi.setSystemTime(at(date, '10:00'));
  expect(await itemsOf(owner)).toEqual([]);
  vi.setSystemTime(at(date, '10:01'));
  expect(await itemsOf(owner)).toMatchObject([{ kind: 'notStarted', jobId: job.id }]);
  await driver.send('POST', `/jobs/${job.id}/clock`, { action: 'start' });
  expect(await itemsOf(owner)).toEqual([]);
  vi.setSystemTime(at(date, '13:45'));
  expect(await itemsOf(owner)).toMatchObject([
    { kind: 'clash', jobNumber: 2, other: { kind: 'overrun' }, names: ['Truck 2', 'Dan Driver'] },
  ]);
});
