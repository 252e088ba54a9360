import { availableParallelism } from 'node:os';
import { MOST_MEGAPIXELS, PHOTO_SIDE } from '@walkboard/domain/media';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../http/refusal';
import { readAsPlainInks, readByProfile } from './colours';

const THUMBNAIL_SIDE = 400;
const MOST_PIXELS = MOST_MEGAPIXELS * 1_000_000;

// Each photo is read once, so a cache would only hold memory and open files.
sharp.cache(false);
// On Linux its default is one thread a photo, which leaves an upload waiting beside idle cores.
sharp.concurrency(Math.min(4, availableParallelism()));

/** sharp reads a HEIC's size but not its pixels. The decoder that does takes seconds, so it has threads of its own. */
const heicDecoders = new Piscina<string, { width: number; height: number; data: Uint8ClampedArray }>({
  filename: new URL('./heicWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
});

const tooManyPixels = () =>
  new Refusal(413, 'too_large', {
    en: `This photo is over the limit of ${MOST_MEGAPIXELS} megapixels.`,
    es: `Esta foto supera el límite de ${MOST_MEGAPIXELS} megapíxeles.`,
  });

const damaged = () =>
  new Refusal(415, 'unsupported_type', {
    en: 'This photo is damaged and cannot be read.',
    es: 'Esta foto está dañada y no se puede leer.',
  });

const fitted = (picture: Sharp) =>
  picture.resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true, kernel: 'cubic' });

/** Upright, at its stored size and in its right colours. */
async function openPhoto(path: string) {
  const { width, height, compression, space, icc } = await sharp(path, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > MOST_PIXELS) throw tooManyPixels();
  if (compression === 'hevc') {
    const { data, ...size } = await heicDecoders.run(path);
    const pixels = fitted(sharp(data, { raw: { ...size, channels: 4 }, limitInputPixels: MOST_PIXELS }));
    return icc ? readByProfile(pixels.flatten({ background: 'white' }), icc) : pixels;
  }
  // Some phones write JPEGs that draw a warning and are fine.
  const picture = fitted(sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: MOST_PIXELS }));
  return space === 'cmyk' && !icc ? readAsPlainInks(picture) : picture;
}

/** An upright sRGB JPEG and its thumbnail. sharp writes no metadata, so neither holds a location. */
export async function developPhoto(path: string): Promise<{ photo: Buffer; thumbnail: Buffer }> {
  try {
    const photo = await (
      await openPhoto(path)
    )
      .flatten({ background: 'white' })
      // Optimised coding takes a quarter of the whole time to save a fiftieth of the size.
      .jpeg({ quality: 85, optimiseCoding: false })
      .toBuffer();
    const thumbnail = await sharp(photo)
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 75 })
      .toBuffer();
    return { photo, thumbnail };
  } catch (error) {
    // An error with a code is the system's or our own, and says nothing against the photo.
    throw error instanceof Error && 'code' in error ? error : damaged();
  }
}
