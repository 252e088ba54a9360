import { randomUUID } from 'node:crypto';
import { rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { LARGEST_BYTES } from '@walkboard/domain/media';
import { mediaChores } from '@walkboard/server/media/chores';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { formOf } from '../../dev/apiClient';
import { jobWithNotes } from '../support/jobWithNotes';
import { fetchFile, filesOnDisk, heic, photo, quarters, seenAt, UPRIGHT, video } from '../support/mediaFiles';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

async function setUp() {
  const scene = await jobWithNotes(await server.newCompany());
  const { helper, params, job } = scene;
  return {
    ...scene,
    send: (content, body = {}) => helper.attempt('uploadMedia', { params, body }, new Blob([content])),
    onDisk: () => filesOnDisk(server, job),
  };
}

/** The steps by which a camera stores an upright picture under each EXIF orientation. */
const turn = (angle) => (picture) => picture.rotate(angle);
const mirror = (picture) => picture.flop();
const STORED_AS = [
  [],
  [mirror],
  [turn(180)],
  [mirror, turn(180)],
  [mirror, turn(270)],
  [turn(270)],
  [mirror, turn(90)],
  [turn(90)],
];

test('photos of every EXIF orientation, CMYK and progressive ones are upright and in their colours', async () => {
  const { send } = await setUp();
  const pictures = [
    quarters().toColourspace('cmyk').withIccProfile('cmyk').jpeg(),
    quarters().jpeg({ progressive: true }),
    quarters().png(),
    quarters(400).tiff({ compression: 'none' }),
  ];
  for (const [index, steps] of STORED_AS.entries()) {
    let picture = quarters();
    for (const step of steps) picture = sharp(await step(picture).png().toBuffer());
    pictures.push(picture.withMetadata({ orientation: index + 1 }).jpeg());
  }
  for (const picture of pictures) {
    const { body } = await send(await picture.toBuffer());
    expect([await seenAt(body.url), await seenAt(body.thumbnailUrl)]).toEqual([UPRIGHT, UPRIGHT]);
  }
});

test('a HEIC that is named as a JPEG becomes a JPEG that everyone sees', async () => {
  const { helper, owner, job, mediaFor } = await setUp();
  const form = new FormData();
  form.append('file', new Blob([heic()], { type: 'image/jpeg' }), 'IMG_0001.jpg');
  expect((await helper.send('POST', `/jobs/${job.id}/media`, form)).status).toBe(201);
  const [{ url }] = await mediaFor(owner);
  expect((await sharp(await fetchFile(url)).metadata()).format).toBe('jpeg');
  expect(await seenAt(url)).toEqual(UPRIGHT);
});

test('a large photo with GPS tags is served at 2,048 px with none', async () => {
  const { send } = await setUp();
  const place = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 46/1' } };
  const original = await quarters(2000).withExif(place).jpeg().toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const { height, exif, xmp } = await sharp(await fetchFile((await send(original)).body.url)).metadata();
  expect([height, exif, xmp]).toEqual([2048, undefined, undefined]);
});

test('what is too large, damaged or no picture at all is refused, and leaves no file', async () => {
  const { send, onDisk } = await setUp();
  const jpeg = await quarters(600).jpeg().toBuffer();
  const giant = Buffer.from(jpeg);
  const frame = giant.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) giant.writeUInt16BE(15_000, frame + offset);

  for (const content of [Buffer.concat([jpeg], LARGEST_BYTES.photo + 1), giant])
    expect((await send(content)).status).toBe(413);
  for (const content of ['', '<svg width="9" height="9"/>', jpeg.subarray(0, 1000), heic().subarray(0, 200)])
    expect((await send(content)).status).toBe(415);
  expect(await onDisk()).toEqual([]);
});

test('a second file, or a field after the file, is refused and not dropped', async () => {
  const { helper, job, onDisk } = await setUp();
  for (const [name, value] of Object.entries({ file: video(), caption: 'Late' })) {
    const form = formOf({}, video(2_000_000));
    form.append(name, value);
    expect((await helper.send('POST', `/jobs/${job.id}/media`, form)).status).toBe(400);
  }
  expect(await onDisk()).toEqual([]);
});

