import { randomUUID } from 'node:crypto';
import { crewsVersion } from '@walkboard/domain/plan/crews';
import { addDays, addMinutes, nowInstant } from '@walkboard/domain/time';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { at } from '../support/moves';
import { serverForFile } from '../support/serverForFile';
import { hours, newYard, TUESDAY } from '../support/yard';

const server = await serverForFile();
const [WEDNESDAY, THURSDAY] = [addDays(TUESDAY, 1), addDays(TUESDAY, 2)];
let yard, ana, ben, truck, first, second;

beforeEach(async () => {
  yard = await newYard(server);
  ({ ana, ben, truck } = yard);
  [first, second] = [await yard.book(), await yard.book()];
});
afterEach(() => vi.useRealTimers());

const keysOf = ({ body }) => body.conflicts.map(({ key }) => key);
const forcedLog = () =>
  server.db
    .selectFrom('activity')
    .select(['actorId', 'details'])
    .where('companyId', '=', yard.id)
    .where('kind', '=', 'assignment_forced')
    .execute();

describe('overlaps', () => {
  test('a span is [start, end), and an edit is checked as a create is', async () => {
    await yard.assign(first, [ana]);
    for (const span of [hours('08:00', '10:00'), hours('10:00', '11:00'), hours('08:00', '14:00')])
      expect((await yard.tryAssign(second, [ana], span)).status).toBe(409);
    const later = await yard.assign(second, [ana], hours('13:00', '15:00'));
    expect((await yard.change('updateAssignment', later, hours('12:00', '15:00'))).status).toBe(409);
    expect((await yard.change('updateAssignment', later, hours('13:00', '16:00'))).status).toBe(200);
  });

  test('the second dispatcher to pick a truck learns the job and time, and may confirm', async () => {
    await yard.assign(first, [], { truckId: truck.id });
    const wanted = { truckId: truck.id, ...hours('12:00', '15:00') };
    const refused = await yard.tryAssign(second, [ben], wanted);
    const busy = { kind: 'assignment', truckId: truck.id, name: 'Truck 1', jobNumber: first.number };
    expect(refused).toMatchObject({
      status: 409,
      body: { code: 'conflict', conflicts: [{ ...busy, ...hours('09:00', '13:00') }] },
    });
    expect((await yard.reread(second)).assignments).toEqual([]);

    await yard.assign(second, [ben], { ...wanted, force: true });
    expect(await forcedLog()).toEqual([
      { actorId: yard.owner.id, details: { jobId: second.id, jobNumber: second.number, names: ['Truck 1'] } },
    ]);
  });

  test('a confirmation covers only the conflicts that were shown', async () => {
    await yard.assign(first, [ana]);
    const shown = await yard.tryAssign(second, [ana, ben]);
    await yard.assign(first, [ben]);
    const again = await yard.tryAssign(second, [ana, ben], { force: true, accepted: keysOf(shown) });
    expect(again.body.conflicts.map(({ name }) => name)).toEqual(['Ana', 'Ben']);
    await yard.assign(second, [ana, ben], { force: true, accepted: keysOf(again) });
  });

  test('a confirmed clash is asked about again only when it grows', async () => {
    await yard.assign(first, [ana], { force: true });
    expect(await forcedLog()).toEqual([]);
    const forced = await yard.assign(second, [ana], { ...hours('12:00', '15:00'), force: true });
    const elsewhere = { userIds: [ana.id, ben.id], ...hours('12:00', '17:00') };
    expect((await yard.change('updateAssignment', forced, elsewhere)).status).toBe(200);
    expect((await yard.change('updateAssignment', forced, hours('11:00', '17:00'))).status).toBe(409);
  });

  test('another assignment of the same job counts', async () => {
    await yard.assign(first, [ana]);
    const { body } = await yard.tryAssign(first, [ana], hours('12:00', '14:00'));
    expect(body.conflicts).toMatchObject([{ jobNumber: first.number, ...hours('09:00', '13:00') }]);
  });

  test('an absence counts, with its reason', async () => {
    const absence = { userId: ana.id, reason: 'sick', ...hours('12:00', '18:00') };
    await yard.owner.call('createAbsence', { body: absence });
    expect((await yard.tryAssign(first, [ana, ben])).body.conflicts).toMatchObject([
      { kind: 'absence', ...absence },
    ]);
  });

  test('a cancelled job holds nobody, and takes nobody', async () => {
    await yard.assign(first, [ana]);
    await yard.change('updateJob', first, { status: 'cancelled' });
    await yard.assign(second, [ana]);
    expect((await yard.tryAssign(first, [ben])).body.code).toBe('job_closed');
  });

  test('a completed job holds nobody after its close-out', async () => {
    await yard.assign(first, [ana]);
    const closed = { status: 'completed', closedAt: at(TUESDAY, '11:00') };
    await server.db.updateTable('jobs').set(closed).where('id', '=', first.id).execute();
    expect((await yard.tryAssign(second, [ana], hours('10:59', '13:00'))).status).toBe(409);
    await yard.assign(second, [ana], hours('11:00', '13:00'));
  });
});

