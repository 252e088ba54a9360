import { expect, test } from 'vitest';
import { takenAtOf } from './exif';
import { LARGEST_BYTES, megabytesOf } from './media';

test('a file one byte over the limit does not read as the limit', () => {
  expect([LARGEST_BYTES.video, LARGEST_BYTES.video + 1].map(megabytesOf)).toEqual([200, 200.1]);
});

test("a photo's own time is read from its EXIF, unless the camera's clock was never set", () => {
  const DateTimeOriginal = '2027:01:08 09:30:00';
  expect(takenAtOf({ DateTimeOriginal, OffsetTimeOriginal: '-05:00' })).toBe('2027-01-08T14:30:00.000Z');
  expect(takenAtOf({ DateTimeOriginal })).toBe(new Date(2027, 0, 8, 9, 30).toISOString());
  for (const unset of ['0000:00:00 00:00:00', '2000:01:01 00:00:10', '2027:13:40 00:00:00', undefined])
    expect(takenAtOf({ DateTimeOriginal: unset })).toBeUndefined();
});
