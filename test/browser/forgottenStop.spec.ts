import { assign, at, bookMove, day } from '../support/moves';
import { crewedMove, entriesOf, sign, tap } from '../support/work';
import { faultsOn } from './everyScreen';
import { button, expect, input, test, text } from './fixtures';

test('the first tap after a forgotten Stop asks when the work ended, with no signal too', async ({
  company,
  open,
}) => {
  const date = day(-2);
  const { owner, helper, job } = await crewedMove(company, { date });
  const next = await bookMove(owner);
  await assign(owner, next, [helper]);
  await tap(helper, job, 'start', at(date, '09:00'));
  const page = await open(helper, `my-jobs/${next.id}`);
  await expect(text(page, 'Your clock was left running on job #1.')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Loading').click();
  await input(page, 'Work ended at').fill('17:30');
  await expect(page.getByRole('dialog')).toContainText('8 h 30 min');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Loading' })).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => entriesOf(owner, job)).toMatchObject([{ end: at(date, '17:30') }]);
  await expect.poll(() => entriesOf(owner, next)).toMatchObject([{ kind: 'loading', end: null }]);
});

test('the stage that was left running begins again once its end is given', async ({ company, open }) => {
  const date = day(-2);
  const { helper, job } = await crewedMove(company, { date });
  await tap(helper, job, 'loading', at(date, '09:00'));
  const page = await open(helper, `my-jobs/${job.id}`);
  await expect(text(page, 'Your clock was left running')).toBeVisible();
  await expect(button(page, 'Start clock')).toBeEnabled();
  await button(page, 'Loading').click();
  await input(page, 'Work ended at').fill('17:30');
  await button(page, 'Save').click();
  await expect
    .poll(() => entriesOf(helper, job))
    .toMatchObject([{ end: at(date, '17:30') }, { kind: 'loading', end: null }]);
});

test('close-out asks the same of each clock that was left running', async ({ company, open }) => {
  const date = day(-2);
  const { foreman, helper, job } = await crewedMove(company, { date });
  await tap(helper, job, 'start', at(date, '09:00'));
  await tap(foreman, job, 'driving', at(date, '14:00'));
  await sign(foreman, job);
  const page = await open(foreman, `jobs/${job.id}/close-out`);
  await button(page, 'Stop the clock of The helper').click();
  await input(page, 'Work ended at').fill('00:15');
  expect(await faultsOn(page)).toEqual([]);
  await button(page, 'Save').click();
  await button(page, 'Stop the clock of The foreman').click();
  await button(page, 'The work went on until now').click();
  await expect(button(page, 'Complete job')).toBeEnabled();
  await expect(page.getByRole('group', { name: 'Working' })).toContainText('15 h 15 min');
  await expect(page.getByRole('group', { name: 'Driving' })).toContainText(/[345]\d h/);
});
