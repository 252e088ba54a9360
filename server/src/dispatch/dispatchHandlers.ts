import { absenceSpan, type dispatchRoutes } from '@walkboard/domain/api/dispatch';
import { DONE } from '@walkboard/domain/api/fields';
import { ABSENCE_REASONS } from '@walkboard/domain/dispatch/absences';
import { clashesOnJob } from '@walkboard/domain/dispatch/standing';
import { spansOfPlan } from '@walkboard/domain/plan/busy';
import { nowInstant } from '@walkboard/domain/time';
import { overlapsSpan } from '../db/expressions';
import { readPage } from '../db/paging';
import { editRecord, findRepeat, lockRecord, newRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { parseInput } from '../http/input';
import { readJob } from '../jobs/readJobs';
import { announce } from '../live/events';
import { readBusyAround } from '../plan/busyAround';
import { readAbsence, selectAbsences, withHits } from './readAbsences';
import { readAvailability } from './readAvailability';

const usualReason = ({ truckId }: { truckId?: string | null }) =>
  ABSENCE_REASONS[truckId ? 'truck' : 'person'][0];

export const dispatchHandlers: Handlers<typeof dispatchRoutes> = {
  getAvailability: (call) => readAvailability(call, call.query),

  async listClashes(call) {
    const job = await readJob(call, call.query.jobId);
    const busy = await readBusyAround(call, spansOfPlan(job, job, call.company.timezone));
    return { clashes: clashesOnJob(job.id, busy) };
  },

  async listAbsences(call) {
    const { from = nowInstant(), cursor } = call.query;
    const coming = selectAbsences(call).where(overlapsSpan('absences', { start: from, end: 'infinity' }));
    const page = await readPage(coming, { cursor, by: ['absences.start', 'absences.id'] });
    return { ...page, items: await withHits(call, page.items) };
  },

  getAbsence: (call) => readAbsence(call, call.params.id),

  async createAbsence(call) {
    const { id, reason, ...fields } = call.body;
    const record = newRecord(call, id);
    // A change of plan takes the same lock, so it either sees this absence or is among its hits.
    if (fields.userId) await lockRecord(call, 'users', fields.userId);
    if (fields.truckId) await lockRecord(call, 'trucks', fields.truckId);
    if (!(await findRepeat(call, 'absences', id))) {
      const absence = { ...record, ...fields, reason: reason ?? usualReason(fields) };
      await call.db.insertInto('absences').values(absence).execute();
      await announce(call, 'absences');
    }
    return readAbsence(call, record.id);
  },

  async updateAbsence(call) {
    const stored = await lockRecord(call, 'absences', call.params.id);
    const { start = stored.start, end = stored.end, reason = stored.reason, updatedAt } = call.body;
    parseInput(absenceSpan, { start, end });
    await editRecord(call, 'absences', stored, {
      start,
      end,
      reason: reason ?? usualReason(stored),
      updatedAt,
    });
    await announce(call, 'absences');
    return readAbsence(call, stored.id);
  },

  async deleteAbsence(call) {
    const { id } = await lockRecord(call, 'absences', call.params.id);
    await call.db.deleteFrom('absences').where('id', '=', id).execute();
    await announce(call, 'absences');
    return DONE;
  },
};
