import { loadDemoOnce } from '../../dev/demo/load';
import { loginOf } from '../../dev/demo/people';
import { startTestServer } from '../support/testServer';
import { everyLink, faultsOn, recordsToShow, visit } from './everyScreen';
import { expect, test } from './fixtures';

/** Every screen is seen where it is tightest, in Spanish on a small phone, and on one of the wider devices. */
const DEVICES = [
  { size: 'small', colorScheme: 'light', locale: 'es-US', turn: 0 },
  { size: 'small', colorScheme: 'dark', locale: 'es-US', turn: 1 },
  { size: 'upright', colorScheme: 'dark', locale: 'en-US', turn: 0 },
  { size: 'desktop', colorScheme: 'light', locale: 'en-US', turn: 1 },
];

const LONG_ENDING = ' Wolfeschlegelsteinhausenbergerdorff de la Cruz';

let demo;

test.beforeAll(async () => {
  demo = await startTestServer();
  await loadDemoOnce(demo.db, demo.signIn);
  for (const table of ['companies', 'customers', 'trucks', 'users'])
    await demo.db
      .updateTable(table)
      .set((row) => ({ name: row('name', '||', LONG_ENDING) }))
      .execute();
  demo.owner = await demo.signIn(loginOf('owner'));
});

test.afterAll(() => demo.discard());

for (const { turn, ...device } of DEVICES) {
  test(`every screen is accessible and fits: ${Object.values(device).join(', ')}`, async ({ open }) => {
    test.slow();
    const signIn = await open(null, '', { ...device, url: demo.url });
    await expect(signIn.getByRole('textbox')).toBeVisible();
    expect.soft(await faultsOn(signIn), 'sign-in').toEqual([]);

    const links = everyLink(await recordsToShow(demo.owner));
    const page = await open(demo.owner, 'settings', { ...device, url: demo.url });
    for (const link of links.filter((_, index) => index % 2 === turn)) {
      await visit(page, link);
      expect.soft(await faultsOn(page), link).toEqual([]);
    }
  });
}

/** A link, and the buttons that lead from it. Each opens a sheet or a dialog, or another over the first. */
const LAYERS = [
  ['jobs/:jobId', /^Cancel job/],
  ['jobs/:jobId?section=payments', /^Add payment/],
  ['jobs/:jobId?section=inventory', /^\d+ × /, /^Remove/],
  ['my-jobs/:jobId', /^Photos/],
  ['dispatch/:jobId', /^Change hours/],
  ['people/:userId', /^Deactivate/],
  ['absence', /^Person or truck/],
];

test('sheets and dialogs are accessible, fit, hold the focus and give it back', async ({ open }) => {
  const records = await recordsToShow(demo.owner);
  const page = await open(demo.owner, 'settings', { size: 'small', colorScheme: 'dark', url: demo.url });
  const layers = page.locator('[aria-modal]');
  for (const [link, ...names] of LAYERS) {
    await page.goto(link.replace(/:(\w+)/, (_, name) => records[name]));
    const openers = [];
    for (const name of names) {
      const opener = await page.getByRole('button', { name }).first().elementHandle();
      await opener.press('Enter');
      await expect(layers).toHaveCount(openers.unshift(opener));
    }
    expect.soft(await faultsOn(page), link).toEqual([]);
    for (const key of ['Shift+Tab', 'Shift+Tab', 'Tab']) {
      await page.keyboard.press(key);
      await expect(layers.last().locator(':focus-within').first()).toBeAttached();
    }
    for (const opener of openers) {
      await page.keyboard.press('Escape');
      await expect
        .poll(() => opener.evaluate((element) => element === document.activeElement), link)
        .toBe(true);
    }
  }
});
