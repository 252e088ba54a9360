import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { assign, at, bookMove, day } from '../support/moves';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const WEDNESDAY = '2031-06-11';
const hours = (from, to, date = WEDNESDAY) => ({ start: at(date, from), end: at(date, to) });

let owner, hire, driver, truck;
beforeEach(async () => {
  ({ owner, hire } = await server.newCompany());
  driver = await hire('driver', { name: 'Dan' });
  truck = await owner.call('createTruck', { body: { name: 'Truck 1', capacityCuFt: 1100 } });
});

const recordAbsence = (body) =>
  owner.call('createAbsence', { body: { ...hours('00:00', '23:00'), ...body } });

describe('availability', () => {
  test("lists the company's active people and trucks with what holds each", async () => {
    await hire('foreman', { name: 'Fay' });
    await owner.call('createTruck', { body: { name: 'Sold', active: false } });
    const job = await bookMove(owner, { date: WEDNESDAY });
    await assign(owner, job, [driver]);
    await recordAbsence({ truckId: truck.id });

    expect(await owner.call('getAvailability', { query: hours('12:00', '15:00') })).toMatchObject({
      people: [
        {
          name: 'Dan',
          canDrive: true,
          canLead: false,
          busy: [{ kind: 'assignment', jobNumber: job.number, ...hours('09:00', '13:00') }],
        },
        { name: 'Fay', canLead: true, busy: [] },
        { name: 'Olive Owner' },
      ],
      trucks: [{ name: 'Truck 1', capacityCuFt: 1100, busy: [{ kind: 'absence', reason: 'shop' }] }],
    });
    expect((await owner.call('getAvailability', { query: hours('13:00', '15:00') })).people[0].busy).toEqual(
      [],
    );
  });

  test("counts the week's minutes from Monday, without cancelled jobs", async () => {
    const moves = [
      { date: '2031-06-08', time: '22:00' },
      { date: '2031-06-13' },
      { date: '2031-06-16' },
      { date: '2031-06-10' },
    ];
    let job;
    for (const move of moves) await assign(owner, (job = await bookMove(owner, move)), [driver]);
    await owner.call('updateJob', { params: { id: job.id }, body: { status: 'cancelled' } });

    const { people } = await owner.call('getAvailability', { query: hours('09:00', '10:00') });
    expect(people.map(({ weekMinutes }) => weekMinutes)).toEqual([120 + 240, 0]);
  });

  test.each([
    ['no end', { start: at(WEDNESDAY, '09:00') }],
    ['an end before the start', hours('13:00', '09:00')],
    ['a year', { start: at(WEDNESDAY, '09:00'), end: at('2032-06-11', '09:00') }],
    ['words', { start: at(WEDNESDAY, '09:00'), end: 'noon' }],
  ])('refuses %s', async (_name, query) => {
    expect(await owner.attempt('getAvailability', { query })).toMatchObject({
      status: 400,
      body: { fields: { end: expect.any(String) } },
    });
  });
});

describe('absences', () => {
  test('recording one lists the assignments that it hits, which stay marked until it is gone', async () => {
    const [late, early, other] = [
      await bookMove(owner, { date: WEDNESDAY, time: '14:00' }),
      await bookMove(owner, { date: WEDNESDAY }),
      await bookMove(owner, { date: '2031-06-12' }),
    ];
    for (const job of [late, early, other]) await assign(owner, job, [driver]);
    const clashes = async () => (await owner.call('listClashes', { query: { jobId: early.id } })).clashes;

    const absence = await recordAbsence({ userId: driver.id, reason: 'Jury duty' });
    expect(absence).toMatchObject({
      name: 'Dan',
      reason: 'Jury duty',
      hits: [{ jobId: early.id, customerName: 'Carla Customer' }, { jobId: late.id }],
    });
    expect(await clashes()).toMatchObject([{ other: { absenceId: absence.id, userId: driver.id } }]);

    const params = { id: absence.id };
    expect(
      await owner.call('updateAbsence', { params, body: { end: at(WEDNESDAY, '14:00') } }),
    ).toMatchObject({ reason: 'Jury duty', hits: [{ jobId: early.id }] });
    await owner.call('deleteAbsence', { params });
    expect(await clashes()).toEqual([]);
    expect((await owner.attempt('getAbsence', { params })).status).toBe(404);
  });

  test("a truck's evening in the shop hits the job whose load it holds", async () => {
    const job = await bookMove(owner, { date: WEDNESDAY });
    await assign(owner, job, [], { truckId: truck.id });
    await owner.call('updateDay', { params: { id: job.days[0].id }, body: { overnightOnTruck: true } });
    expect((await recordAbsence({ truckId: truck.id, ...hours('17:00', '19:00') })).hits).toMatchObject([
      { jobId: job.id },
    ]);
    expect((await recordAbsence({ truckId: truck.id })).hits).toHaveLength(1);
  });

  test('the list holds current and coming ones by start, and one that is sent twice once', async () => {
    const record = (from, to, id) =>
      recordAbsence({ id, userId: driver.id, start: at(day(from), '00:00'), end: at(day(to), '00:00') });
    const id = randomUUID();
    await Promise.all([record(5, 6, id), record(5, 6, id), record(-5, -4)]);
    const current = await record(-1, 2);
    expect((await owner.call('listAbsences')).items).toMatchObject([
      { id: current.id, reason: 'off' },
      { id },
    ]);
    expect((await owner.call('listAbsences', { query: { from: at(day(-9), '00:00') } })).items).toHaveLength(
      3,
    );
  });

  test('bad input is named', async () => {
    const fieldsOf = async (body) =>
      Object.keys(
        (await owner.attempt('createAbsence', { body: { ...hours('09:00', '13:00'), ...body } })).body.fields,
      );
    expect(await fieldsOf({})).toEqual(['userId']);
    expect(await fieldsOf({ userId: driver.id, truckId: truck.id })).toEqual(['userId']);
    expect(await fieldsOf({ userId: driver.id, ...hours('13:00', '13:00') })).toEqual(['end']);
    expect(await fieldsOf({ userId: driver.id, reason: 'x'.repeat(201) })).toEqual(['reason']);
    const { id } = await recordAbsence({ userId: driver.id });
    expect(
      (await owner.attempt('updateAbsence', { params: { id }, body: { start: at('2031-07-01', '09:00') } }))
        .status,
    ).toBe(400);
  });

  test('crews and other companies can neither read nor record one', async () => {
    const { id } = await recordAbsence({ userId: driver.id, reason: 'sick' });
    const stranger = (await server.newCompany()).owner;
    for (const [person, status] of [
      [driver, 403],
      [stranger, 404],
    ]) {
      expect(
        (await person.attempt('createAbsence', { body: { userId: driver.id, ...hours('09:00', '13:00') } }))
          .status,
      ).toBe(status);
      expect((await person.attempt('getAbsence', { params: { id } })).status).toBe(status);
      expect((await person.attempt('deleteAbsence', { params: { id } })).status).toBe(status);
    }
    expect((await stranger.call('listAbsences')).items).toEqual([]);
  });
});
