import { readFile } from 'node:fs/promises';
import { jobWithNotes } from '../support/jobWithNotes';
import { quarters } from '../support/mediaFiles';
import { button, expect, input, test, text } from './fixtures';
import { addCrewNote, choose, fileOf, loseSignal, note, tiles } from './notesPage';

async function attachPhoto(page) {
  const photo = fileOf('scratch.jpg', await quarters().jpeg().toBuffer(), 'image/jpeg');
  await choose(page, ['Attach photos or videos', 'Take photo'], photo);
  await expect(button(page, 'Attachment 1: Photo')).toBeVisible();
}

async function expectSavedCopy(page) {
  const [copy] = await Promise.all([page.waitForEvent('download'), button(page, 'Save a copy').click()]);
  expect(copy.suggestedFilename()).toMatch(/^job-1-\w{8}\.jpe?g$/);
  expect(await readFile(await copy.path())).toEqual(await quarters().jpeg().toBuffer());
}

test('a draft with a photo can still be sent after its author is taken off the job', async ({
  company,
  open,
}) => {
  const { owner, helper, job, notesFor, takeHelperOff } = await jobWithNotes(company);
  const page = await open(helper, `my-jobs/${job.id}?section=notes`);
  await input(page, 'Crew note').fill('Already scratched');
  await attachPhoto(page);
  await text(page, '1 pending').click();
  await takeHelperOff();
  await button(page, 'Send').click();
  await expect(text(page, 'Everything is sent')).toBeVisible();
  expect(await notesFor(owner)).toMatchObject([
    { text: 'Already scratched', attachments: [{ type: 'photo' }] },
  ]);
});

test('signing out warns of a photo that is still in a draft', async ({ company, open }) => {
  const { helper, job } = await jobWithNotes(company);
  const page = await open(helper, `my-jobs/${job.id}?section=notes`);
  await attachPhoto(page);
  await page.goto('settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('has not been sent');
});

test('two tabs share one draft, so it cannot be sent twice', async ({ company, open }) => {
  const { owner, helper, job, notesFor } = await jobWithNotes(company);
  const first = await open(helper, `my-jobs/${job.id}?section=notes`);
  await attachPhoto(first);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await addCrewNote(second, 'Scratch');
  await expect(note(first, 'Scratch')).toBeVisible();
  await expect(button(first, 'Add crew note')).toBeDisabled();
  await expect.poll(() => notesFor(owner)).toMatchObject([{ attachments: [{ type: 'photo' }] }]);
});

test('an unsent photo can be saved from the viewer, with no signal', async ({ company, open }) => {
  const { helper, job } = await jobWithNotes(company);
  const page = await open(helper, `my-jobs/${job.id}?section=notes`);
  await attachPhoto(page);
  await loseSignal(page);
  await addCrewNote(page, 'Scratch');
  await tiles(page).click();
  await expectSavedCopy(page);
});

test('a note written after being taken off says so, and holds up its photo, which can be saved', async ({
  company,
  open,
}) => {
  const { helper, job, takeHelperOff } = await jobWithNotes(company);
  const page = await open(helper, `my-jobs/${job.id}?section=notes`);
  await attachPhoto(page);
  await page.context().setOffline(true);
  await takeHelperOff();
  await page.clock.setFixedTime(Date.now() + 60_000);
  await addCrewNote(page, 'Too late');
  await text(page, '2 pending').click();
  await button(page, 'Retry').first().click();
  await expect(text(page, 'Cannot reach the server')).toBeVisible();

  await page.context().setOffline(false);
  await expect(text(page, 'You were taken off this job')).toBeVisible();
  await expect(text(page, 'This goes once the item above it is sent.')).toBeVisible();
  await expect(text(page, 'go out by themselves')).toBeHidden();
  await expectSavedCopy(page);
});
