import { createHmac, timingSafeEqual } from 'node:crypto';
import { urlOf, type ParamsOf, type Route } from '@walkboard/domain/api/route';
import type { FastifyRequest } from 'fastify';
import { actingAs } from '../auth/acting';
import { forbidden } from '../http/refusal';
import type { Acting, Actor } from '../scope';
import type { Services } from '../services';

/** A link stays the same for one period and works until the end of the next, so lists seldom change. */
const PERIOD_MS = 12 * 60 * 60 * 1000;

export interface LinkMaker {
  actor: Actor;
  services: Services;
}

function seal({ settings }: Services, path: string, signInId: string, expires: string): string {
  const mac = createHmac('sha256', settings.JWT_SECRET).update(`file link ${path} ${signInId} ${expires}`);
  return `${signInId}.${expires}.${mac.digest('hex').slice(0, 32)}`;
}

/** An address for a public route that needs no header. It opens that one path, as the caller's sign-in. */
export function fileLink<R extends Route>({ actor, services }: LinkMaker, route: R, params: ParamsOf<R>) {
  const path = urlOf(route, { params });
  const expires = ((Math.floor(Date.now() / PERIOD_MS) + 2) * PERIOD_MS) / 1000;
  return `${services.settings.PUBLIC_URL}${path}?link=${seal(services, path, actor.signInId, String(expires))}`;
}

export interface LinkCall {
  services: Services;
  request: FastifyRequest;
  query: { link?: string };
}

/** Whom a link was made for, with the rights that they have now. The handler still checks those. */
export async function linkHolder({ services, request, query: { link = '' } }: LinkCall): Promise<Acting> {
  const [signInId = '', expires = ''] = link.split('.');
  const given = Buffer.from(link);
  const expected = Buffer.from(seal(services, request.url.replace(/\?.*/, ''), signInId, expires));
  const isOurs = given.length === expected.length && timingSafeEqual(given, expected);
  if (!isOurs || Number(expires) * 1000 <= Date.now()) {
    throw forbidden({
      en: 'This link no longer works. Open the file from the job again.',
      es: 'Este enlace ya no funciona. Abre el archivo de nuevo desde el trabajo.',
    });
  }
  return actingAs(services.unscopedDb, signInId);
}
