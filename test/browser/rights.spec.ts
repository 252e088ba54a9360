import { assign, bookMove } from '../support/moves';
import { button, expect, input, signInThroughScreens, tab, test, text } from './fixtures';

const storageOf = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));
const inDialog = (page, name) => button(page.getByRole('dialog'), name);

async function paidMove(owner) {
  const job = await bookMove(owner, { customer: { name: 'Petra Private', email: 'petra@example.com' } });
  const body = { amountCents: 7_654_321, method: 'cash', force: true };
  await owner.call('createPayment', { params: { id: job.id }, body });
  await owner.call('updateDay', { params: { id: job.days[0].id }, body: { priceCents: 7_654_321 } });
  return job;
}

test('a manager who is made a helper while reading an office note is left with nothing of the office', async ({
  open,
  company: { owner, hire },
}) => {
  const manager = await hire('manager');
  const job = await paidMove(owner);
  await assign(owner, job, [manager]);
  await owner.call('createNote', {
    params: { id: job.id },
    body: { audience: 'office', text: 'Bounced a check' },
  });
  const theirs = await open(manager, `today?jobId=${job.id}&section=notes`, { size: 'tablet' });
  await expect(text(theirs, 'Bounced a check')).toBeVisible();
  for (const secret of ['Bounced a check', '7654321', 'petra@example.com'])
    await expect.poll(() => storageOf(theirs)).toContain(secret);

  const owners = await open(owner, `people/${manager.id}`);
  await button(owners, 'Change role').click();
  await button(owners, 'Role: Manager').click();
  await owners.getByRole('radio', { name: /^Helper/ }).click();
  await button(owners, 'Save').click();
  await inDialog(owners, 'Change role').click();

  await expect(theirs).toHaveURL(/\/app\/my-jobs$/);
  await expect(text(theirs, 'Petra Private').first()).toBeVisible();
  await expect(theirs.getByText(/Bounced a check|\$/)).toHaveCount(0);
  await expect(tab(theirs, 'Today')).toHaveCount(0);
  expect(await storageOf(theirs)).not.toMatch(/Bounced a check|7654321|Cents|taxRate|petra@example.com/);
});

test('switching off money takes the tiles from an open screen, and switching it on brings them back', async ({
  open,
  company: { owner, hire },
}) => {
  const manager = await hire('manager');
  await paidMove(owner);
  const theirs = await open(manager, 'today');
  await expect(text(theirs, '$76,543.21')).toBeVisible();

  const owners = await open(owner, `people/${manager.id}`);
  await input(owners, 'See and record money').click();
  await expect(text(theirs, 'Your permissions were changed')).toBeVisible();
  await expect(text(owners, 'Does not see money or customer messages.')).toBeVisible();
  await expect(input(owners, 'Message customers')).toBeDisabled();
  await expect(theirs.getByText('$76,543.21')).toHaveCount(0);
  await expect.poll(() => storageOf(theirs)).not.toMatch(/7654321|Cents/);

  await input(owners, 'See and record money').click();
  await expect(text(theirs, '$76,543.21')).toBeVisible();
});

test('a half-filled form does not hold someone on a screen that they have lost', async ({
  open,
  company,
}) => {
  const manager = await company.hire('manager');
  const page = await open(manager, 'edit-person');
  await input(page, 'Name').fill('My friend');
  await company.owner.call('updateUser', { params: { id: manager.id }, body: { role: 'helper' } });
  await expect(page).toHaveURL(/\/app\/my-jobs$/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a queued note is neither shown nor sent under the next person, and waits for its author', async ({
  open,
  server,
  company: { owner, hire },
}) => {
  const [author, next] = [await hire('foreman'), await hire('helper')];
  const job = await bookMove(owner);
  await assign(owner, job, [author, next]);
  const notes = async () => (await owner.call('listNotes', { params: { id: job.id } })).items;
  const page = await open(author, `my-jobs?jobId=${job.id}&section=notes`, { size: 'tablet' });
  async function write(words) {
    await input(page, 'Crew note').fill(words);
    await button(page, 'Add crew note').click();
    await expect(input(page, 'Crew note')).toHaveValue('');
  }

  await expect(text(page, 'No notes yet')).toBeVisible();
  await page.context().setOffline(true);
  await write('Scratch on the piano');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(text(page, '1 item has not been sent')).toBeVisible();
  await inDialog(page, 'Sign out').click();
  await expect(input(page, 'Work email')).toBeVisible();
  await page.context().setOffline(false);

  await signInThroughScreens(page, next.user.email, server.mail.codeFor);
  await page.goto(`my-jobs?jobId=${job.id}&section=notes`);
  await write('Parked out back');
  await expect.poll(notes).toMatchObject([{ text: 'Parked out back', authorId: next.id }]);
  await expect(page.getByText(/Scratch on the piano|pending/i)).toHaveCount(0);

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await signInThroughScreens(page, author.user.email, server.mail.codeFor);
  await expect
    .poll(notes)
    .toContainEqual(expect.objectContaining({ text: 'Scratch on the piano', authorId: author.id }));
});

test("the owner's slow job list is discarded when it arrives after a helper has signed in", async ({
  open,
  server,
  company: { owner, hire },
}) => {
  const helper = await hire('helper');
  await paidMove(owner);
  const page = await open(await server.signIn(owner.user.email), 'company', { serviceWorkers: 'block' });
  const held = [];
  await page.route(
    ({ pathname }) => pathname === '/jobs',
    async (route) => held.push({ route, response: await route.fetch() }),
  );
  await tab(page, 'Jobs').click();
  await expect.poll(() => held[0]?.response.text()).toContain('7654321');

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await signInThroughScreens(page, helper.user.email, server.mail.codeFor);
  for (const { route, response } of held) await route.fulfill({ response });

  // A later reply is on screen, so the late one has had its turn.
  await assign(owner, await bookMove(owner), [helper]);
  await expect(text(page, 'Carla Customer').first()).toBeVisible();
  await expect(page.getByText('Petra Private')).toHaveCount(0);
  expect(await storageOf(page)).not.toMatch(/Petra Private|7654321|Cents/);
});
