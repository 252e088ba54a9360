import { z } from 'zod';
import { SHORTFALLS } from '../dispatch/staffing';
import { field, out } from './fields';
import { busySpan, forceable } from './plan';
import { truck, user } from './records/company';
import { assignment, job, jobDay } from './records/job';
import { defineRoutes } from './route';

/** A day with its crews, and as much of its job as a plan needs. */
const calendarDay = jobDay
  .pick({ id: true, jobId: true, date: true, stage: true, start: true, end: true })
  .extend({
    ...job.pick({ status: true, moversCount: true, volumeCuFt: true }).shape,
    jobNumber: z.number(),
    customerName: z.string(),
    isOnlyDay: z.boolean(),
    assignments: z.array(assignment.pick({ id: true, truckId: true, userIds: true, start: true, end: true })),
  });
export type CalendarDay = z.output<typeof calendarDay>;

const week = z.object({
  from: out.date,
  trucks: z.array(truck.pick({ id: true, name: true, capacityCuFt: true, active: true })),
  people: z.array(user.pick({ id: true, name: true, role: true, active: true })),
  days: z.array(calendarDay),
  /** Absences, nights on the truck and overruns. */
  spans: z.array(busySpan),
  /** Each side of each clash, with the time that the two share. */
  clashing: z.array(
    busySpan.pick({ key: true, kind: true, userId: true, assignmentId: true, start: true, end: true }),
  ),
});
export type Week = z.output<typeof week>;

const onDay = z.object({
  /** Stays the same for as long as the matter stands. */
  id: z.string(),
  jobId: out.id,
  jobNumber: z.number(),
  customerName: z.string(),
  dayId: out.id,
  start: out.instant,
  end: out.instant,
});

const attentionItem = z.discriminatedUnion('kind', [
  onDay.extend({ kind: z.literal('notStarted'), dueAt: out.instant }),
  /** `names` are the people and trucks that `other` holds at the same time. */
  onDay.extend({ kind: z.literal('clash'), names: z.array(z.string()), other: busySpan }),
  onDay.extend({ kind: z.literal('unassigned') }),
  onDay.extend({
    kind: z.literal('staffing'),
    shortfalls: z.array(z.enum(SHORTFALLS)),
    movers: z.number(),
    capacityCuFt: z.number().nullable(),
    ...job.pick({ moversCount: true, volumeCuFt: true }).shape,
  }),
  onDay.extend({
    kind: z.enum(['shortRest', 'longDay', 'tightGap']),
    names: z.array(z.string()),
    minutes: z.number(),
  }),
]);
export type AttentionItem = z.output<typeof attentionItem>;

const blockMove = z.object({
  date: field.date.optional(),
  /** The crew that gets the truck or the person. Without it, they start a new crew. */
  assignmentId: field.id.optional(),
  truckId: field.id.nullable().optional(),
  userId: field.id.optional(),
  inPlaceOfUserId: field.id.optional(),
});
export type BlockMove = z.output<typeof blockMove>;

export const calendarRoutes = defineRoutes({
  getCalendar: {
    method: 'GET',
    path: '/calendar',
    summary: "Seven dates of the plan, whole. Without `from`, they start on this week's Monday.",
    access: 'jobs.viewAll',
    query: z.object({ from: field.date.optional() }),
    reply: week,
    reads: ['jobs', 'absences', 'clock', 'people', 'trucks', 'customers'],
  },
  moveBlock: {
    method: 'POST',
    path: '/days/:id/move',
    summary: "Change a day's date and one crew's truck or person, as one checked change",
    access: 'dispatch',
    body: blockMove.extend(forceable),
    reply: out.done,
  },
  getAttention: {
    method: 'GET',
    path: '/attention',
    summary: 'Clashes, unassigned days and advisories of the coming 7 days, whole and worst first',
    access: 'dispatch',
    reply: z.object({ items: z.array(attentionItem), nextCursor: z.null() }),
    reads: ['jobs', 'absences', 'clock', 'people', 'trucks', 'customers'],
  },
});
