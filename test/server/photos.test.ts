import { takenAtIn } from '@walkboard/domain/exif';
import { readByProfile } from '@walkboard/server/media/colours';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { jobWithNotes } from '../support/jobWithNotes';
import { fetchFile, heic, plainInks, quarters, stamped } from '../support/mediaFiles';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const RED = [220, 40, 40].map((level) => expect.closeTo(level, -1));
const firstPixel = async (picture) => [...(await picture.raw().toBuffer()).subarray(0, 3)];

test('CMYK is read by its profile, and as plain inks if it has none', async () => {
  const { helper, upload } = await jobWithNotes(await server.newCompany());
  const stored = async (jpeg) => sharp(await fetchFile((await upload(helper, {}, new Blob([jpeg]))).url));
  expect(await firstPixel(await stored(plainInks()))).toEqual(RED);
  const forPress = await quarters().toColourspace('cmyk').withIccProfile('cmyk').jpeg().toBuffer();
  expect(await firstPixel(await stored(forPress))).toEqual(
    (await firstPixel(sharp(forPress))).map((level) => expect.closeTo(level, -1)),
  );
});

test("a HEIC's bare Display P3 pixels become the same colours in sRGB", async () => {
  const wide = await quarters().withIccProfile('p3').png().toBuffer();
  const bare = () => sharp(wide, { ignoreIcc: true });
  expect(await firstPixel(bare())).not.toEqual(RED);
  expect(await firstPixel(await readByProfile(bare(), (await sharp(wide).metadata()).icc))).toEqual(RED);
});

test('a photo tells when it was taken, unless it has no stamp or is cut short', async () => {
  const bytes = new Uint8Array(await stamped('2025:07:10 09:05:00', '-04:00'));
  expect(takenAtIn(bytes.buffer)).toBe('2025-07-10T13:05:00.000Z');
  expect([takenAtIn(bytes.buffer.slice(0, 30)), takenAtIn(new Uint8Array(heic()).buffer)]).toEqual([
    undefined,
    undefined,
  ]);
});
