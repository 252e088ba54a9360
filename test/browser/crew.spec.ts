import { addMinutes, minutesBetween, nowInstant } from '@walkboard/domain/time';
import { quarters } from '../support/mediaFiles';
import { assign, bookMove, day } from '../support/moves';
import { crewedMove, entriesOf, sign, tap } from '../support/work';
import { button, expect, input, test, text } from './fixtures';
import { choose, fileOf, loseSignal, storedText } from './notesPage';

const clock = (page) => page.getByRole('group', { name: 'Your clock' });
const line = (page, name) => page.getByRole('group', { name, exact: true });

async function press(page, label, stage = label) {
  await button(page, label).click();
  await expect(clock(page).getByRole('heading')).toHaveText(stage);
}

async function drawSignature(page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 120 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 40, { steps: 4 });
  await page.mouse.move(x + 240, y + 140, { steps: 4 });
  await page.mouse.up();
}

test('acceptance check 6: starting the clock puts a booked job in progress', async ({ company, open }) => {
  const { owner, foreman, job, params } = await crewedMove(company);
  const [page, office] = await Promise.all([open(foreman, `my-jobs/${job.id}`), open(owner, 'today')]);
  await press(page, 'Start clock', 'Working');
  await expect(text(page, 'In progress')).toBeVisible();
  await expect.poll(async () => (await owner.call('getJob', { params })).status).toBe('in_progress');
  await press(page, 'Driving');
  await expect(text(office, 'Driving')).toBeVisible();
});

test('acceptance check 7: Break and Resume during Loading leave three entries', async ({ company, open }) => {
  const { helper, job } = await crewedMove(company);
  const page = await open(helper, `my-jobs/${job.id}`);
  await press(page, 'Start clock', 'Working');
  await press(page, 'Loading');
  await press(page, 'Break');
  await press(page, 'Resume', 'Loading');
  await expect(page.getByRole('list', { name: 'Your time' }).getByRole('listitem')).toHaveText([
    /Loading/,
    /Break/,
    /Loading.*Running/,
  ]);
  await expect
    .poll(async () =>
      (await entriesOf(helper, job)).map(({ kind, end }) => `${kind} ${end ? 'closed' : 'open'}`),
    )
    .toEqual(['loading closed', 'break closed', 'loading open']);
  await expect(page.getByRole('button', { name: /Add extra|Contract|Close-out|Call/ })).toHaveCount(0);
  await expect(text(page, '$')).toHaveCount(0);
});

test('acceptance check 8: close-out is blocked with "Contract not signed"', async ({ company, open }) => {
  const { foreman, job } = await crewedMove(company);
  const page = await open(foreman, `my-jobs/${job.id}`);
  await button(page, 'Close-out').click();
  await expect(page.getByRole('alert')).toHaveText('Contract not signed');
  await expect(button(page, 'Complete job')).toBeDisabled();
});

