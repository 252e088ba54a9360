import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { answerError, answerUnread } from './errors';

/** A large upload on a weak signal may take an hour, so only silence ends a request. */
const SILENCE_MS = 120_000;
const LARGEST_FRAME_BYTES = 64 * 1024;

/** Fastify with its plugins, errors and logging, and no routes yet. */
export async function createHttpServer(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    // Addresses can hold tokens, and a database error's detail can hold a row, so neither is logged.
    logger: {
      level: settings.LOG_LEVEL,
      serializers: {
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
        err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
      },
    },
    logController: new LogController({ disableRequestLogging: true }),
    // Only the nearest hop: the rest of X-Forwarded-For is whatever the client wrote.
    trustProxy: settings.TRUST_PROXY && ((_address, hop) => hop === 0),
    connectionTimeout: SILENCE_MS,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: answerError,
    clientErrorHandler: answerUnread,
  });
  app.setErrorHandler(answerError);
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({ req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
    done();
  });

  // Scripts often send the JSON content type on calls that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parseJson(request, body || '{}', done);
  });
  app.removeContentTypeParser('text/plain');

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
    // The maps key is tied to the Referer. The origin alone leaks no private link.
    referrerPolicy: { policy: 'strict-origin' },
  });
  await app.register(jwt, { secret: settings.JWT_SECRET, verify: { cache: true } });
  await app.register(rateLimit, { global: false });
  await app.register(multipart, { limits: { files: 1, fields: 20, fileSize: 200 * 1024 * 1024 } });
  await app.register(websocket, { options: { maxPayload: LARGEST_FRAME_BYTES } });
  return app;
}
