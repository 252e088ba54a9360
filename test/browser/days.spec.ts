import { mock } from 'node:test';
import { addDays } from '@walkboard/domain/time';
import { at } from '../support/moves';
import { newYard, TUESDAY } from '../support/yard';
import { button, expect, input, test, text } from './fixtures';

const MONDAY = addDays(TUESDAY, -1);
const WEDNESDAY = addDays(TUESDAY, 1);
const ADDRESSES = [
  { kind: 'origin', line: '12 Elm St' },
  { kind: 'destination', line: '80 Lake Rd' },
];
const daysOf = (job) => `jobs/${job.id}?section=days`;
const toggle = (page, name) => page.getByRole('switch', { name });

async function crewedMove(server) {
  const yard = await newYard(server);
  const job = await yard.book({ addresses: ADDRESSES });
  await yard.assign(job, [yard.ana, yard.ben], { truckId: yard.truck.id });
  return { yard, job };
}

test.afterEach(() => mock.restoreAll());

test('a move becomes two days with a night on the truck, and one again', async ({ server, open }) => {
  const { yard, job } = await crewedMove(server);
  await yard.change('createEstimateLine', job, { kind: 'labor', label: 'Crew', qty: 1, unitCents: 200_000 });
  const page = await open(yard.owner, daysOf(job));

  await button(page, 'Edit Move, Tue, Jun 6, 2090').click();
  await toggle(page, 'Overnight on truck').click();
  await input(page, 'Day price').fill('$1,250');
  await button(page, 'Save').click();
  await expect(text(page, 'Truck 1: loaded until Wed, Jun 7, 2090, 8:00 AM')).toBeVisible();
  await expect(text(page, '$750.00 less than the subtotal of $2,000.00')).toBeVisible();

  await button(page, 'Add day').click();
  await input(page, 'Start').fill('10:00');
  await input(page, 'Day price').fill('750');
  await expect(toggle(page, 'Same crew as the day before')).toBeChecked();
  await button(page, 'Save').click();
  await expect(text(page, 'Truck 1: loaded until Wed, Jun 7, 2090, 10:00 AM')).toBeVisible();
  await expect(text(page, '80 Lake Rd')).toBeVisible();
  await expect(text(page, 'than the subtotal')).toBeHidden();
  expect((await yard.reread(job)).assignments[1]).toMatchObject({
    truckName: 'Truck 1',
    userNames: ['Ana', 'Ben'],
  });

  await button(page, 'Remove Unloading, Wed, Jun 7, 2090').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Edit Move, Tue, Jun 6, 2090')).toBeVisible();
});

test('a truck that stays loaded gets its unloading day, and the job that counted on it another truck', async ({
  server,
  open,
}) => {
  const { yard, job } = await crewedMove(server);
  const next = await yard.book({ date: WEDNESDAY });
  await yard.assign(next, [], { truckId: yard.truck.id });
  const spare = await yard.owner.call('createTruck', { body: { name: 'Spare', capacityCuFt: 9000 } });
  await yard.change('updateJob', next, { volumeCuFt: 8000 });
  const page = await open(yard.owner, `jobs/${job.id}`);
  await button(page, 'Truck 1').click();
  await button(page, 'Keep loaded overnight').click();
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect(text(page, 'Unloading · Wed, Jun 7')).toBeVisible();
  expect(await yard.reread(job)).toMatchObject({
    days: [{ overnightOnTruck: true }, { stage: 'unloading' }],
    assignments: [{}, { truckName: 'Truck 1', userNames: ['Ana', 'Ben'] }],
  });

  await page.goto(`dispatch/${next.id}`);
  await expect(text(page, '1 conflict')).toBeVisible();
  await button(page, 'Suggest crew').click();
  await expect(text(page, 'Not free, so taken off: Truck 1.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Crew saved')).toBeVisible();
  expect((await yard.reread(next)).assignments).toMatchObject([{ truckId: spare.id }]);
});

test('longer hours that clash ask first, and declining keeps what was typed', async ({ server, open }) => {
  const { yard, job } = await crewedMove(server);
  const other = await yard.book({ time: '14:00' });
  await yard.assign(other, [yard.ben]);
  const page = await open(await yard.hire('dispatcher'), daysOf(job));

  await button(page, 'Edit Move, Tue, Jun 6, 2090').click();
  await input(page, 'Start').fill('11:00');
  await expect(text(page, 'The arrival window stays at 9:00 AM')).toBeVisible();
  await input(page, 'End').fill('15:00');
  await expect(input(page, 'Day price')).toBeHidden();
  await button(page, 'Save').click();
  await expect(text(page, `Busy: job #${other.number}, 2:00 PM–6:00 PM`)).toBeVisible();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expect(input(page, 'End')).toHaveValue('15:00');

  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect(button(page, 'Add day')).toBeVisible();
  expect((await yard.reread(job)).days).toMatchObject([{ endTime: '15:00' }]);
});

test("a lead's first day leads on to its crew", async ({ server, open }) => {
  const yard = await newYard(server);
  const lead = await yard.book({ status: 'lead', arrivalStart: null, arrivalEnd: null });
  const page = await open(yard.owner, daysOf(lead));
  await expect(text(page, 'No days planned')).toBeVisible();
  await button(page, 'Add day').click();
  await input(page, 'Start').fill('22:00');
  await expect(text(page, 'ends the next day')).toBeVisible();
  await toggle(page, 'Choose trucks and crew after saving').click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/dispatch/);
  await expect(text(page, 'Truck 1').first()).toBeVisible();
});

