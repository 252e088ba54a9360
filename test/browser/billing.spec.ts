import { pricedMove } from '../support/money';
import { day } from '../support/moves';
import { button, expect, input, tab, test, text } from './fixtures';
import { saveAndLoseReply } from './loseReply';

const figure = (page, name) => page.getByRole('group', { name, exact: true });

async function pay(page, amount) {
  await button(page, 'Add payment').click();
  await input(page, 'Amount').fill(amount);
  await button(page, 'Save').click();
}

async function addLine(page, kind, fields) {
  await button(page, 'Add line').click();
  await page.getByRole('radio', { name: kind }).click();
  for (const [label, value] of Object.entries(fields)) await input(page, label).fill(value);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

test('acceptance check 3: 2 x 19.99 and 0.5 x 10.01 at no tax total $44.99', async ({ company, open }) => {
  const job = await pricedMove(company.owner, []);
  const page = await open(company.owner, `jobs/${job.id}`);
  await tab(page, 'Estimate').click();
  await addLine(page, 'Labor', { Quantity: '2', 'Unit price': '19.99' });
  await addLine(page, 'Material', { Description: 'Tape', Quantity: '0.5', 'Unit price': '10.01' });
  await expect(figure(page, 'Total: $44.99')).toContainText('$44.99');
  expect((await job.estimate()).totalCents).toBe(4499);
});

test('acceptance check 4: paying $200 of $500 leaves $300 due', async ({ company, open }) => {
  const job = await pricedMove(company.owner, [[1, 50000]]);
  const page = await open(company.owner, `jobs/${job.id}?section=payments`);
  const colleague = await open(await company.hire('manager'), `jobs/${job.id}?section=estimate`);
  await expect(figure(colleague, 'Due: $500.00')).toBeVisible();
  await pay(page, '200');
  await expect(figure(page, 'Due: $300.00')).toContainText('$300.00');
  await expect(figure(colleague, 'Due: $300.00')).toBeVisible();
});

test('a discount is typed as a plain amount, and a line can change its kind or go', async ({
  company,
  open,
}) => {
  const job = await pricedMove(company.owner, [[1, 10000]]);
  const page = await open(company.owner, `jobs/${job.id}?section=estimate`);
  await addLine(page, 'Discount', { Description: 'Coupon', Quantity: '0,5', 'Amount off': '10.01' });
  await expect(figure(page, 'Total: $94.99')).toBeVisible();
  await expect(button(page, 'Recalculate')).toBeHidden();

  await page.getByRole('button', { name: /^Coupon/ }).click();
  await page.getByRole('radio', { name: 'Extra' }).click();
  await expect(figure(page, 'Line amount: $5.01')).toBeVisible();
  await button(page, 'Save').click();
  await expect(figure(page, 'Total: $105.01')).toBeVisible();

  await page.getByRole('button', { name: /^Coupon/ }).click();
  await input(page, 'Quantity').fill('1,500');
  await button(page, 'Save').click();
  await expect(text(page, 'Write it with no comma: 1500 or 1.5')).toBeVisible();
  await button(page, 'Remove line').click();
  await button(page, 'Remove').click();
  await expect(figure(page, 'Total: $100.00')).toBeVisible();
});

test('100.05 at 10% is settled by "110.06" with no warning, and 8.875% is refused', async ({
  company,
  open,
}) => {
  const job = await pricedMove(company.owner, [[1, 10005]]);
  const page = await open(company.owner, `jobs/${job.id}?section=estimate`);
  await button(page, 'Tax rate').click();
  await input(page, 'Tax rate (%)').fill('8.875');
  await button(page, 'Save').click();
  await expect(text(page, 'at most 2 decimals')).toBeVisible();
  await input(page, 'Tax rate (%)').fill('10');
  await button(page, 'Save').click();
  await expect(figure(page, 'Tax (10%): $10.01')).toBeVisible();

  await tab(page, 'Payments').click();
  await pay(page, '110.06');
  await expect(text(page, 'Paid in full')).toBeVisible();
  expect(await job.estimate()).toMatchObject({ totalCents: 11006, dueCents: 0 });
});

test('amounts are read as people type them, within the limits', async ({ company, open }) => {
  const job = await pricedMove(company.owner, [[1, 20_000_000]]);
  const page = await open(company.owner, `jobs/${job.id}?section=payments`);
  for (const typed of ['19.99', '$1,250', '1 250.5', '19,99']) {
    await pay(page, typed);
    await expect(button(page, 'Save')).toBeHidden();
  }
  await pay(page, '0');
  await expect(text(page, 'Enter more than zero')).toBeVisible();
  await input(page, 'Amount').fill('100000.01');
  await expect(text(page, 'One payment is at most 100,000.00')).toBeVisible();
  const amounts = (await job.payments()).map(({ amountCents }) => amountCents);
  expect(amounts.sort((a, b) => a - b)).toEqual([1999, 1999, 125000, 125050]);
});

test("an overpayment asks first, keeps the company's date, and can be voided", async ({ company, open }) => {
  const job = await pricedMove(company.owner, [[1, 10000]]);
  const page = await open(company.owner, `jobs/${job.id}?section=payments`, { timezoneId: 'Asia/Tokyo' });
  await pay(page, '150');
  await expect(text(page, 'This is $50.00 more than is due.')).toBeVisible();
  await button(page.getByLabel('Record an overpayment?'), 'Cancel').click();
  expect(await job.payments()).toEqual([]);

  await input(page, 'Date').fill('2026-12-31');
  await button(page, 'Save').click();
  await button(page, 'Record anyway').click();
  await expect(text(page, 'Overpaid by $50.00')).toBeVisible();

  await button(page, 'Void the payment of $150.00').click();
  await input(page, 'Reason').fill('Meant for another job');
  await button(page, 'Void payment').click();
  await expect(figure(page, 'Due: $100.00')).toBeVisible();
  await expect(text(page, 'Meant for another job')).toBeVisible();
  expect(await job.payments()).toMatchObject([{ paidAt: '2026-12-31T17:00:00.000Z' }]);
});

test('a double tap, and a try after a lost reply, each record one payment', async ({ company, open }) => {
  const job = await pricedMove(company.owner, [[1, 50000]]);
  const page = await open(company.owner, `jobs/${job.id}?section=payments`, { serviceWorkers: 'block' });
  await button(page, 'Add payment').click();
  await input(page, 'Amount').fill('100');
  await button(page, 'Save').dblclick();
  await expect(figure(page, 'Due: $400.00')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();

  await button(page, 'Add payment').click();
  await input(page, 'Amount').fill('50');
  await saveAndLoseReply(page);
  await input(page, 'Amount').fill('60');
  await button(page, 'Save').click();
  await expect(text(page, 'Your first try arrived: $50.00')).toBeVisible();
  expect(await job.estimate()).toMatchObject({ paidCents: 15000 });
});

test('offline, payments can be read but not added or voided', async ({ company, open }) => {
  const job = await pricedMove(company.owner, [[1, 50000]]);
  await job.pay(10000);
  const page = await open(company.owner, `jobs/${job.id}?section=payments`);
  await expect(button(page, 'Add payment')).toBeEnabled();
  await expect(figure(page, 'Due: $400.00')).toBeVisible();
  await page.context().setOffline(true);
  await expect(text(page, 'This needs a connection')).toBeVisible();
  await expect(button(page, 'Add payment')).toBeDisabled();
  await expect(button(page, 'Void the payment of $100.00')).toBeDisabled();

  await page.context().setOffline(false);
  await button(page, 'Add payment').click();
  await button(page, 'Whole balance: $400.00').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Paid in full')).toBeVisible();
});

test('a total that the lines do not give shows the recalculate warning', async ({ company, open }) => {
  const job = await pricedMove(company.owner, [[1, 50000]]);
  const page = await open(company.owner, 'settings', { serviceWorkers: 'block' });
  const json = { ...(await job.estimate()), totalCents: 50001 };
  // Every answer is wrong until the button is pressed, so no background refresh clears the warning.
  await page.addInitScript("addEventListener('click', () => (window.pressed = true), true)");
  await page.route('**/estimate', async (route) =>
    (await page.evaluate('window.pressed')) ? route.continue() : route.fulfill({ json }),
  );
  await page.goto(`jobs/${job.id}?section=estimate`);
  await expect(figure(page, 'Total: $500.01')).toBeVisible();
  await button(page, 'Recalculate').click();
  await expect(figure(page, 'Total: $500.00')).toBeVisible();
  await expect(button(page, 'Recalculate')).toBeHidden();
  await page.unrouteAll({ behavior: 'wait' });
});

test('each tile opens the list behind it, and a dispatcher has no tiles', async ({ company, open }) => {
  const { owner } = company;
  await (await pricedMove(owner, [[1, 50000]], { customer: { name: 'Bea Booked' } })).pay(12000);
  await pricedMove(owner, [[1, 700]], { status: 'lead', customer: { name: 'Leo Lead' } });
  const page = await open(owner, 'today');
  await page.getByRole('button', { name: /^Received in \w+: \$120.00/ }).click();
  await expect(page.getByRole('button', { name: /Bea Booked.*\$120.00/ })).toBeVisible();
  await button(page, 'Month before').click();
  await expect(page).toHaveURL(/month=/);
  await page.reload();
  await expect(figure(page, 'Total: $0.00')).toBeVisible();
  await expect(text(page, 'No payments in this month')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Owed: $380.00').click();
  await page.getByRole('button', { name: /Bea Booked.*\$380.00/ }).click();
  await expect(figure(page, 'Due: $380.00')).toBeVisible();

  // A wide screen's link to the same list.
  await page.goto('today?list=owed');
  await expect(figure(page, 'Total: $380.00')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'New leads: 1').click();
  await expect(page).toHaveURL(/jobs\?status=lead/);
  await expect(text(page, 'Leo Lead')).toBeVisible();
  await expect(text(page, 'Bea Booked')).toBeHidden();

  const dispatcher = await open(await company.hire('dispatcher'), 'today');
  await expect(text(dispatcher, 'Bea Booked')).toBeVisible();
  await expect(dispatcher.getByText(/\$|Owed/)).toHaveCount(0);
});

test('an extra that arrives after the job was closed is marked late, and counts', async ({
  company,
  open,
}) => {
  const { owner } = company;
  const job = await pricedMove(owner, [[1, 10000]]);
  await owner.call('updateJob', { params: job, body: { status: 'cancelled' } });
  const body = { label: 'Long carry', qty: 1, unitCents: 2500, createdAt: job.updatedAt };
  await owner.call('addExtra', { params: job, body });
  const page = await open(owner, `jobs/${job.id}?section=estimate`);
  await expect(page.getByRole('button', { name: /^Long carry.*Received late/ })).toBeVisible();
  await expect(figure(page, 'Total: $125.00')).toBeVisible();
});

test('a new owner goes from a phone call to a lead, inventory, estimate, booking and deposit', async ({
  company,
  open,
}) => {
  const page = await open(company.owner, 'jobs');
  await button(page, 'Add a job').click();
  await input(page, 'Customer name').fill('Ida Marsh');
  await button(page, 'Save').click();

  await tab(page, 'Inventory').click();
  for (const step of [
    'Add items',
    'Use the starter catalog',
    'One more: Armoire',
    'Save',
    'Set job volume to 40 cu ft',
  ])
    await button(page, step).click();
  await tab(page, 'Estimate').click();
  await addLine(page, 'Labor', { Quantity: '4', 'Unit price': '125' });

  await tab(page, 'Overview').click();
  await button(page, 'Mark as estimated').click();
  await button(page, 'Book move').click();
  await input(page.getByRole('dialog'), 'Date').fill(day(2));
  await input(page, 'Arrives from').fill('08:00');
  await button(page.getByRole('dialog'), 'Book move').click();

  await tab(page, 'Payments').click();
  await pay(page, '100');
  await expect(figure(page, 'Due: $400.00')).toBeVisible();
  expect(await company.owner.call('getSummary')).toEqual({
    receivedCents: 10000,
    owedCents: 40000,
    newLeads: 0,
  });
});
