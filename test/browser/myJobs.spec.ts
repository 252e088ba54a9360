import { assign, at, bookMove, day } from '../support/moves';
import { smallFirm } from '../support/smallFirm';
import { crewedMove, sign } from '../support/work';
import { button, expect, tab, test, text } from './fixtures';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance check 11: a helper who opens Today gets only My Jobs, with no money', async ({
  company,
  open,
}) => {
  const { owner, two, foreman, helper } = await smallFirm(company);
  const job = await bookMove(owner, { addresses: [{ kind: 'origin', line: '12 Elm Street' }] });
  await assign(owner, job, [foreman, helper], { truckId: two.id });
  await owner.call('updateDay', { params: { id: job.days[0].id }, body: { priceCents: 123400 } });
  await bookMove(owner, { customer: { name: 'Someone Else' } });

  const page = await open(helper, 'today');
  await expect(heading(page, 'My Jobs')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Carla Customer' })).toContainText(
    /9:00\sAM–1:00\sPM.*12 Elm Street.*Fay Foreman \(crew lead\).*Truck 2/,
  );
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.locator('body')).not.toContainText(/\$|Owed|Someone Else/);
});

test('a crew hears live of being added, moved and taken off, and the office sees the answer', async ({
  company,
  open,
}) => {
  const { owner, helper, two } = await smallFirm(company);
  const job = await bookMove(owner, { date: day(1) });
  const [phone, desk] = [await open(helper), await open(owner, `jobs/${job.id}`)];
  await expect(text(phone, 'No jobs for you')).toBeVisible();

  const crew = await assign(owner, job, [helper]);
  await expect(text(phone, 'You are on #1')).toBeVisible();
  await expect(text(desk, 'No answer yet')).toBeVisible();
  await button(phone, 'Got it: #1').click();
  await expect(text(desk, 'No answer yet')).toHaveCount(0);

  await owner.call('rescheduleJob', { params: { id: job.id }, body: { date: day(2) } });
  await expect(text(phone, '#1 has changed')).toBeVisible();
  await button(phone, 'Got it: #1').click();
  await expect(button(phone, 'Got it: #1')).toHaveCount(0);

  await owner.call('updateAssignment', { params: { id: crew.id }, body: { truckId: two.id } });
  await expect(phone.getByRole('button', { name: '#1 has changed' })).toContainText('Truck 2');

  await owner.call('deleteAssignment', { params: { id: crew.id } });
  await expect(text(phone, 'You are off #1')).toBeVisible();
  await expect(text(phone, 'Carla Customer')).toHaveCount(0);
});

test('"Got all" answers many changes at once, but only after all have been shown', async ({
  company,
  open,
}) => {
  const { owner, helper } = await smallFirm(company);
  for (const offset of [1, 2, 3]) await assign(owner, await bookMove(owner, { date: day(offset) }), [helper]);
  const page = await open(helper);
  await expect(button(page, 'Got it: #2')).toBeVisible();
  await expect(text(page, 'Got all')).toBeHidden();
  await button(page, '1 more change').click();
  await button(page, 'Got all 3 changes').click();
  await expect(text(page, /^Got (it|all)/)).toHaveCount(0);
  expect((await helper.call('getMyJobs')).notices).toEqual([]);
});

test("what was synced last night is today's move this morning, with no signal", async ({ company, open }) => {
  const { owner, helper } = await smallFirm(company);
  await assign(owner, await bookMove(owner, { date: day(1) }), [helper]);
  const page = await open(helper);
  await expect(heading(page, 'Tomorrow')).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.setFixedTime(at(day(1), '06:30'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(text(page, 'Carla Customer')).toBeVisible();
});

test('an office user gets My Jobs on being assigned', async ({ company: { owner }, open }) => {
  const page = await open(owner, 'today', { size: 'desktop' });
  await expect(tab(page, 'Calendar')).toBeVisible();
  await expect(tab(page, 'My Jobs')).toHaveCount(0);
  await assign(owner, await bookMove(owner, { date: day(1) }), [owner]);
  await tab(page, 'My Jobs').click();
  await expect(text(page, 'You lead')).toBeVisible();
});

test('on a tablet, My Jobs opens with the first move beside it, until the person is taken off', async ({
  company,
  open,
}) => {
  const { owner, helper } = await smallFirm(company);
  const first = await assign(owner, await bookMove(owner, { date: day(1) }), [helper]);
  await assign(owner, await bookMove(owner, { date: day(2) }), [helper]);
  const page = await open(helper, '', { size: 'tablet' });
  await expect(page.getByRole('region', { name: 'Job #1' })).toContainText('Start clock');
  await owner.call('deleteAssignment', { params: { id: first.id } });
  await expect(page.getByRole('region', { name: 'Job #2' })).toBeVisible();
});

test("a device whose date is wrong follows the server's from its next reply", async ({ company, open }) => {
  const { owner, helper } = await smallFirm(company);
  await assign(owner, await bookMove(owner), [helper]);
  const page = await open(helper, 'about:blank');
  await page.clock.setSystemTime(at(day(-1), '12:00'));
  await page.goto('my-jobs');
  await expect(heading(page, 'Today')).toBeVisible();
});

test('an owner on the crew goes from the job to their clock, and once it is done to its balance', async ({
  company,
  open,
}) => {
  const { owner, job, params } = await crewedMove(company);
  await assign(await company.hire('dispatcher'), job, [owner]);
  const page = await open(owner, `jobs/${job.id}`);
  await expect(text(page, 'No answer yet')).toHaveCount(3);
  await button(page, 'Open clock').click();
  await button(page, 'Start clock').click();
  await button(page, 'Back').click();
  await expect(text(page, 'No answer yet')).toHaveCount(2);

  await owner.call('stopClockOf', { params: { ...params, userId: owner.id } });
  await sign(owner, job);
  await owner.call('closeOut', { params });
  await expect(text(page, '$600.00 is still due.')).toBeVisible();
  await expect(text(page, 'No answer yet')).toHaveCount(0);
  await button(page, 'Open Payments').click();
  await expect(button(page, 'Add payment')).toBeVisible();
});
