import { randomUUID } from 'node:crypto';
import { instantOf } from '@walkboard/domain/time';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { assign, bookMove, day } from '../support/moves';
import { outboxDevice } from '../support/outboxDevice';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const PHOTO = new Blob([
  await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer(),
]);
const LOGIN_PAGE = { status: 200, text: '<html>Accept our terms to use this Wi-Fi</html>' };
const FAULT = { status: 500, text: '{"code":"server_error","message":"Something went wrong"}' };

let lastTime = Date.now() - 3_600_000;
const nextTime = () => instantOf(++lastTime);

function entry(job, kind, route, body, more) {
  const id = randomUUID();
  return {
    id,
    kind,
    jobId: job.id,
    jobNumber: job.number,
    route,
    input: { params: { id: job.id }, body: { id, ...body } },
    ...more,
  };
}
const note = (job, text) => entry(job, 'note', 'createNote', { text, createdAt: nextTime() });
const edit = (job, { id }, text) =>
  entry(
    job,
    'noteEdit',
    'updateNote',
    {},
    { after: id, input: { params: { id }, body: { text, updatedAt: nextTime() } } },
  );
const upload = (job, kind, noteId) => entry(job, kind, 'uploadMedia', { noteId }, { after: noteId });

async function crewOnJobs(count, network) {
  const { owner, hire } = await server.newCompany();
  const foreman = await hire('foreman');
  const jobs = [];
  for (let offset = 0; offset < count; offset++) {
    jobs.push(await bookMove(owner, { date: day(offset) }));
    await assign(owner, jobs.at(-1), [foreman]);
  }
  const device = outboxDevice(server, network);
  const outbox = await device.start(foreman);
  onTestFinished(device.close);
  const stored = (table) =>
    server.db.selectFrom(table).selectAll().where('companyId', '=', owner.company.id).execute();
  return { owner, foreman, jobs, job: jobs[0], device, outbox, stored };
}

const emptied = (device, outbox) =>
  expect.poll(() => outbox.flush().then(device.items), { timeout: 150_000, interval: 1 }).toEqual([]);

test('items wait through a lost reply and an expired sign-in, then each exists once, in order', async () => {
  let losing = true;
  const { owner, foreman, job, device, outbox, stored } = await crewOnJobs(1, (send) =>
    send().then((reply) => (losing ? Promise.reject(new Error('lost')) : reply)),
  );
  for (const text of ['one', 'two', 'three']) await outbox.add(note(job, text));
  await outbox.flush();
  await foreman.call('signOut');
  losing = false;
  await outbox.flush();
  expect([device.items().length, (await stored('notes')).length]).toEqual([3, 1]);

  await (await device.start(owner)).flush();
  expect([device.items().length, (await stored('notes')).length]).toEqual([0, 1]);

  await emptied(device, await device.start(await server.signIn(foreman.user.email)));
  const arrived = (await stored('notes')).sort((a, b) => a.receivedAt.localeCompare(b.receivedAt));
  expect(arrived.map(({ text }) => text)).toEqual(['one', 'two', 'three']);
});

test.each([
  ['a 500', FAULT],
  ['a Wi-Fi login page', LOGIN_PAGE],
])('an upload that gets %s keeps its file and stays pending', async (_name, answer) => {
  const { job, device, outbox } = await crewOnJobs(1, async () => answer);
  await outbox.add(upload(job, 'photo'), PHOTO);
  await outbox.flush();
  expect(device.items().map(({ delivered, refusal }) => [delivered, refusal])).toEqual([
    [undefined, undefined],
  ]);
  expect(device.files.size).toBe(1);
});

test('a refused video stays with its reason, and holds up neither a photo nor a note', async () => {
  const { job, device, outbox, stored } = await crewOnJobs(1);
  await outbox.add(upload(job, 'video'), new Blob(['not a video']));
  await outbox.add(upload(job, 'photo'), PHOTO);
  await outbox.add(note(job, 'Scratch on the door'));
  await expect
    .poll(device.items)
    .toMatchObject([{ kind: 'video', refusal: expect.stringContaining('video') }]);
  expect([(await stored('media')).length, (await stored('notes')).length]).toEqual([1, 1]);

  await outbox.discard(device.items()[0].id);
  expect([device.stored.size, device.files.size]).toEqual([0, 0]);
});

test('Retry tells why an item still cannot go', async () => {
  const full = { status: 507, text: '{"code":"storage_full","message":"The disk is full"}' };
  const { job, device, outbox } = await crewOnJobs(1, async () => full);
  await outbox.add(upload(job, 'photo'), PHOTO);
  await expect(outbox.retry(device.items()[0].id)).rejects.toThrow('The disk is full');
  expect(device.files.size).toBe(1);
});

