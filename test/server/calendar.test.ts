import { weekColumns } from '@walkboard/domain/calendar/columns';
import { weekLoads } from '@walkboard/domain/calendar/loads';
import { weekRows } from '@walkboard/domain/calendar/rows';
import { expect, test } from 'vitest';
import { assign, at, bookMove } from '../support/moves';
import { serverForFile } from '../support/serverForFile';
import { smallFirm } from '../support/smallFirm';

const server = await serverForFile();
const newFirm = async () => smallFirm(await server.newCompany());

/** The clocks go forward on this week's Sunday. */
const [MON, TUE, WED, SUN] = ['2037-03-02', '2037-03-03', '2037-03-04', '2037-03-08'];
const columns = weekColumns(MON, 'America/New_York');

const weekOf = (office, from = MON) => office.call('getCalendar', { query: { from } });
const reread = (office, { id }) => office.call('getJob', { params: { id } });
const move = (office, job, body) => office.attempt('moveBlock', { params: { id: job.days[0].id }, body });
const recordAbsence = (office, holder, from, until) =>
  office.send('POST', '/absences', { ...holder, start: at(from, '00:00'), end: at(until, '00:00') });

/** Each row as its name and its blocks: the column, the job's number or the kind, and "!" for a clash. */
function drawn(week, mode) {
  const text = ({ day, span, clashes }, column) =>
    `${column}:${day?.jobNumber ?? span.kind}${clashes ? '!' : ''}`;
  return weekRows(week, mode, columns).map(({ name, kind, cells }) =>
    [name ?? kind, ...cells.flatMap(({ blocks }, column) => blocks.map((block) => text(block, column)))].join(
      ' ',
    ),
  );
}

test('a week shows jobs, nights on the truck, absences and clashes, by truck and by person', async () => {
  const { owner, two, ten, driver, helper } = await newFirm();
  const loaded = await bookMove(owner, { date: MON });
  await assign(owner, loaded, [driver], { truckId: two.id });
  await owner.call('updateDay', {
    params: { id: loaded.days[0].id },
    body: { overnightOnTruck: true, priceCents: 5 },
  });
  await assign(owner, await bookMove(owner, { date: WED }), [helper, driver]);
  await bookMove(owner, { date: SUN });
  await assign(owner, await bookMove(owner, { date: '2037-03-01', time: '22:00' }), [], { truckId: ten.id });
  await bookMove(owner, { date: TUE, status: 'lead' });
  const cancelled = await bookMove(owner, { date: TUE });
  await owner.call('updateJob', { params: { id: cancelled.id }, body: { status: 'cancelled' } });
  await recordAbsence(owner, { userId: helper.id }, WED, '2037-03-06');

  const week = await weekOf(owner);
  expect(drawn(week, 'trucks')).toEqual([
    'unassigned 6:3',
    'Truck 2 0:1 0:overnight 1:overnight',
    'Truck 10 0:4',
    'noTruck 2:2!',
  ]);
  expect(drawn(week, 'people')).toEqual([
    'unassigned 0:4 6:3',
    'Dan Driver 0:1 2:2',
    'Fay Foreman',
    'Hal Helper 2:absence! 2:2! 3:absence',
  ]);
  expect(JSON.stringify(week)).not.toContain('Cents');
  expect((await weekOf((await server.newCompany()).owner)).days).toEqual([]);
  expect((await helper.attempt('getCalendar')).status).toBe(403);
  expect((await owner.attempt('getCalendar', { query: { from: '2037-02-30' } })).status).toBe(400);
});

test('what a date needs and has is counted at its tightest moment', async () => {
  const { owner, two, helper } = await newFirm();
  for (const time of ['08:00', '13:00']) await bookMove(owner, { date: MON, time, moversCount: 2 });
  await bookMove(owner, { date: TUE, moversCount: 3, volumeCuFt: 1500 });
  for (const holder of [{ truckId: two.id }, { userId: helper.id }])
    await recordAbsence(owner, holder, TUE, WED);

  expect(weekLoads(await weekOf(owner), columns).slice(0, 3)).toEqual([
    { date: MON, trucks: { needed: 1, onHand: 2 }, movers: { needed: 2, onHand: 3 } },
    { date: TUE, trucks: { needed: 2, onHand: 1 }, movers: { needed: 3, onHand: 2 } },
    { date: WED, trucks: { needed: 0, onHand: 2 }, movers: { needed: 0, onHand: 3 } },
  ]);
});

test('a move to another truck and date is checked only where it lands, and keeps its wall-clock hours', async () => {
  const { owner, two, ten, driver } = await newFirm();
  const job = await bookMove(owner, { date: MON });
  const crew = await assign(owner, job, [driver], { truckId: two.id, start: at(MON, '08:00') });
  await assign(owner, await bookMove(owner, { date: MON }), [], { truckId: ten.id });
  await assign(owner, await bookMove(owner, { date: SUN }), [], { truckId: two.id });

  expect((await move(owner, job, { date: SUN, assignmentId: crew.id, truckId: ten.id })).status).toBe(200);
  expect(await reread(owner, job)).toMatchObject({
    arrivalStart: at(SUN, '09:00'),
    days: [{ date: SUN, startTime: '09:00', endTime: '13:00' }],
    assignments: [{ id: crew.id, truckId: ten.id, userIds: [driver.id], start: at(SUN, '08:00') }],
  });
});

test('a move that clashes changes nothing until it is confirmed', async () => {
  const { owner, two } = await newFirm();
  await assign(owner, await bookMove(owner, { date: TUE }), [], { truckId: two.id });
  const job = await bookMove(owner, { date: MON });
  const wanted = { date: TUE, truckId: two.id };

  const { status, body } = await move(owner, job, wanted);
  expect([status, body.conflicts]).toMatchObject([409, [{ truckId: two.id, jobNumber: 1 }]]);
  expect(await reread(owner, job)).toEqual(job);
  await move(owner, job, { ...wanted, force: true, accepted: [body.conflicts[0].key] });
  expect(drawn(await weekOf(owner), 'trucks')).toContain('Truck 2 1:1! 1:2!');
});

test('a move hands one place to another person, and is refused if that place has gone', async () => {
  const { owner, foreman, driver, helper } = await newFirm();
  const job = await bookMove(owner, { date: MON });
  const crew = await assign(owner, job, [foreman, helper]);
  const swap = { assignmentId: crew.id, userId: driver.id, inPlaceOfUserId: helper.id };
  await move(owner, job, swap);
  expect((await reread(owner, job)).assignments).toMatchObject([{ userIds: [foreman.id, driver.id] }]);
  expect((await move(owner, job, swap)).body.code).toBe('stale_write');
});

test('one day of several moves alone, and only for someone who may edit jobs', async () => {
  const { owner, hire } = await newFirm();
  const dispatcher = await hire('dispatcher', { permissions: ['jobs.viewAll', 'dispatch'] });
  const job = await bookMove(owner, { date: MON });
  expect((await move(dispatcher, job, { date: TUE })).status).toBe(200);
  await owner.call('createDay', { params: { id: job.id }, body: { date: SUN } });
  expect((await move(dispatcher, job, { date: WED })).status).toBe(403);
  await move(owner, job, { date: WED });
  expect((await reread(owner, job)).days.map(({ date }) => date)).toEqual([WED, SUN]);
});
