import { SERVER_TIME_HEADER, type Route, type RouteTable } from '@walkboard/domain/api/route';
import { can } from '@walkboard/domain/permissions';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { bearerOf } from '../auth/tokens';
import { inTransaction } from '../scope';
import type { Services } from '../services';
import type { Handlers } from './handlers';
import { filledQuery, jsonBody, parseInput, parseParams } from './input';
import { forbidden } from './refusal';
import { withUpload } from './upload';

type AnyHandler = (call: object) => Promise<unknown>;

async function admit({ access }: Route, services: Services, request: FastifyRequest) {
  if (access === 'public') return undefined;
  const token = request.headers.authorization?.replace(/^Bearer /i, '');
  const acting = await bearerOf(request.server, services.unscopedDb, token, ['api']);
  if (!can(acting.actor, access)) throw forbidden();
  return acting;
}

async function run(
  route: Route,
  handler: AnyHandler,
  services: Services,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const acting = await admit(route, services, request);
  const call = {
    services,
    request,
    reply,
    params: parseParams(request),
    query: route.query && parseInput(route.query, filledQuery(request)),
    body: route.body && parseInput(route.body, jsonBody(request)),
  };
  const { upload } = route;
  if (upload) {
    return withUpload(request, (fields, file) =>
      handler({ ...call, ...acting, body: parseInput(upload, fields), file }),
    );
  }
  return acting && route.method !== 'GET'
    ? inTransaction({ ...call, ...acting }, handler)
    : handler({ ...call, ...acting });
}

/** Every request goes the same way: who is calling, may they, is the input valid, the handler, the reply's schema. */
export function mountRoutes<Table extends RouteTable>(
  app: FastifyInstance,
  services: Services,
  table: Table,
  handlers: Handlers<Table>,
): void {
  for (const [name, route] of Object.entries(table)) {
    if (!route.access?.length) throw new Error(`The route ${name} does not declare who may call it.`);
    const handler = handlers[name] as unknown as AnyHandler;
    const schema = typeof route.reply === 'string' ? undefined : z.compile(route.reply);
    app.route({
      method: route.method,
      url: route.path,
      config: route.perMinute ? { rateLimit: { max: route.perMinute, timeWindow: 60_000 } } : {},
      async handler(request, reply) {
        reply
          .status(route.status ?? 200)
          .headers({ 'cache-control': 'no-store', [SERVER_TIME_HEADER]: Date.now() });
        if (typeof route.reply === 'string') reply.type(route.reply);
        const answer = await run(route, handler, services, request, reply);
        return schema ? schema.parse(answer) : answer;
      },
    });
  }
}
