import { randomUUID } from 'node:crypto';
import { button, expect, input, tab, test, text } from './fixtures';

const addLead = ({ owner }, name) =>
  owner.call('createJob', { body: { id: randomUUID(), customer: { name } } });
const jobPane = (page) => page.getByRole('region', { name: /^Job #/ });

test('a mistyped or hand-edited link leads somewhere', async ({ company, open }) => {
  await addLead(company, 'Ann First');
  const page = await open(company.owner, 'jbos');
  await expect(text(page, 'There is no such page')).toBeVisible();
  await button(page, 'Go to start').click();
  await expect(page).toHaveURL(/\/app\/today$/);

  await page.goto('jobs?q=a&q=b&date=soon&status');
  await expect(text(page, 'Ann First')).toBeVisible();
  for (const link of ['jobs/12', 'dispatch/nothing', `people/${randomUUID()}`]) {
    await page.goto(link);
    await expect(button(page, 'Go to start')).toBeVisible();
  }
});

test('a screen that fails to draw offers a way back', async ({ company, open }) => {
  const job = await addLead(company, 'Ann First');
  const page = await open(company.owner, 'jobs', { serviceWorkers: 'block' });
  await page.route(`**/jobs/${job.id}`, (route) => route.fulfill({ json: { ...job, customer: null } }));
  await text(page, 'Ann First').click();
  await expect(text(page, 'This screen could not be shown')).toBeVisible();
  await button(page, 'Go to start').click();
  await expect(tab(page, 'Today')).toHaveAttribute('aria-selected', 'true');
});

test("the browser's Back and reload ask before they drop a half-filled form", async ({ company, open }) => {
  const page = await open(company.owner, 'jobs');
  await button(page, 'New job').click();
  await input(page, 'Customer name').fill('Half Typed');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();

  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(input(page, 'Customer name')).toHaveValue('Half Typed');
  await expect(page).toHaveURL(/job-form/);

  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/\/app\/jobs$/);
  await expect(page).toHaveTitle('Jobs · Walkboard');
});

test("Back closes a split tab's job, and its link opens on a phone too", async ({ company, open }) => {
  await addLead(company, 'Ann First');
  await addLead(company, 'Bob Second');
  const page = await open(company.owner, '', { size: 'desktop' });
  await tab(page, 'Jobs').click();
  await text(page, 'Ann First').click();
  await text(page, 'Bob Second').click();
  await expect(jobPane(page)).toContainText('Bob Second');
  await expect(jobPane(await open(company.owner, page.url()))).toContainText('Bob Second');

  await page.goBack();
  await expect(text(page, 'Pick a job to see it here')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/jobs$/);
  await page.goForward();
  await button(jobPane(page), 'Close').click();
  await expect(page).toHaveURL(/\/app\/jobs$/);
  await page.goBack();
  await expect(tab(page, 'Today')).toHaveAttribute('aria-selected', 'true');
});

test('a swipe or a double click presses nothing else', async ({ company, open }) => {
  await addLead(company, 'Ann First');
  const page = await open(company.owner, 'jobs');
  await expect(page.getByText('Edit', { exact: true })).toBeAttached();
  const { y } = await text(page, 'Ann First').boundingBox();
  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(150, y, { steps: 8 });
  await page.mouse.up();

  await button(page, 'New job').dblclick({ delay: 80 });
  await expect(input(page, 'Customer name')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a list that is out of sight keeps its place, and draws no more rows', async ({ company, open }) => {
  await Promise.all(Array.from({ length: 45 }, (_, index) => addLead(company, `Customer ${index}`)));
  const page = await open(company.owner, 'jobs');
  const rows = page.getByText(/Customer \d/);
  await rows.nth(3).hover();
  await page.mouse.wheel(0, 1200);
  await expect(page.getByText(/#45\b/)).toHaveCount(0);
  const name = await rows.nth(3).innerText();
  const row = page.getByText(name, { exact: true });
  const place = await row.boundingBox();

  await button(page, 'Settings').click();
  await expect(text(page, 'This device')).toBeVisible();
  expect(await rows.count()).toBeLessThan(35);
  await button(page, 'Back').click();
  await expect.poll(() => row.boundingBox()).toEqual(place);
});

test('the wheel scrolls a form from beside its column', async ({ company, open }) => {
  const page = await open(company.owner, 'job-form', { size: 'desktop' });
  await expect(input(page, 'Customer name')).toBeInViewport();
  await page.mouse.move(40, 400);
  await page.mouse.wheel(0, 600);
  await expect(input(page, 'Customer name')).not.toBeInViewport();
});

test('the calendar, whose code loads later, recovers if the signal went before it came', async ({
  company,
  open,
}) => {
  await company.owner.call('createTruck', { body: { id: randomUUID(), name: 'Big Blue' } });
  const page = await open(company.owner, 'jobs', { serviceWorkers: 'block' });
  await page.route('**/parts-*.js', (route) => route.abort());
  await page.reload();
  await tab(page, 'Calendar').click();
  await page.context().setOffline(true);
  await expect(text(page, 'You are offline')).toBeVisible();
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(text(page, 'Big Blue')).toBeVisible();
});

test("the calendar's code is fetched unasked, so it opens once the signal has gone", async ({
  company,
  open,
}) => {
  const page = await open(company.owner, '', { serviceWorkers: 'block' });
  await page.waitForFunction(() => performance.getEntries().some(({ name }) => name.includes('/parts-')));
  await page.context().setOffline(true);
  await tab(page, 'Calendar').click();
  await expect(text(page, /^Wed$/)).toBeVisible();
});

test('a page of the release before can still load its later code after an upgrade', async ({ open }) => {
  const earlier = '/app/_expo/static/js/web/parts-earlier.js';
  const page = await open(null);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.evaluate(async (file) => {
    const held = (await caches.keys()).find((name) => name.includes('precache'));
    await (await caches.open(held)).put(`${file}?revision`, new Response('earlier code'));
    await new Promise((resolve, reject) => {
      navigator.serviceWorker.oncontrollerchange = resolve;
      navigator.serviceWorker.register('/app/sw.js?next-release').catch(reject);
    });
  }, earlier);
  expect(await page.evaluate(async (file) => (await fetch(file)).text(), earlier)).toBe('earlier code');
});