test('a photo that hangs on a dead signal starts again on reconnecting, and a video on Retry', async () => {
  const hung = [];
  const { job, device, outbox } = await crewOnJobs(1, (send, { signal }) =>
    hung.length < 2 ? new Promise((_, reject) => hung.push((signal.onabort = reject))) : send(),
  );
  await outbox.add(upload(job, 'video'), PHOTO);
  await outbox.add(upload(job, 'photo'), PHOTO);
  await expect.poll(() => hung).toHaveLength(2);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 15_000 });
  onTestFinished(() => vi.useRealTimers());

  await outbox.flush('photo');
  await expect.poll(device.items).toMatchObject([{ kind: 'video' }]);
  await outbox.retry(device.items()[0].id);
  await expect.poll(device.items).toEqual([]);
});

test("discarding a note also discards its photo, and that photo's caption", async () => {
  const { job, device, outbox } = await crewOnJobs(1, async () => FAULT);
  const written = note(job, 'Scratch');
  const attached = upload(job, 'photo', written.id);
  await outbox.add(written);
  await outbox.add(attached, PHOTO);
  await outbox.add(entry(job, 'caption', 'updateMedia', { tag: 'damage' }, { after: attached.id }));
  await outbox.discard(written.id);
  expect([device.stored.size, device.files.size]).toEqual([0, 0]);
});

test(
  '1,000 mixed items survive a bad network, restarts and an expired sign-in',
  { timeout: 180_000 },
  async () => {
    const dice = (seed) => {
      const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 5000 });
      let turn = 0;
      return () => rolls[turn++ % rolls.length];
    };
    const [weather, choice] = [dice(1), dice(2)];
    const firstArrivals = new Set();
    const setting = await crewOnJobs(3, async (send, { input }) => {
      const roll = weather();
      if (roll < 6) throw new Error('dropped');
      if (roll < 12) return roll < 9 ? FAULT : LOGIN_PAGE;
      const reply = await send();
      if (reply.status < 300) firstArrivals.add(JSON.stringify(input));
      if (roll < 18) throw new Error('the reply was lost');
      return reply;
    });
    const { jobs, device, stored } = setting;
    let { outbox, foreman } = setting;

    const queued = [];
    const lastNotes = new Map();
    const finalTexts = {};
    for (let index = 0; index < 1000; index++) {
      const job = jobs[choice() % jobs.length];
      const last = lastNotes.get(job);
      const makers = [
        () => note(job, `note ${index}`),
        () => edit(job, last, `edit ${index}`),
        () => upload(job, 'photo', choice() < 50 ? last.id : undefined),
        () =>
          entry(job, 'clock', 'tapClock', {
            action: ['start', 'loading', 'stop'][choice() % 3],
            at: nextTime(),
          }),
        () => entry(job, 'extra', 'addExtra', { label: `extra ${index}`, qty: 1, unitCents: 100 }),
      ];
      const item = makers[last ? choice() % makers.length : 0]();
      if (item.kind === 'note') lastNotes.set(job, item);
      if (item.input.body.text) finalTexts[item.after ?? item.id] = item.input.body.text;
      queued.push(item);
      await outbox.add(item, item.kind === 'photo' ? PHOTO : undefined);

      if (index % 20 === 0) await outbox.flush();
      if (index === 400) await foreman.call('signOut');
      if (index === 500) foreman = await server.signIn(foreman.user.email);
      if (index % 100 === 10) outbox = await device.start(foreman);
    }
    await emptied(device, outbox);

    const ids = (records) => records.map(({ id }) => id).sort();
    for (const [kind, table] of Object.entries({
      note: 'notes',
      photo: 'media',
      clock: 'clock_taps',
      extra: 'estimate_lines',
    })) {
      expect(ids(await stored(table))).toEqual(ids(queued.filter((item) => item.kind === kind)));
    }
    expect(Object.fromEntries((await stored('notes')).map(({ id, text }) => [id, text]))).toEqual(finalTexts);
    expect(await stored('note_versions')).toHaveLength(
      queued.filter(({ kind }) => kind === 'noteEdit').length,
    );
    for (const job of jobs) {
      const inOrder = queued
        .filter(({ jobId, kind }) => jobId === job.id && kind !== 'photo')
        .map(({ input }) => JSON.stringify(input));
      expect([...firstArrivals].filter((input) => inOrder.includes(input))).toEqual(inOrder);
    }
    expect(device.files.size).toBe(0);
  },
);
