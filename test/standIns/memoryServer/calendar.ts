import { needsAttention } from '@walkboard/domain/attention/needsAttention';
import { weekOf } from '@walkboard/domain/calendar/weekOf';
import { nowInstant } from '@walkboard/domain/time';
import { busySpans } from './dispatch';
import { handlers as plan } from './plan';
import type { MemoryHandlers } from './records';

const outlookOf = (data) => ({
  trucks: data.trucks,
  people: data.users,
  busy: busySpans(data),
  days: data.jobs.flatMap((job) =>
    job.days.map((day) => ({
      ...job,
      ...day,
      jobNumber: job.number,
      customerName: job.customer.name,
      isOnlyDay: job.days.length === 1,
      assignments: job.assignments.filter(({ jobDayId }) => jobDayId === day.id),
    })),
  ),
});

export const handlers: MemoryHandlers = {
  getCalendar: ({ data, query }) => weekOf(outlookOf(data), query.from),
  getAttention: ({ data }) => ({
    items: needsAttention(outlookOf(data), nowInstant(), data.company.timezone),
    nextCursor: null,
  }),
  moveBlock({ data, params, body: { date, assignmentId, truckId, force } }) {
    if (date) plan.updateDay({ data, params, body: { date, force } });
    const body = { jobDayId: params.id, truckId, force };
    if (assignmentId) plan.updateAssignment({ data, params: { id: assignmentId }, body });
    else if (truckId) plan.createAssignment({ data, body });
    return { ok: true };
  },
};