test('Reschedule shows clashes as they arise, and moves the job without its crew', async ({
  server,
  open,
}) => {
  const { yard, job } = await crewedMove(server);
  const page = await open(yard.owner, daysOf(job));
  await button(page, 'Reschedule').click();
  await page.getByRole('radio', { name: 'Day later' }).click();
  await expect(text(page, 'All its trucks and people are free then.')).toBeVisible();

  const other = await yard.book({ date: WEDNESDAY });
  await yard.assign(other, [yard.ana]);
  await expect(text(page, `Busy: job #${other.number}, 9:00 AM–1:00 PM`)).toBeVisible();

  await toggle(page, 'Keep trucks and crew').click();
  await expect(text(page, '1 conflict')).toBeHidden();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Move, Wed, Jun 7, 2090')).toBeVisible();
  expect((await yard.reread(job)).assignments).toEqual([]);
});

test('a move is put off by an hour, and its forgotten night on the truck takes one tap', async ({
  server,
  open,
}) => {
  const { yard, job } = await crewedMove(server);
  await yard.change('createDay', job, { date: WEDNESDAY, stage: 'unloading' });
  const page = await open(yard.owner, daysOf(job));
  await button(page, 'Reschedule').click();
  await page.getByRole('radio', { name: '+1 h' }).click();
  await button(page, 'Save').click();
  await button(page, 'Keep loaded overnight').click();
  await expect(text(page, 'Truck 1: loaded until Wed, Jun 7, 2090, 8:00 AM')).toBeVisible();
  await expect(text(page, '12 Elm St')).toBeVisible();
  expect((await yard.reread(job)).days).toMatchObject([{ startTime: '10:00' }, { startTime: '08:00' }]);
});

test('after an overrun, the day that it hits is put off, and no other', async ({ server, open }) => {
  const now = at(TUESDAY, '13:45');
  mock.method(Date, 'now', () => Date.parse(now));
  const yard = await newYard(server);
  const foreman = await yard.hire('foreman');
  const running = await yard.book();
  await yard.assign(running, [foreman]);
  await foreman.call('tapClock', { params: running, body: { action: 'start' } });

  const next = await yard.book({ time: '14:00' });
  await yard.assign(next, [foreman], { force: true });
  const page = await open(yard.owner, 'about:blank');
  await page.clock.setFixedTime(now);
  await page.goto(`dispatch/${next.id}`);
  await button(page, 'Start this job later').click();
  await input(page, 'Arrives from').fill('15:00');
  await button(page, 'Save').click();
  await expect(text(page, 'Job #2 moved to Tue, Jun 6, 3:00 PM')).toBeVisible();

  const packed = await yard.book({ time: '14:00' });
  await yard.assign(packed, [foreman], { force: true });
  await yard.change('createDay', packed, { date: MONDAY, stage: 'packing' });
  await page.goto(daysOf(packed));
  await button(page, 'Reschedule').click();
  await input(page, 'Arrives on Tue, Jun 6 from').fill('19:00');
  await expect(text(page, 'A new hour moves the first day, Mon, Jun 5.')).toBeVisible();
  await page.goto(`dispatch/${packed.id}?dayId=${packed.days[0].id}`);
  await button(page, 'Start this day later').click();
  await input(page, 'Start').fill('19:00');
  await button(page, 'Save').click();
  await expect(input(page, 'Start')).toBeHidden();
  expect((await yard.reread(packed)).days).toMatchObject([{ startTime: '08:00' }, { startTime: '19:00' }]);

  const loaded = await yard.book({ date: MONDAY });
  await yard.assign(loaded, [foreman]);
  const unloading = { date: TUESDAY, stage: 'unloading', startTime: '14:00', sameCrewAsDayBefore: true };
  await yard.change('createDay', loaded, { ...unloading, force: true });
  await page.goto(`dispatch/${loaded.id}?dayId=${(await yard.reread(loaded)).days[1].id}`);
  await button(page, 'Start this day later').click();
  await expect(input(page, 'Date')).toHaveValue(TUESDAY);
});

test("a device in Los Angeles plans July in the company's zone, and saving again shifts nothing", async ({
  server,
  open,
}) => {
  const yard = await newYard(server);
  const job = await yard.book({ date: '2027-01-12', time: '11:00' });
  const page = await open(yard.owner, daysOf(job), { timezoneId: 'America/Los_Angeles' });

  for (const typed of [{ Date: '2027-07-10', Start: '09:00' }, {}, { End: '16:00' }]) {
    await page.getByRole('button', { name: /^Edit Move/ }).click();
    for (const [label, value] of Object.entries(typed)) await input(page, label).fill(value);
    await button(page, 'Save').click();
    await expect(button(page, 'Add day')).toBeVisible();
    expect((await yard.reread(job)).days[0].start).toBe('2027-07-10T13:00:00.000Z');
  }
  await expect(text(page, '9:00 AM–4:00 PM EDT')).toBeVisible();
});
