import { z } from 'zod';
import { CLOCK_ACTIONS, ENTRY_KINDS } from '../clock';
import { creatable, field, out, pageable, pageOf } from './fields';
import { defineRoutes } from './route';

/** It arrived after its job was closed out or cancelled. */
const late = z.boolean();

export const timeEntry = z.object({
  id: out.id,
  jobId: out.id,
  userId: out.id,
  userName: z.string(),
  kind: z.enum(ENTRY_KINDS),
  start: out.instant,
  end: out.instant.nullable(),
  late,
});
export type TimeEntry = z.output<typeof timeEntry>;

export const clockRoutes = defineRoutes({
  tapClock: {
    method: 'POST',
    path: '/jobs/:id/clock',
    summary: "Record a tap on one's own clock",
    access: 'signedIn',
    body: z.object({ ...creatable, action: z.enum(CLOCK_ACTIONS), at: field.instant.optional() }),
    reply: z.object({
      id: out.id,
      jobId: out.id,
      userId: out.id,
      action: z.enum(CLOCK_ACTIONS),
      at: out.instant,
      late,
    }),
    status: 201,
  },
  stopClockOf: {
    method: 'POST',
    path: '/jobs/:id/clocks/:userId/stop',
    summary: "Stop a person's clock, if it is running on this job: now, or at an earlier time",
    access: 'jobs.run',
    body: z.object({ at: field.instant.optional() }),
    reply: out.done,
  },
  getMyClock: {
    method: 'GET',
    path: '/me/clock',
    summary: "One's own clock, across all jobs, as of one's last tap",
    access: 'signedIn',
    reply: z.object({
      lastTapAt: out.instant.nullable(),
      clock: timeEntry
        .pick({ id: true, jobId: true, kind: true, start: true, late: true })
        .extend({ unnamed: z.boolean(), resumes: z.enum(ENTRY_KINDS).nullable() })
        .nullable(),
      jobNumber: z.number().nullable(),
    }),
    reads: ['clock'],
  },
  listTimeEntries: {
    method: 'GET',
    path: '/jobs/:id/time-entries',
    summary: "A job's time entries, oldest first. Crew without jobs.run get their own only.",
    access: 'signedIn',
    query: z.object(pageable),
    reply: pageOf(timeEntry),
    reads: ['clock', 'people'],
  },
  listRunningClocks: {
    method: 'GET',
    path: '/running-clocks',
    summary: "The company's open time entries, whole",
    access: 'jobs.viewAll',
    reply: pageOf(timeEntry),
    reads: ['clock'],
  },
});
