import sharp from 'sharp';

const SCRAWL = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="200">
  <path fill="none" stroke="black" stroke-width="3" stroke-linecap="round"
    d="M50 140C90 20 130 30 95 120S150 60 160 110S190 80 205 115S240 50 245 110S290 85 305 110S370 115 430 80M90 160Q260 135 400 145"/>
</svg>`;

/** A picture of a signature, as a pad would send it. */
export async function scrawl(): Promise<Blob> {
  return new Blob([new Uint8Array(await sharp(Buffer.from(SCRAWL)).png().toBuffer())]);
}
