import sharp, { type Sharp } from 'sharp';

const PROFILE_HEAD = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');
const LONGEST_SEGMENT = 0xffff;

/**
 * Reads bare pixels by a colour profile, such as an iPhone's Display P3. sharp takes a profile only from
 * inside a file, so they pass through a JPEG that holds it in an APP2 segment.
 */
export async function readByProfile(pixels: Sharp, profile: Buffer): Promise<Sharp> {
  const length = 2 + PROFILE_HEAD.length + profile.length;
  if (length > LONGEST_SEGMENT) return pixels;
  const jpeg = await pixels
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  const segment = [Buffer.from([0xff, 0xe2, length >> 8, length & 0xff]), PROFILE_HEAD, profile];
  return sharp(Buffer.concat([jpeg.subarray(0, 2), ...segment, jpeg.subarray(2)]));
}

/**
 * Reads CMYK with no profile as browsers do: red is (1 - cyan) × (1 - black), and so on. sharp would assume
 * a printing press, which tints it.
 */
export async function readAsPlainInks(inks: Sharp): Promise<Sharp> {
  const { data, info } = await inks
    .pipelineColourspace('cmyk')
    .toColourspace('cmyk')
    .removeAlpha()
    .linear(-1, 255)
    .raw()
    .toBuffer({ resolveWithObject: true });
  // With the fourth channel taken for opacity, laying the picture on black does the multiplying.
  const light = sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } });
  return sharp(await light.flatten({ background: 'black' }).png({ compressionLevel: 0 }).toBuffer());
}
