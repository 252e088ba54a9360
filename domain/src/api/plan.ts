import { z } from 'zod';
import { creatable, editable, field, out, pageOf } from './fields';
import { assignment, job, jobDay, STAGES } from './records/job';
import { defineRoutes } from './route';

export const MOST_DAYS = 60;
export const MOST_CREWS_A_DAY = 50;

/** A time during which one person (`userId`) or one truck (`truckId`) is not free. */
export const busySpan = z.object({
  /** Stays the same as time passes, and from one try of a save to the next. */
  key: z.string(),
  kind: z.enum(['assignment', 'absence', 'overnight', 'overrun']),
  userId: out.id.optional(),
  truckId: out.id.optional(),
  jobId: out.id.nullable(),
  jobNumber: z.number().nullable(),
  jobDayId: out.id.nullable(),
  assignmentId: out.id.nullable(),
  absenceId: out.id.nullable(),
  /** Of an absence. */
  reason: z.string().nullable(),
  start: out.instant,
  end: out.instant,
});
export type BusySpan = z.output<typeof busySpan>;

/** A busy span that stands in the way of a change, with the name of its person or truck. */
export const conflict = busySpan.extend({ name: z.string() });
export type Conflict = z.output<typeof conflict>;

export const conflictList = z.object({ conflicts: z.array(conflict) });

/** Spread into the body of every route that can answer 409 `conflict`. */
export const forceable = {
  force: z.boolean().optional(),
  /** The keys of the conflicts that the person saw. With it, `force` covers no others. */
  accepted: z.array(field.anyText(200)).max(5000).optional(),
};
const forcing = z.object(forceable);
export type Forcing = z.output<typeof forcing>;

/** Hours that are left out are the day's, and a lead or driver who is left out is filled in from the people. */
const assignmentFields = z
  .object({
    truckId: field.id.nullable(),
    userIds: z.array(field.id).max(100),
    leadId: field.id.nullable(),
    driverId: field.id.nullable(),
    start: field.instant,
    end: field.instant,
  })
  .partial();
export type AssignmentFields = z.output<typeof assignmentFields>;

export const dayFields = z.object({
  date: field.date,
  stage: z.enum(STAGES),
  startTime: field.time,
  endTime: field.time,
  addressId: field.id.nullable(),
  overnightOnTruck: z.boolean(),
  priceCents: z.int().min(0).max(1_000_000_000).nullable(),
  /** Replaces the day's trucks and people with those of the day before it. */
  sameCrewAsDayBefore: z.boolean(),
});
export type DayFields = z.output<typeof dayFields>;

/** `date` is the first day's, and `time` the hour at which the crew arrives. */
const newStart = z.object({ date: field.date, time: field.time.optional() });
export type NewStart = z.output<typeof newStart>;

export const rescheduleFields = newStart.extend({ keepCrew: z.boolean().default(true) });

export const planRoutes = defineRoutes({
  createAssignment: {
    method: 'POST',
    path: '/assignments',
    summary: 'Put a truck, people or both on a day',
    access: 'dispatch',
    body: assignmentFields.extend({ jobDayId: field.id, ...creatable, ...forceable }),
    reply: assignment,
    status: 201,
  },
  updateAssignment: {
    method: 'PATCH',
    path: '/assignments/:id',
    summary: 'Change the truck, people or hours of an assignment',
    access: 'dispatch',
    body: assignmentFields.extend({ ...editable, ...forceable }),
    reply: assignment,
  },
  deleteAssignment: {
    method: 'DELETE',
    path: '/assignments/:id',
    summary: 'Take an assignment off its day',
    access: 'dispatch',
    reply: out.done,
  },
  saveDayAssignments: {
    method: 'PUT',
    path: '/days/:id/assignments',
    summary: "Replace a day's whole crew, checked as it will stand",
    access: 'dispatch',
    body: forcing.extend({
      assignments: z.array(assignmentFields.extend(creatable)).max(MOST_CREWS_A_DAY),
      /** The `crewsVersion` that the person started from. If the day's crews have changed since, the answer is 409 `stale_write`. */
      basedOn: field.anyText(200_000).optional(),
    }),
    reply: pageOf(assignment),
  },
  createDay: {
    method: 'POST',
    path: '/jobs/:id/days',
    summary: "Add a day to a job's plan",
    access: 'jobs.edit',
    body: dayFields.partial().extend({ date: field.date, ...creatable, ...forceable }),
    reply: jobDay,
    status: 201,
  },
  updateDay: {
    method: 'PATCH',
    path: '/days/:id',
    summary: 'Edit a day; its assignments follow it',
    access: 'jobs.edit',
    body: dayFields.partial().extend({ ...editable, ...forceable }),
    reply: jobDay,
  },
  deleteDay: {
    method: 'DELETE',
    path: '/days/:id',
    summary: 'Remove a day and its assignments',
    access: 'jobs.edit',
    /** For clients that cannot send a body with DELETE. */
    query: z.object({ force: field.flag.optional() }),
    body: forcing,
    reply: out.done,
  },
  /** Not under the job's path, since a change to any other job can alter the answer. */
  previewReschedule: {
    method: 'GET',
    path: '/reschedule-conflicts',
    summary: 'The conflicts that moving a job to this date and time with its crew would meet',
    access: 'dispatch',
    query: newStart.extend({ jobId: field.id }),
    reply: conflictList,
    reads: ['jobs', 'absences', 'clock'],
  },
  rescheduleJob: {
    method: 'POST',
    path: '/jobs/:id/reschedule',
    summary: 'Move every day of a job, so that its first is on this date. `time` is a new arrival hour.',
    access: 'dispatch',
    body: rescheduleFields.extend(forceable),
    reply: job,
  },
});
