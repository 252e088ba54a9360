import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { inflateRawSync } from 'node:zlib';
import sharp from 'sharp';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

/** The picture of `quarters`, as a HEIC. */
export const heic = () => fixture('quarters.heic');
/** The same as a CMYK JPEG with no colour profile. */
export const plainInks = () => fixture('quarters-cmyk.jpg');
/** Two seconds that any browser plays. */
export const clip = () => fixture('clip.webm');

const COLOURS = { red: [220, 40, 40], green: [40, 170, 70], blue: [40, 60, 170], yellow: [240, 220, 40] };
export const UPRIGHT = { portrait: true, quarters: Object.keys(COLOURS) };

/** A portrait picture with a different colour in each quarter, which shows any turn or mirroring. */
export function quarters(width = 64) {
  const fills = Object.values(COLOURS).map((levels) => `rgb(${levels})`);
  const rects = fills.map(
    (fill, at) => `<rect x="${(at % 2) * 2}" y="${at < 2 ? 0 : 3}" width="2" height="3" fill="${fill}"/>`,
  );
  return sharp(
    Buffer.from(`<svg width="${width}" height="${width * 1.5}" viewBox="0 0 4 6">${rects.join('')}</svg>`),
  );
}

export const stamped = (DateTimeOriginal, OffsetTimeOriginal) =>
  quarters().withExif({ IFD2: { DateTimeOriginal, OffsetTimeOriginal } }).jpeg().toBuffer();

export const photo = async (width) => new Blob([await quarters(width).jpeg().toBuffer()]);

export { video } from '../../dev/video';

export const fetchFile = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

/** What a person would see in the picture at `url`, in the form of `UPRIGHT`. */
export async function seenAt(url) {
  const { data, info } = await sharp(await fetchFile(url))
    .raw()
    .toBuffer({ resolveWithObject: true });
  function colourAt(x, y) {
    const at = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    const distanceTo = (name) =>
      Math.hypot(...COLOURS[name].map((level, channel) => level - data[at + channel]));
    return Object.keys(COLOURS).find((name) => distanceTo(name) < 70);
  }
  return {
    portrait: info.height > info.width,
    quarters: [0.25, 0.75].flatMap((y) => [colourAt(0.25, y), colourAt(0.75, y)]),
  };
}

/** The names of the files in a server's MEDIA_DIR that are being received, or belong to this job. */
export async function filesOnDisk(server, job) {
  const paths = await readdir(server.settings.MEDIA_DIR, { recursive: true });
  return paths.filter((path) => path.startsWith('incoming/') || path.includes(`${job.id}/`));
}

/** A ZIP's contents by name, read through its central directory. */
export function unzip(zip) {
  const entries = {};
  for (let at = zip.readUInt32LE(zip.length - 6); zip.readUInt32LE(at) === 0x02014b50;) {
    const [nameLength, extraLength, commentLength] = [28, 30, 32].map((offset) =>
      zip.readUInt16LE(at + offset),
    );
    const header = zip.readUInt32LE(at + 42);
    const start = header + 30 + zip.readUInt16LE(header + 26) + zip.readUInt16LE(header + 28);
    const stored = zip.subarray(start, start + zip.readUInt32LE(at + 20));
    entries[zip.toString('utf8', at + 46, at + 46 + nameLength)] = zip.readUInt16LE(at + 10)
      ? inflateRawSync(stored)
      : stored;
    at += 46 + nameLength + extraLength + commentLength;
  }
  return entries;
}
