import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { languageOf } from '@walkboard/domain/language';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { NoResultError } from 'kysely';
import pg from 'pg';
import { isIdCollision } from '../scope';
import { idInUse, Invalid, notFound, Refusal } from './refusal';

const TOO_LARGE = new Refusal(413, 'too_large', {
  en: 'This request is too large.',
  es: 'La solicitud es demasiado grande.',
});

const NOT_HTTP = new Refusal(400, 'invalid', {
  en: 'This request could not be read.',
  es: 'No se pudo leer la solicitud.',
});

/** By Node's error codes. */
const UNREAD_REQUESTS: Record<string, Refusal> = {
  HPE_HEADER_OVERFLOW: TOO_LARGE,
  ERR_HTTP_REQUEST_TIMEOUT: new Refusal(408, 'timeout', {
    en: 'This request took too long to arrive.',
    es: 'La solicitud tardó demasiado en llegar.',
  }),
};

const FRAMEWORK_REFUSALS: Record<number, Refusal> = {
  404: notFound(),
  413: TOO_LARGE,
  415: new Refusal(415, 'unsupported_type', {
    en: 'This route does not take that content type.',
    es: 'Esta ruta no acepta ese tipo de contenido.',
  }),
  429: new Refusal(429, 'too_many_requests', {
    en: 'Too many requests. Wait a minute and try again.',
    es: 'Demasiadas solicitudes. Espera un minuto e inténtalo de nuevo.',
  }),
};

const UNSTORABLE = new Refusal(400, 'invalid', {
  en: 'A value is out of range or cannot be stored.',
  es: 'Un valor está fuera de rango o no se puede guardar.',
});

const UNAVAILABLE = new Refusal(503, 'unavailable', {
  en: 'The server cannot reach its database. Try again in a moment.',
  es: 'El servidor no puede acceder a su base de datos. Inténtalo en un momento.',
});

const FAULT = new Refusal(500, 'server_error', {
  en: 'Something went wrong on the server. Try again.',
  es: 'Algo falló en el servidor. Inténtalo de nuevo.',
});

/** By PostgreSQL's error codes. */
function databaseRefusal(error: pg.DatabaseError): Refusal {
  const code = error.code ?? '';
  if (isIdCollision(error)) return idInUse();
  if (code === '23503') return notFound();
  if (code === '23514' || code.startsWith('22')) return UNSTORABLE;
  return /^(08|53|57)/.test(code) ? UNAVAILABLE : FAULT;
}

/** What to tell the caller about anything that was thrown. */
export function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof NoResultError) return notFound();
  if (error instanceof pg.DatabaseError) return databaseRefusal(error);
  const { statusCode = 500, code = '', message } = error as Error & { statusCode?: number; code?: string };
  if (statusCode < 500)
    return FRAMEWORK_REFUSALS[statusCode] ?? new Refusal(400, 'invalid', { en: message, es: message });
  return /^(ECONN|EPIPE)/.test(code) || /connect/i.test(message) ? UNAVAILABLE : FAULT;
}

/** For a request that Node cannot read, such as one with too long an address. It has no reply object. */
export function answerUnread(error: { code: string }, socket: Socket): void {
  const { status, code, message } = UNREAD_REQUESTS[error.code] ?? NOT_HTTP;
  const body = JSON.stringify({ code, message });
  const headers = `Connection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}`;
  if (socket.writable)
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'request failed');
  const language = languageOf(request.headers['accept-language']);
  const fields =
    refusal instanceof Invalid
      ? Object.fromEntries(Object.entries(refusal.fields).map(([name, words]) => [name, words[language]]))
      : undefined;
  void reply
    .status(refusal.status)
    .type('application/json')
    .send({ code: refusal.code, message: refusal.words[language], fields, ...refusal.details });
}
