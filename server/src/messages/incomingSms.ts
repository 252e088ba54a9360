import { createHash } from 'node:crypto';
import { consentIn } from '@walkboard/domain/messages';
import { formatPhone, normalPhone } from '@walkboard/domain/phone';
import { nowInstant } from '@walkboard/domain/time';
import { sql } from 'kysely';
import { newRecord } from '../db/records';
import { nextJobNumber } from '../jobs/numbers';
import { announce } from '../live/events';
import { todayOf, type Scope } from '../scope';
import { passOnEmployeeText } from './employeeTexts';
import { addMessage } from './store';

/** A job's move, or its cancellation if that came first. One with neither counts from when it was made. */
const HAPPENED_AT = sql`coalesce(least(jobs."arrivalStart", jobs."closedAt"), jobs."createdAt")`;

/** The running job of whoever has this number, else their next, else their latest. */
function findJob(scope: Scope, phone: string) {
  const { db } = scope;
  const today = todayOf(scope);
  return db
    .selectFrom('jobs')
    .innerJoin('customers', 'customers.id', 'jobs.customerId')
    .select(['jobs.id', 'jobs.customerId'])
    .where('phone', '=', phone)
    .orderBy((eb) => eb('status', '=', 'in_progress'), 'desc')
    .orderBy((eb) =>
      eb
        .selectFrom('job_days')
        .select(({ fn }) => fn.min('start').as('next'))
        .whereRef('jobId', '=', 'jobs.id')
        .where('date', '>=', today)
        .where('jobs.closedAt', 'is', null),
    )
    .orderBy(HAPPENED_AT, 'desc')
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
}

function findEmployee({ db }: Scope, phone: string) {
  return db
    .selectFrom('users')
    .select('name')
    .where('phone', '=', phone)
    .orderBy('active', 'desc')
    .executeTakeFirst();
}

async function makeLead(scope: Scope, phone: string) {
  const { db, company } = scope;
  const name = formatPhone(phone, company.country);
  const customer =
    (await db.selectFrom('customers').select('id').where('phone', '=', phone).executeTakeFirst()) ??
    (await db
      .insertInto('customers')
      .values({ ...newRecord(scope), name, phone })
      .returning('id')
      .executeTakeFirstOrThrow());
  const lead = { ...newRecord(scope), customerId: customer.id, number: await nextJobNumber(scope) };
  await db
    .insertInto('jobs')
    .values({ ...lead, status: 'lead', taxRateBps: company.taxRateBps })
    .execute();
  await announce(scope, ['jobs', 'customers'], { jobId: lead.id });
  return lead;
}

async function recordConsent(scope: Scope, phone: string, consent: 'stop' | 'start') {
  await scope.db.deleteFrom('sms_opt_outs').where('phone', '=', phone).execute();
  if (consent === 'stop') {
    await scope.db
      .insertInto('sms_opt_outs')
      .values({ companyId: scope.company.id, phone, createdAt: nowInstant() })
      .execute();
  }
  await announce(scope, 'messages');
}

/** Files a text in its sender's thread. The gateway may hand one over twice; its id tells. */
export async function takeSms(
  scope: Scope,
  { from, text, id }: { from: string; text: string; id?: string },
): Promise<void> {
  const { db, company } = scope;
  const phone = normalPhone(from, company.country) ?? normalPhone(`+${from}`, company.country) ?? from;
  // One sender at a time, so that two quick texts make one lead.
  await sql`select pg_advisory_xact_lock(hashtext(${company.id + phone}))`.execute(db);
  // PostgreSQL reads any 32 hex digits as a UUID.
  const record = newRecord(
    scope,
    id && createHash('sha256').update(`${company.id} ${phone} ${id}`).digest('hex').slice(0, 32),
  );
  if (await db.selectFrom('messages').select('id').where('id', '=', record.id).executeTakeFirst()) return;

  const consent = consentIn(text);
  if (consent) await recordConsent(scope, phone, consent);
  const known = await findJob(scope, phone);
  const employee = known ? undefined : await findEmployee(scope, phone);
  if (employee) return passOnEmployeeText(scope, record.id, { ...employee, phone, text });
  const job = known ?? (await makeLead(scope, phone));
  await addMessage(scope, {
    ...record,
    jobId: job.id,
    customerId: job.customerId,
    body: text,
    direction: 'in',
    channel: 'sms',
    status: 'delivered',
  });
}