describe('a night on the truck', () => {
  const onTruck = (from, to, date) => ({ truckId: truck.id, ...hours(from, to, date) });
  const addUnloading = async (date) =>
    (
      await yard.change('createDay', first, {
        date,
        stage: 'unloading',
        startTime: '10:00',
        endTime: '12:00',
      })
    ).body;

  beforeEach(() => yard.assign(first, [ana], { truckId: truck.id }));

  test('holds the truck alone, until 08:00 or else the next stage', async () => {
    await yard.change('updateDay', first.days[0], { overnightOnTruck: true });
    const night = {
      kind: 'overnight',
      truckId: truck.id,
      jobNumber: first.number,
      start: at(TUESDAY, '13:00'),
    };
    const evening = () => yard.tryAssign(second, [ana], onTruck('15:00', '17:00'));
    expect((await evening()).body.conflicts).toMatchObject([{ ...night, end: at(WEDNESDAY, '08:00') }]);

    const unloading = await addUnloading(THURSDAY);
    expect((await evening()).body.conflicts).toMatchObject([{ ...night, end: at(THURSDAY, '10:00') }]);
    await yard.assign(first, [ana], { jobDayId: unloading.id, ...onTruck('08:00', '12:00', THURSDAY) });
  });

  test('is checked when it is switched on', async () => {
    await yard.assign(second, [], onTruck('15:00', '17:00'));
    const { body } = await yard.change('updateDay', first.days[0], { overnightOnTruck: true });
    expect(body.conflicts).toMatchObject([{ jobNumber: second.number }]);
  });

  test('is checked when a new last day makes it longer', async () => {
    await yard.change('updateDay', first.days[0], { overnightOnTruck: true });
    await yard.assign(second, [], onTruck('08:00', '12:00', WEDNESDAY));
    expect((await addUnloading(THURSDAY)).conflicts).toMatchObject([{ jobNumber: second.number }]);
  });

  test('is checked when it grows because a later day moves or goes', async () => {
    await yard.change('updateDay', first.days[0], { overnightOnTruck: true });
    const middle = await addUnloading(WEDNESDAY);
    await addUnloading(THURSDAY);
    await yard.assign(second, [], onTruck('10:30', '17:00', WEDNESDAY));
    expect((await yard.change('updateDay', middle, { startTime: '11:00' })).status).toBe(409);
    expect((await yard.change('deleteDay', middle)).body.conflicts).toMatchObject([
      { jobNumber: second.number },
    ]);
    expect((await yard.owner.send('DELETE', `/days/${middle.id}?force=true`)).status).toBe(200);
  });
});

test('a clock that runs past the planned end holds the person and their truck, under a lasting key', async () => {
  const now = nowInstant();
  const from = (start, end) => ({
    truckId: truck.id,
    start: addMinutes(now, start),
    end: addMinutes(now, end),
  });
  const driver = await yard.hire('driver');
  const late = await yard.assign(first, [driver, ana], from(-240, -20));
  await driver.send('POST', `/jobs/${first.id}/clock`, { action: 'start', at: addMinutes(now, -240) });

  const refused = await yard.tryAssign(second, [driver, ana], from(20, 40));
  expect(refused.body.conflicts).toMatchObject([
    { kind: 'overrun', userId: driver.id, start: late.end },
    { kind: 'overrun', truckId: truck.id },
  ]);
  await yard.assign(second, [driver], from(40, 90));

  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(addMinutes(now, 5)) });
  await yard.assign(second, [driver, ana], { ...from(20, 40), force: true, accepted: keysOf(refused) });
  expect((await yard.change('updateAssignment', late, from(-240, 15))).status).toBe(200);
});

