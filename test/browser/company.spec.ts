import { assign, bookMove, day } from '../support/moves';
import { newEmail } from '../support/testServer';
import { button, expect, input, signInThroughScreens, test, text } from './fixtures';

const row = (page, words) => page.getByRole('button').filter({ hasText: words });
const inDialog = (page, name) => button(page.getByRole('dialog'), name);

async function choose(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await page.getByRole('radio', { name: new RegExp(`^${option}`) }).click();
}

test("the checklist leads from an owner's first sign-in to a signed-in helper", async ({
  open,
  server,
  company,
}) => {
  const email = newEmail('hal');
  const page = await open(null);
  await signInThroughScreens(page, company.owner.user.email, server.mail.codeFor);
  await expect(text(page, '0 of 3')).toBeVisible();
  await expect(text(page, 'Your first job locks the time zone (America/New York)')).toBeVisible();

  await row(page, 'Add a truck').click();
  await input(page, 'Name').fill('Big Blue');
  await input(page, 'Capacity in cubic feet').fill('1,700');
  await button(page, 'Save').click();

  await row(page, 'Add your people').click();
  await input(page, 'Name').fill('Hal Helper');
  await input(page, 'Work email').fill(company.owner.user.email);
  await button(page, 'Save').click();
  await expect(text(page, 'This email already belongs to an active account.')).toBeVisible();
  await input(page, 'Work email').fill(email);
  await button(page, 'Save').click();
  await expect(text(page, '2 of 3')).toBeVisible();

  await row(page, 'Create your first job').click();
  await input(page, 'Customer name').fill('Carla Customer');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/app\/jobs\/[\da-f-]{36}/);
  await button(page, 'Back').click();
  await expect(text(page, 'No moves scheduled')).toBeVisible();
  await expect(text(page, 'Get set up')).toHaveCount(0);

  await expect.poll(() => server.mail.to(email)).toMatchObject([{ subject: 'Welcome to Atlas Movers' }]);
  const helpers = await open(null, /http\S+/.exec(server.mail.to(email)[0].text)[0]);
  await signInThroughScreens(helpers, email, server.mail.codeFor);
  await expect(helpers).toHaveURL(/\/app\/my-jobs$/);
  await expect(text(helpers, 'Hal Helper')).toBeVisible();
});

test('letting someone go shows their work and signs them out, and they can come back', async ({
  open,
  company: { owner, hire },
}) => {
  const helper = await hire('helper', { name: 'José Medina' });
  const job = await bookMove(owner, { date: day(2) });
  await assign(owner, job, [helper]);
  const theirs = await open(helper);
  await expect(text(theirs, 'Carla Customer').first()).toBeVisible();

  const page = await open(owner, 'company', { size: 'tablet' });
  await input(page, 'Name, email or phone').fill('jose');
  await expect(row(page, 'Olive Owner')).toHaveCount(0);
  await row(page, 'José Medina').click();
  await button(page, 'Deactivate').click();
  await expect(text(page.getByRole('dialog'), 'Job #1 · Carla Customer')).toBeVisible();
  await inDialog(page, 'Deactivate').click();
  await expect(text(theirs, 'Your account was deactivated')).toBeVisible();
  expect((await owner.call('getJob', { params: { id: job.id } })).assignments).toEqual([]);

  await owner.call('createUser', { body: { name: 'Successor', role: 'helper', email: helper.user.email } });
  await button(page, 'Reactivate').click();
  await inDialog(page, 'Reactivate').click();
  await inDialog(page, 'Reactivate without email').click();
  await expect(
    text(page.getByRole('region', { name: 'José Medina' }), 'No email, so cannot sign in'),
  ).toBeVisible();

  await button(page, 'Back').click();
  await row(page, 'Who did what').click();
  await choose(page, 'Person', 'José Medina');
  await choose(page, 'Kind', 'People');
  await expect(page).toHaveURL(/kind=people/);
  await page.reload();
  await expect(text(page, 'Olive Owner deactivated José Medina.')).toBeVisible();
  await expect(text(page, /Successor|signed in/)).toHaveCount(0);
});

test('before a crew member gets an office role, the owner sees where their codes go', async ({
  open,
  company,
}) => {
  const helper = await company.hire('helper', { phone: '+12125550142' });
  const page = await open(company.owner, `edit-person?userId=${helper.id}`);
  await choose(page, 'Role', 'Manager');
  await button(page, 'Save').click();
  await expect(text(page, `codes at ${helper.user.email}, (212) 555-0142`)).toBeVisible();
});

test('a lost phone is signed out from Settings on another device', async ({ open, server, company }) => {
  const helper = await company.hire('helper');
  const page = await open(helper, 'settings');
  const lost = await open(null);
  await signInThroughScreens(lost, helper.user.email, server.mail.codeFor);

  await page.getByRole('button', { name: /^Sign out of .*Web$/ }).click();
  await inDialog(page, 'Sign out').click();
  await expect(text(lost, 'You were signed out')).toBeVisible();
  await expect(text(page, 'This device')).toBeVisible();

  await button(page, 'Sign out everywhere').click();
  await inDialog(page, 'Sign out').click();
  await expect(input(page, 'Work email')).toBeVisible();
});

test('an owner sets the profile, and a tax rate finer than a basis point is refused', async ({
  open,
  company,
}) => {
  const page = await open(company.owner, 'company/profile');
  await expect(text(page, 'New York (Eastern Time)')).toBeVisible();
  await button(page, 'Edit').click();
  await choose(page, 'Country', 'Canada');
  await choose(page, 'Time zone', 'Vancouver');
  await choose(page, 'Currency', 'Canadian Dollar');
  await input(page, 'Phone').fill('604.555.0142');
  await input(page, 'Tax rate').fill('14.975');
  await button(page, 'Save').click();
  await expect(text(page, 'at most 2 decimals')).toBeVisible();
  await input(page, 'Tax rate').fill('12,5');
  await button(page, 'Save').click();
  await expect(text(page, '12.5%')).toBeVisible();
  await input(page, 'Codes and notices by SMS').click();
  await expect
    .poll(() => company.owner.call('getCompany'))
    .toMatchObject({
      country: 'CA',
      timezone: 'America/Vancouver',
      currency: 'CAD',
      phone: '+16045550142',
      taxRateBps: 1250,
      smsEnabled: true,
    });
});
