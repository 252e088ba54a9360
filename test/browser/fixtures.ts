import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../support/testServer';

export { expect };

const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  upright: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
  desktop: { width: 1440, height: 900 },
};

/** A control by its role and its whole name. */
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
/** An input by its label, and text as shown. Screens under the open one are still in the page, but hidden. */
export const input = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) => page.getByText(words).filter({ visible: true });

export async function signInThroughScreens(page, email, readCode) {
  await input(page, 'Work email').fill(email);
  await button(page, 'Send code').click();
  await expect(input(page, 'Sign-in code')).toBeVisible();
  await input(page, 'Sign-in code').fill(await readCode(email));
  await expect(button(page, 'Settings')).toBeVisible();
}

export const test = base.extend({
  serverSettings: [{}, { scope: 'worker', option: true }],

  /** The real server, serving the built browser app. */
  server: [
    async ({ serverSettings }, use) => {
      const server = await startTestServer({ settings: serverSettings });
      await use(server);
      await server.discard();
    },
    { scope: 'worker' },
  ],

  company: async ({ server }, use) => use(await server.newCompany()),

  /** `open(person, 'jobs')` opens a link on a device of its own, signed in as that person, or with null as nobody. */
  open: async ({ browser, server }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (person, path = '', { size = 'phone', url = server.url, ...options } = {}) => {
      const stored = person ? { token: person.token, me: JSON.stringify(await person.call('getMe')) } : {};
      const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        baseURL: `${url}/app/`,
        viewport: SIZES[size],
        locale: 'en-US',
        timezoneId: 'America/New_York',
        storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
        ...options,
      });
      contexts.push(context.on('weberror', (fault) => faults.push(fault.error().stack)));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
