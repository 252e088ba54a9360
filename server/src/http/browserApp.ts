import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { BUILT_APP, BUILT_PAGES } from '../paths';
import { notFound } from './refusal';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the built browser app under /app/, and the scripts and styles of the server's own pages under /pages/. */
export async function serveBrowserApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: BUILT_APP,
    prefix: '/app/',
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  await app.register(fastifyStatic, {
    root: BUILT_PAGES,
    prefix: '/pages/',
    decorateReply: false,
    suppressWarning: true,
  });
  for (const path of ['/', '/app']) app.get(path, (_request, reply) => reply.redirect('/app/'));

  app.setNotFoundHandler((request, reply) => {
    const isScreenLink = request.method === 'GET' && /^\/app\/[^.?]*(\?|$)/.test(request.url);
    if (!isScreenLink) throw notFound();
    return reply.status(200).sendFile('index.html');
  });
}
