import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';
import { assign, at, bookMove, day } from '../support/moves';
import { serverForFile } from '../support/serverForFile';
import { sign } from '../support/work';

const server = await serverForFile();
afterEach(() => vi.useRealTimers());

async function setUp(date = day(1)) {
  const { owner, hire } = await server.newCompany();
  return { owner, hire, helper: await hire('helper'), job: await bookMove(owner, { date }) };
}

const travelTo = (now) => vi.useFakeTimers({ toFake: ['Date'], now: new Date(now), shouldAdvanceTime: true });
const noticesOf = async (person) => (await person.call('getMyJobs')).notices;
const unansweredOn = async (office, { id }) =>
  (await office.call('getUnanswered', { params: { id } })).people;
const takeOff = (office, { id }) => office.call('deleteAssignment', { params: { id } });
const lettersTo = ({ user }) => server.mail.to(user.email).filter(({ text }) => text.includes('/my-jobs'));

/** Brings the company's waiting notice tasks forward, and waits until each has had one more try. */
async function endBurst({ company }) {
  const ours = sql`graphile_worker._private_jobs where payload->>'companyId' = ${company.id}`;
  await sql`select graphile_worker.reschedule_jobs(array(select id from ${ours}), run_at => now(), attempts => 0)`.execute(
    server.db,
  );
  const untried = sql`select id from ${ours} and (attempts = 0 or locked_at is not null)`;
  await expect.poll(async () => (await untried.execute(server.db)).rows, { timeout: 15_000 }).toEqual([]);
}

test("My Jobs holds one's own coming moves in order, with no price and no phone", async () => {
  const { owner, helper, job } = await setUp(day(3));
  const today = await bookMove(owner, { customer: { phone: '2125550142' } });
  const [past, far, cancelled] = [
    await bookMove(owner, { date: day(-1) }),
    await bookMove(owner, { date: day(30) }),
    await bookMove(owner, { date: day(2) }),
  ];
  await bookMove(owner);
  for (const each of [job, today, past, far, cancelled]) await assign(owner, each, [helper]);
  await owner.call('updateJob', { params: { id: cancelled.id }, body: { status: 'cancelled' } });
  await owner.call('updateDay', { params: { id: today.days[0].id }, body: { priceCents: 90000 } });

  const reply = await helper.call('getMyJobs');
  expect(reply.jobs.map(({ id }) => id)).toEqual([today.id, job.id]);
  expect(reply.notices.map(({ jobNumber }) => jobNumber)).toEqual([today.number, job.number, far.number]);
  expect(JSON.stringify(reply)).not.toMatch(/Cents|2125550142/);
  expect((await owner.call('getMyJobs')).jobs).toEqual([]);
});

test('a move stays in My Jobs for as long as the clock runs on it', async () => {
  const { owner, helper, job } = await setUp(day(-3));
  await assign(owner, job, [helper]);
  const tap = (action) => helper.send('POST', `/jobs/${job.id}/clock`, { action });
  await tap('start');
  expect(await helper.call('getMyJobs')).toMatchObject({ jobs: [{ id: job.id }] });
  await tap('stop');
  expect((await helper.call('getMyJobs')).jobs).toEqual([]);
});

test('added, moved and taken off each wait for "Got it", and the office sees who has not answered', async () => {
  const { owner, hire, helper, job } = await setUp();
  const answer = async () => helper.call('answerNotice', { params: { id: (await noticesOf(helper))[0].id } });
  const crew = await assign(owner, job, [helper]);
  const [added] = await noticesOf(helper);
  expect(added).toMatchObject({ kind: 'added', jobId: job.id, date: day(1), start: crew.start });
  expect(await unansweredOn(owner, job)).toMatchObject([{ userId: helper.id, kind: 'added' }]);
  const other = await hire('helper');
  expect((await other.attempt('answerNotice', { params: { id: added.id } })).status).toBe(404);
  await answer();
  expect(await unansweredOn(owner, job)).toEqual([]);

  await owner.call('rescheduleJob', { params: { id: job.id }, body: { date: day(2) } });
  expect(await noticesOf(helper)).toMatchObject([{ kind: 'moved', date: day(2), formerDate: day(1) }]);
  await answer();

  await takeOff(owner, crew);
  expect(await noticesOf(helper)).toEqual([
    { id: expect.any(String), kind: 'removed', jobNumber: 1, date: day(2) },
  ]);
  await answer();
  expect(await noticesOf(helper)).toEqual([]);
});

test('"Got it" does not cover a change that the person has not seen', async () => {
  const { owner, helper, job } = await setUp();
  const crew = await assign(owner, job, [helper]);
  const [seen] = await noticesOf(helper);
  await owner.call('updateAssignment', { params: { id: crew.id }, body: { start: at(day(1), '07:00') } });
  await helper.call('answerNotice', { params: { id: seen.id } });
  expect(await noticesOf(helper)).toMatchObject([{ kind: 'moved', start: at(day(1), '07:00') }]);
});

