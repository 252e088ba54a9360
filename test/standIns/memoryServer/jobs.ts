import { randomUUID } from 'node:crypto';
import { NO_WINDOW, windowAfter, windowProblem, WON_STATUSES } from '@walkboard/domain/arrival';
import { jobAsSeenBy } from '@walkboard/domain/jobView';
import { can } from '@walkboard/domain/permissions';
import { normalPhone } from '@walkboard/domain/phone';
import { estimatedDay, followTiming } from '@walkboard/domain/plan/moves';
import { searchWords } from '@walkboard/domain/search';
import { nextStatuses } from '@walkboard/domain/status';
import { matchesSearch } from '@walkboard/domain/text';
import { found, page, refusal, type MemoryHandlers } from './records';

const isFound = (data, q = '', { name, phone, email }, ...more) =>
  matchesSearch([name, phone, email, ...more].join(' '), searchWords(q, data.company.country).join(' '));

const withStoredPhone = (data, fields) =>
  fields.phone ? { ...fields, phone: normalPhone(fields.phone, data.company.country) } : fields;

const addCustomer = (data, fields) =>
  data.add('customers', { phone: null, email: null, ...withStoredPhone(data, fields) });

const withIsLead = (data, customer) => ({
  ...customer,
  isLead: !data.jobs.some((job) => job.customerId === customer.id && WON_STATUSES.includes(job.status)),
});

function edited(data, before, { addresses, ...changes }) {
  const zone = data.company.timezone;
  const job = { ...before, ...changes, ...windowAfter(before, changes, zone) };
  if (windowProblem(job.status, job)) throw refusal(400, 'invalid');
  job.customer = found(data.customers, job.customerId);
  job.addresses = (addresses ?? job.addresses).map(({ id = randomUUID(), ...fields }) => ({
    ...{ id, jobId: job.id, floor: null, access: null, accessNote: null },
    ...fields,
  }));
  if (!job.arrivalStart || job.days.length > 0) return followTiming(job, before, job, zone);
  const day = { id: randomUUID(), jobId: job.id, stage: 'loading', addressId: null, overnightOnTruck: false };
  return {
    ...job,
    days: [{ ...day, ...estimatedDay(job.arrivalStart, job.estHours, zone), updatedAt: job.updatedAt }],
  };
}

export const handlers: MemoryHandlers = {
  listJobs: ({ data, actor, query: { date, status, customerId, q } }) =>
    page(
      data.jobs
        .filter(
          (job) =>
            can(actor, 'jobs.viewAll') || job.assignments.some((crew) => crew.userIds.includes(actor.id)),
        )
        .filter((job) => !date || job.days.some((day) => day.date === date))
        .filter((job) => (!status || job.status === status) && (!customerId || job.customerId === customerId))
        .filter((job) =>
          isFound(data, q, job.customer, `#${job.number}`, ...job.addresses.map(({ line }) => line)),
        )
        .map((job) => jobAsSeenBy(actor, job))
        .reverse(),
    ),

  getJob: ({ data, actor, params }) => jobAsSeenBy(actor, found(data.jobs, params.id)),

  createJob({ data, actor, body }) {
    const customerId = body.customerId ?? addCustomer(data, body.customer).id;
    const job = data.addJob({ id: body.id, customerId, ...NO_WINDOW, days: [] });
    return jobAsSeenBy(actor, Object.assign(job, edited(data, job, body)));
  },

  updateJob({ data, actor, params, body }) {
    const job = found(data.jobs, params.id);
    if (![undefined, job.status, ...nextStatuses(job.status)].includes(body.status))
      throw refusal(409, 'invalid_transition');
    return jobAsSeenBy(actor, Object.assign(job, edited(data, job, body)));
  },

  listCustomers: ({ data, query: { phone, email, q } }) =>
    page(
      data.customers
        .filter((customer) => (!phone && !email) || customer.phone === phone || customer.email === email)
        .filter((customer) => isFound(data, q, customer))
        .map((customer) => withIsLead(data, customer)),
    ),

  getCustomer: ({ data, params }) => withIsLead(data, found(data.customers, params.id)),

  createCustomer: ({ data, body }) => withIsLead(data, addCustomer(data, body)),

  updateCustomer: ({ data, params, body }) =>
    withIsLead(data, Object.assign(found(data.customers, params.id), withStoredPhone(data, body))),
};
