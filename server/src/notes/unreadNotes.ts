import { DONE } from '@walkboard/domain/api/fields';
import type { noteRoutes } from '@walkboard/domain/api/notes';
import { audiencesOf } from '@walkboard/domain/notes';
import { can } from '@walkboard/domain/permissions';
import { addMinutes, nowInstant, type Instant, type Span } from '@walkboard/domain/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import type { Db } from '../db/connection';
import { isAnyOf, overlapsSpan } from '../db/expressions';
import { claimedTime } from '../db/records';
import type { Call } from '../http/handlers';
import { visibleJob } from '../jobs/access';
import { announce } from '../live/events';
import type { Acting } from '../scope';

/** Counting looks this far back and ahead, so that its cost does not grow with the company's history. */
const REACH_MINUTES = 14 * 24 * 60;

type Reader = Span & { userId: string; audiences: string[] };

/** A subquery for each record, where a join might read all that the person has ever marked. */
function isAfterReadMark(
  db: Db,
  userId: string,
  jobId: 'notes.jobId' | 'media.jobId',
  at: Expression<Instant>,
) {
  const readAt = db
    .selectFrom('note_reads')
    .select('readAt')
    .where('note_reads.userId', '=', userId)
    .where('note_reads.jobId', '=', sql.ref<string>(jobId));
  return sql<SqlBool>`${at} > coalesce(${readAt}, '-infinity')`;
}

const countUnread = (db: Db, { userId, audiences }: Reader) =>
  db
    .selectFrom('notes')
    .select((eb) => [
      'notes.jobId',
      eb.fn.countAll<number>().as('count'),
      eb.fn.max('notes.receivedAt').as('latestAt'),
    ])
    .where('notes.createdBy', '<>', userId)
    .where('notes.removedAt', 'is', null)
    .where(isAnyOf('notes.audience', audiences))
    .where(isAfterReadMark(db, userId, 'notes.jobId', sql.ref('notes.receivedAt')))
    .groupBy('notes.jobId');

const recentlyReceived = compiledOnce((db, reader: Reader) =>
  countUnread(db, reader)
    .where('notes.receivedAt', '>', reader.start)
    .where('notes.receivedAt', '<', reader.end),
);

const onOwnJobs = compiledOnce((db, reader: Reader) =>
  countUnread(db, reader).where('notes.jobId', 'in', (eb) =>
    eb
      .selectFrom('assignments')
      .select('assignments.jobId')
      .where(overlapsSpan('assignments', reader))
      .where(sql<SqlBool>`${reader.userId} = any("userIds")`),
  ),
);

function readerOf({ actor }: Acting): Reader {
  const now = nowInstant();
  return {
    userId: actor.id,
    audiences: audiencesOf(actor),
    start: addMinutes(now, -REACH_MINUTES),
    end: addMinutes(now, REACH_MINUTES),
  };
}

/** For the office, recent notes on any job. For anyone, notes of any age on the jobs that they work around now. */
export async function getUnreadNotes(acting: Acting) {
  const reader = readerOf(acting);
  const recent = can(acting.actor, 'jobs.viewAll') ? await recentlyReceived(acting, reader) : [];
  const counts = [...recent, ...(await onOwnJobs(acting, reader))];
  return { jobs: [...new Map(counts.map((count) => [count.jobId, count])).values()] };
}

const unseenDamage = compiledOnce((db, { userId, audiences, start, end }: Reader) => {
  // A file is often tagged only after it has arrived.
  const reportedAt = sql<Instant>`greatest(media."createdAt", media."updatedAt")`;
  return (
    db
      .selectFrom('media')
      .innerJoin('jobs', 'jobs.id', 'media.jobId')
      .innerJoin('customers', 'customers.id', 'jobs.customerId')
      .leftJoin('notes', 'notes.id', 'media.noteId')
      .select((eb) => [
        'jobs.id as jobId',
        'jobs.number as jobNumber',
        'customers.name as customerName',
        eb.fn.countAll<number>().as('count'),
        eb.fn.max(reportedAt).as('latestAt'),
      ])
      // A literal, so that the prepared plan can use the partial index.
      .where('media.tag', '=', sql.lit('damage'))
      .where('media.createdAt', '>', start)
      .where('media.createdAt', '<', end)
      .where('media.createdBy', '<>', userId)
      .where('media.removedAt', 'is', null)
      .where('notes.removedAt', 'is', null)
      .where(isAnyOf('media.audience', audiences))
      .where(isAfterReadMark(db, userId, 'media.jobId', reportedAt))
      .groupBy(['jobs.id', 'customers.id'])
      .orderBy('latestAt', 'desc')
  );
});

export async function getUnseenDamage(acting: Acting) {
  return { jobs: await unseenDamage(acting, readerOf(acting)) };
}

export async function markNotesRead(call: Call<typeof noteRoutes.markNotesRead>) {
  const { db, actor, company, params, body } = call;
  await visibleJob(call, params.id);
  const readAt = claimedTime(body.upTo);
  await db
    .insertInto('note_reads')
    .values({ companyId: company.id, userId: actor.id, jobId: params.id, readAt })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'jobId']).doUpdateSet({ readAt }).where('note_reads.readAt', '<', readAt),
    )
    .execute();
  await announce(call, 'notes', { jobId: params.id, onlyUserIds: [actor.id] });
  return DONE;
}
