import { assign, at, bookMove, day } from '../support/moves';
import { button, expect, input, test, text } from './fixtures';

const row = (page, name) => page.getByRole('button', { name });
const stored = (owner, job) => owner.call('getJob', { params: job });

test('one form books a move with its customer, window and addresses, from any time zone', async ({
  company,
  open,
}) => {
  const page = await open(company.owner, 'today', { timezoneId: 'America/Los_Angeles' });
  await expect(text(page, 'No moves scheduled')).toBeVisible();
  await button(page, 'New job').click();
  await input(page, 'Customer name').fill('José Álvarez');
  await input(page, 'Phone').fill('555-0142');
  await page.getByRole('radio', { name: 'Booked' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'A booked move needs an arrival window')).toBeVisible();

  await input(page, 'Date').fill(day(1));
  await input(page, 'Arrives from').fill('09:00');
  await input(page, 'Arrives by').fill('10:00');
  await expect(text(page, 'New York time')).toHaveCount(2);
  await input(page, 'Estimated hours').fill('5,5');
  const origin = page.getByRole('group', { name: 'Origin' });
  await input(origin, 'Address').fill('214 W 85th St');
  await input(origin, 'Floor').fill('4');
  await button(origin, 'Access: Not known').click();
  await page.getByRole('radio', { name: 'Stairs' }).click();
  await input(origin, 'Coordinates').fill('https://www.google.com/maps/@40.7875,-73.9765,17z');
  await button(page, 'Add a stop').click();
  await input(page.getByRole('group', { name: 'Stop' }), 'Address').fill('Storage unit 12');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a whole phone number')).toBeVisible();
  await input(page, 'Phone').fill('212.555.0142');
  await button(page, 'Save').click();

  await expect(page.getByRole('region', { name: 'Job #1' })).toContainText('(212) 555-0142');
  expect((await company.owner.call('listJobs')).items).toMatchObject([
    {
      status: 'booked',
      estHours: 5.5,
      arrivalStart: at(day(1), '09:00'),
      arrivalEnd: at(day(1), '10:00'),
      addresses: [
        { kind: 'origin', floor: 4, access: 'stairs', lat: 40.7875, lng: -73.9765 },
        { kind: 'stop', line: 'Storage unit 12' },
      ],
    },
  ]);
  await button(page, 'Back').click();
  await expect(row(page, /9:00 AM.*José Álvarez/)).toContainText('No crew yet');
});

