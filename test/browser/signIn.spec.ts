import { button, expect, input, signInThroughScreens, tab, test, text } from './fixtures';

async function askForCode(page, email) {
  await input(page, 'Work email').fill(email);
  await button(page, 'Send code').click();
}

test('acceptance check 1: the right code lands on Today', async ({ open, server, company }) => {
  const page = await open(null);
  await signInThroughScreens(page, company.owner.user.email, server.mail.codeFor);
  await expect(tab(page, 'Today')).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL(/\/app\/today$/);
});

test('acceptance check 2: five wrong codes ask for a new one', async ({ open, server, company }) => {
  const { email } = company.owner.user;
  const page = await open(null);
  await askForCode(page, email);
  await expect(button(page, /^New code in \d+ s$/)).toBeDisabled();
  const wrong = server.mail.codeFor(email) === '000000' ? '111111' : '000000';
  for (const told of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'Too many wrong tries. Request a new code.',
  ]) {
    await input(page, 'Sign-in code').fill(wrong);
    await expect(text(page, told)).toBeVisible();
  }

  await button(page, 'Request a new code').click();
  await expect(input(page, 'Sign-in code')).toBeVisible();
  await input(page, 'Sign-in code').fill(server.mail.codeFor(email).replace(/^.../, ' $& '));
  await expect(tab(page, 'Today')).toBeVisible();
});

test('sign-in says why it cannot go on', async ({ open, server, company }) => {
  const page = await open(null);
  await askForCode(page, 'nobody@example.com');
  await expect(text(page, 'No account for this email')).toBeVisible();
  await expect(text(page, 'ask your office to add this address')).toBeVisible();

  await page.context().setOffline(true);
  await askForCode(page, company.owner.user.email);
  await expect(text(page, 'Cannot reach the server')).toBeVisible();

  await page.context().setOffline(false);
  await server.db.updateTable('companies').set({ active: false }).where('id', '=', company.id).execute();
  await button(page, 'Retry').click();
  await expect(text(page, "This company's account is not active")).toBeVisible();
});

test('a link, the theme, the language and the sign-in all survive a reload with no connection', async ({
  open,
  company,
}) => {
  const page = await open(company.owner, 'jobs');
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect.poll(async () => (await company.owner.call('getMe')).user.language).toBe('es');

  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Oscuro' })).toBeChecked();
  await expect(text(page, 'Sin conexión')).toBeVisible();
  await page.goBack();
  await expect(tab(page, 'Trabajos')).toHaveAttribute('aria-selected', 'true');
});

test('whoever signs in next starts on their own first screen', async ({ open, server, company }) => {
  const helper = await company.hire('helper');
  const page = await open(company.owner, 'settings');
  await button(page, 'Sign out').click();
  await signInThroughScreens(page, helper.user.email, server.mail.codeFor);
  await expect(page).toHaveURL(/\/app\/my-jobs$/);
  await page.goto('customers');
  await expect(text(page, 'This is not available to you')).toBeVisible();
});

test('a texted code can be asked for by email, also after the mail server failed once', async ({
  open,
  server,
  company,
}) => {
  const { email } = (await company.hire('helper', { phone: '+12125550142' })).user;
  const texting = { smsEnabled: true, smsNumber: '+17185550177' };
  await server.db.updateTable('companies').set(texting).where('id', '=', company.id).execute();
  const page = await open(null);
  await askForCode(page, email);
  await expect(text(page, 'We texted a code to your phone.')).toBeVisible();

  server.mail.down = true;
  await button(page, 'Send it by email instead').click();
  await expect(text(page, 'the mail server did not take it')).toBeVisible();
  server.mail.down = false;
  await button(page, 'Retry').click();
  await expect(text(page, `We sent a code to ${email}.`)).toBeVisible();
  await input(page, 'Sign-in code').fill(server.mail.codeFor(email));
  await expect(page).toHaveURL(/\/app\/my-jobs$/);
});

test('an expired code offers a new one at once', async ({ open, server, company }) => {
  const { id, email } = company.owner.user;
  const page = await open(null);
  await askForCode(page, email);
  await expect(input(page, 'Sign-in code')).toBeVisible();
  const createdAt = new Date(Date.now() - 11 * 60_000);
  await server.db.updateTable('sign_in_codes').set({ createdAt }).where('userId', '=', id).execute();
  await input(page, 'Sign-in code').fill(server.mail.codeFor(email));
  await expect(text(page, 'This code has expired.')).toBeVisible();
  await expect(button(page, 'Request a new code')).toBeEnabled();
});
