import { field } from '@walkboard/domain/api/fields';
import { problemsIn } from '@walkboard/domain/api/problems';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { Invalid, notFound, Refusal } from './refusal';

const MOST_PROBLEMS = 20;

/** Reads input by its schema, or throws a 400 that names the fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const { data, error } = schema.safeParse(input, problemsIn('en'));
  if (!error) return data;
  const spanish = schema.safeParse(input, problemsIn('es')).error?.issues;
  const problems = error.issues
    .slice(0, MOST_PROBLEMS)
    .map(
      ({ path, message }, index) =>
        [path.join('.') || 'body', { en: message, es: spanish?.[index]?.message ?? message }] as const,
    );
  // Reversed, so that a field's first problem is the one that is kept.
  throw new Invalid(Object.fromEntries(problems.reverse()));
}

/** No record has an id that is not a UUID, so such a path is a 404. */
export function parseParams(request: FastifyRequest): Record<string, string> {
  const entries = Object.entries(request.params as Record<string, string>).map(([name, value]) => {
    if (!/(^id|Id)$/.test(name)) return [name, value] as const;
    const id = field.id.safeParse(value).data;
    if (!id) throw notFound();
    return [name, id] as const;
  });
  return Object.fromEntries(entries);
}

/** Multipart is let in for the sake of uploads, and would pass here for an empty body. */
export function jsonBody(request: FastifyRequest): unknown {
  if (!request.isMultipart()) return request.body ?? {};
  throw new Refusal(415, 'unsupported_type', { en: 'Send application/json.', es: 'Envía application/json.' });
}

/** `?status=` means the same as leaving it out. */
export function filledQuery(request: FastifyRequest): object {
  return Object.fromEntries(Object.entries(request.query as object).filter(([, value]) => value !== ''));
}
