import { can, type Requirement, type Rights } from './permissions';
import type { Instant } from './time';

export const AUDIENCES = ['office', 'crew'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const LONGEST_NOTE = 10_000;

/** Who, of those who see the job, reads and writes for each audience. */
export const AUDIENCE_NEEDS: Record<Audience, Requirement> = { office: 'notes.office', crew: 'signedIn' };
/** Who removes crew notes and any file, still sees them, and restores them. */
export const MODERATES = 'ownerOrManager' satisfies Requirement;

export function audiencesOf(person: Rights): Audience[] {
  return AUDIENCES.filter((audience) => can(person, AUDIENCE_NEEDS[audience]));
}

/** The narrowest that the person has, so that nothing reaches a crew by accident. */
export function defaultAudience(person: Rights): Audience {
  return can(person, AUDIENCE_NEEDS.office) ? 'office' : 'crew';
}

/** Whether someone who sees the job may read this note or file of it. */
export function isReadableBy(person: Rights, record: { audience: Audience; removedAt: Instant | null }) {
  return can(person, AUDIENCE_NEEDS[record.audience]) && (!record.removedAt || can(person, MODERATES));
}