test('acceptance check 12: on a tablet the list stays on the left, and the job opens on the right', async ({
  company,
  open,
}) => {
  await bookMove(company.owner);
  const page = await open(company.owner, 'jobs', { size: 'tablet' });
  const listed = row(page, /Job #1.*Carla Customer/);
  await listed.click();
  const detail = page.getByRole('region', { name: 'Job #1' });
  await expect(detail).toContainText('Move details');
  const [left, right] = [await listed.boundingBox(), await detail.boundingBox()];
  expect(left.x + left.width).toBeLessThanOrEqual(right.x);
});

test('an address is added without scrolling to it, and its map opens beside the app', async ({
  company,
  open,
}) => {
  const job = await bookMove(company.owner);
  const page = await open(company.owner, `jobs/${job.id}`);
  await page.context().route('https://yandex.com/**', (route) => route.fulfill({ body: 'A map' }));
  await button(page, 'Add addresses').click();
  await expect(input(page, 'Address').first()).toBeFocused();
  await expect(input(page, 'Address').first()).toBeInViewport();
  await page.keyboard.type('1 Elm St\n');

  const map = page.context().waitForEvent('page');
  await button(page, 'Open in maps: 1 Elm St').click();
  await expect(await map).toHaveURL('https://yandex.com/maps/?text=1%20Elm%20St');
  await expect(page.getByRole('region', { name: 'Job #1' })).toBeVisible();
});

test('a stale edit is refused, keeps what was typed, and then saves only that', async ({ company, open }) => {
  const { owner } = company;
  const job = await bookMove(owner, {
    addresses: [{ kind: 'origin', line: '1 Elm St', lat: 40.5, lng: -74 }],
  });
  const page = await open(owner, `jobs/${job.id}`);
  await button(page, 'Edit job').click();
  await input(page, 'Move size').fill('Townhouse');

  const theirs = { moversCount: 5, addresses: [{ ...job.addresses[0], line: '2 Elm St' }] };
  async function letAnotherEditOvertake(route) {
    await owner.call('updateJob', { params: job, body: theirs });
    await route.continue();
  }
  await page.route(
    (url) => url.pathname === `/jobs/${job.id}`,
    (route) => (route.request().method() === 'PATCH' ? letAnotherEditOvertake(route) : route.continue()),
  );
  await button(page, 'Save').click();
  await expect(text(page, 'Someone changed this after you did')).toBeVisible();
  await expect(input(page, 'Move size')).toHaveValue('Townhouse');

  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Save').click();
  await expect(text(page, 'Townhouse')).toBeVisible();
  expect(await stored(owner, job)).toMatchObject({ moveSize: 'Townhouse', ...theirs });
});

test("a known caller's lead is booked by entering its window, and then cancelled", async ({
  company,
  open,
}) => {
  const { owner } = company;
  const customer = await owner.call('createCustomer', { body: { name: 'Ida Marsh', phone: '2125550142' } });
  const page = await open(owner, 'jobs', { size: 'tablet' });
  await button(page, 'Add a job').click();
  await input(page, 'Phone').fill('+1 212 555 0142');
  await button(page, 'Use: Ida Marsh').click();
  await button(page, 'Save').click();

  await button(page, 'Mark as estimated').click();
  await button(page, 'Book move').click();
  await input(page.getByRole('dialog'), 'Date').fill(day(2));
  await input(page, 'Arrives from').fill('08:00');
  await button(page.getByRole('dialog'), 'Book move').click();
  await expect(row(page, /Job #1.*Ida Marsh/)).toContainText('Booked');

  await button(page, 'Cancel job').click();
  await button(page.getByRole('dialog'), 'Cancel job').click();
  await expect(row(page, /Job #1.*Ida Marsh/)).toContainText('Cancelled');
  expect((await owner.call('listJobs')).items).toMatchObject([
    { customerId: customer.id, arrivalStart: at(day(2), '08:00') },
  ]);
});

test('an edit that would double-book the crew asks first', async ({ company, open }) => {
  const { owner } = company;
  const helper = await company.hire('helper');
  const jobs = [
    await bookMove(owner, { date: day(1) }),
    await bookMove(owner, { date: day(1), time: '14:00' }),
  ];
  for (const job of jobs) await assign(owner, job, [helper]);
  const page = await open(owner, `jobs/${jobs[0].id}`);
  await button(page, 'Edit job').click();
  await input(page, 'Estimated hours').fill('9');
  await button(page, 'Save').click();
  await expect(text(page, 'Busy: job #2')).toBeVisible();
  expect((await stored(owner, jobs[0])).estHours).toBe(4);
  await button(page, 'Save anyway').click();
  await expect(page.getByRole('region', { name: 'Job #1' })).toContainText('9:00 AM–6:00 PM');
});

test('search and filters narrow the jobs, and outlast a reload', async ({ company, open }) => {
  const { owner } = company;
  await bookMove(owner, { customer: { name: 'José Álvarez' } });
  await bookMove(owner, { customer: { name: 'José Pérez' }, status: 'lead' });
  await bookMove(owner, { status: 'lead' });
  const page = await open(owner, 'jobs');
  await page.getByRole('searchbox').pressSequentially('jose');
  await expect(row(page, /Job #/)).toHaveCount(2);
  await button(page, 'Status: All statuses').click();
  await page.getByRole('radio', { name: 'Lead' }).click();
  await expect(page).toHaveURL(/status=lead/);
  await page.reload();
  await expect(row(page, /Job #/)).toHaveText([/José Pérez/]);
  await input(page, 'Date').fill(day(1));
  await expect(text(page, 'Nothing matches')).toBeVisible();
});

test('a customer is added, edited and given a job, which opens whole beside the list', async ({
  company,
  open,
}) => {
  const page = await open(company.owner, 'customers', { size: 'tablet' });
  await button(page, 'Add a customer').click();
  await input(page, 'Customer name').fill('Ida Marsh');
  await button(page, 'Save').click();
  await button(page, 'Edit customer').click();
  await input(page, 'Phone').fill('2125550142');
  await button(page, 'Save').click();
  const listed = row(page, /Ida Marsh \(212\) 555-0142/);
  await expect(listed).toContainText('Lead');

  const link = page.url();
  await button(page, 'Add a job').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('region', { name: 'Job #1' })).toBeVisible();
  await page.goto(link);
  await row(page, /Job #1/).click();
  await expect(page.getByRole('region', { name: 'Job #1' })).toContainText('Move details');
  await expect(listed).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('region', { name: 'Ida Marsh' })).toBeVisible();
});

test('a swipe on a job uncovers its shortcuts, and does not open it', async ({ company, open }) => {
  await bookMove(company.owner);
  const page = await open(company.owner, 'jobs', { hasTouch: true, isMobile: true });
  await expect(text(page, 'Cancel job')).toBeAttached();
  const y = (await row(page, /Job #1/).boundingBox()).y + 30;
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 340, y });
  for (let x = 320; x > 100; x -= 20) await touch('touchMove', { x, y });
  await touch('touchEnd');
  // A click, because Chromium takes a tap that follows a flick at once for the end of the flick.
  await text(page, 'Cancel job').click();
  await button(page.getByRole('dialog'), 'Cancel job').click();
  await expect(row(page, /Job #1/)).toContainText('Cancelled');
});
