import { button, expect, input } from './fixtures';

export const fileOf = (name, buffer, mimeType = 'application/octet-stream') => ({ name, buffer, mimeType });
export const note = (page, words) => page.getByRole('article').filter({ hasText: words });
export const tiles = (page, name = /^(Photo|Video) by/) => page.getByRole('button', { name });

/** Taps these buttons, and answers the file chooser that the last one opens. */
export async function choose(page, taps, files) {
  const chooser = page.waitForEvent('filechooser');
  for (const name of taps) await button(page, name).click();
  await (await chooser).setFiles(files);
}

export async function addCrewNote(page, words) {
  await input(page, 'Crew note').fill(words);
  await button(page, 'Add crew note').click();
}

export async function actOnNote(page, words, action) {
  await note(page, words)
    .getByRole('button', { name: /^Actions/ })
    .click();
  await button(page, action).click();
}

/** Waits until the picture inside has loaded. */
export async function expectPicture(locator) {
  await expect
    .poll(() =>
      locator
        .locator('img')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
}

/** How many thumbnails, or queued files, the browser's storage holds. */
export const countKept = (page, [database, store] = ['thumbnails', 'thumbnails']) =>
  page.evaluate(
    async ([database, store]) => {
      const resultOf = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      if (!(await indexedDB.databases()).some(({ name }) => name === database)) return 0;
      return resultOf(
        (await resultOf(indexedDB.open(database))).transaction(store).objectStore(store).count(),
      );
    },
    [database, store],
  );

export const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Goes offline once the app could reopen that way. */
export async function loseSignal(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

export async function reopen(page, path) {
  const context = page.context();
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto(path);
  return reopened;
}
