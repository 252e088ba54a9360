import { DONE } from '@walkboard/domain/api/fields';
import type { myJobRoutes } from '@walkboard/domain/api/myJobs';
import { jobAsSeenBy } from '@walkboard/domain/jobView';
import { ownShifts } from '@walkboard/domain/ownShifts';
import { addDays, datesSpan, nowInstant, type Span } from '@walkboard/domain/time';
import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import { overlapsSpan } from '../db/expressions';
import type { Handlers } from '../http/handlers';
import { notFound } from '../http/refusal';
import { visibleJob } from '../jobs/access';
import { selectJobs } from '../jobs/readJobs';
import { announce } from '../live/events';
import { todayOf } from '../scope';
import { settleNotices } from './noteCrewChanges';
import { readOwnNotices, readUnanswered } from './readNotices';

const DAYS_AHEAD = 7;

const jobsAround = compiledOnce((db, { userId, start, end }: Span & { userId: string }) => {
  const clocked = db
    .selectFrom('time_entries')
    .select('jobId')
    .where('userId', '=', userId)
    .where('end', 'is', null);
  const assigned = db
    .selectFrom('assignments')
    .select('jobId')
    .where(overlapsSpan('assignments', { start, end }))
    .where(sql<boolean>`${userId} = any("userIds")`);
  return selectJobs(db)
    .select(clocked.as('clockJobId'))
    .where(sql<boolean>`jobs.id = any(array${assigned} || array${clocked})`)
    .where('jobs.status', '<>', 'cancelled')
    .orderBy('jobs.arrivalStart');
});

export const myJobHandlers: Handlers<typeof myJobRoutes> = {
  async getMyJobs(call) {
    const { actor, company } = call;
    const today = todayOf(call);
    const fromYesterday = datesSpan(addDays(today, -1), DAYS_AHEAD + 2, company.timezone);
    const [around, notices] = await Promise.all([
      jobsAround(call, { userId: actor.id, ...fromYesterday }),
      readOwnNotices(call, today),
    ]);
    const clockJobId = around[0]?.clockJobId ?? null;
    const shifts = ownShifts({ jobs: around, clockJobId }, actor.id, today, company.timezone);
    const jobs = [...new Set(shifts.map(({ job }) => job))].map((job) => jobAsSeenBy(actor, job));
    return { jobs, notices };
  },

  async answerNotice(call) {
    const { db, actor, params } = call;
    const { jobId, position } = await db
      .selectFrom('crew_changes')
      .select(['jobId', 'position'])
      .where('id', '=', params.id)
      .where('userId', '=', actor.id)
      .executeTakeFirstOrThrow(notFound);
    await db
      .updateTable('crew_changes')
      .set({ answeredAt: nowInstant() })
      .where('jobId', '=', jobId)
      .where('userId', '=', actor.id)
      .where('answeredAt', 'is', null)
      .where('position', '<=', position)
      .execute();
    await announce(call, 'notices', { jobId, alsoUserIds: [actor.id] });
    return DONE;
  },

  async getUnanswered(call) {
    const job = await visibleJob(call, call.params.id);
    return { people: await readUnanswered(call, job.id) };
  },

  async markTold(call) {
    const job = await visibleJob(call, call.params.id);
    const person = await call.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', call.body.userId)
      .executeTakeFirstOrThrow(notFound);
    await settleNotices(call, job.id, [person.id]);
    await announce(call, 'notices', { jobId: job.id, alsoUserIds: [person.id] });
    return DONE;
  },
};
