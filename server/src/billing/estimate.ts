import { totalsOf } from '@walkboard/domain/money';
import { compiledOnce } from '../db/compiledOnce';
import type { Db } from '../db/connection';
import type { Row } from '../db/tables';
import type { Scope } from '../scope';

type PricedJob = Pick<Row<'jobs'>, 'id' | 'taxRateBps'>;

const linesOf = compiledOnce((db, { jobId }: { jobId: string }) =>
  db.selectFrom('estimate_lines').selectAll().where('jobId', '=', jobId).orderBy('createdAt').orderBy('id'),
);

const paidOn = (db: Db, { jobId }: { jobId: string }) =>
  db
    .selectFrom('payments')
    .select((eb) => eb.fn.coalesce(eb.fn.sum<number>('amountCents'), eb.lit(0)).as('paidCents'))
    .where('payments.jobId', '=', jobId)
    .where('voidedAt', 'is', null);

const readPaid = compiledOnce(paidOn);

const writeBalance = compiledOnce((db, args: { jobId: string; totalCents: number }) =>
  db
    .updateTable('job_balances')
    .set({ totalCents: args.totalCents, paidCents: paidOn(db, args) })
    .where('jobId', '=', args.jobId),
);

/** A job's lines and totals, with nothing about payments: what `jobs.run` may see. */
export async function readPrices(scope: Scope, { id, taxRateBps }: PricedJob) {
  const lines = await linesOf(scope, { jobId: id });
  return { lines, taxRateBps, ...totalsOf(lines, taxRateBps) };
}

export async function readEstimate(scope: Scope, job: PricedJob) {
  const prices = await readPrices(scope, job);
  const [{ paidCents } = { paidCents: 0 }] = await readPaid(scope, { jobId: job.id });
  return { ...prices, paidCents, dueCents: prices.totalCents - paidCents };
}

/** Call after every change to a job's lines, tax rate or payments, while holding the job's lock. */
export async function storeBalance(scope: Scope, job: PricedJob): Promise<void> {
  const { totalCents } = await readPrices(scope, job);
  await writeBalance(scope, { jobId: job.id, totalCents });
}
