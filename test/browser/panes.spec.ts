import { pricedMove } from '../support/money';
import { assign, day } from '../support/moves';
import { button, expect, input, tab, test, text } from './fixtures';

const row = (page, words) => page.getByRole('button', { name: words });
const pane = (page, name) => page.getByRole('region', { name, exact: true });

/** A booked job on which $500 is owed. */
const owingJob = ({ owner }) =>
  pricedMove(owner, [[1, 50_000]], { date: day(5), customer: { name: 'Ann First' } });

test('on a tablet, what is owed and received keeps its list beside the job', async ({ company, open }) => {
  await owingJob(company);
  const page = await open(company.owner, 'today', { size: 'tablet' });
  await row(page, /^Owed/).click();
  await row(page, /Ann First/).click();
  await button(pane(page, 'Job #1'), 'Add payment').click();
  await input(page, 'Amount').fill('200');

  // Not `goBack`, which waits for a step that is never taken.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(row(page, /Ann First.*\$300\.00/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goBack();
  await expect(pane(page, 'Job #1')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Owed' })).toBeVisible();
  await page.goBack();
  await row(page, /^Received/).click();
  await row(page, /Ann First.*\$200\.00/).click();
  await expect(pane(page, 'Job #1')).toBeVisible();
  await tab(page, 'Today').click();
  await expect(row(page, /^Owed/)).toBeVisible();
  await expect(page).toHaveURL(/\/app\/today$/);
});

test('on a tablet, a person, a truck and their job open beside the list', async ({ company, open }) => {
  const { owner } = company;
  const hal = await company.hire('driver', { name: 'Hal Driver' });
  const truck = await owner.call('createTruck', { body: { name: 'Big Blue' } });
  await assign(owner, await owingJob(company), [hal], { truckId: truck.id });
  const page = await open(owner, 'company', { size: 'upright' });
  await input(page, 'Name, email or phone').fill('hal d');
  await row(page, /Hal Driver/).click();
  await row(pane(page, 'Hal Driver'), /Ann First/).click();
  await expect(pane(page, 'Job #1')).toContainText('Big Blue');
  await expect(input(page, 'Name, email or phone')).toHaveValue('hal d');

  await page.keyboard.press('Escape');
  await expect(pane(page, 'Hal Driver')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(row(page, /Hal Driver/)).toBeFocused();
  await row(page, /^Trucks/).click();
  await row(page, /Big Blue/).click();
  await expect(pane(page, 'Big Blue')).toContainText('Ann First');
  await expect(button(page, 'Add truck')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, /^Catalog/)).toBeVisible();
});

for (const size of ['phone', 'tablet']) {
  test(`Back takes a question away with what it was about: ${size}`, async ({ company, open }) => {
    await owingJob(company);
    const page = await open(company.owner, 'jobs', { size });
    await row(page, /Ann First/).click();
    await button(page, 'Cancel job').click();
    await expect(text(page, 'Cancel job #1?')).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(row(page, /Ann First.*Booked/)).toBeVisible();
  });
}