test('a whole move runs offline, and the office gets the times of the taps and the right total', async ({
  company,
  open,
}) => {
  const { owner, foreman, job, params } = await crewedMove(company);
  const page = await open(foreman, 'my-jobs');
  for (const route of ['getJob', 'getContract', 'getCloseOut', 'getMyClock'])
    await page.waitForFunction(
      (name) => Object.keys(localStorage).some((key) => key.includes(`"${name}"`)),
      route,
    );
  await loseSignal(page);
  await text(page, 'Carla Customer').first().click();

  const morning = addMinutes(nowInstant(), -300);
  // Before 05:00 that is the day before the move.
  await page.addLocatorHandler(button(page, 'Start anyway'), (anyway) => anyway.click());
  const after = (minutes) => page.clock.setSystemTime(addMinutes(morning, minutes));
  for (const [minutes, label, stage] of [
    [0, 'Start clock', 'Working'],
    [5, 'Loading'],
    [90, 'Break'],
    [105, 'Resume', 'Loading'],
    [120, 'Driving'],
    [150, 'Unloading'],
  ]) {
    await after(minutes);
    await press(page, label, stage);
  }
  await expect(clock(page).getByText('Pending')).toBeVisible();

  await button(page, 'Add extra').click();
  await input(page, 'Label').fill('Wardrobe box');
  await input(page, 'Quantity').fill('2');
  await input(page, 'Price each').fill('$12.50');
  await button(page, 'Save').click();

  await choose(page, ['Photos', 'Take photo'], fileOf('sofa.jpg', await quarters().jpeg().toBuffer()));
  await expect(text(page, '8 pending')).toBeVisible();
  await page.reload();
  await expect(clock(page).getByRole('heading')).toHaveText('Unloading');

  await button(page, 'Contract').click();
  const read = await text(page, 'Total: $625.00').textContent();
  await button(page, 'Save signature').click();
  await expect(text(page, 'Sign in the box first.')).toBeVisible();
  await drawSignature(page);
  await after(200);
  await button(page, 'Save signature').click();
  await expect(text(page, 'hand the device back')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(1);
  await button(page, 'Back').click();
  await after(240);
  await press(page, 'Stop', 'Clock stopped');

  await button(page, 'Close-out').click();
  await expect(line(page, 'Loading')).toContainText('1 h 45 min');
  await expect(line(page, 'Final total: $625.00')).toBeVisible();
  expect(await entriesOf(owner, job)).toEqual([]);
  await page.context().setOffline(false);
  await button(page, 'Complete job').click();
  await expect(text(page, /^Closed out/)).toBeVisible();
  await button(page, 'Close-out').click();
  await expect(line(page, 'Final total: $625.00')).toBeVisible();

  const minutesAt = (instant) => Math.abs(Math.round(minutesBetween(morning, instant)));
  expect(
    (await entriesOf(owner, job)).map(
      ({ kind, start, end }) => `${kind} ${minutesAt(start)}-${minutesAt(end)}`,
    ),
  ).toEqual(['loading 0-90', 'break 90-105', 'loading 105-120', 'driving 120-150', 'unloading 150-240']);
  const contract = await owner.call('getContract', { params });
  expect([contract.bodyText, minutesAt(contract.signedAt)]).toEqual([read, 200]);
  expect((await owner.call('getEstimate', { params })).totalCents).toBe(62_500);
  await expect.poll(async () => (await owner.call('listMedia', { params })).items).toHaveLength(1);

  const office = await open(owner, `jobs/${job.id}?section=work`);
  await expect(line(office, 'Time worked')).toContainText('3 h 45 min');
  await expect(line(office, 'Wardrobe box')).toContainText('$25.00');
});

test('starting a second job with no signal stops the clock on the first', async ({ company, open }) => {
  const { owner, helper, job } = await crewedMove(company);
  await assign(owner, await bookMove(owner, { time: '15:00', customer: { name: 'Nadia Next' } }), [helper]);
  await tap(helper, job, 'loading');
  const page = await open(helper, `my-jobs?jobId=${job.id}`, { size: 'tablet' });
  await expect(clock(page).getByRole('heading')).toHaveText('Loading');
  await text(page, 'Nadia Next').first().click();
  await expect(text(page.getByRole('region', { name: 'Job #2' }), 'running on job #1')).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Start clock', 'Working');
  await text(page, 'Carla Customer').first().click();
  await expect(clock(page).getByRole('heading')).toHaveText('Clock stopped');
});

test('a double tap counts once, and a stopped clock shows the time worked', async ({ company, open }) => {
  const { helper, job } = await crewedMove(company);
  await tap(helper, job, 'loading', addMinutes(nowInstant(), -90));
  const page = await open(helper, `my-jobs/${job.id}`);
  for (const [label, stage] of [
    ['Break', 'Break'],
    ['Resume', 'Loading'],
    ['Stop', 'Clock stopped'],
  ]) {
    const { x, y } = await button(page, label).boundingBox();
    await press(page, label, stage);
    await page.mouse.click(x + 20, y + 20);
  }
  await expect(page.getByRole('timer')).toHaveText(/^1:3\d:\d\d$/);
  await expect
    .poll(async () => (await entriesOf(helper, job)).map(({ kind, end }) => end && kind))
    .toEqual(['loading', 'break', 'loading']);
});

test('starting a move before its day asks first, and only once', async ({ company, open }) => {
  const { helper, job } = await crewedMove(company, { date: day(2) });
  const page = await open(helper, `my-jobs/${job.id}`);
  await button(page, 'Unloading').click();
  await press(page, 'Cancel', 'Clock stopped');
  await button(page, 'Loading').click();
  await press(page, 'Start anyway', 'Loading');
  await press(page, 'Driving');
  await expect
    .poll(async () => (await entriesOf(helper, job)).map(({ kind }) => kind))
    .toEqual(['loading', 'driving']);
});

test('someone taken off a job while clocked in is told so, and can stop', async ({ company, open }) => {
  const { owner, foreman, helper, job, assignment } = await crewedMove(company);
  await tap(helper, job, 'loading');
  const page = await open(helper, `my-jobs/${job.id}`);
  await expect(clock(page).getByRole('heading')).toHaveText('Loading');
  await owner.call('updateAssignment', { params: { id: assignment.id }, body: { userIds: [foreman.id] } });
  await expect(text(page, 'You were taken off job #1')).toBeVisible();
  await expect(text(page, 'Carla Customer')).toHaveCount(0);
  await button(page, 'Stop clock').click();
  await expect.poll(() => entriesOf(owner, job)).toMatchObject([{ end: expect.any(String) }]);
});

test('a foreman removes a mistyped extra, before and after it is sent', async ({ company, open }) => {
  const { owner, foreman, job, params } = await crewedMove(company);
  await owner.call('addExtra', { params, body: { label: 'Piano', unitCents: 20_000 } });
  await foreman.call('addExtra', { params, body: { label: 'Tape', unitCents: 50_000 } });
  const page = await open(foreman, `my-jobs/${job.id}`);
  async function remove(label) {
    await button(page, `Remove ${label}`).click();
    await button(page, 'Remove').click();
    await expect(line(page, label)).toBeHidden();
  }
  await remove('Tape');
  await expect(button(page, 'Remove Piano')).toBeHidden();

  await page.context().setOffline(true);
  for (const [label, price, amount] of [
    ['Box', '1250', '$1,250.00'],
    ['Boxes', '12.50', '$12.50'],
  ]) {
    await button(page, 'Add extra').click();
    await input(page, 'Label').fill(label);
    await input(page, 'Price each').fill(price);
    await expect(line(page, `Amount: ${amount}`)).toBeVisible();
    await button(page, 'Save').click();
  }
  await remove('Box');
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await owner.call('getEstimate', { params })).lines.map(({ label }) => label))
    .toEqual(['Movers', 'Piano', 'Boxes']);
});

