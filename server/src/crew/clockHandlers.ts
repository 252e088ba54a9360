import { randomUUID } from 'node:crypto';
import type { clockRoutes } from '@walkboard/domain/api/clock';
import { DONE } from '@walkboard/domain/api/fields';
import { can } from '@walkboard/domain/permissions';
import { isClosed } from '@walkboard/domain/status';
import { instantOf } from '@walkboard/domain/time';
import { compiledOnce } from '../db/compiledOnce';
import { readPage } from '../db/paging';
import { claimedTime, findRepeat } from '../db/records';
import type { Handlers } from '../http/handlers';
import { deliverableJob, visibleJob } from '../jobs/access';
import { announce } from '../live/events';
import { checkMadeInTime } from './lateness';
import { lastTapOf, lockClock, recordTap, stopClock } from './recordTap';
import { selectEntries } from './timeEntries';

const openEntries = compiledOnce((db) => selectEntries(db).where('end', 'is', null).orderBy('start'));

export const clockHandlers: Handlers<typeof clockRoutes> = {
  async tapClock(call) {
    const { db, actor, body } = call;
    const jobId = call.params.id;
    const repeat = await findRepeat(call, 'clock_taps', body.id);
    if (repeat) return repeat;

    const at = claimedTime(body.at);
    // Whoever was ever on the job can stop their clock there.
    await deliverableJob(call, jobId, body.action === 'stop' ? instantOf(0) : at);
    const job = await lockClock(call, jobId, actor.id);
    if (body.action !== 'stop') checkMadeInTime(job, at);

    const tap = { id: body.id ?? randomUUID(), jobId, action: body.action, at, late: isClosed(job.status) };
    const stored = await recordTap(call, actor.id, tap, job.closedAt);
    if (job.status === 'booked' && stored.clock?.jobId === jobId) {
      await db.updateTable('jobs').set({ status: 'in_progress' }).where('id', '=', jobId).execute();
      await announce(call, 'jobs', { jobId });
    }
    return stored;
  },

  async stopClockOf(call) {
    const job = await visibleJob(call, call.params.id);
    await stopClock(call, job.id, call.params.userId, call.body.at);
    return DONE;
  },

  async getMyClock(call) {
    const last = await lastTapOf(call, call.actor.id);
    const running = last?.clock && !last.closedAt ? last : { clock: null, jobNumber: null };
    return { lastTapAt: last?.at ?? null, clock: running.clock, jobNumber: running.jobNumber };
  },

  async listTimeEntries(call) {
    const { db, actor, params, query } = call;
    await visibleJob(call, params.id);
    const ofJob = selectEntries(db).where('jobId', '=', params.id);
    const seen = can(actor, ['jobs.viewAll', 'jobs.run']) ? ofJob : ofJob.where('userId', '=', actor.id);
    return readPage(seen, { ...query, by: ['time_entries.start', 'time_entries.id'] });
  },

  listRunningClocks: async (call) => ({ items: await openEntries(call, {}), nextCursor: null }),
};
