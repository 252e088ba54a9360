import { job } from './records/job';
import { defineRoutes } from './route';

/** A job's reply holds the names of its customer, people and trucks. */
export const JOB_TOPICS = ['jobs', 'customers', 'people', 'trucks'] as const;

export const jobRoutes = defineRoutes({
  getJob: {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'One job with its customer, addresses, days and assignments',
    access: 'signedIn',
    reply: job,
    reads: JOB_TOPICS,
  },
});
