import type { billingRoutes } from '@walkboard/domain/api/billing';
import type { Parsed } from '@walkboard/domain/api/route';
import { formatsFor } from '@walkboard/domain/formats';
import { overpaidBy } from '@walkboard/domain/money';
import { nowInstant } from '@walkboard/domain/time';
import { logActivity } from '../company/logActivity';
import type { Db } from '../db/connection';
import { findRepeat, lockRecord, newRecord } from '../db/records';
import type { Row } from '../db/tables';
import { idInUse, Refusal } from '../http/refusal';
import { announce } from '../live/events';
import type { Acting, Scope } from '../scope';
import { readEstimate, storeBalance } from './estimate';

export function selectPayments(db: Db) {
  return db
    .selectFrom('payments')
    .selectAll('payments')
    .select((eb) => [
      'payments.createdBy as recordedBy',
      eb
        .selectFrom('users')
        .select('users.name')
        .whereRef('users.id', '=', 'payments.createdBy')
        .as('recordedByName'),
    ]);
}

const readPayment = ({ db }: Scope, id: string) =>
  selectPayments(db).where('payments.id', '=', id).executeTakeFirstOrThrow();

async function paymentsChanged(scope: Scope, job: Row<'jobs'>) {
  await storeBalance(scope, job);
  await announce(scope, 'payments', { jobId: job.id });
}

async function refuseOverpayment(scope: Scope, job: Row<'jobs'>, amountCents: number) {
  const { dueCents } = await readEstimate(scope, job);
  const overCents = overpaidBy(amountCents, dueCents);
  if (overCents === 0) return;
  const words = {
    en: `This is ${formatsFor(scope.company, 'en').money(overCents)} more than is due.`,
    es: `Son ${formatsFor(scope.company, 'es').money(overCents)} más que el saldo pendiente.`,
  };
  throw new Refusal(409, 'overpayment', words, { dueCents, overCents });
}

export async function recordPayment(
  acting: Acting,
  jobId: string,
  { id, force, note, paidAt = nowInstant(), ...fields }: Parsed<typeof billingRoutes.createPayment, 'body'>,
) {
  // Under the lock, the second of two at once sees the first: as its own repeat, or as money already paid.
  const job = await lockRecord(acting, 'jobs', jobId);
  const repeat = await findRepeat(acting, 'payments', id);
  if (repeat && repeat.jobId !== jobId) throw idInUse();
  if (repeat) return readPayment(acting, repeat.id);
  if (!force) await refuseOverpayment(acting, job, fields.amountCents);
  const record = newRecord(acting, id);
  await acting.db
    .insertInto('payments')
    .values({ ...fields, ...record, jobId, paidAt, note: note === '' ? null : note })
    .execute();
  await paymentsChanged(acting, job);
  return readPayment(acting, record.id);
}

/** Voiding again changes nothing: the first reason stands. */
export async function voidPayment(acting: Acting, id: string, reason: string) {
  const { jobId, amountCents } = await readPayment(acting, id);
  const job = await lockRecord(acting, 'jobs', jobId);
  const { numUpdatedRows } = await acting.db
    .updateTable('payments')
    .set({ voidedAt: nowInstant(), voidReason: reason })
    .where('id', '=', id)
    .where('voidedAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0) {
    await paymentsChanged(acting, job);
    await logActivity(acting, { kind: 'payment_voided', jobId, jobNumber: job.number, amountCents, reason });
  }
  return readPayment(acting, id);
}
