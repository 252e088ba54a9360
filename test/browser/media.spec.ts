import { stat, truncate, writeFile } from 'node:fs/promises';
import { LARGEST_BYTES } from '@walkboard/domain/media';
import { jobWithNotes } from '../support/jobWithNotes';
import { clip, heic, quarters, seenAt, stamped, UPRIGHT, video } from '../support/mediaFiles';
import { button, expect, test, text } from './fixtures';
import { choose, expectPicture, fileOf, tiles } from './notesPage';

test('from the Crew Job a photo is queued in two taps, and arrives upright after resizing', async ({
  company,
  open,
}) => {
  const { owner, helper, job, mediaFor } = await jobWithNotes(company);
  const page = await open(helper, `my-jobs/${job.id}`);
  const onItsSide = await quarters(2000).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await choose(page, ['Photos', 'Take photo'], fileOf('door.jpg', onItsSide, 'image/jpeg'));
  await expect(text(page, `Added to job #${job.number}`)).toBeVisible();
  await expect.poll(() => mediaFor(owner)).toMatchObject([{ uploaderName: 'Hugo Helper', audience: 'crew' }]);
  expect(await seenAt((await mediaFor(owner))[0].url)).toEqual(UPRIGHT);
});

test('a photo from the library keeps the time at which it was taken', async ({ company, open }) => {
  const { owner, helper, job, mediaFor } = await jobWithNotes(company);
  const page = await open(helper, `my-jobs/${job.id}`);
  await choose(
    page,
    ['Photos', 'Choose from library'],
    fileOf('a.jpg', await stamped('2025:07:10 09:05:00', '-07:00')),
  );
  await expect.poll(() => mediaFor(owner)).toMatchObject([{ capturedAt: '2025-07-10T16:05:00.000Z' }]);
});

test('a desktop browser takes a HEIC that is chosen, renamed, dropped or pasted', async ({
  company,
  open,
}) => {
  const { owner, helper, job, mediaFor } = await jobWithNotes(company);
  const page = await open(owner, `jobs/${job.id}?section=notes&gallery=true`, { size: 'desktop' });
  await page.getByRole('radio', { name: 'Crew' }).click();
  await choose(
    page,
    ['Add photos or videos'],
    [fileOf('a.heic', heic()), fileOf('b.jpg', heic(), 'image/jpeg')],
  );
  await page.evaluate(
    (bytes) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], 'c.heic'));
      document.body.dispatchEvent(new DragEvent('drop', { dataTransfer: data, bubbles: true }));
      document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData: data, bubbles: true }));
    },
    [...heic()],
  );

  await expect.poll(() => mediaFor(helper)).toHaveLength(4);
  await expect(tiles(page)).toHaveCount(4);
  for (const tile of await tiles(page).all()) await expectPicture(tile);
});

test('a video one byte over the limit is refused in the app, with its size, and a recording can be saved', async ({
  company,
  open,
}, info) => {
  const { helper, job } = await jobWithNotes(company);
  const path = info.outputPath('long.webm');
  await writeFile(path, clip());
  await truncate(path, LARGEST_BYTES.video + 1);
  const page = await open(helper, `my-jobs/${job.id}?section=notes&gallery=true`);
  await choose(page, ['Add photos or videos', 'Choose from library'], path);
  await expect(page.getByRole('dialog')).toContainText('This video is 200.1 MB, and the limit is 200 MB.');
  await button(page, 'OK').click();

  await choose(page, ['Add photos or videos', 'Record video'], path);
  const [copy] = await Promise.all([page.waitForEvent('download'), button(page, 'Save a copy').click()]);
  expect((await stat(await copy.path())).size).toBe(LARGEST_BYTES.video + 1);
  await expect(text(page, 'No photos or videos yet')).toBeVisible();
});

test('a large file that the server refuses by its first bytes stays, with the reason', async ({
  company,
  open,
}) => {
  const { helper, job } = await jobWithNotes(company);
  const page = await open(helper, `my-jobs/${job.id}?section=notes&gallery=true`);
  await choose(
    page,
    ['Add photos or videos', 'Choose from library'],
    fileOf('a.mp4', Buffer.alloc(12_000_000, 'text'), 'video/mp4'),
  );
  await tiles(page, /Not sent/).click();
  await expect(text(page, /This is not a photo .* or a video/)).toBeVisible();
  await button(page, 'Remove').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'No photos or videos yet')).toBeVisible();
});

test('the viewer steps by key, arrow and swipe, zooms, seeks, and offers what it cannot play', async ({
  company,
  open,
}) => {
  const { owner, helper, job, upload } = await jobWithNotes(company);
  await upload(helper, { capturedAt: '2025-07-10T13:05:00Z', caption: 'Left leg' });
  await upload(helper, { capturedAt: '2025-07-10T13:04:00Z' }, new Blob([clip()]));
  await upload(helper, { capturedAt: '2025-07-10T13:03:00Z' }, video());
  const page = await open(owner, `jobs/${job.id}?section=notes&gallery=true`);
  await tiles(page, /Left leg/).click();
  await expect(text(page, 'Hugo Helper · Helper')).toBeVisible();
  await expect(text(page, /Taken Thu, Jul 10, 2025, 9:05\sAM\s+Arrived/)).toBeVisible();
  const picture = page.getByRole('img', { name: 'Left leg' });
  await expect(picture).toBeVisible();

  await page.mouse.move(340, 250);
  await page.mouse.down();
  await page.mouse.move(20, 250, { steps: 8 });
  await page.mouse.up();
  await button(page, 'Play video').click();
  await expect
    .poll(() => page.locator('video').evaluate(({ seekable }) => seekable.length && seekable.end(0)))
    .toBe(2);

  await button(page, 'Next').click();
  await button(page, 'Play video').click();
  await expect(text(page, 'This video cannot be played here')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Download').last().click();
  expect((await download).suggestedFilename()).toMatch(/^job-\d+-\w{8}\.mp4$/);

  for (const position of ['2 of 3', '1 of 3']) {
    await page.keyboard.press('ArrowLeft');
    await expect(text(page, position)).toBeVisible();
  }
  await page.mouse.dblclick(195, 250);
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(800);
  await page.keyboard.press('Escape');
  await expect(tiles(page)).toHaveCount(3);
});
