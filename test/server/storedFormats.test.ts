import { cp, readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { newDatabase } from '../support/databases';
import { fetchFile } from '../support/mediaFiles';
import { outboxDevice } from '../support/outboxDevice';
import { serverForFile } from '../support/serverForFile';

// What release 1.0.0 stored. Never make this fixture anew: a later format gets a folder and a test of its own.
const FIXTURE = 'test/fixtures/format-1';

const database = await newDatabase('template0');
const loader = new pg.Client(database.url);
await loader.connect();
await loader
  .query(gunzipSync(await readFile(`${FIXTURE}/database.sql.gz`)).toString())
  .finally(() => loader.end());
const server = await serverForFile({ database });
await cp(`${FIXTURE}/media`, server.settings.MEDIA_DIR, { recursive: true });

const owner = await server.signIn('owner@example.com');
const [open, done] = (await owner.call('listJobs')).items;
const read = (name, { id }) => owner.call(name, { params: { id } });
const formatAt = async (url) => (await sharp(await fetchFile(url)).metadata()).format;

test('a database and files of format 1 open whole', async () => {
  expect(done).toMatchObject({
    status: 'completed',
    customer: { name: 'José Álvarez' },
    addresses: [{ line: '214 W 85th St' }],
    assignments: [{ truckName: 'Big Blue', userNames: ['Fay Ford'] }],
  });
  expect(await read('getEstimate', done)).toMatchObject({ totalCents: 14433, dueCents: 4433 });
  expect((await read('listNotes', done)).items).toMatchObject([
    { text: 'Scratch on the door', authorName: 'Fay Ford' },
  ]);
  expect((await read('listTimeEntries', done)).items).toMatchObject([{ kind: 'loading' }]);
  expect((await read('listInventory', done)).items).toMatchObject([{ qty: 2 }]);
  expect((await read('listMessages', done)).items).toMatchObject([{ body: 'See you at nine' }]);

  const [photo] = (await read('listMedia', done)).items;
  const { signatureUrl } = await read('getContract', done);
  expect(await Promise.all([photo.url, photo.thumbnailUrl, signatureUrl].map(formatAt))).toEqual([
    'jpeg',
    'jpeg',
    'png',
  ]);
});

test('an outbox of format 1 is sent whole', async () => {
  const { storage, files } = JSON.parse(await readFile(`${FIXTURE}/outbox.json`, 'utf8'));
  const device = outboxDevice(server);
  for (const [key, value] of Object.entries(storage)) device.stored.set(key, value);
  for (const [name, bytes] of Object.entries(files))
    device.files.set(name, new Blob([Buffer.from(bytes, 'base64')]));
  await device.start(await server.signIn('foreman@example.com'));
  onTestFinished(device.close);

  await expect.poll(device.items).toEqual([]);
  expect((await read('listNotes', open)).items).toMatchObject([{ text: 'Gate code 4821' }]);
  expect(
    (await read('listMedia', open)).items.map(({ type, caption }) => `${type} ${caption}`).sort(),
  ).toEqual(['photo Hall', 'video null']);
  expect((await read('listTimeEntries', open)).items).toMatchObject([{ kind: 'work', end: null }]);
  expect(await read('getEstimate', open)).toMatchObject({ totalCents: 2400 });
  expect(await read('getContract', open)).toMatchObject({ signerName: 'Carla Customer' });
});
