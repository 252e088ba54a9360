import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { DEMO_COMPANY, EMPTY_OWNER, TEST_LOGINS } from '../../dev/demo/people';
import { newDatabase } from '../support/databases';
import { freePort } from '../../dev/freePort';
import { quarters } from '../support/mediaFiles';
import { day } from '../support/moves';
import { button, expect, input, signInThroughScreens, tab, test, text } from './fixtures';
import { addCrewNote, choose, expectPicture, fileOf, note, tiles } from './notesPage';

const HELPER = 'hal@example.com';

async function bookThroughScreens(page, customer, time) {
  await button(page, 'New job').first().click();
  await input(page, 'Customer name').fill(customer);
  await page.getByRole('radio', { name: 'Booked' }).click();
  await input(page, 'Date').fill(day(1));
  await input(page, 'Arrives from').fill(time);
  await button(page, 'Save').click();
  await expect(page.getByRole('region', { name: /^Job #/ })).toContainText(customer);
}

async function pickHal(page) {
  await button(page, 'Assign crew').click();
  const hal = page.getByRole('checkbox', { name: /^Hal Helper/ });
  await expect(hal).toContainText(/Free|Busy/);
  const shown = await hal.innerText();
  await hal.click();
  return shown;
}

/** What Walkboard is for, from an empty company, through the screens alone. */
async function runMainJob({ open, url, owner, readCode }) {
  const office = await open(null, '', { url, size: 'desktop' });
  await signInThroughScreens(office, owner, readCode);
  await text(office, 'Add a truck').click();
  await input(office, 'Name').fill('Big Blue');
  await button(office, 'Save').click();
  await text(office, 'Add your people').click();
  await input(office, 'Name').fill('Hal Helper');
  await input(office, 'Work email').fill(HELPER);
  await button(office, 'Save').click();

  await bookThroughScreens(office, 'Nora Notforhal', '16:00');
  await office.goto('today');
  await bookThroughScreens(office, 'Ann First', '09:00');
  expect(await pickHal(office)).toContain('Free');
  await office.getByRole('checkbox', { name: /^Big Blue/ }).click();
  await button(office, 'Save').click();
  await expect(text(office, 'Crew saved')).toBeVisible();
  await office.goto('today');
  await bookThroughScreens(office, 'Bob Second', '12:00');
  expect(await pickHal(office)).toMatch(/Busy: job #2, 9:00\sAM–1:00\sPM/);
  await button(office, 'Save').click();
  await button(office, 'Assign anyway').click();
  await tab(office, 'Notes & Media').click();

  const phone = await open(null, '', { url });
  await signInThroughScreens(phone, HELPER, readCode);
  await expect(text(phone, 'Ann First').first()).toBeVisible();
  await expect(text(phone, 'Nora Notforhal')).toHaveCount(0);
  await text(phone, 'Bob Second').last().click();
  await choose(
    phone,
    ['Photos', 'Take photo'],
    fileOf('door.jpg', await quarters().jpeg().toBuffer(), 'image/jpeg'),
  );
  await tab(phone, 'Notes & Media').click();
  await addCrewNote(phone, 'Scratch on the front door');

  await expect(note(office, 'Scratch on the front door')).toContainText('Hal Helper');
  await expectPicture(tiles(office));
}

/** Runs an npm script as a person would, on a new database and port, for as long as `use` takes. */
async function withScript(script, settings, use, prepare = async () => undefined) {
  const database = await newDatabase('template0');
  const url = `http://127.0.0.1:${await freePort()}`;
  const own = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: new URL(url).port,
    PUBLIC_URL: url,
    MEDIA_DIR: test.info().outputPath('media'),
  };
  const env = { ...process.env, ...own, ...settings, LOG_LEVEL: 'info' };
  await prepare(env);
  const child = spawn('npm', ['run', ...script], {
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'close');
  let printed = '';
  child.stdout.on('data', (chunk) => (printed += chunk));
  try {
    await use(url, () => printed);
  } finally {
    if (child.exitCode === null) process.kill(-child.pid);
    await ended;
    await database.drop();
  }
}

test.describe.configure({ timeout: 360_000 });

test('the main job runs in development, beside the demo company', ({ open }) =>
  withScript(['dev', '--', '--built'], {}, async (url, printed) => {
    await expect.poll(printed, { timeout: 180_000 }).toContain('Walkboard is running');
    const lastCode = (email) =>
      [...printed().matchAll(new RegExp(`Mail to ${email}: (\\d{6})`, 'g'))].at(-1)?.[1];
    const readCode = (email) =>
      expect
        .poll(() => lastCode(email))
        .toBeTruthy()
        .then(() => lastCode(email));
    await runMainJob({ open, url, owner: EMPTY_OWNER, readCode });
  }));

test('the main job runs in production, with codes over SMTP and no secret in the log', async ({ open }) => {
  const codes = {};
  async function onData(stream, { envelope }, done) {
    const [code] = (await simpleParser(stream)).text.match(/^\d{6}\b/) ?? [];
    if (code) codes[envelope.rcptTo[0].address] = code;
    done();
  }
  const port = await freePort();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData,
  }).listen(port, '127.0.0.1');
  const settings = {
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    JWT_SECRET: 'thirty-two characters, or a few more',
  };
  const owner = 'ada@example.com';

  async function createCompany(env) {
    const options = [
      '--name',
      'Ada Moves',
      '--timezone',
      'America/New_York',
      '--currency',
      'USD',
      '--owner-name',
      'Ada',
      '--owner-email',
      owner,
    ];
    const { stdout } = await promisify(execFile)('npm', ['run', 'company', '--', 'create', ...options], {
      env,
    });
    expect(stdout).toMatch(/(^|\n)[\da-f-]{36}\n$/);
  }

  async function work(url, printed) {
    await expect.poll(printed, { timeout: 60_000 }).toContain('listening');
    await runMainJob({ open, url, owner, readCode: (email) => codes[email] });
    expect(printed()).toContain('/auth/verify');
    expect(printed()).not.toMatch(new RegExp(`eyJ|token=|link=|"(${Object.values(codes).join('|')})`));
  }

  await withScript(['start'], settings, work, createCompany).finally(() => smtp.close());
});

test('neither production bundle holds a stand-in or a test login', async () => {
  const marks = [
    ...TEST_LOGINS.map(({ email }) => email),
    DEMO_COMPANY,
    '/dev/inbox',
    '/dev/phone',
    'stand-in',
    'a secret for',
    'toServer',
    'Carla Customer',
  ];
  for (const folder of ['app/dist', 'server/dist']) {
    const scripts = (await readdir(folder, { recursive: true })).filter((file) => file.endsWith('.js'));
    const code = (await Promise.all(scripts.map((file) => readFile(`${folder}/${file}`, 'utf8')))).join();
    expect(code).toContain('/auth/verify');
    expect(marks.filter((mark) => code.includes(mark))).toEqual([]);
  }
  const { sources } = JSON.parse(await readFile('server/dist/main.js.map', 'utf8'));
  expect(sources.filter((source) => /^(\.\.\/)+(dev|test|bench)\//.test(source))).toEqual([]);
});
