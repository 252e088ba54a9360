import { z } from 'zod';
import { PERMISSIONS, ROLES } from '../../permissions';
import { out } from '../fields';

const onJob = z.object({ jobId: out.id, jobNumber: z.number() });
const onPerson = z.object({ personId: out.id, personName: z.string() });
const role = z.enum(ROLES);
const permissions = z.array(z.enum(PERMISSIONS));

export const PROFILE_FIELDS = [
  'name',
  'country',
  'timezone',
  'currency',
  'taxRateBps',
  'phone',
  'smsEnabled',
] as const;

/** What the activity log records, apart from who did it and when. */
const happening = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('signed_in'), deviceName: z.string().nullable() }),
  onPerson.extend({ kind: z.literal('person_added'), role }),
  onPerson.extend({ kind: z.literal('role_changed'), from: role, to: role }),
  onPerson.extend({ kind: z.literal('permissions_changed'), gained: permissions, lost: permissions }),
  onPerson.extend({ kind: z.enum(['email_changed', 'phone_changed']), to: z.string().nullable() }),
  onPerson.extend({
    kind: z.enum([
      'person_deactivated',
      'person_reactivated',
      'device_signed_out',
      'signed_out_everywhere',
      'sign_in_unlocked',
    ]),
  }),
  z.object({ kind: z.literal('profile_changed'), fields: z.array(z.enum(PROFILE_FIELDS)) }),
  onJob.extend({ kind: z.literal('job_cancelled') }),
  /** `names` are the people and trucks that were busy. */
  onJob.extend({ kind: z.literal('assignment_forced'), names: z.array(z.string()) }),
  onJob.extend({
    kind: z.enum(['note_removed', 'note_restored', 'media_removed', 'media_restored']),
    authorName: z.string(),
  }),
  /** The amount and the reason are only for those with `finance`. */
  onJob.extend({
    kind: z.literal('payment_voided'),
    amountCents: z.number().optional(),
    reason: z.string().optional(),
  }),
]);
export type Happening = z.output<typeof happening>;

export const activityEntry = z
  .object({ id: out.id, actorId: out.id, actorName: z.string(), createdAt: out.instant })
  .and(happening);
export type ActivityEntry = z.output<typeof activityEntry>;

/** The log is filtered by these. */
export const ACTIVITY_GROUPS = [
  'sign_ins',
  'rights',
  'people',
  'dispatch',
  'notes',
  'payments',
  'profile',
] as const;
export type ActivityGroup = (typeof ACTIVITY_GROUPS)[number];

export const GROUP_OF_KIND: Record<Happening['kind'], ActivityGroup> = {
  signed_in: 'sign_ins',
  device_signed_out: 'sign_ins',
  signed_out_everywhere: 'sign_ins',
  sign_in_unlocked: 'sign_ins',
  role_changed: 'rights',
  permissions_changed: 'rights',
  person_added: 'people',
  email_changed: 'people',
  phone_changed: 'people',
  person_deactivated: 'people',
  person_reactivated: 'people',
  job_cancelled: 'dispatch',
  assignment_forced: 'dispatch',
  note_removed: 'notes',
  note_restored: 'notes',
  media_removed: 'notes',
  media_restored: 'notes',
  payment_voided: 'payments',
  profile_changed: 'profile',
};

export function kindsIn(group: ActivityGroup): string[] {
  return Object.entries(GROUP_OF_KIND).flatMap(([kind, its]) => (its === group ? kind : []));
}
