import type { Words } from './language';
import { MODERATES } from './notes';
import { can, type Rights } from './permissions';

export const MEDIA_TYPES = ['photo', 'video'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

export const MEDIA_TAGS = ['before', 'after', 'damage', 'paperwork'] as const;
export type MediaTag = (typeof MEDIA_TAGS)[number];

export const TAG_NAMES: Record<MediaTag, Words> = {
  before: { en: 'Before', es: 'Antes' },
  after: { en: 'After', es: 'Después' },
  damage: { en: 'Damage', es: 'Daño' },
  paperwork: { en: 'Paperwork', es: 'Papeles' },
};

const MEGABYTE = 1024 * 1024;
export const LARGEST_BYTES: Record<MediaType, number> = { photo: 50 * MEGABYTE, video: 200 * MEGABYTE };
export const MOST_MEGAPIXELS = 210;
/** The longer side of a stored photo, in pixels. */
export const PHOTO_SIDE = 2048;

/** Rounded up to a tenth, so that a file just over a limit never reads as the limit itself. */
export function megabytesOf(bytes: number): number {
  return Math.ceil((bytes / MEGABYTE) * 10) / 10;
}

/** Whether the person may caption, tag or remove this file. */
export function mayChangeMedia(person: Rights & { id: string }, uploaderId: string | null): boolean {
  return person.id === uploaderId || can(person, MODERATES);
}

export function downloadStemOf(jobNumber: number, fileId: string): string {
  return `job-${jobNumber}-${fileId.slice(0, 8)}`;
}

export function downloadNameOf(job: { number: number }, file: { id: string; extension: string }): string {
  return `${downloadStemOf(job.number, file.id)}.${file.extension}`;
}
