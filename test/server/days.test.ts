import { addDays, minutesBetween } from '@walkboard/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { at, bookMove } from '../support/moves';
import { serverForFile } from '../support/serverForFile';
import { hours, newYard, TUESDAY } from '../support/yard';

const server = await serverForFile();
const [MONDAY, WEDNESDAY, THURSDAY] = [-1, 1, 2].map((dates) => addDays(TUESDAY, dates));
const arriving = (date, time) => ({ arrivalStart: at(date, time), arrivalEnd: at(date, time) });
let yard, ana, ben, job;

beforeEach(async () => {
  yard = await newYard(server);
  ({ ana, ben } = yard);
  job = await yard.book();
});

describe('when the clocks change', () => {
  test.each([
    ['2027-03-13', 7],
    ['2027-11-06', 9],
  ])('22:00 to 06:00 from %s lasts %i hours', async (date, length) => {
    const { body } = await yard.change('createDay', job, { date, startTime: '22:00', endTime: '06:00' });
    const crew = await yard.assign(job, [ana], { jobDayId: body.id });
    expect(minutesBetween(crew.start, crew.end)).toBe(length * 60);
  });

  test.each([
    ['2027-11-07T05:30:00.000Z', 150],
    ['2027-11-07T06:30:00.000Z', 90],
  ])('a start at %s stays when only the end changes', async (start, minutes) => {
    const night = await yard.book({ arrivalStart: start, arrivalEnd: start });
    const crew = await yard.change('updateAssignment', await yard.assign(night, [ana]), {
      end: '2027-11-07T08:00:00Z',
    });
    const day = await yard.change('updateDay', night.days[0], { startTime: '01:30', endTime: '03:00' });
    for (const { body } of [crew, day])
      expect([body.start, minutesBetween(body.start, body.end)]).toEqual([start, minutes]);
  });

  test('a reschedule keeps wall-clock times, yard time included', async () => {
    const winter = await yard.book({ date: '2027-03-12' });
    await yard.assign(winter, [ana], hours('08:15', '13:00', '2027-03-12'));
    expect((await yard.change('rescheduleJob', winter, { date: '2027-03-15' })).body).toMatchObject({
      arrivalStart: '2027-03-15T13:00:00.000Z',
      days: [{ date: '2027-03-15', startTime: '09:00', endTime: '13:00' }],
      assignments: [hours('08:15', '13:00', '2027-03-15')],
    });
  });

  test('hours that the skipped hour swallows are refused by name', async () => {
    const skipped = { date: '2027-03-14', startTime: '02:30', endTime: '03:00' };
    expect((await yard.change('createDay', job, skipped)).body.fields).toHaveProperty('endTime');
    expect((await yard.change('updateDay', job.days[0], skipped)).body.fields).toHaveProperty('endTime');
  });
});