test('a burst of edits makes one mail, and none for someone who was added and taken off within it', async () => {
  const { owner, hire, helper, job } = await setUp();
  const mistaken = await hire('helper');
  const crew = await assign(owner, job, [helper, mistaken]);
  for (const body of [{ userIds: [helper.id] }, { start: at(day(1), '07:30') }])
    await owner.call('updateAssignment', { params: { id: crew.id }, body });
  await assign(owner, await bookMove(owner, { date: day(1), time: '15:00' }), [helper]);
  await assign(owner, await bookMove(owner, { date: day(4) }), [helper]);
  await endBurst(owner);

  expect(lettersTo(helper)).toHaveLength(1);
  expect(lettersTo(helper)[0].text).toMatch(/on job #1: .*7:30 AM-1:00 PM\n.*on job #2: .*3:00 PM.*\nTap/);
  expect(lettersTo(helper)[0].text).toContain('If you cannot go, call the office');
  expect(lettersTo(mistaken)).toEqual([]);
  expect(await noticesOf(mistaken)).toEqual([]);
});

test('someone who is taken off after the burst is told, even if they never answered', async () => {
  const { owner, helper, job } = await setUp();
  await assign(owner, job, [helper]);
  await endBurst(owner);
  travelTo(Date.now() + 5 * 60_000);
  await owner.call('updateJob', { params: { id: job.id }, body: { status: 'cancelled' } });
  await endBurst(owner);
  expect(await noticesOf(helper)).toMatchObject([{ kind: 'removed' }]);
  expect(lettersTo(helper).map(({ subject }) => subject)).toEqual([
    'You are on job #1',
    'You are off job #1',
  ]);
});

test("a notice goes by SMS in the person's language, and a mail that fails is tried again alone", async () => {
  const { owner, hire, helper, job } = await setUp();
  const texted = await hire('driver');
  await server.db
    .updateTable('users')
    .set({ phone: '+12125550177', language: 'es' })
    .where('id', '=', texted.id)
    .execute();
  await server.db
    .updateTable('companies')
    .set({ smsEnabled: true, smsNumber: '+12125550100' })
    .where('id', '=', owner.company.id)
    .execute();
  await assign(owner, job, [helper, texted]);
  server.mail.down = true;
  await endBurst(owner);
  server.mail.down = false;
  expect(server.sms.sent).toHaveLength(1);
  await endBurst(owner);
  expect(server.sms.sent).toMatchObject([
    { to: '+12125550177', text: expect.stringContaining('Te asignaron') },
  ]);
  expect(lettersTo(helper)).toHaveLength(1);
});

test("a move that is closed out a day early gives up tomorrow, and tells tomorrow's crew", async () => {
  const { owner, hire, helper, job } = await setUp(day());
  const params = { id: job.id };
  const unloader = await hire('helper');
  const second = await owner.call('createDay', { params, body: { date: day(1) } });
  await assign(owner, job, [helper]);
  await assign(owner, job, [unloader], { jobDayId: second.id });
  await sign(owner, job);
  await owner.call('closeOut', { params });

  expect(await helper.call('getMyJobs')).toMatchObject({ jobs: [params], notices: [] });
  expect(await unloader.call('getMyJobs')).toMatchObject({
    jobs: [],
    notices: [{ kind: 'removed', date: day(1) }],
  });
  await endBurst(owner);
  expect(lettersTo(unloader)).toMatchObject([{ text: expect.stringContaining('You are off job #1') }]);
  const week = JSON.stringify(await owner.call('getCalendar', { query: { from: day() } }));
  expect([week.includes(job.days[0].id), week.includes(second.id)]).toEqual([true, false]);
});

test('nobody owes an answer to their own change, which also settles what others changed before it', async () => {
  const { owner, hire, helper, job } = await setUp();
  await assign(await hire('dispatcher'), job, [owner, helper]);
  expect(await noticesOf(owner)).toHaveLength(1);
  await owner.call('rescheduleJob', { params: { id: job.id }, body: { date: day(2) } });
  expect(await noticesOf(owner)).toEqual([]);
  expect(await unansweredOn(owner, job)).toMatchObject([{ userId: helper.id }]);
});

test('the office does not wait for someone it told by phone, nor for an absentee who was taken off', async () => {
  const { owner, hire, helper, job } = await setUp();
  const driver = await hire('driver');
  const crew = await assign(owner, job, [helper, driver]);
  const markTold = ({ id }) => owner.call('markTold', { params: { id: job.id }, body: { userId: id } });
  await markTold(driver);
  expect(await unansweredOn(owner, job)).toMatchObject([{ userId: helper.id }]);
  await markTold(helper);

  const allDay = { start: at(day(1), '00:00'), end: at(day(2), '00:00') };
  await owner.call('createAbsence', { body: { userId: driver.id, reason: 'sick', ...allDay } });
  await takeOff(owner, crew);
  expect(await unansweredOn(owner, job)).toMatchObject([{ userId: helper.id, kind: 'removed' }]);
  expect(await noticesOf(driver)).toMatchObject([{ kind: 'removed' }]);
});
