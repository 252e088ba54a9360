import { randomUUID } from 'node:crypto';
import { addMinutes, nowInstant, type Instant } from '@walkboard/domain/time';
import { logActivity } from '../company/logActivity';
import { announce } from '../live/events';
import type { Acting, Scope } from '../scope';
import { actingAs, IDLE_LIMIT_MINUTES } from './acting';

/** A sign-in last seen before this has ended. */
export function idleSince(): Instant {
  return addMinutes(nowInstant(), -IDLE_LIMIT_MINUTES);
}

export async function startSignIn(
  { db, company }: Scope,
  userId: string,
  deviceName: string | null,
): Promise<Acting> {
  const id = randomUUID();
  const now = nowInstant();
  await db
    .deleteFrom('sign_ins')
    .where('userId', '=', userId)
    .where('lastSeenAt', '<', idleSince())
    .execute();
  await db
    .insertInto('sign_ins')
    .values({ id, companyId: company.id, userId, deviceName, createdAt: now, lastSeenAt: now })
    .execute();
  await db.updateTable('users').set({ lastSeenAt: now }).where('id', '=', userId).execute();
  const acting = await actingAs(db, id);
  await logActivity(acting, { kind: 'signed_in', deviceName });
  await announce(acting, 'me', { onlyUserIds: [userId] });
  return acting;
}

export async function endSignIn(scope: Scope, userId: string, id: string): Promise<void> {
  await scope.db
    .deleteFrom('sign_ins')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();
  await announce(scope, 'activity');
}

/** A code that is on its way dies too: it may be on the very phone that was lost. */
export async function endAllSignIns({ db }: Scope, userId: string): Promise<void> {
  await db.updateTable('sign_in_codes').set({ spent: true }).where('userId', '=', userId).execute();
  await db.deleteFrom('sign_ins').where('userId', '=', userId).execute();
}
