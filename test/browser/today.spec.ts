import { mock } from 'node:test';
import { jobWithNotes } from '../support/jobWithNotes';
import { quarters } from '../support/mediaFiles';
import { assign, bookMove, day } from '../support/moves';
import { smallFirm } from '../support/smallFirm';
import { button, expect, input, tab, test, text } from './fixtures';
import { choose, fileOf } from './notesPage';

const card = (page, name) => page.getByRole('button', { name });

test.afterEach(() => mock.restoreAll());

test('at 2027-02-01T04:30Z Today is 31 January, also on a device where it is February', async ({
  server,
  open,
}) => {
  const now = '2027-02-01T04:30Z';
  mock.method(Date, 'now', () => Date.parse(now));
  const { owner } = await server.newCompany();
  for (const date of ['2027-01-31', '2027-02-01', '2027-02-02'])
    await bookMove(owner, { date, customer: { name: `Moves ${date}` } });
  const page = await open(owner, 'about:blank', { timezoneId: 'Europe/Madrid' });
  await page.clock.setFixedTime(now);
  await page.goto('today');

  await expect(page.getByRole('heading', { name: 'Sunday, Jan 31' })).toBeVisible();
  await expect(card(page, /^Received in Jan/)).toBeVisible();
  await expect(page.getByRole('heading', { name: /^(Today|Tomorrow)$/ }).or(card(page, /Moves/))).toHaveText([
    'Today',
    /2027-01-31/,
    'Tomorrow',
    /2027-02-01/,
  ]);
});

test('Today shows every day of a move with its crew, truck and stage, and drops a cancelled one live', async ({
  company,
  open,
}) => {
  const { owner } = company;
  const truck = await owner.call('createTruck', { body: { name: 'Big Blue' } });
  const helper = await company.hire('helper');
  const job = await bookMove(owner);
  await assign(owner, job, [helper], { truckId: truck.id });
  await owner.call('createDay', { params: job, body: { date: day(1), stage: 'unloading' } });
  const page = await open(owner, 'today');
  await expect(card(page, /Day 1 of 2/)).toContainText(/Big Blue.*The helper/);
  await expect(card(page, /Day 2 of 2/)).toContainText(/Unloading.*No crew yet/);
  await helper.call('tapClock', { params: job, body: { action: 'driving' } });
  await expect(card(page, /Day 1 of 2/)).toContainText(/In progress.*Big Blue.*Driving/);
  await owner.call('updateJob', { params: job, body: { status: 'cancelled' } });
  await expect(text(page, 'No moves scheduled')).toHaveCount(1);
  await expect(card(page, /Day . of 2/)).toHaveCount(0);
});

test('unread replies take one line, leave the first move in view, and lead to each thread', async ({
  company,
  open,
}) => {
  const { owner } = await smallFirm(company);
  const customer = await open(null);
  for (const name of ['Ann', 'Bob', 'Cy']) {
    const job = await bookMove(owner, { customer: { name } });
    await customer.goto((await owner.call('createChatLink', { params: job, body: {} })).url);
    await input(customer, 'Message').fill(`This is ${name}`);
    await button(customer, 'Send').click();
    await expect.poll(async () => (await owner.call('listMessages', { params: job })).items).toHaveLength(1);
  }
  const page = await open(owner, 'today');
  await expect(card(page, /3 new replies/)).toBeVisible();
  await expect(card(page, /needs? attention/)).toBeVisible();
  await expect(card(page, /Job #1/)).toBeInViewport({ ratio: 1 });

  await card(page, /3 new replies/).click();
  await card(page.getByRole('dialog'), /Bob/).click();
  await expect(text(page, 'This is Bob')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, /2 new replies/)).toBeVisible();
});

test('replies, damage and notes together leave the first move in view on a small phone', async ({
  server,
  company,
  open,
}) => {
  const { owner, helper, params, write, upload } = await jobWithNotes(company, { date: day(-1) });
  await owner.call('createTruck', { body: { name: 'Big Blue' } });
  await bookMove(owner);
  await write(helper, 'The brakes squeal');
  await upload(helper, { tag: 'damage' });
  const token = (await owner.call('createChatLink', { params, body: {} })).url.split('/').at(-1);
  await server.guest.call('sendChatMessage', { params: { token }, body: { body: 'Thank you' } });

  const page = await open(owner, 'today', { size: 'small' });
  await expect(card(page, /1 new (reply|damage photo|note)|attention/)).toHaveCount(4);
  await expect(card(page, /Job #2/)).toBeInViewport({ ratio: 1 });
  await card(page, '1 new reply').click();
  await expect(text(page, 'Thank you')).toBeVisible();
});

test('a wide screen shows the first move until another is picked', async ({ company: { owner }, open }) => {
  await bookMove(owner);
  const page = await open(owner, 'today', { size: 'tablet' });
  await tab(page.getByRole('region', { name: 'Job #1' }), 'Estimate').click();

  await bookMove(owner, { time: '07:00' });
  await expect(card(page, /Job #2/)).toBeVisible();
  await expect(page.getByRole('region', { name: 'Job #1' })).toContainText('No estimate yet');
  await card(page, /Job #2/).click();
  await expect(page.getByRole('region', { name: 'Job #2' })).toContainText('Move details');
});

test("yesterday's damage photo and note wait on Today until they are opened", async ({ company, open }) => {
  const { owner, helper, job, write } = await jobWithNotes(company, { date: day(-1) });
  const phone = await open(helper, `my-jobs/${job.id}`);
  await choose(
    phone,
    ['Report damage', 'Take photo'],
    fileOf('dent.jpg', await quarters().jpeg().toBuffer()),
  );
  const page = await open(owner, 'today', { size: 'tablet' });
  await card(page, '1 new damage photo').click();
  await expect(button(page, 'Photo by Hugo Helper, Damage')).toBeVisible();
  await expect(card(page, '1 new damage photo')).toBeHidden();

  await tab(page, 'Overview').click();
  await write(helper, 'The brakes squeal');
  await expect(card(page, '1 new note')).toBeVisible();
  await button(page, 'Read notes').click();
  await expect(text(page, 'The brakes squeal')).toBeVisible();
  await expect(card(page, '1 new note')).toBeHidden();
});