describe('the plan follows the job', () => {
  test('nine estimated hours keep a crew of 09-13 busy until 18:00', async () => {
    await yard.assign(job, [ana]);
    await yard.change('updateJob', job, { estHours: 9 });
    const { body } = await yard.tryAssign(await yard.book(), [ana], hours('17:00', '19:00'));
    expect(body.conflicts).toMatchObject([hours('09:00', '18:00')]);
  });

  test('a refused edit leaves the job as it was', async () => {
    await yard.assign(job, [ana]);
    await yard.assign(await yard.book({ time: '14:00' }), [ana]);
    expect((await yard.change('updateJob', job, { estHours: 9 })).body.code).toBe('conflict');
    expect(await yard.reread(job)).toMatchObject({ estHours: 4, days: [{ endTime: '13:00' }] });
  });

  test('estimated hours leave an end that was set by hand, and fill at most 24', async () => {
    await yard.change('updateDay', job.days[0], { endTime: '15:00' });
    expect((await yard.change('updateJob', job, { estHours: 9 })).body.days).toMatchObject([
      { endTime: '15:00' },
    ]);
    expect((await yard.book({ estHours: 30 })).days).toMatchObject([{ end: at(WEDNESDAY, '09:00') }]);
  });

  test('a new arrival hour shifts the first day, and a new date every day', async () => {
    await yard.assign(job, [ana]);
    await yard.change('createDay', job, { date: WEDNESDAY, startTime: '08:00', endTime: '12:00' });
    expect((await yard.change('updateJob', job, arriving(WEDNESDAY, '10:30'))).body).toMatchObject({
      days: [hours('10:30', '14:30', WEDNESDAY), hours('08:00', '12:00', THURSDAY)],
      assignments: [hours('10:30', '14:30', WEDNESDAY)],
    });
  });

  test.each([
    ['updateJob', arriving(TUESDAY, '11:00')],
    ['rescheduleJob', { date: MONDAY, time: '11:00' }],
  ])('a new arrival hour by %s moves the first day, even on an earlier date', async (route, change) => {
    await yard.assign(job, [ana]);
    await yard.change('createDay', job, {
      date: MONDAY,
      stage: 'packing',
      startTime: '08:00',
      endTime: '12:00',
    });
    expect((await yard.change(route, job, change)).body).toMatchObject({
      arrivalStart: at(TUESDAY, '11:00'),
      days: [hours('10:00', '14:00', MONDAY), hours('09:00', '13:00')],
      assignments: [hours('09:00', '13:00')],
    });
  });

  test('a first arrival window leaves days that were planned for its date', async () => {
    const lead = await yard.book({ status: 'lead', arrivalStart: null, arrivalEnd: null });
    expect((await yard.change('rescheduleJob', lead, { date: TUESDAY })).body.code).toBe('not_scheduled');
    for (const date of [TUESDAY, WEDNESDAY])
      await yard.change('createDay', lead, { date, startTime: '08:00', endTime: '16:00' });
    const { body } = await yard.change('updateJob', lead, arriving(WEDNESDAY, '09:00'));
    expect(body.days).toMatchObject([hours('08:00', '16:00'), hours('08:00', '16:00', WEDNESDAY)]);
  });
});

describe('a day', () => {
  test('takes its assignments along', async () => {
    await yard.assign(job, [ana], hours('08:00', '13:00'));
    await yard.assign(job, [ben], hours('09:00', '11:00'));
    await yard.change('updateDay', job.days[0], { startTime: '10:00', endTime: '17:00' });
    expect((await yard.reread(job)).assignments).toMatchObject([
      hours('09:00', '17:00'),
      hours('10:00', '12:00'),
    ]);
  });

  test('that ends before its late crew would start gives that crew its own hours', async () => {
    await yard.assign(job, [ana], hours('12:00', '13:00'));
    await yard.change('updateDay', job.days[0], { endTime: '11:00' });
    expect((await yard.reread(job)).assignments).toMatchObject([hours('09:00', '11:00')]);
  });

  test('takes the arrival window along when it is the last to leave that date', async () => {
    await yard.change('updateDay', job.days[0], { date: THURSDAY });
    expect(await yard.reread(job)).toMatchObject(arriving(THURSDAY, '09:00'));
  });

  test('gets the crew of the day before, at its own hours and through the same check', async () => {
    await yard.assign(job, [ana, ben], { truckId: yard.truck.id });
    await yard.assign(await yard.book({ date: WEDNESDAY }), [ben]);
    const next = { date: WEDNESDAY, startTime: '12:00', endTime: '16:00', sameCrewAsDayBefore: true };
    expect((await yard.change('createDay', job, next)).body.conflicts).toMatchObject([{ name: 'Ben' }]);
    await yard.change('createDay', job, { ...next, startTime: '13:00' });
    const { days, assignments } = await yard.reread(job);
    expect(days).toHaveLength(2);
    expect(assignments[1]).toMatchObject({
      truckName: 'Truck 1',
      userNames: ['Ana', 'Ben'],
      ...hours('13:00', '16:00', WEDNESDAY),
    });
  });

  test('goes with its assignments, unless it is the last', async () => {
    await yard.assign(job, [ana]);
    expect((await yard.change('deleteDay', job.days[0])).body.code).toBe('last_day');
    await yard.change('createDay', job, { date: WEDNESDAY });
    await yard.change('deleteDay', job.days[0]);
    expect(await yard.reread(job)).toMatchObject({
      days: [{ date: WEDNESDAY }],
      assignments: [],
      ...arriving(WEDNESDAY, '09:00'),
    });
  });

  test('has a price only for those with finance', async () => {
    const params = { id: job.days[0].id };
    const dispatcher = await yard.hire('dispatcher');
    await yard.change('updateDay', params, { priceCents: 45_000 });
    expect(await dispatcher.call('updateDay', { params, body: { stage: 'packing' } })).not.toHaveProperty(
      'priceCents',
    );
    expect((await dispatcher.attempt('updateDay', { params, body: { priceCents: null } })).status).toBe(403);
    expect((await yard.reread(job)).days).toMatchObject([{ stage: 'packing', priceCents: 45_000 }]);
  });

  test("takes none of another job's addresses", async () => {
    const { addresses } = await yard.book({ addresses: [{ kind: 'origin', line: '1 Main St' }] });
    expect(
      (await yard.change('updateDay', job.days[0], { addressId: addresses[0].id })).body.fields,
    ).toHaveProperty('addressId');
  });
});

