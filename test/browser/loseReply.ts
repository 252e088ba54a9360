import { button, expect, text } from './fixtures';

/** Presses Save. The server stores the record, but its reply never reaches the page. */
export async function saveAndLoseReply(page) {
  await page.route('**', (route) =>
    route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await button(page, 'Save').click();
  await expect(text(page, 'Cannot reach the server')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
}
