import { randomUUID } from 'node:crypto';
import { addMinutes, nowInstant } from '@walkboard/domain/time';
import { expect, test } from 'vitest';
import { jobWithNotes } from '../support/jobWithNotes';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const setUp = async () => jobWithNotes(await server.newCompany());
const textsOf = (notes) => notes.map(({ text }) => text);
const ago = (minutes) => addMinutes(nowInstant(), -minutes);

test('a crew reads and writes crew notes only, and hears nothing of office ones', async () => {
  const { owner, helper, job, params, write, upload, notesFor } = await setUp();
  const socket = await helper.socket();
  const secret = await owner.call('createNote', { params, body: { text: 'Slow payer' } });
  await upload(owner);
  await owner.call('createTruck', { body: { name: 'Sent last' } });
  await socket.heard({ topic: 'trucks' });
  expect(socket.frames.filter(({ topic }) => topic === 'notes' || topic === 'media')).toEqual([]);

  await write(helper, 'Piano upstairs');
  await socket.heard({ topic: 'notes', jobId: job.id });
  expect(await notesFor(helper)).toMatchObject([
    { text: 'Piano upstairs', authorName: 'Hugo Helper', authorRole: 'helper' },
  ]);
  expect(await notesFor(helper, { audience: 'office' })).toEqual([]);
  expect(textsOf(await notesFor(owner, { audience: 'office' }))).toEqual(['Slow payer']);
  expect(
    (await helper.attempt('createNote', { params, body: { audience: 'office', text: 'x' } })).status,
  ).toBe(403);
  expect((await helper.send('GET', `/notes/${secret.id}/versions`)).status).toBe(403);
});

test('a note holds up to 10,000 characters, and is never empty', async () => {
  const { helper, params } = await setUp();
  const statusOf = async (text) => (await helper.attempt('createNote', { params, body: { text } })).status;
  expect(await Promise.all(['é'.repeat(10_000), 'é'.repeat(10_001), ' \n'].map(statusOf))).toEqual([
    201, 400, 400,
  ]);
});

test('only the author edits, the earlier text is kept once, and an older edit loses', async () => {
  const { owner, helper, write } = await setUp();
  const note = await write(helper, 'Scratch', { createdAt: ago(60) });
  const edit = (person, body) => person.send('PATCH', `/notes/${note.id}`, body);
  const queued = { text: 'Scratch on the dresser', updatedAt: ago(50) };

  expect((await edit(owner, { text: 'No scratch' })).status).toBe(403);
  expect((await edit(helper, queued)).body).toMatchObject({ text: queued.text, editedAt: queued.updatedAt });
  expect((await edit(helper, queued)).status).toBe(200);
  expect((await edit(helper, { text: 'Older', updatedAt: ago(55) })).body.code).toBe('stale_write');
  expect((await owner.call('listNoteVersions', { params: note })).items).toEqual([
    { text: 'Scratch', writtenAt: note.createdAt },
  ]);
});

test('a pin puts a crew note on top, and does not make a queued edit stale', async () => {
  const { owner, helper, write, notesFor } = await setUp();
  const note = await write(helper, 'Gate 4821', { createdAt: ago(60) });
  await write(helper, 'Lunch');
  expect((await helper.attempt('pinNote', { params: note, body: {} })).status).toBe(403);
  await owner.call('pinNote', { params: note, body: { pinned: true } });
  await helper.call('updateNote', { params: note, body: { text: 'Gate 4822', updatedAt: ago(30) } });
  expect(textsOf(await notesFor(helper, { pinned: true }))).toEqual(['Gate 4822']);
  await owner.call('pinNote', { params: note, body: { pinned: false } });
  expect(await notesFor(helper, { pinned: true })).toEqual([]);
});

test('owners and managers remove and restore crew notes, whose files follow', async () => {
  const { owner, helper, hire, write, upload, notesFor, mediaFor } = await setUp();
  const [manager, dispatcher] = [await hire('manager'), await hire('dispatcher')];
  const note = await write(helper, 'Rude remark');
  const { url } = await upload(helper, { noteId: note.id });
  const remove = async (person, params) => (await person.attempt('removeNote', { params })).status;

  expect([await remove(helper, note), await remove(dispatcher, note), await remove(manager, note)]).toEqual([
    403, 403, 200,
  ]);
  expect([await notesFor(helper), await notesFor(dispatcher), await mediaFor(helper)]).toEqual([[], [], []]);
  expect((await fetch(url)).status).toBe(404);
  expect(await notesFor(owner)).toMatchObject([
    { removedAt: expect.any(String), attachments: [{ removedAt: expect.any(String) }] },
  ]);

  await owner.call('restoreNote', { params: note });
  expect(await notesFor(helper)).toMatchObject([{ text: 'Rude remark', attachments: [{ noteId: note.id }] }]);
  expect(await remove(owner, await write(owner, 'Kept', { audience: 'office' }))).toBe(403);
});

