import { ABSENCE_REASONS } from '@walkboard/domain/dispatch/absences';
import { clashesOnJob, hitsOf } from '@walkboard/domain/dispatch/standing';
import { can } from '@walkboard/domain/permissions';
import { absenceSpans, spansOfPlan } from '@walkboard/domain/plan/busy';
import { holderOf } from '@walkboard/domain/plan/clashes';
import { overlaps } from '@walkboard/domain/time';
import { found, page, type MemoryHandlers } from './records';

export const busySpans = (data) => [
  ...data.jobs.flatMap((job) => spansOfPlan(job, job, data.company.timezone)),
  ...data.absences.flatMap((absence) =>
    absenceSpans({ ...absence, userIds: absence.userId ? [absence.userId] : [] }),
  ),
];

const withHits = (data, absence) => ({
  ...absence,
  name: found([...data.users, ...data.trucks], absence.userId ?? absence.truckId).name,
  hits: hitsOf(absence, busySpans(data)).map((hit) => ({
    ...hit,
    customerName: found(data.jobs, hit.jobId).customer.name,
  })),
});

export const handlers: MemoryHandlers = {
  getAvailability({ data, query }) {
    const spans = busySpans(data).filter((span) => overlaps(span, query));
    const onHand = (holders) =>
      holders
        .filter(({ active }) => active)
        .map((holder) => ({ ...holder, busy: spans.filter((span) => holderOf(span) === holder.id) }));
    return {
      people: onHand(data.users).map((user) => ({ ...user, canLead: can(user, 'jobs.run'), weekMinutes: 0 })),
      trucks: onHand(data.trucks),
    };
  },
  listClashes: ({ data, query }) => ({ clashes: clashesOnJob(query.jobId, busySpans(data)) }),
  listAbsences: ({ data }) => page(data.absences.map((absence) => withHits(data, absence))),
  getAbsence: ({ data, params }) => withHits(data, found(data.absences, params.id)),
  createAbsence({ data, body }) {
    const reason = body.reason ?? ABSENCE_REASONS.truck[0];
    return withHits(data, data.add('absences', { userId: null, truckId: null, ...body, reason }));
  },
  updateAbsence({ data, params, body }) {
    const changes = Object.entries(body).filter(([, value]) => value !== undefined);
    return withHits(data, Object.assign(found(data.absences, params.id), Object.fromEntries(changes)));
  },
  deleteAbsence({ data, params }) {
    data.absences.splice(data.absences.indexOf(found(data.absences, params.id)), 1);
    return { ok: true };
  },
};
