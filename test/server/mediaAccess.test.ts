import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { jobWithNotes } from '../support/jobWithNotes';
import { clip, fetchFile, photo, unzip } from '../support/mediaFiles';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const setUp = async () => jobWithNotes(await server.newCompany());
const statusAt = async (url) => (await fetch(url)).status;
const loseOfficeNotes = ({ id }) =>
  server.db
    .updateTable('users')
    .set({ permissions: ['jobs.viewAll', 'dispatch'] })
    .where('id', '=', id)
    .execute();

test("a file takes its note's audience, else the sender's narrowest; an inventory photo is the crew's", async () => {
  const { owner, helper, params, write, upload, mediaFor } = await setUp();
  const officeNote = await write(owner, 'Claim', { audience: 'office' });
  const uploads = [
    await upload(owner),
    await upload(owner, { noteId: officeNote.id, audience: 'crew' }),
    await upload(owner, { noteId: (await write(owner, 'Door')).id }),
    await upload(owner, { inventoryItemId: randomUUID(), audience: 'office' }),
    await upload(helper),
  ];
  expect(uploads.map(({ audience }) => audience)).toEqual(['office', 'office', 'crew', 'crew', 'crew']);
  expect(await mediaFor(helper)).toHaveLength(3);
  for (const body of [{ audience: 'office' }, { noteId: officeNote.id }])
    expect((await helper.attempt('uploadMedia', { params, body }, await photo())).status).toBe(403);
});

test('a video is served as it was sent, in ranges', async () => {
  const { helper, upload } = await setUp();
  const sent = clip();
  const size = sent.length;
  const { url } = await upload(helper, {}, new Blob([sent]));
  async function ask(range) {
    const answer = await fetch(url, { headers: { range } });
    return [answer.status, answer.headers.get('content-range'), Buffer.from(await answer.arrayBuffer())];
  }
  expect(await ask('bytes=0-1')).toEqual([206, `bytes 0-1/${size}`, sent.subarray(0, 2)]);
  expect(await ask('bytes=10-')).toEqual([206, `bytes 10-${size - 1}/${size}`, sent.subarray(10)]);
  expect(await ask('bytes=-4')).toEqual([206, `bytes ${size - 4}-${size - 1}/${size}`, sent.subarray(-4)]);
  expect(await ask(`bytes=${size}-`)).toEqual([416, `bytes */${size}`, expect.anything()]);
  expect(await ask('pages=1')).toEqual([200, null, sent]);
});

test('a link opens only its own file, and ends with the job, the right or the sign-in', async () => {
  const { owner, helper, hire, upload, takeHelperOff } = await setUp();
  const dispatcher = await hire('dispatcher');
  const [crews, dispatchers, owners] = [await upload(helper), await upload(dispatcher), await upload(owner)];
  const links = [crews.url, crews.thumbnailUrl, dispatchers.url, owners.url];
  expect(await Promise.all(links.map(statusAt))).toEqual([200, 200, 200, 200]);
  expect(await statusAt(owners.url.replace(owners.id, crews.id))).toBe(403);
  expect(await statusAt(owners.url.split('?')[0])).toBe(403);

  await takeHelperOff();
  await loseOfficeNotes(dispatcher);
  await owner.call('signOut');
  expect(await Promise.all(links.map(statusAt))).toEqual([404, 404, 403, 401]);
});

test('a link stays the same from one list to the next, and lasts between 12 and 24 hours', async () => {
  const { helper, upload, mediaFor } = await setUp();
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  const { url } = await upload(helper);
  expect(await mediaFor(helper)).toMatchObject([{ url }]);
  for (const status of [200, 403]) {
    vi.setSystemTime(Date.now() + 12 * 3_600_000);
    expect(await statusAt(url)).toBe(status);
  }
  expect(await statusAt((await mediaFor(helper))[0].url)).toBe(200);
});

test('people caption and remove their own files, and owners anyone’s', async () => {
  const { owner, helper, hire, upload, mediaFor } = await setUp();
  const dispatcher = await hire('dispatcher');
  const params = await upload(helper, { tag: 'before' });
  await helper.call('updateMedia', { params, body: { caption: ' Left leg ' } });
  expect(await mediaFor(owner, { tag: 'before' })).toMatchObject([{ caption: 'Left leg', tag: 'before' }]);
  expect(await mediaFor(owner, { tag: 'damage' })).toEqual([]);
  expect((await dispatcher.attempt('updateMedia', { params, body: { tag: null } })).status).toBe(403);
  expect((await dispatcher.attempt('removeMedia', { params })).status).toBe(403);

  await helper.call('removeMedia', { params });
  expect([await mediaFor(helper), await mediaFor(dispatcher), await statusAt(params.url)]).toEqual([
    [],
    [],
    404,
  ]);
  expect(await statusAt((await mediaFor(owner))[0].url)).toBe(200);
  await owner.call('restoreMedia', { params });
  expect(await statusAt(params.url)).toBe(200);
});

test("the job's record holds its files and a page of notes, and the office's only when asked", async () => {
  const { owner, helper, hire, params, write, upload } = await setUp();
  const dispatcher = await hire('dispatcher');
  const note = await write(helper, 'Scratch <b>2 in</b> & deep');
  const scratch = await upload(helper, {
    noteId: note.id,
    tag: 'damage',
    caption: '"Oak" top',
    capturedAt: '2026-07-10T13:05:00Z',
  });
  await write(owner, 'Offer 200', { audience: 'office' });
  await upload(owner);
  await owner.call('removeNote', { params: await write(helper, 'Rude remark') });
  const linkFor = async (body) => (await dispatcher.call('createRecordLink', { params, body })).url;

  const crewLink = await linkFor({});
  const { 'record.html': page, ...files } = unzip(await fetchFile(crewLink));
  expect(files).toEqual({ 'files/001_2026-07-10_0905_damage.jpg': await fetchFile(scratch.url) });
  for (const part of [
    'Scratch &lt;b&gt;2 in&lt;/b&gt; &amp; deep',
    'Damage: &quot;Oak&quot; top',
    'Hugo Helper',
    'Taken: Jul 10, 2026, 9:05',
  ])
    expect(String(page)).toContain(part);
  expect(String(page)).not.toMatch(/Offer 200|Rude remark/);
  expect(await statusAt(crewLink.replace('/crew?', '/all?'))).toBe(403);

  const wholeLink = await linkFor({ includeOffice: true });
  const whole = unzip(await fetchFile(wholeLink));
  expect(Object.keys(whole)).toHaveLength(3);
  expect(String(whole['record.html'])).toContain('Offer 200');
  await loseOfficeNotes(dispatcher);
  expect(await statusAt(wholeLink)).toBe(403);
});
