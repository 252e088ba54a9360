import { z } from 'zod';
import { out } from '../fields';

const onJob = z.object({ jobId: out.id, jobNumber: z.number() });

/** What the activity log records, apart from who did it and when. */
export const happening = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('signed_in'), deviceName: z.string().nullable() }),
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
