import { MOST_LINES, wholeLine, type LineFields } from '@walkboard/domain/api/billing';
import { lineAmount } from '@walkboard/domain/money';
import { editRecord, findRepeat, lockRecord, newRecord } from '../db/records';
import type { Row } from '../db/tables';
import { parseInput } from '../http/input';
import { idInUse, Refusal } from '../http/refusal';
import { announce } from '../live/events';
import type { Acting, Scope } from '../scope';
import { storeBalance } from './estimate';

interface NewLine extends LineFields {
  id?: string;
  /** When it was made, if it waited in an outbox. */
  madeAt?: string;
  late?: boolean;
}

function priced(fields: LineFields) {
  const line = parseInput(wholeLine, fields);
  return { ...line, amountCents: lineAmount(line) };
}

export async function estimateChanged(scope: Scope, job: Row<'jobs'>): Promise<void> {
  await storeBalance(scope, job);
  await announce(scope, 'estimate', { jobId: job.id });
}

async function refuseIfFull({ db }: Scope, jobId: string) {
  const { count } = await db
    .selectFrom('estimate_lines')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('jobId', '=', jobId)
    .executeTakeFirstOrThrow();
  if (count < MOST_LINES) return;
  throw new Refusal(409, 'estimate_full', {
    en: `An estimate holds at most ${MOST_LINES} lines.`,
    es: `Un presupuesto admite ${MOST_LINES} líneas como máximo.`,
  });
}

/** Adds a line, or gives the stored one if its author is sending it again. The caller checks who may. */
export async function addLine(
  acting: Acting,
  jobId: string,
  { id, madeAt, late, ...fields }: NewLine,
): Promise<Row<'estimate_lines'>> {
  const job = await lockRecord(acting, 'jobs', jobId);
  const repeat = await findRepeat(acting, 'estimate_lines', id);
  if (repeat && repeat.jobId !== jobId) throw idInUse();
  if (repeat) return repeat;
  await refuseIfFull(acting, jobId);
  const line = await acting.db
    .insertInto('estimate_lines')
    .values({ ...priced(fields), ...newRecord(acting, id, madeAt), jobId, late })
    .returningAll()
    .executeTakeFirstOrThrow();
  await estimateChanged(acting, job);
  return line;
}

/** The job's lock comes first, as in every other write to a job. */
async function lockLine(scope: Scope, id: string) {
  const { jobId } = await scope.db
    .selectFrom('estimate_lines')
    .select('jobId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { job: await lockRecord(scope, 'jobs', jobId), line: await lockRecord(scope, 'estimate_lines', id) };
}

export async function editLine(
  scope: Scope,
  id: string,
  changes: Partial<LineFields> & { updatedAt?: string },
) {
  const { job, line } = await lockLine(scope, id);
  const edited = await editRecord(scope, 'estimate_lines', line, {
    ...priced({ ...line, ...changes }),
    updatedAt: changes.updatedAt,
  });
  await estimateChanged(scope, job);
  return edited;
}

export async function removeLine(scope: Scope, id: string): Promise<void> {
  const { job } = await lockLine(scope, id);
  await scope.db.deleteFrom('estimate_lines').where('id', '=', id).execute();
  await estimateChanged(scope, job);
}