test('one id uploaded many times at once stores one whole file, which nobody else can replace', async () => {
  const { owner, params, send, mediaFor, onDisk } = await setUp();
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3, 4, 5].map((size) => send(video(size * 100_000), { id })));
  expect((await owner.attempt('uploadMedia', { params, body: { id } }, video())).status).toBe(409);
  const other = await setUp();
  expect((await other.send(video(), { id })).status).toBe(409);

  const [stored, ...more] = await mediaFor(owner);
  expect(more).toEqual([]);
  expect(replies.map(({ body }) => body.bytes)).toEqual(Array(5).fill(stored.bytes));
  expect((await fetchFile(stored.url)).equals(Buffer.from(await video(stored.bytes).arrayBuffer()))).toBe(
    true,
  );
  expect([(await onDisk()).length, await other.onDisk()]).toEqual([1, []]);
});

const FIRST_BYTES = 300_000;

async function startUpload({ helper, job }) {
  const headers = {
    authorization: `Bearer ${helper.token}`,
    'content-type': 'multipart/form-data; boundary=the-edge-between-parts',
  };
  const sending = request(`${server.url}/jobs/${job.id}/media`, { method: 'POST', headers });
  const status = new Promise((resolve) =>
    sending.on('response', (answer) => resolve(answer.resume().statusCode)).on('error', resolve),
  );
  sending.write(
    '--the-edge-between-parts\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n',
  );
  sending.write(Buffer.from(await video(FIRST_BYTES).arrayBuffer()));
  return { sending, status };
}

/** Sends one block over and over, so that any memory which this process gains is the server's. */
async function streamVideo(scene, bytes) {
  const { sending, status } = await startUpload(scene);
  const block = Buffer.alloc(1024 * 1024);
  const before = process.memoryUsage().arrayBuffers;
  let gained = 0;
  for (let left = bytes - FIRST_BYTES; left > 0; left -= block.length) {
    await new Promise((written) => sending.write(block.subarray(0, left), written));
    gained = Math.max(gained, process.memoryUsage().arrayBuffers - before);
  }
  sending.end('\r\n--the-edge-between-parts--\r\n');
  return { status: await status, gained };
}

test('a video of exactly the limit is stored with flat memory; one byte more gets 413 and leaves no file', async () => {
  const scene = await setUp();
  const { status, gained } = await streamVideo(scene, LARGEST_BYTES.video);
  expect(status).toBe(201);
  expect(gained).toBeLessThan(LARGEST_BYTES.video / 2);
  expect((await streamVideo(scene, LARGEST_BYTES.video + 1)).status).toBe(413);
  expect(await scene.mediaFor(scene.owner)).toMatchObject([{ type: 'video', bytes: 209_715_200 }]);
  expect(await scene.onDisk()).toHaveLength(1);
}, 180_000);

test('an upload goes to disk as it arrives, and one that is cut leaves nothing', async () => {
  const scene = await setUp();
  const dropped = await startUpload(scene);
  await expect.poll(scene.onDisk).toHaveLength(1);
  dropped.sending.destroy();
  await expect.poll(scene.onDisk).toEqual([]);

  const unfinished = await startUpload(scene);
  await expect.poll(scene.onDisk).toHaveLength(1);
  unfinished.sending.end();
  expect(await unfinished.status).toBe(400);
  expect([await scene.onDisk(), await scene.mediaFor(scene.owner)]).toEqual([[], []]);
});

test('the sweep deletes what a killed server left, and spares an upload in progress', async () => {
  const { onDisk } = await setUp();
  const incoming = `${server.settings.MEDIA_DIR}/incoming`;
  for (const name of ['left', 'arriving']) await writeFile(`${incoming}/${name}`, 'part');
  await utimes(`${incoming}/left`, 0, new Date(Date.now() - 3_600_000));
  await mediaChores[0].run(server.services);
  expect(await onDisk()).toEqual(['incoming/arriving']);
  await rm(`${incoming}/arriving`);
});

test('a full disk answers 507 and stores nothing, so the same upload works later', async () => {
  const { owner, send, mediaFor, onDisk } = await setUp();
  const id = randomUUID();
  const { stage } = server.files;
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(server.files, 'stage').mockImplementationOnce(stage).mockRejectedValueOnce(full);
  expect(await send(await photo(), { id })).toMatchObject({ status: 507, body: { code: 'storage_full' } });
  expect([await onDisk(), await mediaFor(owner)]).toEqual([[], []]);
  expect((await send(await photo(), { id })).status).toBe(201);
});