test("the customer signs in the contract's language, whatever the crew uses", async ({ company, open }) => {
  const { foreman, job } = await crewedMove(company);
  const page = await open(foreman, `my-jobs/${job.id}`, { locale: 'es-MX' });
  await button(page, 'Contrato').click();
  await drawSignature(page);
  await button(page, 'Save signature').click();
  await expect(text(page, 'hand the device back')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Iniciar reloj')).toBeVisible();
});

test('with no signal, a signed contract says where its signature is, and is not printed without it', async ({
  company,
  open,
}) => {
  const { foreman, job } = await crewedMove(company);
  await sign(foreman, job);
  const page = await open(foreman, `my-jobs/${job.id}`);
  await expect(button(page, 'Contract')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('signatureUrl');
  await page.context().setOffline(true);
  await button(page, 'Contract').click();
  await expect(text(page, 'The office has the signature.')).toBeVisible();
  await button(page, 'Print').click();
  await expect(text(page, 'This needs a connection.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByAltText('Signature of Carla Customer')).toHaveJSProperty('naturalWidth', 480);
});

test('a contract is not printed when a weak signal drops only the signature', async ({ company, open }) => {
  const { foreman, job } = await crewedMove(company);
  await sign(foreman, job);
  const page = await open(foreman, `my-jobs/${job.id}`, { serviceWorkers: 'block' });
  await page.route('**/contracts/**', (route) => route.abort());
  await button(page, 'Contract').click();
  await expect(text(page, 'The office has the signature.')).toBeVisible();
  await button(page, 'Print').click();
  await expect(text(page, 'Cannot reach the server')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('close-out stops running clocks, and asks before the last day whether the move is done', async ({
  company,
  open,
}) => {
  const { owner, foreman, helper, job, params } = await crewedMove(company);
  await owner.call('createDay', {
    params,
    body: { date: day(2), stage: 'unloading', startTime: '09:00', endTime: '12:00' },
  });
  await Promise.all([tap(foreman, job, 'start'), tap(helper, job, 'start'), sign(foreman, job)]);
  const page = await open(foreman, `my-jobs/${job.id}`);
  await button(page, 'Close-out').click();
  await button(page, 'Stop the clock of The helper').click();
  await expect(button(page, 'Stop all')).toBeHidden();
  await expect(button(page, 'Complete job')).toBeDisabled();
  await button(page, 'Stop the clock of The foreman').click();
  await button(page, 'Complete job').click();
  await button(page, 'Yes, it is done').click();
  await expect(text(page, /^Closed out/)).toBeVisible();
});

test('a clock stopped at close-out stays stopped while the list of entries lags behind', async ({
  company,
  open,
}) => {
  const { foreman, job } = await crewedMove(company);
  await Promise.all([tap(foreman, job, 'start'), sign(foreman, job)]);
  const page = await open(foreman, `jobs/${job.id}/close-out`, { serviceWorkers: 'block' });
  const stop = button(page, 'Stop the clock of The foreman');
  await expect(stop).toBeVisible();
  await page.route('**/time-entries*', () => undefined);
  await stop.click();
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, kept]) => key.includes('getMyClock') && kept.includes('"clock":null'),
    ),
  );
  await expect(stop).toBeHidden();
  await expect(button(page, 'Complete job')).toBeEnabled();
});

test('a finger on the pad does not scroll the page, and a change to the text asks for a new signature', async ({
  company,
  open,
}) => {
  const { owner, foreman, job, params } = await crewedMove(company);
  const page = await open(foreman, `jobs/${job.id}/contract`, { size: 'small', hasTouch: true });
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.scrollIntoViewIfNeeded();
  const box = await pad.boundingBox();
  const device = await page.context().newCDPSession(page);
  for (const [type, down] of [
    ['touchStart', 20],
    ['touchMove', 70],
    ['touchMove', 120],
    ['touchMove', 170],
    ['touchEnd', 170],
  ])
    await device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: box.x + 100, y: box.y + down }],
    });
  expect(await pad.boundingBox()).toEqual(box);

  await owner.call('addExtra', { params, body: { label: 'Piano', unitCents: 20_000 } });
  await expect(text(page, 'The contract has just changed')).toBeVisible();
  await button(page, 'Save signature').click();
  await expect(text(page, 'Sign in the box first.')).toBeVisible();
});

