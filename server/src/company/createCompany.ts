import { randomUUID } from 'node:crypto';
import { companyFields } from '@walkboard/domain/api/company';
import { field } from '@walkboard/domain/api/fields';
import { personFields } from '@walkboard/domain/api/people';
import { presetOf } from '@walkboard/domain/permissions';
import { nowInstant } from '@walkboard/domain/time';
import { z } from 'zod';
import type { Db } from '../db/connection';
import { parseInput } from '../http/input';
import { checkCurrencyExists } from './choices';

// Named as the operator's commands name them, so that a refusal points at the right option.
const ownerOptions = z.object({ 'owner-name': personFields.shape.name, 'owner-email': field.email });
const companyOptions = companyFields
  .pick({ name: true, timezone: true })
  .extend({ currency: companyFields.shape.currency.default('USD'), ...ownerOptions.shape });

const times = () => ({ createdAt: nowInstant(), updatedAt: nowInstant() });

export function addOwner(unscopedDb: Db, companyId: string, input: Partial<z.input<typeof ownerOptions>>) {
  const { 'owner-name': name, 'owner-email': email } = parseInput(ownerOptions, input);
  return unscopedDb
    .insertInto('users')
    .values({
      ...times(),
      id: randomUUID(),
      companyId,
      name,
      email,
      role: 'owner',
      permissions: presetOf('owner'),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Error(`${email} already belongs to an active account.`));
}

/** Makes a company and its first owner, and gives the owner. */
export function createCompany(unscopedDb: Db, input: Partial<z.input<typeof companyOptions>>) {
  const { name, timezone, currency } = parseInput(companyOptions, input);
  checkCurrencyExists(currency);
  const id = randomUUID();
  return unscopedDb.transaction().execute(async (db) => {
    await db
      .insertInto('companies')
      .values({ ...times(), id, name, timezone, currency })
      .execute();
    return addOwner(db, id, input);
  });
}
