import type { Job } from './api/records/job';
import { can, type Rights } from './permissions';

/** The job without what this person may not know: day prices, and the customer's contacts. */
export function jobAsSeenBy(person: Rights, job: Job): Job {
  const { id, name, phone } = job.customer;
  const forCrew = can(person, 'jobs.run') ? { id, name, phone } : { id, name };
  return {
    ...job,
    customer: can(person, 'jobs.viewAll') ? job.customer : forCrew,
    days: can(person, 'finance') ? job.days : job.days.map((day) => ({ ...day, priceCents: undefined })),
  };
}
