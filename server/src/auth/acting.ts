import { minutesBetween, nowInstant } from '@walkboard/domain/time';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { scopedTo } from '../db/companyScope';
import { compiledOnceUnscoped } from '../db/compiledOnce';
import type { Db } from '../db/connection';
import { iso } from '../db/expressions';
import { companyInactive, signedOut } from '../http/refusal';
import type { Acting } from '../scope';

export const IDLE_LIMIT_MINUTES = 30 * 24 * 60;
/** "Last seen" is this coarse so that reading seldom costs a write. */
const LAST_SEEN_STEP_MINUTES = 5;

const readSignIn = compiledOnceUnscoped((db, { signInId }: { signInId: string }) =>
  db
    .selectFrom('sign_ins')
    .innerJoin('users', 'users.id', 'sign_ins.userId')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .selectAll('users')
    .select((eb) => [
      'sign_ins.lastSeenAt as deviceSeenAt',
      'companies.active as companyActive',
      jsonBuildObject({
        id: eb.ref('companies.id'),
        name: eb.ref('companies.name'),
        country: eb.ref('companies.country'),
        timezone: eb.ref('companies.timezone'),
        currency: eb.ref('companies.currency'),
        taxRateBps: eb.ref('companies.taxRateBps'),
        phone: eb.ref('companies.phone'),
        smsEnabled: eb.ref('companies.smsEnabled'),
        smsNumber: eb.ref('companies.smsNumber'),
        updatedAt: iso(eb.ref('companies.updatedAt')),
      }).as('company'),
    ])
    .where('sign_ins.id', '=', signInId),
);

/** Who holds this sign-in, read afresh. 401 if it has ended, 403 if the company is inactive. */
export async function actingAs(unscopedDb: Db, signInId: string): Promise<Acting> {
  const [row] = await readSignIn(unscopedDb, { signInId });
  if (!row?.active) throw signedOut();
  const { company, companyActive, deviceSeenAt, ...user } = row;
  const lastSeenAt = nowInstant();
  const idleMinutes = minutesBetween(deviceSeenAt, lastSeenAt);
  if (idleMinutes > IDLE_LIMIT_MINUTES) throw signedOut();
  if (!companyActive) throw companyInactive();

  const db = scopedTo(unscopedDb, company.id);
  if (idleMinutes > LAST_SEEN_STEP_MINUTES) {
    await db.updateTable('sign_ins').set({ lastSeenAt }).where('id', '=', signInId).execute();
    await db.updateTable('users').set({ lastSeenAt }).where('id', '=', user.id).execute();
  }
  return { db, company, actor: { ...user, signInId } };
}
