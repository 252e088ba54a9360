import { z } from 'zod';
import { NOTICE_KINDS } from '../notices';
import { field, out } from './fields';
import { job } from './records/job';
import { defineRoutes } from './route';

/** Someone who was taken off a job learns its number and date, and nothing more. */
const notice = z.object({
  id: out.id,
  kind: z.enum(NOTICE_KINDS),
  jobNumber: z.number(),
  date: out.date,
  jobId: out.id.optional(),
  start: out.instant.optional(),
  end: out.instant.optional(),
  /** Where the work has moved to another date. */
  formerDate: out.date.nullable().optional(),
});
export type Notice = z.output<typeof notice>;

const myJobs = z.object({
  jobs: z.array(job),
  notices: z.array(notice),
});

export const myJobRoutes = defineRoutes({
  getMyJobs: {
    method: 'GET',
    path: '/my-jobs',
    summary: "The caller's jobs of today and the next 7 days, any still running, and unanswered notices",
    access: 'signedIn',
    reply: myJobs,
    reads: ['jobs', 'notices', 'clock', 'people', 'trucks'],
  },
  answerNotice: {
    method: 'POST',
    path: '/notices/:id/answer',
    summary: 'Say "Got it" to a notice. A change that was made since stays unanswered.',
    access: 'signedIn',
    reply: out.done,
  },
  getUnanswered: {
    method: 'GET',
    path: '/jobs/:id/unanswered',
    summary: 'Who has not yet said "Got it" to a change on this job',
    access: 'jobs.viewAll',
    reply: z.object({
      people: z.array(
        z.object({ userId: out.id, name: z.string(), kind: z.enum(NOTICE_KINDS), date: out.date }),
      ),
    }),
    reads: ['jobs', 'notices', 'absences'],
  },
  markTold: {
    method: 'POST',
    path: '/jobs/:id/told',
    summary: 'Say "Got it" for someone who was told of their changes on this job in person or by phone',
    access: 'dispatch',
    body: z.object({ userId: field.id }),
    reply: out.done,
  },
});
