import { assign, at, bookMove, day } from '../support/moves';
import { button, expect, input, tab, test, text } from './fixtures';

const row = (page, name) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
const member = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const crewsOf = async (office, { id }) => (await office.call('getJob', { params: { id } })).assignments;
const busyWith = ({ number }) => `Busy: job #${number}, 9:00 AM–1:00 PM`;

/** Counts the taps that reach the page from now on. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(text(page, 'Crew saved')).toBeVisible();
}

async function yardOf({ owner, hire }) {
  const person = (name, role) =>
    owner.call('createUser', { body: { name, role, canDrive: role === 'driver' } });
  const truck = (name, capacityCuFt) => owner.call('createTruck', { body: { name, capacityCuFt } });
  return {
    dispatcher: await hire('dispatcher'),
    fay: await person('Fay Ford', 'foreman'),
    dan: await person('Dan Diaz', 'driver'),
    zoe: await person('Zoe Zhang', 'driver'),
    hal: await person('Hal Hill', 'helper'),
    large: await truck('Truck 1', 1700),
    medium: await truck('Truck 2', 1100),
    job: await bookMove(owner, { moversCount: 3, volumeCuFt: 900 }),
  };
}

test('acceptance check 5: a helper on another job shows as busy, and saving asks for confirmation', async ({
  company,
  open,
}) => {
  const { dispatcher, hal, job } = await yardOf(company);
  await assign(dispatcher, job, [hal]);
  const second = await bookMove(dispatcher, { time: '12:00', estHours: 3 });
  const page = await open(dispatcher, `jobs/${second.id}`);
  await button(page, 'Assign crew').click();
  await tab(page, 'People').click();
  await expect(row(page, 'Hal Hill')).toContainText(busyWith(job));
  await expect(page.getByRole('checkbox')).toContainText(['Free', 'Free', 'Free', 'Free', 'Free', 'Busy']);

  await row(page, 'Hal Hill').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(busyWith(job));
  await button(page, 'Cancel').click();
  expect(await crewsOf(dispatcher, second)).toEqual([]);

  await button(page, 'Save').click();
  await button(page, 'Assign anyway').click();
  await expect(member(page, 'Hal Hill')).toContainText(busyWith(job));
  expect(await crewsOf(dispatcher, second)).toMatchObject([{ userIds: [hal.id] }]);
});

test("a driver's short Sunday night shows in the picker and on the crew", async ({ company, open }) => {
  const { dispatcher, dan } = await yardOf(company);
  const job = await bookMove(dispatcher, { date: '2037-06-01' });
  await assign(dispatcher, await bookMove(dispatcher, { date: '2037-05-31', time: '19:30', estHours: 4 }), [
    dan,
  ]);
  const page = await open(dispatcher, `dispatch/${job.id}`, { size: 'desktop' });
  await expect(row(page, 'Dan Diaz')).toContainText(/Free.*0\sh.wk.*Only 9 h 30 min of rest/);
  for (const name of ['Truck 1', 'Dan Diaz']) await row(page, name).click();
  await expect(member(page, 'Dan Diaz')).toContainText('Only 9 h 30 min of rest');
});

test('from an open job, a truck and three people take six taps', async ({ company, open }) => {
  const { dispatcher, fay, dan, hal, large, job } = await yardOf(company);
  const page = await open(dispatcher, `jobs/${job.id}`);
  const taps = await countTaps(page);
  await button(page, 'Assign crew').click();
  for (const name of ['Truck 1', 'Hal Hill', 'Dan Diaz']) await row(page, name).click();
  await expect(text(page, '2 of 3 movers')).toBeVisible();
  await expect(text(page, '900 of 1,700 cu ft')).toBeVisible();
  await row(page, 'Fay Ford').click();
  await save(page);

  expect(await taps()).toBe(6);
  expect(await crewsOf(dispatcher, job)).toMatchObject([
    { truckId: large.id, userIds: [hal.id, dan.id, fay.id], leadId: fay.id, driverId: dan.id },
  ]);
  await expect(button(page, 'Change crew')).toBeVisible();
});

test('with Suggest they take three, and nothing is stored before Save', async ({ company, open }) => {
  const { dispatcher, fay, dan, zoe, hal, medium, job } = await yardOf(company);
  await assign(dispatcher, await bookMove(dispatcher), [dan]);
  const page = await open(dispatcher, `jobs/${job.id}`);
  const taps = await countTaps(page);
  await button(page, 'Assign crew').click();
  await button(page, 'Suggest crew').click();
  await expect(text(page, '3 of 3 movers')).toBeVisible();
  expect(await crewsOf(dispatcher, job)).toEqual([]);
  await save(page);

  expect(await taps()).toBe(3);
  expect(await crewsOf(dispatcher, job)).toMatchObject([
    { truckId: medium.id, userIds: [fay.id, zoe.id, hal.id] },
  ]);
});

test('from Today, a sick driver is marked absent and replaced in at most seven taps', async ({
  company,
  open,
}) => {
  const { dispatcher, fay, dan, zoe, large, job } = await yardOf(company);
  await assign(dispatcher, job, [fay, dan], { truckId: large.id });
  const page = await open(dispatcher, 'today');
  const taps = await countTaps(page);
  await page.getByRole('button', { name: /Carla Customer/ }).click();
  await member(page, 'Dan Diaz').click();
  await button(page, 'Mark absent').click();
  await expect(page.getByRole('radio', { name: 'Sick' })).toBeChecked();
  await button(page, 'Save').click();
  await member(page, `Replace on job #${job.number}`).click();
  await page.getByRole('dialog').getByRole('radio').first().click();
  await expect(text(page, 'All covered')).toBeVisible();

  expect(await taps()).toBeLessThanOrEqual(7);
  expect(await crewsOf(dispatcher, job)).toMatchObject([{ userIds: [fay.id, zoe.id], driverId: zoe.id }]);
  expect((await dispatcher.call('listAbsences')).items).toMatchObject([
    { userId: dan.id, reason: 'sick', start: at(day(), '00:00'), end: at(day(1), '00:00') },
  ]);
});

test('someone who was reached by phone is marked as told', async ({ company, open }) => {
  const { dispatcher, fay, dan } = await yardOf(company);
  const job = await bookMove(dispatcher, { date: day(1) });
  await assign(dispatcher, job, [fay, dan]);
  const page = await open(dispatcher, `jobs/${job.id}`);
  await member(page, 'Dan Diaz.*No answer yet').click();
  await button(page, 'Mark as told').click();
  await expect(member(page, 'Dan Diaz')).not.toContainText('No answer yet');
  await expect(member(page, 'Fay Ford')).toContainText('No answer yet');
});

test('Today marks a move whose driver is sick or double-booked, until that is settled', async ({
  company,
  open,
}) => {
  const { dispatcher, dan, zoe } = await yardOf(company);
  const late = await bookMove(dispatcher, { time: '23:00', customer: { name: 'Lena Late' } });
  const early = await bookMove(dispatcher, { date: day(1), time: '00:30', customer: { name: 'Earl Early' } });
  await assign(dispatcher, late, [dan]);
  const { id } = await assign(dispatcher, early, [dan, zoe], { force: true });
  const page = await open(dispatcher, 'today');
  const card = (name) => page.getByRole('button', { name });
  await expect(card('Lena Late')).toContainText(/Dan Diaz · Busy: job #3, \w{3}, .*, 12:30/);
  await expect(card('Earl Early')).toContainText(/Dan Diaz · Busy: job #2, \w{3}, .*, 11:00/);

  const sick = { userId: zoe.id, reason: 'sick', start: at(day(1), '00:00'), end: at(day(2), '00:00') };
  await dispatcher.call('createAbsence', { body: sick });
  await expect(card('Earl Early')).toContainText('Zoe Zhang · Sick: all day');
  await dispatcher.call('deleteAssignment', { params: { id } });
  await expect(text(page, /Busy|Sick/)).toHaveCount(0);
});

test("on a move's second day, its Overview offers today's crew and not yesterday's", async ({
  company,
  open,
}) => {
  const { dispatcher, dan } = await yardOf(company);
  const job = await bookMove(dispatcher, { date: day(-1) });
  await assign(dispatcher, job, [dan]);
  await dispatcher.call('createDay', {
    params: { id: job.id },
    body: { date: day(), stage: 'unloading', sameCrewAsDayBefore: true },
  });
  await company.owner.call('updateUser', { params: { id: dan.id }, body: { phone: '347 555 0117' } });
  const page = await open(dispatcher, `jobs/${job.id}`);
  await expect(text(page, 'Unloading · Today')).toBeVisible();
  await expect(member(page, 'Dan Diaz')).toHaveCount(1);

  await tab(page, 'Days').click();
  await member(page, 'Dan Diaz').first().click();
  await expect(button(page, 'Call (347) 555-0117')).toBeEnabled();
  await button(page, 'Mark absent').click();
  await expect(input(page, 'From')).toHaveValue(day());
});

test('two dispatchers see one truck free; the second to save sees it busy and is asked', async ({
  company,
  open,
}) => {
  const { dispatcher, large, hal, job } = await yardOf(company);
  const later = await bookMove(dispatcher, { time: '12:00', estHours: 3 });
  const first = await open(company.owner, `dispatch/${job.id}`, { size: 'desktop' });
  const second = await open(dispatcher, `dispatch/${later.id}`, { size: 'desktop' });
  for (const page of [first, second]) {
    await expect(row(page, 'Truck 1')).toContainText('Free');
    await row(page, 'Truck 1').click();
  }
  await row(second, 'Hal Hill').click();
  await save(first);

  await expect(row(second, 'Truck 1')).toContainText(busyWith(job));
  await button(second, 'Save').click();
  await expect(second.getByRole('dialog')).toContainText(busyWith(job));
  await button(second, 'Assign anyway').click();
  await expect
    .poll(() => crewsOf(dispatcher, later))
    .toMatchObject([{ truckId: large.id, userIds: [hal.id] }]);
});

test("another dispatcher's save of the same day keeps a half-made choice, and is replaced only on purpose", async ({
  company,
  open,
}) => {
  const { dispatcher, fay, dan, hal, job } = await yardOf(company);
  const page = await open(dispatcher, `dispatch/${job.id}`, { size: 'desktop' });
  await expect(row(page, 'Fay Ford')).not.toBeChecked();
  const { id } = await assign(company.owner, job, [fay]);
  await expect(row(page, 'Fay Ford')).toBeChecked();

  await row(page, 'Hal Hill').click();
  await company.owner.call('updateAssignment', { params: { id }, body: { userIds: [dan.id] } });
  await expect(text(page, 'Someone else has just saved this day: Dan Diaz')).toBeVisible();
  await expect(row(page, 'Hal Hill')).toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Dan Diaz');
  expect(await crewsOf(dispatcher, job)).toMatchObject([{ userIds: [dan.id] }]);
  await button(page, 'Save mine').click();
  await expect.poll(() => crewsOf(dispatcher, job)).toMatchObject([{ userIds: [fay.id, hal.id] }]);
});

test('a change that has not reached the screen yet is not overwritten either', async ({ company, open }) => {
  const { dispatcher, dan, job } = await yardOf(company);
  const page = await open(dispatcher, 'about:blank', { size: 'desktop' });
  await page.routeWebSocket(/\/ws/, () => undefined);
  await page.goto(`dispatch/${job.id}`);
  await row(page, 'Hal Hill').click();
  await assign(company.owner, job, [dan]);

  await button(page, 'Save').click();
  await button(page, 'Use theirs').click();
  await expect(row(page, 'Dan Diaz')).toBeChecked();
  await expect(row(page, 'Hal Hill')).not.toBeChecked();
  expect(await crewsOf(dispatcher, job)).toMatchObject([{ userIds: [dan.id] }]);
});

test('someone deactivated since they were picked is refused in plain words', async ({ company, open }) => {
  const { dispatcher, hal, job } = await yardOf(company);
  const page = await open(dispatcher, 'about:blank', { size: 'desktop' });
  await page.routeWebSocket(/\/ws/, () => undefined);
  await page.goto(`dispatch/${job.id}`);
  await row(page, 'Hal Hill').click();
  await company.owner.call('updateUser', { params: { id: hal.id }, body: { active: false } });
  await button(page, 'Save').click();
  await expect(text(page, /^Hal Hill is inactive/)).toBeVisible();
});

test('a half-made choice follows a job that is rescheduled meanwhile', async ({ company, open }) => {
  const { dispatcher, large, job } = await yardOf(company);
  const page = await open(dispatcher, `dispatch/${job.id}`);
  await row(page, 'Truck 1').click();
  await company.owner.call('rescheduleJob', { params: { id: job.id }, body: { date: day(1) } });
  await expect(text(page, 'Move · Tomorrow')).toBeVisible();
  await save(page);
  expect(await crewsOf(dispatcher, job)).toMatchObject([{ truckId: large.id, start: at(day(1), '09:00') }]);
});

test('two trucks each get their own people, lead and hours in one save', async ({ company, open }) => {
  const { dispatcher, dan, zoe, hal, large, medium, job } = await yardOf(company);
  const afternoon = await bookMove(dispatcher, { time: '14:00' });
  await assign(dispatcher, afternoon, [company.owner]);
  const page = await open(dispatcher, `dispatch/${job.id}`, { size: 'desktop' });
  for (const name of ['Truck 1', 'Dan Diaz', 'Hal Hill', 'Truck 2', 'Zoe Zhang'])
    await row(page, name).click();
  await expect(row(page, 'Hal Hill')).toContainText('On Truck 1');
  await row(page, 'Hal Hill').click();
  await member(page, 'Hal Hill').click();
  await button(page, 'Make crew lead').click();
  await member(page, 'Change hours').last().click();
  await input(page, 'End').fill('15:00');
  await button(page, 'Done').click();
  await expect(row(page, 'Olive Owner')).toContainText(`Busy: job #${afternoon.number}`);
  await save(page);

  expect(await crewsOf(dispatcher, job)).toMatchObject([
    { truckId: large.id, userIds: [dan.id], end: at(day(), '13:00') },
    {
      truckId: medium.id,
      userIds: [zoe.id, hal.id],
      leadId: hal.id,
      driverId: zoe.id,
      end: at(day(), '15:00'),
    },
  ]);
});

test('offline it asks for a connection, and keeps the choice until there is one', async ({
  company,
  open,
}) => {
  const { dispatcher, large, job } = await yardOf(company);
  const page = await open(dispatcher, `dispatch/${job.id}`);
  await row(page, 'Truck 1').click();
  await page.context().setOffline(true);
  await expect(text(page, 'This needs a connection')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await page.context().setOffline(false);
  await save(page);
  expect(await crewsOf(dispatcher, job)).toMatchObject([{ truckId: large.id }]);
});

test('an empty company adds its first truck without leaving the choice behind', async ({ company, open }) => {
  const job = await bookMove(company.owner);
  const page = await open(company.owner, `dispatch/${job.id}`);
  await button(page, 'Add a truck').click();
  await input(page, 'Name').fill('Old Blue');
  await button(page, 'Save').click();
  await row(page, 'Old Blue').click();
  await expect(button(page, 'Add a person')).toBeVisible();
  await row(page, 'Olive Owner').click();
  await save(page);
  expect(await crewsOf(company.owner, job)).toMatchObject([
    { truckName: 'Old Blue', userNames: ['Olive Owner'] },
  ]);
});

test("a truck's days in the shop are recorded, covered, shortened and removed", async ({ company, open }) => {
  const { dispatcher, large, medium, job } = await yardOf(company);
  await assign(dispatcher, job, [], { truckId: large.id });
  const absences = async () => (await dispatcher.call('listAbsences')).items;
  const page = await open(dispatcher, 'absences');
  await expect(text(page, 'Nobody is away')).toBeVisible();
  await button(page, 'Record an absence').first().click();
  await member(page, 'Person or truck').click();
  await page.getByRole('radio', { name: 'Truck 1' }).click();
  await input(page, 'Through').fill(day(-2));
  await button(page, 'Save').click();
  await expect(text(page, 'The end must be after the start')).toBeVisible();
  await input(page, 'Through').fill(day(2));
  await button(page, 'Save').click();

  await member(page, 'Replace on job').click();
  await page.getByRole('radio', { name: /^Truck 2/ }).click();
  await expect(text(page, 'All covered')).toBeVisible();
  expect(await crewsOf(dispatcher, job)).toMatchObject([{ truckId: medium.id }]);
  expect(await absences()).toMatchObject([{ truckId: large.id, reason: 'shop', end: at(day(3), '00:00') }]);

  await button(page, 'Edit absence').click();
  await input(page, 'Through').fill(day(1));
  await button(page, 'Save').click();
  await expect(text(page, 'Today – Tomorrow')).toBeVisible();
  await button(page, 'Remove absence').click();
  await button(page, 'Remove').click();
  await expect(text(page, 'Nobody is away')).toBeVisible();
  expect(await absences()).toEqual([]);
});
