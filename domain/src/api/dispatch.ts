import { z } from 'zod';
import { ROLES } from '../permissions';
import { minutesBetween, type Span } from '../time';
import { creatable, editable, field, orBlank, out, pageable, pageOf } from './fields';
import { busySpan } from './plan';
import { problem } from './problems';
import { defineRoutes } from './route';

export const MOST_AVAILABILITY_DAYS = 62;
const MOST_ABSENCE_DAYS = 366;

function spanOfAtMost(days: number) {
  // The extra hour is for whole dates across a change of the clocks.
  const mostMinutes = (days * 24 + 1) * 60;
  return z
    .object({ start: field.instant, end: field.instant })
    .refine(
      ({ start, end }: Span) => end > start,
      problem({ en: 'The end must be after the start', es: 'El fin debe ser posterior al inicio' }, 'end'),
    )
    .refine(
      ({ start, end }: Span) => !(minutesBetween(start, end) > mostMinutes),
      problem({ en: `At most ${days} days at a time`, es: `Como máximo ${days} días cada vez` }, 'end'),
    );
}

const holder = z.object({
  id: out.id,
  name: z.string(),
  /** In order of start. Empty if free for all of the time asked about. */
  busy: z.array(busySpan),
});

const personOnHand = holder.extend({
  role: z.enum(ROLES),
  canDrive: z.boolean(),
  canLead: z.boolean(),
  /** Assigned in the week, Monday to Sunday, of the date `week`, or else in which the time asked about starts. */
  weekMinutes: z.number(),
});
export type PersonOnHand = z.output<typeof personOnHand>;

const truckOnHand = holder.extend({ capacityCuFt: z.number().nullable() });
export type TruckOnHand = z.output<typeof truckOnHand>;

const availability = z.object({ people: z.array(personOnHand), trucks: z.array(truckOnHand) });
export type Availability = z.output<typeof availability>;

/** A person or truck on this assignment is also held by `other`. */
const clash = z.object({ assignmentId: out.id, other: busySpan });
export type Clash = z.output<typeof clash>;

const absence = z.object({
  id: out.id,
  userId: out.id.nullable(),
  truckId: out.id.nullable(),
  /** Of the person or truck. */
  name: z.string(),
  start: out.instant,
  end: out.instant,
  reason: z.string(),
  updatedAt: out.instant,
  /** The assignments that still count on them during the absence, in order of start. */
  hits: z.array(
    z.object({
      assignmentId: out.id,
      jobId: out.id,
      jobNumber: z.number(),
      customerName: z.string(),
      start: out.instant,
      end: out.instant,
    }),
  ),
});
export type Absence = z.output<typeof absence>;

export const absenceSpan = spanOfAtMost(MOST_ABSENCE_DAYS);
const reason = orBlank(field.text(200)).optional();

export const dispatchRoutes = defineRoutes({
  getAvailability: {
    method: 'GET',
    path: '/availability',
    summary: 'Every active person and truck by name, with what keeps each busy between two instants',
    access: 'jobs.viewAll',
    query: spanOfAtMost(MOST_AVAILABILITY_DAYS).safeExtend({ week: field.date.optional() }),
    reply: availability,
    reads: ['jobs', 'absences', 'clock', 'people', 'trucks'],
  },
  listClashes: {
    method: 'GET',
    path: '/clashes',
    summary: "The clashes that stand on one job's assignments",
    access: 'jobs.viewAll',
    query: z.object({ jobId: field.id }),
    reply: z.object({ clashes: z.array(clash) }),
    reads: ['jobs', 'absences', 'clock'],
  },
  listAbsences: {
    method: 'GET',
    path: '/absences',
    summary: 'Absences that end after `from`, which is now if left out, in order of start',
    access: 'jobs.viewAll',
    query: z.object({ from: field.instant.optional(), ...pageable }),
    reply: pageOf(absence),
    reads: ['absences', 'jobs', 'people', 'trucks'],
  },
  getAbsence: {
    method: 'GET',
    path: '/absences/:id',
    summary: 'An absence and the assignments that it hits',
    access: 'jobs.viewAll',
    reply: absence,
    reads: ['absences', 'jobs', 'people', 'trucks'],
  },
  createAbsence: {
    method: 'POST',
    path: '/absences',
    summary: 'Record that a person or a truck is away. Assignments never stand in its way.',
    access: 'dispatch',
    body: absenceSpan
      .safeExtend({ userId: field.id.nullish(), truckId: field.id.nullish(), reason, ...creatable })
      .refine(
        ({ userId, truckId }) => !userId !== !truckId,
        problem({ en: 'Give either userId or truckId', es: 'Indica userId o truckId, solo uno' }, 'userId'),
      ),
    reply: absence,
    status: 201,
  },
  updateAbsence: {
    method: 'PATCH',
    path: '/absences/:id',
    summary: 'Change the time or the reason of an absence',
    access: 'dispatch',
    body: z.object({ ...absenceSpan.shape, reason, ...editable }).partial(),
    reply: absence,
  },
  deleteAbsence: {
    method: 'DELETE',
    path: '/absences/:id',
    summary: 'Remove an absence',
    access: 'dispatch',
    reply: out.done,
  },
});
