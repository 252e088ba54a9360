import type { customerFields } from '@walkboard/domain/api/customers';
import type { Customer } from '@walkboard/domain/api/records/job';
import { WON_STATUSES } from '@walkboard/domain/arrival';
import { sql } from 'kysely';
import type { z } from 'zod';
import { storedPhone } from '../company/storedPhone';
import type { Db } from '../db/connection';
import { newRecord } from '../db/records';
import { announce } from '../live/events';
import type { Acting, Scope } from '../scope';

export function selectCustomers(db: Db) {
  return db
    .selectFrom('customers')
    .select(['id', 'companyId', 'name', 'phone', 'email', 'createdAt', 'updatedAt'])
    .select((eb) => {
      // Not `exists`, which PostgreSQL may answer by hashing all of the company's jobs.
      const wonJob = eb
        .selectFrom('jobs')
        .select('jobs.number')
        .whereRef('jobs.customerId', '=', 'customers.id')
        .where('jobs.status', 'in', WON_STATUSES)
        .limit(sql.lit(1));
      return sql<boolean>`${wonJob} is null`.as('isLead');
    });
}

export function readCustomer({ db }: Scope, id: string): Promise<Customer> {
  return selectCustomers(db).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function addCustomer(
  acting: Acting,
  { id, phone, ...fields }: z.output<typeof customerFields> & { id?: string },
  phoneField?: string,
): Promise<Customer> {
  const row = await acting.db
    .insertInto('customers')
    .values({ ...fields, phone: storedPhone(acting.company, phone, phoneField), ...newRecord(acting, id) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await announce(acting, 'customers');
  return { ...row, isLead: true };
}