describe('a reschedule', () => {
  test('does not clash with the days that it leaves', async () => {
    await yard.assign(job, [ana]);
    await yard.change('createDay', job, { date: WEDNESDAY, sameCrewAsDayBefore: true });
    const { body } = await yard.change('rescheduleJob', job, { date: WEDNESDAY });
    expect(body.days.map(({ date }) => date)).toEqual([WEDNESDAY, THURSDAY]);
  });

  test('to another hour moves the window, the first day and its crew, and is checked at that hour', async () => {
    await yard.assign(job, [ana]);
    await yard.change('createDay', job, { date: WEDNESDAY, startTime: '08:00' });
    await yard.assign(await yard.book({ time: '15:00' }), [ana]);
    const query = { jobId: job.id, date: TUESDAY, time: '11:30' };
    expect(await yard.owner.call('previewReschedule', { query })).toMatchObject({
      conflicts: [{ name: 'Ana' }],
    });
    const { body } = await yard.change('rescheduleJob', job, { date: TUESDAY, time: '10:30' });
    expect(body).toMatchObject({
      ...arriving(TUESDAY, '10:30'),
      days: [{ startTime: '10:30', endTime: '14:30' }, { startTime: '08:00' }],
      assignments: [hours('10:30', '14:30')],
    });
  });

  test('meets the conflicts that its preview showed, and none without its crew', async () => {
    await yard.assign(job, [ana]);
    await yard.assign(await yard.book({ date: THURSDAY }), [ana]);
    const { conflicts } = await yard.owner.call('previewReschedule', {
      query: { jobId: job.id, date: THURSDAY },
    });
    expect(conflicts).toMatchObject([{ name: 'Ana' }]);
    expect((await yard.change('rescheduleJob', job, { date: THURSDAY })).body.conflicts).toEqual(conflicts);
    const { body } = await yard.change('rescheduleJob', job, { date: THURSDAY, keepCrew: false });
    expect(body).toMatchObject({ ...arriving(THURSDAY, '09:00'), assignments: [] });
  });
});

test("a completed job's days cannot be removed", async () => {
  const { owner } = await server.newCompany();
  const { id } = await bookMove(owner, { date: '2031-05-05' });
  const second = await owner.call('createDay', {
    params: { id },
    body: { date: '2031-05-06', stage: 'unloading', startTime: '09:00', endTime: '12:00' },
  });
  await server.db.updateTable('jobs').set({ status: 'completed' }).where('id', '=', id).execute();
  expect((await owner.send('DELETE', `/days/${second.id}`)).body.code).toBe('job_closed');
});

test('the activity log says who cancelled a job, once', async () => {
  await yard.change('updateJob', job, { status: 'cancelled' });
  await yard.change('updateJob', job, { status: 'cancelled' });
  const { items } = await yard.owner.call('listActivity');
  expect(items.filter(({ kind }) => kind === 'job_cancelled')).toMatchObject([
    { actorName: 'Olive Owner', jobNumber: job.number },
  ]);
});
