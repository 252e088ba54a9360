import type { FastifyInstance } from 'fastify';
import type { Db } from '../db/connection';
import { deactivated, Refusal, signedOut } from '../http/refusal';
import type { Acting, Actor } from '../scope';
import { actingAs } from './acting';

/** A token names a row of `sign_ins`, and works only while that row lasts. So the API's may be long-lived. */
const LIFETIMES = { api: '1825d', socket: '1m' };
type Use = keyof typeof LIFETIMES;

export function issueToken(app: FastifyInstance, actor: Actor, use: Use): string {
  return app.jwt.sign(
    { sub: actor.id, sid: actor.signInId, role: actor.role, use },
    { expiresIn: LIFETIMES[use] },
  );
}

function claimsOf(app: FastifyInstance, token: string | undefined) {
  try {
    return app.jwt.verify<{ sub: string; sid: string; use: Use }>(token ?? '');
  } catch {
    throw signedOut();
  }
}

/** Who holds this token. Someone who was deactivated is told so, since their device has more to forget. */
export async function bearerOf(
  app: FastifyInstance,
  unscopedDb: Db,
  token: string | undefined,
  uses: Use[],
): Promise<Acting> {
  const { sub, sid, use } = claimsOf(app, token);
  if (!uses.includes(use)) throw signedOut();
  try {
    return await actingAs(unscopedDb, sid);
  } catch (error) {
    if (!(error instanceof Refusal) || error.status !== 401) throw error;
    const user = await unscopedDb
      .selectFrom('users')
      .select('active')
      .where('id', '=', sub)
      .executeTakeFirst();
    throw user && !user.active ? deactivated() : error;
  }
}
