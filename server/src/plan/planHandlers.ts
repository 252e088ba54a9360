import { randomUUID } from 'node:crypto';
import { DONE } from '@walkboard/domain/api/fields';
import type { planRoutes } from '@walkboard/domain/api/plan';
import { can } from '@walkboard/domain/permissions';
import { crewsVersion } from '@walkboard/domain/plan/crews';
import { arrivalDrift, newDayHours, reschedule } from '@walkboard/domain/plan/moves';
import { canLoseDay, crewsOf } from '@walkboard/domain/plan/plan';
import { isClosed } from '@walkboard/domain/status';
import { editTime, findRepeat } from '../db/records';
import type { Handlers } from '../http/handlers';
import { idInUse } from '../http/refusal';
import { readJob } from '../jobs/readJobs';
import type { Acting } from '../scope';
import { changePlan } from './changePlan';
import { findConflicts } from './conflicts';
import { addCrew, checkedCrew, replaceCrews } from './crewEdits';
import { addDay, editDay, moveArrival } from './dayEdits';
import { crewsChanged, jobClosed, lastDay, notScheduled } from './refusals';
import { partOf, replacing, type DayRow } from './storedPlan';

function dayAsSeenBy({ actor }: Acting, day: DayRow) {
  return can(actor, 'finance') ? day : { ...day, priceCents: undefined };
}

/** Asked under the job's lock, so that a create that is sent twice at once does not clash with itself. */
async function isRepeat(acting: Acting, table: 'assignments' | 'job_days', jobId: string, id?: string) {
  const repeat = await findRepeat(acting, table, id);
  if (repeat && repeat.jobId !== jobId) throw idInUse();
  return Boolean(repeat);
}

export const planHandlers: Handlers<typeof planRoutes> = {
  async createAssignment(call) {
    const { body } = call;
    const { id = randomUUID(), jobDayId } = body;
    const { after } = await changePlan(call, ['job_days', jobDayId], body, async (plan, job) => {
      if (await isRepeat(call, 'assignments', job.id, body.id)) return plan;
      if (job.status === 'cancelled') throw jobClosed();
      return addCrew(call, plan, partOf(plan.days, jobDayId), { ...body, id });
    });
    return partOf(after.assignments, id);
  },

  async updateAssignment(call) {
    const { params, body } = call;
    const { after } = await changePlan(call, ['assignments', params.id], body, (plan) => {
      const stored = partOf(plan.assignments, params.id);
      const crew = { ...checkedCrew(stored, body), updatedAt: editTime(stored, body.updatedAt) };
      return { ...plan, assignments: replacing(plan.assignments, crew) };
    });
    return partOf(after.assignments, params.id);
  },

  async deleteAssignment(call) {
    await changePlan(call, ['assignments', call.params.id], {}, (plan) => ({
      ...plan,
      assignments: plan.assignments.filter(({ id }) => id !== call.params.id),
    }));
    return DONE;
  },

  async saveDayAssignments(call) {
    const { params, body } = call;
    const { after } = await changePlan(call, ['job_days', params.id], body, (plan, job) => {
      if (job.status === 'cancelled') throw jobClosed();
      const { basedOn } = body;
      if (basedOn !== undefined && basedOn !== crewsVersion(crewsOf(plan, params.id))) throw crewsChanged();
      return replaceCrews(call, plan, partOf(plan.days, params.id), body.assignments);
    });
    return { items: crewsOf(after, params.id), nextCursor: null };
  },

  async createDay(call) {
    const { params, body, company } = call;
    const { id = randomUUID() } = body;
    const { after } = await changePlan(call, ['jobs', params.id], body, async (plan, job) => {
      if (await isRepeat(call, 'job_days', job.id, body.id)) return plan;
      if (job.status === 'cancelled') throw jobClosed();
      const longer = addDay(call, plan, job.id, newDayHours(body, company.timezone), id);
      return editDay(call, longer, id, { ...body, endSetByHand: Boolean(body.endTime) });
    });
    return dayAsSeenBy(call, partOf(after.days, id));
  },

  async updateDay(call) {
    const { params, body, company } = call;
    const { job, before, after } = await changePlan(call, ['job_days', params.id], body, (plan) =>
      editDay(call, plan, params.id, body),
    );
    await moveArrival(call, job, arrivalDrift(job, before, after, company.timezone));
    return dayAsSeenBy(call, partOf(after.days, params.id));
  },

  async deleteDay(call) {
    const { params, query, body, company } = call;
    const { job, before, after } = await changePlan(
      call,
      ['job_days', params.id],
      { ...query, ...body },
      (plan, stored) => {
        if (!canLoseDay({ ...stored, ...plan }))
          throw stored.status === 'completed' ? jobClosed() : lastDay();
        const days = plan.days.filter(({ id }) => id !== params.id);
        return { days, assignments: plan.assignments.filter(({ jobDayId }) => jobDayId !== params.id) };
      },
    );
    await moveArrival(call, job, arrivalDrift(job, before, after, company.timezone));
    return DONE;
  },

  async previewReschedule(call) {
    const job = await readJob(call, call.query.jobId);
    const { plan } = reschedule(job, job, call.query, call.company.timezone);
    return { conflicts: await findConflicts(call, job, job, plan) };
  },

  async rescheduleJob(call) {
    const { params, body, company } = call;
    const { job, before } = await changePlan(call, ['jobs', params.id], body, (plan, stored) => {
      if (isClosed(stored.status)) throw jobClosed();
      if (plan.days.length === 0) throw notScheduled();
      const kept = body.keepCrew ? plan : { ...plan, assignments: [] };
      return reschedule(kept, stored, body, company.timezone).plan;
    });
    const { arrival } = reschedule(before, job, body, company.timezone);
    await call.db.updateTable('jobs').set(arrival).where('id', '=', job.id).execute();
    return readJob(call, job.id);
  },
};
