import { at, bookMove } from '../support/moves';
import { giveSmsNumber } from '../support/texting';
import { button, expect, input, tab, test, text } from './fixtures';

async function say(page, words) {
  await input(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

test('acceptance check 9: a template in chat-only mode goes by chat alone, filled in', async ({
  open,
  server,
  company,
}) => {
  const { owner } = company;
  const from = await giveSmsNumber(server, company);
  const job = await bookMove(owner, {
    date: '2031-07-10',
    arrivalEnd: at('2031-07-10', '10:00'),
    customer: { phone: '212 555 0142' },
  });
  await owner.call('createTemplate', {
    body: { name: 'Reminder', body: 'Hi {customer}: {date}, {window}, {total}' },
  });
  const page = await open(owner, `jobs/${job.id}?section=messages`, { timezoneId: 'America/Los_Angeles' });

  await page.getByRole('radio', { name: 'Chat only' }).click();
  await expect(text(page, 'never opened the chat page')).toBeVisible();
  await button(page, 'Use a template').click();
  await text(page, 'Reminder').click();
  await expect(text(page, 'This job has no value for {total}')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  await owner.send('POST', `/jobs/${job.id}/estimate-lines`, { label: 'Labor', qty: 1, unitCents: 125000 });
  await button(page, 'Send').click();
  const body = 'Hi Carla Customer: Thu, Jul 10, 2031, 9:00 AM-10:00 AM, $1,250.00';
  await expect(page.getByRole('article')).toContainText(body);
  expect((await owner.call('listMessages', { params: { id: job.id } })).items).toMatchObject([
    { body, channel: 'chat', status: 'sent' },
  ]);
  expect(server.sms.sent.filter((sms) => sms.from === from)).toEqual([]);
});

test('a failed text shows its reason, and Retry sends it', async ({ open, server, company }) => {
  const job = await bookMove(company.owner, { customer: { phone: '212 555 0142' } });
  const page = await open(company.owner, `jobs/${job.id}?section=messages`);
  await say(page, 'On our way');
  await expect(page.getByRole('article')).toContainText('your company has no SMS number');
  await giveSmsNumber(server, company);
  await button(page, 'Retry').click();
  await expect(page.getByRole('article')).toContainText(/SMS · .* · Sent/);
});

test('the chat link is copied, or shown if the browser refuses', async ({ open, company: { owner } }) => {
  const job = await bookMove(owner);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await open(owner, `jobs/${job.id}?section=messages`, { permissions });
  async function copyLink() {
    await button(page, "Customer's chat link").click();
    await button(page, 'Copy link').click();
  }
  await copyLink();
  await expect(text(page, 'Link copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect(url).toContain('/chat/');

  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException('', 'NotAllowedError'));
    document.execCommand = () => false;
  });
  await copyLink();
  await expect(page.getByRole('dialog')).toContainText(url);
});

test('office and customer end with the same thread, through a restart of the server', async ({
  open,
  server,
  company: { owner },
}) => {
  const job = await bookMove(owner, { messageMode: 'chat_only' });
  const { url } = await owner.call('createChatLink', { params: { id: job.id }, body: {} });
  const said = ['<b>Is 9 fine?</b>', '<img src=x> Yes', 'During the gap', 'Thanks'];
  const [office, customer] = [await open(owner, 'today'), await open(null, url)];
  await expect(customer.getByRole('heading')).toHaveText('Atlas Movers');

  await say(customer, said[0]);
  await text(office, '1 new reply').first().click();
  await say(office, said[1]);
  await expect(customer.getByRole('listitem')).toContainText(said.slice(0, 2));
  await expect(input(office, 'Message')).toHaveValue('');

  await server.stop();
  await say(office, said[2]);
  await say(customer, said[3]);
  await expect(text(customer, 'Not sent')).toBeVisible();
  await server.start();
  await expect(office.getByRole('article')).toHaveCount(3);
  await button(customer, 'Send').click();

  for (const bubbles of [office.getByRole('article'), customer.getByRole('listitem')]) {
    await expect(bubbles).toContainText(said);
    await expect(bubbles).toHaveCount(said.length);
  }
  await expect.poll(async () => (await owner.call('listUnreadReplies')).items).toEqual([]);
});

test('a half-written message outlasts another tab, a restart and a template, and one too long is held back', async ({
  open,
  company: { owner },
}) => {
  const job = await bookMove(owner);
  for (const name of ['First', 'Second'])
    await owner.call('createTemplate', { body: { name, body: `${name} for {customer}` } });
  const page = await open(owner, `jobs/${job.id}?section=messages`);
  await input(page, 'Message').fill('Sorry for the wait.');
  await tab(page, 'Estimate').click();
  await expect(input(page, 'Message')).toHaveCount(0);
  await page.reload();
  await tab(page, 'Messages').click();
  for (const name of ['First', 'Second']) {
    await button(page, 'Use a template').click();
    await page.getByRole('button', { name }).click();
    await expect(input(page, 'Message')).toHaveValue(`Sorry for the wait.\n${name} for Carla Customer`);
  }

  await input(page, 'Message').fill('x'.repeat(1501));
  await expect(page.getByRole('alert')).toContainText(/1,?500/);
  await expect(button(page, 'Send')).toBeDisabled();
});

test('a half-written message leaves the device with the right to message, and at sign-out', async ({
  open,
  company: { owner, hire },
}) => {
  const [job, manager] = [await bookMove(owner), await hire('manager')];
  const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
  async function startWriting(person) {
    const page = await open(person, `jobs/${job.id}?section=messages`);
    await input(page, 'Message').fill('It comes to $1,250');
    await expect.poll(() => stored(page)).toContain('$1,250');
    return page;
  }

  const demoted = await startWriting(manager);
  await owner.call('updateUser', { params: { id: manager.id }, body: { role: 'dispatcher' } });
  await expect.poll(() => stored(demoted)).not.toContain('$1,250');

  const page = await startWriting(owner);
  await page.goto('settings');
  await page.getByRole('button', { name: /^Pending 1 / }).click();
  await button(page, 'Open').click();
  await expect(input(page, 'Message')).toHaveValue('It comes to $1,250');
  await page.goto('settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 item has not been sent');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(input(page, 'Work email')).toBeVisible();
  expect(await stored(page)).not.toContain('$1,250');
});

test('a long thread keeps its place as the screen shrinks and earlier messages load', async ({
  open,
  company: { owner },
}) => {
  const job = await bookMove(owner, { messageMode: 'chat_only' });
  const { url } = await owner.call('createChatLink', { params: { id: job.id }, body: {} });
  const said = Array.from({ length: 60 }, (_, index) => `Box ${index + 1}.`);
  const socket = await owner.socket();
  for (const body of said) socket.send({ type: 'message.send', jobId: job.id, body, channel: 'chat' });
  await expect
    .poll(async () => (await owner.call('listMessages', { params: { id: job.id } })).items[0]?.body)
    .toBe('Box 60.');

  const [office, customer] = [await open(owner, `jobs/${job.id}?section=messages`), await open(null, url)];
  await expect(customer.getByRole('listitem')).toContainText(said);
  for (const page of [office, customer]) {
    await expect(text(page, 'Box 60.')).toBeInViewport();
    await page.setViewportSize({ width: 390, height: 520 });
    await expect(text(page, 'Box 60.')).toBeInViewport();
  }
  await button(office, 'Earlier messages').click();
  await expect(office.getByRole('article')).toHaveCount(said.length);
  await expect(text(office, 'Box 11.')).toBeInViewport();
});

test('a reply is not put under the name of the customer who got the job afterwards', async ({
  open,
  server,
  company: { owner },
}) => {
  const [job, other] = [await bookMove(owner), await bookMove(owner, { customer: { name: 'Omar Other' } })];
  const params = { id: job.id };
  const { url } = await owner.call('createChatLink', { params, body: {} });
  await server.guest.send('POST', `${new URL(url).pathname}/messages`, { body: 'Wrong person' });
  await owner.call('updateJob', { params, body: { customerId: other.customerId } });
  const page = await open(owner, `jobs/${job.id}?section=messages`);
  await expect(page.getByRole('article')).toContainText("This job's earlier customer");
});

test('a customer known only by their number is not greeted by it, and is named from the thread', async ({
  open,
  company: { owner },
}) => {
  const job = await bookMove(owner, { customer: { name: '(212) 555-0188' } });
  const page = await open(owner, `jobs/${job.id}?section=messages`);
  await input(page, 'Message').fill('Hi {customer}');
  await expect(text(page, 'This job has no value for {customer}')).toBeVisible();

  await button(page, 'Add name').click();
  await expect(input(page, 'Customer name')).toBeEmpty();
  await input(page, 'Customer name').fill('Nina New');
  await button(page, 'Save').click();
  await expect(input(page, 'Message')).toHaveValue('Hi {customer}');
  await expect(text(page, 'Nina New')).toBeVisible();
  await expect(button(page, 'Add name')).toBeHidden();
});

test('templates start from a few on offer, and an unknown variable is refused', async ({ open, company }) => {
  const page = await open(company.owner, 'company');
  await text(page, /^Message templates$|^Templates$/).click();
  await button(page, 'Add starter templates').click();
  await text(page, 'On our way').click();
  await input(page, 'Text').fill('Hi {name}');
  await button(page, 'Save').click();
  await expect(text(page, 'Unknown variable {name}')).toBeVisible();
  await input(page, 'Text').fill('Ten minutes, {customer}');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Ten minutes, {customer}' })).toBeVisible();
});
