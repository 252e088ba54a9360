import { assign, bookMove, day } from '../support/moves';
import { smallFirm } from '../support/smallFirm';
import { button, expect, test, text } from './fixtures';

const [MON, WED] = ['2037-06-01', '2037-06-03'];
const WEEK = `calendar?week=${MON}`;

const row = (page, name) => page.getByRole('group', { name, exact: true });
const block = (within, words) => within.getByRole('button', { name: new RegExp(`^Job ${words}`) });

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function cellOf(page, rowName, weekday) {
  const { x } = await middleOf(page.getByRole('group', { name: new RegExp(`^${weekday},`) }));
  return { x, y: (await middleOf(row(page, rowName))).y };
}

async function dragTo(page, source, rowName, weekday) {
  await source.hover();
  const { x, y } = await cellOf(page, rowName, weekday);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 8 });
  await page.mouse.up();
}

/** One finger from point to point, resting for `restMs` before it moves. */
async function stroke(page, from, to, restMs = 0) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  await page.waitForTimeout(restMs);
  for (const part of [0.2, 0.4, 0.6, 0.8, 1])
    await touch('touchMove', { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part });
  await touch('touchEnd');
}

/** Job 1 is on Truck 2 on Monday, with the driver. */
async function plannedFirm(company) {
  const firm = await smallFirm(company);
  const job = await bookMove(firm.owner, { date: MON });
  await assign(firm.owner, job, [firm.driver], { truckId: firm.two.id });
  return { ...firm, job };
}

test('a swipe, the arrows and Today change the week, and a tap opens the job', async ({ company, open }) => {
  const { owner, job } = await plannedFirm(company);
  const page = await open(owner, WEEK, { hasTouch: true });
  await expect(block(page, '#1')).toBeVisible();
  const from = await cellOf(page, 'Truck 10', 'Mon');
  await stroke(page, from, { ...from, x: 330 });
  await expect(page).toHaveURL(/calendar\?week=2037-05-25/);
  await expect(block(page, '#1')).toHaveCount(0);
  await button(page, 'Next week').click();
  await page.getByRole('radio', { name: 'People' }).click();
  await expect(page).toHaveURL(/rows=people/);
  await page.reload();
  await block(row(page, 'Dan Driver'), '#1').tap();
  await expect(page).toHaveURL(new RegExp(`jobs/${job.id}`));
  await button(page, 'Back').click();
  await button(page, 'Today').click();

  await bookMove(owner);
  await expect(block(row(page, 'Unassigned'), '#2')).toBeVisible();
});

test('a mouse drags a block to another truck and day, and a clash asks first', async ({ company, open }) => {
  const { owner } = await plannedFirm(company);
  await bookMove(owner, { date: MON, time: '12:00' });
  const page = await open(owner, WEEK, { size: 'desktop' });
  await dragTo(page, block(page, '#1'), 'Truck 10', 'Wed');
  await expect(block(row(page, 'Truck 10'), '#1.*Wed')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`week=${MON}$`));

  await dragTo(page, block(page, '#2'), 'Truck 10', 'Wed');
  await expect(page.getByRole('dialog')).toContainText(/Truck 10.*Busy: job #1/);
  await button(page, 'Cancel').click();
  await dragTo(page, block(row(page, 'Unassigned'), '#2.*Mon'), 'Truck 10', 'Wed');
  await button(page, 'Move anyway').click();
  await expect(block(row(page, 'Truck 10'), '.*Clash$')).toHaveCount(2);
});

test('a drop on a date that is past asks first', async ({ company, open }) => {
  const { owner } = await smallFirm(company);
  await bookMove(owner, { date: '2020-06-01' });
  const page = await open(owner, 'calendar?week=2020-06-01', { size: 'desktop' });
  await dragTo(page, block(page, '#1'), 'Truck 10', 'Wed');
  await expect(page.getByRole('dialog')).toContainText('This date is in the past.');
  await button(page, 'Move anyway').click();
  await expect(block(row(page, 'Truck 10'), '#1.*Wed')).toBeVisible();
});

test('on a tablet, a finger lifts a block by resting on it', async ({ company, open }) => {
  const { owner } = await plannedFirm(company);
  const page = await open(owner, `${WEEK}&rows=people`, { size: 'tablet', hasTouch: true });
  await stroke(page, await middleOf(block(page, '#1')), await cellOf(page, 'Hal Helper', 'Mon'), 350);
  await expect(block(row(page, 'Hal Helper'), '#1.*Mon')).toBeVisible();
  await expect(block(row(page, 'Dan Driver'), '#1')).toHaveCount(0);
});

test('with 50 trucks only the rows in view are drawn, and a drag scrolls to the last', async ({
  company,
  open,
}) => {
  const { owner } = await plannedFirm(company);
  for (let number = 11; number <= 58; number++)
    await owner.call('createTruck', { body: { name: `Truck ${number}` } });
  const page = await open(owner, WEEK, { size: 'desktop' });
  await block(page, '#1').hover();
  await expect(row(page, 'Truck 58')).toHaveCount(0);
  await page.mouse.down();
  await page.mouse.move(400, 890, { steps: 8 });
  await expect(row(page, 'No truck')).toBeInViewport({ ratio: 0.9, timeout: 40_000 });
  await page.mouse.move(400, 500);
  await row(page, 'Truck 58').hover();
  await page.mouse.up();
  await expect(block(row(page, 'Truck 58'), '#1')).toBeVisible();
});

test('the same move is made by taps and the keyboard', async ({ company, open }) => {
  const { owner, job, ten } = await plannedFirm(company);
  const page = await open(owner, WEEK);
  await button(page, 'Move a job').click();
  await block(page, '#1').press('Enter');
  await page.getByRole('radio', { name: 'Wed 3' }).click();
  await button(page, 'Truck: Truck 2').click();
  await page.getByRole('radio', { name: 'Truck 10' }).click();
  await button(page, 'Move').press('Enter');
  await expect(block(row(page, 'Truck 10'), '#1.*Wed')).toBeVisible();
  expect(await owner.call('getJob', { params: { id: job.id } })).toMatchObject({
    days: [{ date: WED }],
    assignments: [{ truckId: ten.id }],
  });
});

test('Today counts what needs attention, a row opens its fix, and it goes once fixed', async ({
  company,
  open,
}) => {
  const { owner, two, foreman, driver } = await smallFirm(company);
  const job = await bookMove(owner, { date: day(3) });
  const page = await open(owner, 'today');
  await page.getByRole('button', { name: '1 thing needs attention' }).click();
  await page.getByRole('button', { name: 'No truck or crew yet' }).click();
  await expect(page).toHaveURL(new RegExp(`dispatch/${job.id}`));
  await button(page, 'Back').click();
  const { id } = await assign(owner, job, [], { truckId: two.id });
  await expect(page.getByRole('button', { name: /No crew yet/ })).toBeVisible();
  await expect(text(page, 'Advisories')).toHaveCount(0);
  await owner.call('updateAssignment', { params: { id }, body: { userIds: [foreman.id, driver.id] } });
  await expect(text(page, 'Nothing needs attention')).toBeVisible();
});
