import { can } from '@walkboard/domain/permissions';
import type { Instant } from '@walkboard/domain/time';
import { expressionBuilder, sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import type { Row, Tables } from '../db/tables';
import { notFound } from '../http/refusal';
import type { Acting, Scope } from '../scope';

/** A condition: this person is on the crew of the job whose id is in `jobIdColumn`. */
export function isOnJob(userId: string, jobIdColumn = 'jobs.id') {
  const eb = expressionBuilder<Tables>();
  return eb.exists(
    eb
      .selectFrom('crew_stints')
      .select('crew_stints.jobId')
      .where('crew_stints.jobId', '=', sql.ref<string>(jobIdColumn))
      .where('crew_stints.userId', '=', userId)
      .where('crew_stints.removedAt', 'is', null),
  );
}

const readJobRow = compiledOnce((db, { jobId, userId }: { jobId: string; userId: string }) =>
  db.selectFrom('jobs').selectAll().select(isOnJob(userId).as('onCrew')).where('id', '=', jobId),
);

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
  await acting.db
    .selectFrom('crew_stints')
    .select('jobId')
    .where('jobId', '=', jobId)
    .where('userId', '=', acting.actor.id)
    .where('removedAt', '>=', madeAt)
    .executeTakeFirstOrThrow(notFound);
  return found;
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
