import type { Row } from '../db/tables';
import type { Acting } from '../scope';

/** Tells crews how a change to a job's plan touched them. A cancelled job has no assignments `after`. */
// TO BUILD
export async function noteCrewChanges(
  _acting: Acting,
  _job: Pick<Row<'jobs'>, 'id' | 'number'>,
  _plan: Record<'before' | 'after', Row<'assignments'>[]>,
): Promise<void> {}
