import { monthSpan, type PlainDate, type Span } from '@walkboard/domain/time';
import { expressionBuilder, sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import { readPage } from '../db/paging';
import type { Tables } from '../db/tables';
import { todayOf, type Scope } from '../scope';
import { selectPayments } from './payments';

function monthOf(scope: Scope, date = todayOf(scope)): Span {
  return monthSpan(date, scope.company.timezone);
}

function receivedIn({ start, end }: Span) {
  const eb = expressionBuilder<Tables, 'payments'>();
  return eb.and([eb('voidedAt', 'is', null), eb('paidAt', '>=', start), eb('paidAt', '<', end)]);
}

const summaryOf = compiledOnce((db, month: Span) =>
  db.selectFrom('balance_tallies').select((eb) => [
    eb
      .selectFrom('payments')
      .select((payments) => payments.fn.sum<number | null>('amountCents').as('sum'))
      .where(receivedIn(month))
      .as('receivedCents'),
    eb.fn.sum<number | null>('owedCents').as('owedCents'),
    eb.fn.sum<number | null>('leads').as('newLeads'),
  ]),
);

export async function readSummary(scope: Scope, month?: PlainDate) {
  const [sums] = await summaryOf(scope, monthOf(scope, month));
  return {
    receivedCents: sums?.receivedCents ?? 0,
    owedCents: sums?.owedCents ?? 0,
    newLeads: sums?.newLeads ?? 0,
  };
}

export function listReceived(scope: Scope, { cursor, month }: { cursor?: string; month?: PlainDate }) {
  const payments = selectPayments(scope.db)
    .innerJoin('jobs', 'jobs.id', 'payments.jobId')
    .innerJoin('customers', 'customers.id', 'jobs.customerId')
    .select(['jobs.number as jobNumber', 'customers.name as customerName'])
    .where(receivedIn(monthOf(scope, month)));
  return readPage(payments, { cursor, by: ['payments.paidAt', 'payments.id'], direction: 'desc' });
}

export function listOwed({ db }: Scope, cursor: string | undefined) {
  const balances = db
    .selectFrom('job_balances')
    .innerJoin('jobs', 'jobs.id', 'job_balances.jobId')
    .innerJoin('customers', 'customers.id', 'jobs.customerId')
    .select(['jobs.id', 'jobNumber', 'jobs.status', 'totalCents'])
    .select(['owedCents as dueCents', 'customers.name as customerName'])
    // A literal, so that the prepared plan can use the partial index.
    .where('owedCents', '>', sql.lit(0));
  return readPage(balances, { cursor, by: ['jobNumber'] });
}
