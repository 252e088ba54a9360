import { pricedMove } from '../support/money';
import { bookMove, day } from '../support/moves';
import { button, expect, input, test, text } from './fixtures';
import { saveAndLoseReply } from './loseReply';

const stored = (owner, job) => owner.call('getJob', { params: job });

test('two people edit different addresses of one job, and both edits stand', async ({
  company: { owner },
  open,
}) => {
  const job = await bookMove(owner, {
    addresses: [
      { kind: 'origin', line: '1 Elm St' },
      { kind: 'destination', line: '9 Oak Ave' },
    ],
  });
  const page = await open(owner, `job-form?jobId=${job.id}`);
  await input(page.getByRole('group', { name: 'Destination' }), 'Floor').fill('3');

  const [origin, destination] = job.addresses;
  const theirs = [
    { ...origin, accessNote: 'Gate code 4411' },
    { kind: 'stop', line: 'Storage' },
  ];
  await owner.call('updateJob', { params: job, body: { addresses: [...theirs, destination] } });
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  expect((await stored(owner, job)).addresses).toMatchObject([...theirs, { ...destination, floor: 3 }]);
});

test('what is corrected after a lost reply is saved, on one job', async ({ company: { owner }, open }) => {
  const page = await open(owner, 'job-form', { serviceWorkers: 'block' });
  await input(page, 'Customer name').fill('Ida Mash');
  await saveAndLoseReply(page);
  await input(page, 'Customer name').fill('Ida Marsh');
  await input(page, 'Movers').fill('3');
  await button(page, 'Save').click();
  await expect(page.getByRole('region', { name: 'Job #1' })).toBeVisible();
  expect((await owner.call('listJobs')).items).toMatchObject([{ moversCount: 3 }]);
  expect((await owner.call('listCustomers')).items).toMatchObject([{ name: 'Ida Marsh' }]);
});

test('a price that is corrected after a lost reply is the one that counts', async ({ company, open }) => {
  const job = await pricedMove(company.owner, []);
  const page = await open(company.owner, `jobs/${job.id}?section=estimate`, { serviceWorkers: 'block' });
  await button(page, 'Add line').click();
  await input(page, 'Unit price').fill('15');
  await saveAndLoseReply(page);
  await input(page, 'Unit price').fill('150');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  expect((await job.estimate()).lines).toMatchObject([{ unitCents: 15000 }]);
});

test('the estimate offers the next step, and a second tap on it books nothing unasked', async ({
  company: { owner },
  open,
}) => {
  const job = await pricedMove(owner, [[1, 50000]], { status: 'lead' });
  const page = await open(owner, `jobs/${job.id}?section=estimate`);
  await button(page, 'Mark as estimated').click();
  await button(page, 'Book move').click();
  await expect(text(page, 'Book job #1?')).toBeVisible();
  expect((await stored(owner, job)).status).toBe('estimated');
  await button(page.getByLabel('Book job #1?'), 'Book move').click();
  await expect(text(page, 'Booked')).toBeVisible();
});

test('a date in the past is pointed out as it is entered', async ({ company: { owner }, open }) => {
  const job = await bookMove(owner, { date: day(-1) });
  const page = await open(owner, `job-form?jobId=${job.id}`);
  await expect(input(page, 'Date')).toHaveValue(day(-1));
  await expect(text(page, 'That date has passed')).toBeHidden();
  await input(page, 'Date').fill(day(-360));
  await expect(text(page, 'That date has passed')).toBeVisible();
  await input(page, 'Date').fill(day());
  await expect(text(page, 'That date has passed')).toBeHidden();
});