describe("a day's whole crew", () => {
  const save = (assignments, more = {}) =>
    yard.change('saveDayAssignments', first.days[0], { assignments, ...more });

  test('is checked as it will stand, so two people can swap trucks', async () => {
    const other = await yard.addTruck('Truck 2');
    const crews = (one, two) => [
      { truckId: truck.id, userIds: [one.id] },
      { truckId: other.id, userIds: [two.id] },
    ];
    const { items } = (await save(crews(ana, ben))).body;
    expect((await save(crews(ana, ben))).body.items).toEqual(items);
    await save(crews(ben, ana));
    expect((await yard.reread(first)).assignments).toMatchObject([
      { id: items[0].id, truckName: 'Truck 1', userNames: ['Ben'] },
      { id: items[1].id, truckName: 'Truck 2', userNames: ['Ana'] },
    ]);
  });

  test('clashes with itself, and can be confirmed', async () => {
    const twice = [{ truckId: truck.id, userIds: [ana.id] }, { userIds: [ana.id] }];
    const refused = await save(twice);
    expect(refused.body.conflicts).toMatchObject([{ userId: ana.id }]);
    expect((await save(twice, { force: true, accepted: keysOf(refused) })).status).toBe(200);
  });

  test('does not overwrite what the dispatcher has not seen', async () => {
    const stored = await yard.assign(first, [ana]);
    expect((await save([], { basedOn: crewsVersion([]) })).body.code).toBe('stale_write');
    expect((await save([], { basedOn: crewsVersion([stored]) })).body.items).toEqual([]);
  });

  test("refuses an id that is used twice, or is another job's", async () => {
    const { id } = await yard.assign(second, [ana]);
    const twice = { id: randomUUID() };
    expect((await save([{ id }])).body.code).toBe('id_in_use');
    expect((await save([twice, twice])).body.code).toBe('id_in_use');
  });
});

describe('an assignment', () => {
  test('names a lead and a driver, and fills a place that is left', async () => {
    const foreman = await yard.addPerson('Flo', 'foreman', { canDrive: true });
    const driver = await yard.addPerson('Dev', 'driver', { canDrive: true });
    const crew = await yard.assign(first, [ana, foreman, driver, ana]);
    expect(crew).toMatchObject({ userNames: ['Ana', 'Flo', 'Dev'], leadId: foreman.id, driverId: driver.id });
    const { body } = await yard.change('updateAssignment', crew, {
      userIds: [ana.id, foreman.id],
      leadId: ana.id,
    });
    expect(body).toMatchObject({ leadId: ana.id, driverId: foreman.id });
  });

  test('that is sent several times at once is stored once', async () => {
    const id = randomUUID();
    const answers = await Promise.all([1, 2, 3].map(() => yard.tryAssign(first, [ana], { id })));
    expect(answers.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect((await yard.reread(first)).assignments).toHaveLength(1);
  });

  test('refuses bad hours and roles by name, and an edit that is out of date', async () => {
    const fieldsOf = async (fields) => Object.keys((await yard.tryAssign(first, [ana], fields)).body.fields);
    expect(await fieldsOf(hours('10:00', '10:00'))).toEqual(['end']);
    expect(await fieldsOf({ end: at(addDays(TUESDAY, 40), '10:00') })).toEqual(['end']);
    expect(await fieldsOf({ driverId: ben.id })).toEqual(['driverId']);
    const old = { userIds: [], updatedAt: addMinutes(nowInstant(), -5) };
    expect((await yard.change('updateAssignment', await yard.assign(first, [ana]), old)).body.code).toBe(
      'stale_write',
    );
  });

  test('loses someone who is deactivated, and cannot be forced to take them', async () => {
    const past = await yard.assign(second, [ana], hours('09:00', '13:00', '2020-06-02'));
    await yard.assign(first, [ana, ben], { truckId: truck.id });
    await yard.change('updateUser', ana, { active: false });
    await yard.change('updateTruck', truck, { active: false });
    expect((await yard.reread(first)).assignments).toMatchObject([{ truckId: null, userIds: [ben.id] }]);
    expect((await yard.tryAssign(second, [ana], { force: true })).body.fields.userIds).toContain('Ana');
    expect((await yard.tryAssign(second, [], { truckId: truck.id, force: true })).status).toBe(400);
    const corrected = await yard.change('updateAssignment', past, hours('09:00', '14:00', '2020-06-02'));
    expect(corrected.body.userNames).toEqual(['Ana']);
  });

  test("takes nothing of another company's", async () => {
    const other = await newYard(server);
    expect((await yard.tryAssign(first, [other.ana])).status).toBe(404);
    expect((await yard.tryAssign(first, [], { truckId: other.truck.id })).status).toBe(404);
    expect((await other.tryAssign(first, [other.ana])).status).toBe(404);
    expect((await other.change('deleteAssignment', await yard.assign(first, [ana]))).status).toBe(404);
  });

  test('tells someone who is taken off, who then reads nothing of the job', async () => {
    const helper = await yard.hire('helper');
    const crew = await yard.assign(first, [helper]);
    const socket = await helper.socket();
    await yard.change('deleteAssignment', crew);
    await socket.heard({ topic: 'jobs', jobId: first.id });
    socket.close();
    expect((await helper.attempt('getJob', { params: { id: first.id } })).status).toBe(404);
  });
});
