import type { FastifyInstance } from 'fastify';
import { signedOut } from '../http/refusal';
import type { Actor } from '../scope';

/** A token names a row of `sign_ins`, and works only while that row lasts. So the API's may be long-lived. */
const LIFETIMES = { api: '1825d', socket: '1m' };
type Use = keyof typeof LIFETIMES;

export function issueToken(app: FastifyInstance, actor: Actor, use: Use): string {
  return app.jwt.sign(
    { sub: actor.id, sid: actor.signInId, role: actor.role, use },
    { expiresIn: LIFETIMES[use] },
  );
}

export function signInIdOf(app: FastifyInstance, token: string | undefined, uses: Use[]): string {
  let claims;
  try {
    claims = app.jwt.verify<{ sid: string; use: Use }>(token ?? '');
  } catch {
    throw signedOut();
  }
  if (!uses.includes(claims.use)) throw signedOut();
  return claims.sid;
}
