import type { Absence } from '@walkboard/domain/api/dispatch';
import { hitsOf } from '@walkboard/domain/dispatch/standing';
import { sql } from 'kysely';
import { isAnyOf } from '../db/expressions';
import { notFound } from '../http/refusal';
import type { Scope } from '../scope';
import { readBusyAround } from '../plan/busyAround';

export function selectAbsences({ db }: Scope) {
  return db
    .selectFrom('absences')
    .leftJoin('users', 'users.id', 'absences.userId')
    .leftJoin('trucks', 'trucks.id', 'absences.truckId')
    .selectAll('absences')
    .select((eb) => eb.fn.coalesce('users.name', 'trucks.name', sql.lit('')).as('name'));
}

async function readCustomerNames({ db }: Scope, jobIds: string[]): Promise<Map<string, string>> {
  const jobs = await db
    .selectFrom('jobs')
    .innerJoin('customers', 'customers.id', 'jobs.customerId')
    .select(['jobs.id', 'customers.name'])
    .where(isAnyOf('jobs.id', jobIds))
    .execute();
  return new Map(jobs.map(({ id, name }) => [id, name]));
}

/** Adds the assignments that each absence hits, in two queries for all of them. */
export async function withHits(scope: Scope, rows: Omit<Absence, 'hits'>[]): Promise<Absence[]> {
  const busy = await readBusyAround(scope, rows);
  const absences = rows.map((row) => ({ ...row, hits: hitsOf(row, busy) }));
  const names = await readCustomerNames(
    scope,
    absences.flatMap(({ hits }) => hits.map(({ jobId }) => jobId)),
  );
  return absences.map((absence) => ({
    ...absence,
    hits: absence.hits.map((hit) => ({ ...hit, customerName: names.get(hit.jobId) ?? '' })),
  }));
}

export async function readAbsence(scope: Scope, id: string): Promise<Absence> {
  const [absence] = await withHits(
    scope,
    await selectAbsences(scope).where('absences.id', '=', id).execute(),
  );
  if (!absence) throw notFound();
  return absence;
}
