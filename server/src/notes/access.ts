import type { Topic } from '@walkboard/domain/api/topics';
import { AUDIENCE_NEEDS, audiencesOf, isReadableBy, type Audience } from '@walkboard/domain/notes';
import { can } from '@walkboard/domain/permissions';
import type { Instant } from '@walkboard/domain/time';
import { forbidden, notFound } from '../http/refusal';
import { crewOfJob, visibleJob } from '../jobs/access';
import { announce } from '../live/events';
import type { Acting, Actor } from '../scope';

/** What decides who may read a note or a file. */
interface Addressed {
  jobId: string;
  audience: Audience;
  removedAt: Instant | null;
}

export function requireAudience(actor: Actor, audience: Audience): void {
  if (can(actor, AUDIENCE_NEEDS[audience])) return;
  throw forbidden({
    en: 'Your role does not allow office notes or files.',
    es: 'Tu rol no permite notas ni archivos de oficina.',
  });
}

/** A list's filter, within what the person may read. */
export function audiencesAsked(actor: Actor, asked: Audience | undefined): Audience[] {
  return audiencesOf(actor).filter((audience) => audience === (asked ?? audience));
}

/** Gives the record's job, or refuses. */
export async function requireReadable(acting: Acting, record: Addressed) {
  const job = await visibleJob(acting, record.jobId);
  requireAudience(acting.actor, record.audience);
  if (!isReadableBy(acting.actor, record)) throw notFound();
  return job;
}

export async function mayReadNow(acting: Acting, record: Addressed): Promise<boolean> {
  const { actor } = acting;
  if (!isReadableBy(actor, record)) return false;
  return can(actor, 'jobs.viewAll') || (await crewOfJob(acting, record.jobId)).includes(actor.id);
}

/** Crews do not even hear that an office note or file has changed. */
export function announceTo(
  acting: Acting,
  topics: Topic[],
  { jobId, audience }: Omit<Addressed, 'removedAt'>,
) {
  return announce(acting, topics, { jobId, needs: AUDIENCE_NEEDS[audience] });
}
