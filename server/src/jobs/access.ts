import { can } from '@walkboard/domain/permissions';
import type { Instant } from '@walkboard/domain/time';
import { compiledOnce } from '../db/compiledOnce';
import type { Db } from '../db/connection';
import type { Row } from '../db/tables';
import { notFound, Refusal } from '../http/refusal';
import type { Acting, Scope } from '../scope';

/** The places that this person holds on crews. */
export function stintsOf(db: Db, userId: string) {
  return db.selectFrom('crew_stints').where('userId', '=', userId).where('removedAt', 'is', null);
}

const readJobRow = compiledOnce((db, { jobId, userId }: { jobId: string; userId: string }) => {
  const onJob = stintsOf(db, userId).select('jobId').where('jobId', '=', jobId);
  return db
    .selectFrom('jobs')
    .selectAll()
    .select((eb) => eb.exists(onJob).as('onCrew'))
    .where('id', '=', jobId);
});

async function findJob(acting: Acting, jobId: string) {
  const [job] = await readJobRow(acting, { jobId, userId: acting.actor.id });
  if (!job) throw notFound();
  return { job, mayRead: Boolean(job.onCrew) || can(acting.actor, 'jobs.viewAll') };
}

/** The job's row. 404 if it is another company's, or if the caller is crew and not on it. */
export async function visibleJob(acting: Acting, jobId: string): Promise<Row<'jobs'>> {
  const { job, mayRead } = await findJob(acting, jobId);
  if (!mayRead) throw notFound();
  return job;
}

/**
 * As `visibleJob`, for something that waited in an outbox: a person who was taken off the job can still
 * deliver what they made before that. Then `mayRead` is false, and the reply must hold nothing of the job.
 */
export async function deliverableJob(
  acting: Acting,
  jobId: string,
  madeAt: Instant,
): Promise<{ job: Row<'jobs'>; mayRead: boolean }> {
  const found = await findJob(acting, jobId);
  if (found.mayRead) return found;
  const { removedAt } = await acting.db
    .selectFrom('crew_stints')
    .select('removedAt')
    .where('jobId', '=', jobId)
    .where('userId', '=', acting.actor.id)
    .orderBy('removedAt', 'desc')
    .executeTakeFirstOrThrow(notFound);
  if (!removedAt || madeAt <= removedAt) return found;
  throw new Refusal(404, 'not_found', {
    en: 'You were taken off this job before you recorded this. To send it, ask the office to put you back on.',
    es: 'Te quitaron de este trabajo antes de que registraras esto. Para enviarlo, pide a la oficina que te asigne de nuevo.',
  });
}

const readCrew = compiledOnce((db, { jobId }: { jobId: string }) =>
  db
    .selectFrom('crew_stints')
    .select('userId')
    .distinct()
    .where('jobId', '=', jobId)
    .where('removedAt', 'is', null),
);

export async function crewOfJob(scope: Scope, jobId: string): Promise<string[]> {
  return (await readCrew(scope, { jobId })).map(({ userId }) => userId);
}