test('a note sent many times is stored once, and its id is refused to others', async () => {
  const { owner, helper, params, write, notesFor } = await setUp();
  const id = randomUUID();
  await Promise.all(Array.from({ length: 6 }, () => write(helper, 'Once', { id })));
  expect((await owner.attempt('createNote', { params, body: { id, text: 'Mine' } })).status).toBe(409);
  expect(textsOf(await notesFor(owner))).toEqual(['Once']);
});

test('someone taken off a job delivers what they recorded on it, and reads nothing back', async () => {
  const { owner, helper, params, write, upload, notesFor, takeHelperOff } = await setUp();
  await takeHelperOff();
  const note = await write(helper, 'Dent', { createdAt: ago(10) });
  await helper.call('updateNote', { params: note, body: { text: 'Dent in the fridge', updatedAt: ago(9) } });
  expect(note.text).toBeNull();
  expect(await upload(helper, { noteId: note.id, capturedAt: ago(10) })).toMatchObject({
    url: null,
    thumbnailUrl: null,
  });
  expect(await notesFor(owner)).toMatchObject([
    { text: 'Dent in the fridge', attachments: [{ type: 'photo' }] },
  ]);
  expect((await helper.attempt('createNote', { params, body: { text: 'Later' } })).status).toBe(404);
  expect((await helper.attempt('listNotes', { params })).status).toBe(404);
});

test("unread counts hold other people's notes that the person may read, late arrivals too", async () => {
  const { owner, helper, hire, job, params, write } = await setUp();
  const unread = async (person) => (await person.call('getUnreadNotes')).jobs;
  await write(owner, 'For the office', { audience: 'office' });
  await write(owner, 'For the crew');
  expect(await unread(owner)).toEqual([]);
  expect(await unread(await hire('driver'))).toEqual([]);
  expect(await unread(await hire('dispatcher'))).toMatchObject([{ jobId: job.id, count: 2 }]);

  const [{ count, latestAt }] = await unread(helper);
  expect(count).toBe(1);
  await helper.call('markNotesRead', { params, body: { upTo: latestAt } });
  expect(await unread(helper)).toEqual([]);
  await write(owner, 'Written with no signal', { createdAt: ago(300) });
  expect(await unread(helper)).toMatchObject([{ count: 1 }]);
});

test('a damage photo with no note waits for each person in the office, also when it is tagged later', async () => {
  const { owner, helper, hire, job, params, upload } = await setUp();
  const dispatcher = await hire('dispatcher', { permissions: ['jobs.viewAll', 'dispatch'] });
  const unseen = async (person) => (await person.call('getUnseenDamage')).jobs;
  const { id } = await upload(helper);
  await upload(owner, { audience: 'office', tag: 'damage' });
  await owner.call('markNotesRead', { params, body: {} });
  expect(await unseen(dispatcher)).toEqual([]);

  await helper.call('updateMedia', { params: { id }, body: { tag: 'damage' } });
  const [reported] = await unseen(owner);
  expect(reported).toMatchObject({ jobId: job.id, jobNumber: job.number, count: 1 });
  await owner.call('markNotesRead', { params, body: { upTo: reported.latestAt } });
  expect(await unseen(owner)).toEqual([]);
  expect(await unseen(dispatcher)).toHaveLength(1);
  await helper.call('removeMedia', { params: { id } });
  expect(await unseen(dispatcher)).toEqual([]);
});

test('search takes words in any order, without accents, and within what the person may read', async () => {
  const { owner, helper, hire, write } = await setUp();
  const dispatcher = await hire('dispatcher', { permissions: ['jobs.viewAll', 'dispatch'] });
  const [scratch, deposit] = ['José scratched the (TV) stand', '50% deposit for the stand'];
  await write(helper, scratch);
  await write(owner, deposit, { audience: 'office' });
  const found = async (q, person = owner) =>
    textsOf((await person.call('searchNotes', { query: { q } })).items);

  expect(await found('STAND')).toEqual([deposit, scratch]);
  for (const q of ['scratch jose', 'tv', '(TV)']) expect(await found(q)).toEqual([scratch]);
  for (const q of ['50%', '%']) expect(await found(q)).toEqual([deposit]);
  for (const q of ['st_nd', '\\']) expect(await found(q)).toEqual([]);
  expect(await found('stand', dispatcher)).toEqual([scratch]);
  expect(await found('stand', (await server.newCompany()).owner)).toEqual([]);
});

test('a long feed comes in pages, newest first, with no note twice', async () => {
  const { helper, params, write } = await setUp();
  const texts = Array.from({ length: 55 }, (_, age) => `Note ${age}`);
  await Promise.all(texts.map((text, age) => write(helper, text, { createdAt: ago(age + 1) })));
  const first = await helper.call('listNotes', { params });
  const second = await helper.call('listNotes', { params, query: { cursor: first.nextCursor } });
  expect([first.items.length, second.nextCursor]).toEqual([50, null]);
  expect(textsOf([...first.items, ...second.items])).toEqual(texts);
});
