import { jobWithNotes } from '../support/jobWithNotes';
import { clip, quarters } from '../support/mediaFiles';
import { day } from '../support/moves';
import { button, expect, input, tab, test, text } from './fixtures';
import {
  actOnNote,
  addCrewNote,
  choose,
  countKept,
  expectPicture,
  fileOf,
  loseSignal,
  note,
  reopen,
  storedText,
  tiles,
} from './notesPage';

const jpeg = async () => fileOf('scratch.jpg', await quarters().jpeg().toBuffer(), 'image/jpeg');

test('acceptance check 10: a crew note added offline shows as pending, and syncs after reconnecting', async ({
  company,
  open,
}) => {
  const { owner, helper, job, notesFor } = await jobWithNotes(company);
  const page = await open(helper, `my-jobs/${job.id}?section=notes`);
  await expect(text(page, 'No notes yet')).toBeVisible();
  await page.context().setOffline(true);
  await addCrewNote(page, 'Scratch on the dresser');
  await expect(note(page, 'Scratch on the dresser')).toContainText('Pending');
  expect(await notesFor(owner)).toEqual([]);

  await page.context().setOffline(false);
  await expect(note(page, 'Scratch on the dresser')).not.toContainText('Pending');
  expect(await notesFor(owner)).toMatchObject([{ text: 'Scratch on the dresser', audience: 'crew' }]);
});

test('a note, its edit, a photo and a video outlast a closed tab offline, and each arrives once', async ({
  company,
  open,
}) => {
  const { owner, helper, job, notesFor, mediaFor } = await jobWithNotes(company);
  const link = `my-jobs/${job.id}?section=notes`;
  const first = await open(helper, link);
  await expect(text(first, 'No notes yet')).toBeVisible();
  await loseSignal(first);

  await choose(first, ['Attach photos or videos', 'Take photo'], await jpeg());
  await expect(button(first, 'Attachment 1: Photo')).toBeVisible();
  await addCrewNote(first, 'Scratch');
  await actOnNote(first, 'Scratch', 'Edit note');
  await input(first.getByRole('dialog'), 'Crew note').fill('Scratch on the left leg');
  await button(first, 'Save').click();
  await tiles(first).click();
  await button(first, 'Caption and tag').click();
  await first.getByRole('radio', { name: 'Damage' }).click();
  await button(first, 'Save').click();
  await expect(first.getByRole('dialog')).toBeHidden();
  await button(first, 'Close').click();
  await first.getByRole('radio', { name: 'Gallery' }).click();
  await choose(first, ['Add photos or videos', 'Record video'], fileOf('walk.webm', clip(), 'video/webm'));
  await expect(tiles(first)).toHaveCount(2);

  const page = await reopen(first, link);
  await expect(note(page, 'Scratch on the left leg')).toContainText('Pending');
  await expect(tiles(page.getByRole('article'), 'Video by Hugo Helper, Pending')).toBeVisible();
  await expectPicture(tiles(page, 'Photo by Hugo Helper, Damage, Pending'));
  await page.getByRole('radio', { name: 'Gallery' }).click();
  await expect(tiles(page, /by Hugo Helper.*Pending/)).toHaveCount(2);

  await page.context().setOffline(false);
  await expect.poll(() => storedText(page)).not.toContain('outbox/');
  await expect(tiles(page)).toHaveCount(2);
  expect(await notesFor(owner)).toMatchObject([
    { text: 'Scratch on the left leg', attachments: [{ tag: 'damage' }] },
  ]);
  expect(await mediaFor(owner)).toMatchObject([{ type: 'video' }, { type: 'photo' }]);

  const office = await open(owner, `jobs/${job.id}?section=notes`);
  await button(note(office, 'Scratch on the left leg'), 'Edited').click();
  await expect(office.getByRole('dialog').getByText('Scratch', { exact: true })).toHaveCount(1);
});

test("tomorrow's job is on the device without being opened, stays fresh, and leaves with the assignment", async ({
  company,
  open,
}) => {
  const { owner, helper, job, write, upload, takeHelperOff } = await jobWithNotes(company, { date: day(1) });
  const first = await open(helper);
  await expect.poll(() => storedText(first)).toContain('listInventory');
  await owner.call('pinNote', { params: await write(owner, 'Gate code 4821'), body: {} });
  await upload(owner, { audience: 'crew' });
  await expect.poll(() => countKept(first)).toBe(1);
  await expect.poll(async () => (await storedText(first)).match(/Gate code 4821/g)?.length).toBe(2);
  await loseSignal(first);

  const page = await reopen(first, `my-jobs/${job.id}`);
  await expect(page.getByRole('note')).toContainText('Gate code 4821');
  await expect(text(page, /Last synced/).first()).toBeVisible();
  await tab(page, 'Notes & Media').click();
  await page.getByRole('radio', { name: 'Gallery' }).click();
  await expectPicture(tiles(page));

  await takeHelperOff();
  await page.context().setOffline(false);
  await expect.poll(() => countKept(page)).toBe(0);
  await expect.poll(() => storedText(page)).not.toContain('Gate code');
});

test('a pending note shows on a job whose notes were never loaded', async ({ company, open }) => {
  const { helper, job } = await jobWithNotes(company, { date: day(5) });
  const page = await open(helper, `my-jobs/${job.id}`);
  await expect(button(page, 'Photos')).toBeVisible();
  await page.context().setOffline(true);
  await tab(page, 'Notes & Media').click();
  await addCrewNote(page, 'Bring the long ramp');
  await expect(note(page, 'Bring the long ramp')).toContainText('Pending');
  await expect(text(page, 'Only what you added is shown')).toBeVisible();
});
