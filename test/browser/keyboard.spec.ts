import { randomUUID } from 'node:crypto';
import { day } from '../support/moves';
import { button, expect, input, tab, test, text } from './fixtures';

const MOST_STOPS = 60;

/** Presses Tab until the control has the focus, and checks that this shows. */
async function tabTo(control, key = 'Tab') {
  await expect(control).toBeVisible();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stops = 0; stops < MOST_STOPS && !(await hasFocus()); stops++)
    await control.page().keyboard.press(key);
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
}

test('the office books and dispatches a job with no mouse', async ({ company, open }) => {
  const hal = await company.hire('driver', { name: 'Hal Driver' });
  await company.owner.call('createTruck', { body: { id: randomUUID(), name: 'Big Blue' } });
  const page = await open(company.owner, '', { size: 'desktop' });
  const { keyboard } = page;

  await tabTo(tab(page, 'Jobs'));
  await keyboard.press('Space');
  await tabTo(button(page, 'New job'));
  await keyboard.press('Enter');
  await expect(page).toHaveTitle('New job · Walkboard');
  await keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();

  await tabTo(input(page, 'Customer name'));
  await keyboard.type('Ann First');
  await keyboard.press('Escape');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await keyboard.press('Escape');
  await expect(input(page, 'Customer name')).toBeFocused();

  await tabTo(page.getByRole('radio', { name: 'Booked' }));
  await keyboard.press('Space');
  const [year, month, date] = day(1).split('-');
  await tabTo(button(page, 'Save'));
  await keyboard.press('Enter');
  await expect(input(page, 'Date')).toBeFocused();
  await keyboard.type(month + date + year);
  await tabTo(input(page, 'Arrives from'));
  await keyboard.type('0900A');
  await keyboard.press('Enter');
  await expect(page.getByRole('region', { name: 'Job #1' })).toContainText('Ann First');

  await tabTo(button(page, 'Assign crew'));
  await keyboard.press('Enter');
  await tabTo(page.getByRole('checkbox', { name: /^Big Blue/ }));
  await keyboard.press('Space');
  await tabTo(page.getByRole('checkbox', { name: /^Hal Driver/ }));
  await keyboard.press('Enter');
  await tabTo(button(page, 'Save'));
  await keyboard.press('Enter');
  await expect(text(page, 'Crew saved')).toBeVisible();

  const { items } = await company.owner.call('listJobs', { query: {} });
  expect(items).toMatchObject([
    { status: 'booked', assignments: [{ truckName: 'Big Blue', userIds: [hal.id] }] },
  ]);
});

test('the focus goes into screens, panes and sheets, and Escape brings it back', async ({
  company,
  open,
}) => {
  await company.owner.call('createJob', { body: { id: randomUUID(), customer: { name: 'Ann First' } } });
  const page = await open(company.owner, 'jobs', { size: 'desktop' });
  const { keyboard } = page;

  await tabTo(button(page, 'Settings'));
  await keyboard.press('Enter');
  await tabTo(page.getByRole('radio', { name: 'System' }));
  await keyboard.press('ArrowLeft');
  await keyboard.press('Space');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await keyboard.press('Escape');
  await expect(button(page, 'Settings')).toBeFocused();

  const filter = page.getByRole('button', { name: /^Status/ });
  await tabTo(filter);
  await keyboard.press('Enter');
  await expect(page.getByRole('radio', { name: 'All statuses' })).toBeFocused();
  await keyboard.press('Escape');
  await expect(filter).toBeFocused();

  const row = page.getByRole('button', { name: /Ann First/ }).first();
  await tabTo(row);
  await keyboard.press('Enter');
  const pane = page.getByRole('region', { name: 'Job #1' });
  await expect(pane).toBeVisible();
  await keyboard.press('Tab');
  await expect(pane.locator(':focus')).toHaveCount(1);
  await keyboard.press('Escape');
  await expect(pane).toBeHidden();
  await expect(row).toBeFocused();
});

test('Tab goes down a long list row by row, and back up, though its rows are recycled', async ({
  company,
  open,
}) => {
  const names = Array.from({ length: 40 }, (_, index) => `Customer ${index + 10}`);
  await Promise.all(names.map((name) => company.owner.call('createCustomer', { body: { name } })));
  const page = await open(company.owner, 'customers', { size: 'small' });
  const row = (name) => page.getByRole('button', { name }).first();

  await tabTo(row(names[0]));
  for (const [key, order] of [
    ['Tab', names],
    ['Shift+Tab', names.toReversed()],
  ]) {
    for (const name of order.slice(1)) {
      await expect(row(name)).toBeAttached();
      await page.keyboard.press(key);
      await expect(row(name)).toBeFocused();
    }
  }
});
