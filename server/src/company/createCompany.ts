import { randomUUID } from 'node:crypto';
import { companyFields } from '@walkboard/domain/api/company';
import { field } from '@walkboard/domain/api/fields';
import { personFields } from '@walkboard/domain/api/people';
import { presetOf } from '@walkboard/domain/permissions';
import { nowInstant } from '@walkboard/domain/time';
import type { z } from 'zod';
import type { Db } from '../db/connection';
import { parseInput } from '../http/input';

/** Named as the operator's command names them, so that a refusal points at the right option. */
const options = companyFields.pick({ name: true, timezone: true }).extend({
  currency: companyFields.shape.currency.default('USD'),
  'owner-name': personFields.shape.name,
  'owner-email': field.email,
});

/** Makes a company and its first owner, and gives the owner. */
export function createCompany(unscopedDb: Db, input: Partial<z.input<typeof options>>) {
  const { 'owner-name': name, 'owner-email': email, ...company } = parseInput(options, input);
  const companyId = randomUUID();
  const times = { createdAt: nowInstant(), updatedAt: nowInstant() };
  return unscopedDb.transaction().execute(async (db) => {
    await db
      .insertInto('companies')
      .values({ ...company, ...times, id: companyId })
      .execute();
    return db
      .insertInto('users')
      .values({
        ...times,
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
  });
}
