import type { ParamsOf, Parsed, Route, RouteTable } from '@walkboard/domain/api/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Acting } from '../scope';
import type { Services } from '../services';
import type { UploadStream } from './upload';

/**
 * What a handler gets. On a signed-in route, `db` reaches the caller's company only, and for a write it is
 * a transaction that commits when the handler returns. An upload opens its own, once the file has arrived.
 */
export type Call<R extends Route> = {
  params: ParamsOf<R>;
  query: Parsed<R, 'query'>;
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
} & (R extends { upload: unknown }
  ? { body: Parsed<R, 'upload'>; file: UploadStream }
  : { body: Parsed<R, 'body'> }) &
  (R['access'] extends 'public' ? unknown : Acting);

type Answer<R extends Route> = R['reply'] extends z.ZodType ? z.input<R['reply']> : unknown;

export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (call: Call<Table[Name]>) => Promise<Answer<Table[Name]>>;
};
