import type { z } from 'zod';
import type { Requirement } from '../permissions';
import type { Topic } from './topics';

/** On every reply: the server's clock in Unix milliseconds, by which devices correct their own. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A parameter named `id`, or ending in `Id`, is a UUID. */
  path: string;
  summary: string;
  /** A public route checks by itself whatever secret it is given. */
  access: Requirement | 'public';
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes the route multipart: these fields, then the part `file`. */
  upload?: z.ZodObject;
  /** A schema, which drops every field that it does not declare, or the media type of a reply that is not JSON. */
  reply: z.ZodType | `${string}/${string}`;
  /** Of success; 200 if not given. */
  status?: 201;
  /** The changes after which the app asks again. */
  reads?: readonly Topic[];
  /** Requests allowed from one network address. */
  perMinute?: number;
}

export type RouteTable = Record<string, Route>;

export function defineRoutes<const Table extends RouteTable>(table: Table): Table {
  return table;
}

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;

/** A part of the request after its schema has read it. */
export type Parsed<R extends Route, Part extends 'query' | 'body' | 'upload'> =
  R extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

export type ReplyOf<R extends Route> = R['reply'] extends z.ZodType ? z.output<R['reply']> : unknown;

/** What a caller hands over. */
export type InputOf<R extends Route> = ([ParamNames<R['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<R> }) &
  (R extends { query: infer Query } ? { query?: z.input<Query> } : { query?: undefined }) &
  (R extends { body: infer Body }
    ? { body: z.input<Body> }
    : R extends { upload: infer Fields }
      ? { body: z.input<Fields> }
      : { body?: undefined });

export interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
}

/** The path and query string of a call. Query values that are empty are left out. */
export function urlOf(route: Route, { params = {}, query = {} }: AnyInput): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if ((value ?? '') !== '') search.append(name, String(value));
  }
  const queryString = search.toString();
  return queryString ? `${path}?${queryString}` : path;
}