test('the office edits the text and prints the signed contract; a dispatcher sees only the time', async ({
  company,
  open,
}) => {
  const { owner, foreman, job, params } = await crewedMove(company);
  const page = await open(owner, 'contract-text', { size: 'desktop' });
  await page.getByRole('radio', { name: 'Spanish' }).click();
  await expect(input(page, 'Text')).toHaveValue(/^Contrato de mudanza/);
  await input(page, 'Text').fill('<b>{customer}</b> pays {total}');
  await page.getByRole('radio', { name: 'English' }).click();
  await button(page, 'Save').click();
  await expect(input(page, 'Text')).toBeHidden();
  await foreman.call('addExtra', { params, body: { label: 'Piano', unitCents: 20_000 } });
  await Promise.all([sign(foreman, job), tap(foreman, job, 'start')]);

  await page.goto(`jobs/${job.id}?section=work`);
  await page.getByRole('button', { name: /Signed by Carla Customer/ }).click();
  await button(page, 'Print').click();
  const paper = page.frameLocator('iframe');
  await expect(paper.locator('main')).toHaveText('<b>Carla Customer</b> pays $800.00');
  await expect(paper.locator('img')).toHaveJSProperty('naturalWidth', 480);

  const desk = await open(await company.hire('dispatcher'), `jobs/${job.id}?section=work`);
  await expect(desk.getByRole('list', { name: 'The foreman' })).toContainText('Running');
  await expect(text(desk, /\$|Piano|Signed by/)).toHaveCount(0);
});
