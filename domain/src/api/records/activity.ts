import { z } from 'zod';
import { PERMISSIONS, ROLES } from '../../permissions';
import { out } from '../fields';

const onJob = z.object({ jobId: out.id, jobNumber: z.number() });
const onPerson = z.object({ personId: out.id, personName: z.string() });
const role = z.enum(ROLES);
const permissions = z.array(z.enum(PERMISSIONS));

/** What the activity log records, apart from who did it and when. */
export const happening = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('signed_in'), deviceName: z.string().nullable() }),
  onPerson.extend({ kind: z.literal('person_added'), role }),
  onPerson.extend({ kind: z.literal('role_changed'), from: role, to: role }),
  onPerson.extend({ kind: z.literal('permissions_changed'), gained: permissions, lost: permissions }),
  onPerson.extend({ kind: z.enum(['email_changed', 'phone_changed']), to: z.string().nullable() }),
  onPerson.extend({
    kind: z.enum(['person_deactivated', 'person_reactivated', 'signed_out_everywhere', 'sign_in_unlocked']),
  }),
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
