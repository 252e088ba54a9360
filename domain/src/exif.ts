import { instantOf, type Instant } from './time';

const TAGS = { details: 0x8769, takenAt: 0x9003, offset: 0x9011 };
const ENTRY_BYTES = 12;

/** When a photo's EXIF says that it was taken. Without an offset, that is a time on this device's clock. */
export function takenAtOf({
  DateTimeOriginal,
  OffsetTimeOriginal,
}: Record<string, unknown>): Instant | undefined {
  const parts = /^(20\d\d):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/.exec(String(DateTimeOriginal));
  const offset = /^[+-]\d\d:\d\d$/.exec(String(OffsetTimeOriginal))?.[0] ?? '';
  const at = parts ? Date.parse(`${parts.slice(1, 4).join('-')}T${parts[4]}${offset}`) : NaN;
  return at > Date.UTC(2000, 0, 2) ? instantOf(at) : undefined;
}

/** The same from a JPEG or HEIC itself. In both, EXIF is a TIFF directory that follows the word "Exif". */
export function takenAtIn(file: ArrayBuffer): Instant | undefined {
  const text = new TextDecoder('latin1').decode(file);
  const marks = ['Exif\0\0II*\0', 'Exif\0\0MM\0*'].map((mark) => text.indexOf(mark)).filter((at) => at >= 0);
  if (marks.length === 0) return undefined;
  const start = Math.min(...marks) + 'Exif\0\0'.length;
  const tiff = new DataView(file, start);
  const isLittleEndian = text[start] === 'I';

  function addressOf(tag: number, directory: number | undefined) {
    if (directory === undefined) return undefined;
    for (let index = 0; index < tiff.getUint16(directory, isLittleEndian); index++) {
      const entry = directory + 2 + index * ENTRY_BYTES;
      if (tiff.getUint16(entry, isLittleEndian) === tag) return tiff.getUint32(entry + 8, isLittleEndian);
    }
    return undefined;
  }
  const textAt = (address?: number) =>
    address && text.slice(start + address, text.indexOf('\0', start + address));

  try {
    const details = addressOf(TAGS.details, tiff.getUint32(4, isLittleEndian));
    return takenAtOf({
      DateTimeOriginal: textAt(addressOf(TAGS.takenAt, details)),
      OffsetTimeOriginal: textAt(addressOf(TAGS.offset, details)),
    });
  } catch {
    // An address leads outside the file. The picture itself may still be sound.
    return undefined;
  }
}
