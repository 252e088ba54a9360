import { readFile } from 'node:fs/promises';
import { jobWithNotes } from '../support/jobWithNotes';
import { heic, unzip } from '../support/mediaFiles';
import { button, expect, input, signInThroughScreens, tab, test, text } from './fixtures';
import {
  actOnNote,
  addCrewNote,
  choose,
  countKept,
  expectPicture,
  fileOf,
  note,
  storedText,
  tiles,
} from './notesPage';

test('the office writes for itself or the crew, and pins, removes and restores what the crew sees', async ({
  company,
  open,
}) => {
  const { owner, helper, job } = await jobWithNotes(company);
  const office = await open(owner, `jobs/${job.id}?section=notes`);
  const crew = await open(helper, `my-jobs/${job.id}`);

  await input(office, 'Office note').fill('Slow payer');
  await office.reload();
  await button(office, 'Add office note').click();
  await expect(note(office, 'Slow payer')).toContainText('Office only');
  await office.getByRole('radio', { name: 'Crew' }).click();
  await addCrewNote(office, 'Gate <b>4821</b>');
  await expect(note(office, 'Gate')).not.toContainText('Pending');
  await actOnNote(office, 'Gate', 'Pin for the crew');
  await expect(crew.getByRole('note')).toContainText('Gate <b>4821</b>');

  await tab(crew, 'Notes & Media').click();
  await expect(crew.getByRole('article')).toHaveText([/Gate/]);
  await actOnNote(office, 'Gate', 'Remove note');
  await expect(text(crew, 'No notes yet')).toBeVisible();
  await expect(note(office, 'Gate')).toContainText('Removed');
  await actOnNote(office, 'Gate', 'Restore');
  await expect(note(crew, 'Gate')).toBeVisible();
  expect(await storedText(crew)).not.toContain('Slow payer');
});

test("the office sees a note as new, finds it by search, and downloads the job's record", async ({
  company,
  open,
}) => {
  const { owner, helper, job, write, upload } = await jobWithNotes(company);
  await write(helper, 'Lunch at noon');
  await upload(helper, { noteId: (await write(helper, 'José saw a scratch')).id });
  const page = await open(owner, 'jobs', { size: 'desktop' });
  await expect(text(page, '2 new notes')).toBeVisible();

  await tab(page, 'Notes').click();
  await input(page, 'Search notes').fill('scratch jose');
  const results = page.getByRole('button', { name: `Job #${job.number} ·` });
  await expect(results).toHaveText([/José saw a scratch/]);
  await results.click();
  await button(page, 'Download job record').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download').click();
  expect(Object.keys(unzip(await readFile(await (await download).path())))).toEqual([
    'record.html',
    expect.stringMatching(/\.jpg$/),
  ]);

  await tab(page, 'Jobs').click();
  await expect(text(page, 'Carla Customer')).toBeVisible();
  await expect(text(page, '2 new notes')).toBeHidden();
});

test('a note that arrives while the page is hidden counts as read once the person is back', async ({
  company,
  open,
}) => {
  const { owner, helper, job, write } = await jobWithNotes(company);
  const page = await open(helper, `my-jobs/${job.id}?section=notes`);
  const unread = async () => (await helper.call('getUnreadNotes')).jobs;
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await expect(text(page, 'No notes yet')).toBeVisible();
  await setVisibility('hidden');
  await write(owner, 'Use the side door');
  await expect(note(page, 'Use the side door')).toBeVisible();
  expect(await unread()).toHaveLength(1);
  await setVisibility('visible');
  await expect.poll(unread).toEqual([]);
});

test('files with no note arrive in the open feed, a card to each burst, and the office filters by audience', async ({
  company,
  open,
}) => {
  const { owner, helper, job, write, upload } = await jobWithNotes(company);
  await upload(helper, { capturedAt: '2025-07-10T13:05:00Z' });
  await write(owner, 'Slow payer', { audience: 'office' });
  const page = await open(owner, `jobs/${job.id}?section=notes`);
  await expect(page.getByRole('article')).toHaveCount(2);
  await Promise.all([upload(helper), upload(helper)]);
  await expect(tiles(page)).toHaveCount(3);
  await expect(note(page, 'Hugo Helper')).toHaveCount(2);
  await expectPicture(tiles(page).first());

  await button(page, 'Filter').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Office only' }).click();
  await expect(page.getByRole('article')).toHaveText([/Slow payer/]);
});

async function withOfficeDraft(company, open) {
  const { owner, job, write, upload } = await jobWithNotes(company);
  await upload(owner, { noteId: (await write(owner, 'Claim form', { audience: 'office' })).id });
  const dispatcher = await company.hire('dispatcher');
  const link = `jobs/${job.id}?section=notes`;
  const page = await open(dispatcher, link, { size: 'desktop' });
  const kept = async () => ({
    thumbnails: await countKept(page),
    files: await countKept(page, ['keyval-store', 'keyval']),
  });
  await expectPicture(tiles(page));
  await input(page, 'Office note').fill('Offer them 200');
  await choose(page, ['Attach photos or videos'], fileOf('form.heic', heic()));
  await expect(button(page, 'Attachment 1: Photo')).toBeVisible();
  expect(await kept()).toEqual({ files: 1, thumbnails: 1 });
  return { owner, dispatcher, page, link, kept };
}

async function signOut(page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').last().click();
}

const ENDINGS = {
  'the right to office notes': ({ owner, dispatcher: { id } }) =>
    owner.call('updateUser', { params: { id }, body: { permissions: ['jobs.viewAll', 'dispatch'] } }),
  'their deactivated author': ({ owner, dispatcher: { id } }) =>
    owner.call('updateUser', { params: { id }, body: { active: false } }),
  'a sign-out that warned of it': async ({ page }) => {
    await page.goto('today');
    await signOut(page);
    await button(page.getByRole('dialog'), 'Sign out').click();
  },
};

for (const [what, end] of Object.entries(ENDINGS)) {
  test(`office drafts and thumbnails leave the device with ${what}`, async ({ company, open }) => {
    const device = await withOfficeDraft(company, open);
    await end(device);
    await expect.poll(device.kept).toEqual({ files: 0, thumbnails: 0 });
    await expect.poll(() => storedText(device.page)).not.toMatch(/Offer them|Claim form/);
  });
}

test('when the server ends a sign-in, an office draft waits unseen for its author', async ({
  server,
  company,
  open,
}) => {
  const { owner, dispatcher, page, link, kept } = await withOfficeDraft(company, open);
  await dispatcher.call('signOut');
  await expect.poll(kept).toEqual({ files: 1, thumbnails: 0 });
  await expect.poll(() => storedText(page)).not.toMatch(/Claim form/);

  await page.goto('');
  await signInThroughScreens(page, owner.user.email, server.mail.codeFor);
  await page.goto(link);
  await expect(input(page, 'Office note')).toHaveValue('');
  await expect(button(page, 'Attachment 1: Photo')).toHaveCount(0);
  await page.goto('today');
  await signOut(page);

  await signInThroughScreens(page, dispatcher.user.email, server.mail.codeFor);
  await page.goto(link);
  await expect(input(page, 'Office note')).toHaveValue('Offer them 200');
  await expect(button(page, 'Attachment 1: Photo')).toBeVisible();
});
