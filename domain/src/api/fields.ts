import { z } from 'zod';
import { instantOf } from '../time';
import { problem } from './problems';

const inPlannableYears = (value: string) => value >= '2000' && value < '2100';
const YEARS = problem({
  en: 'The year must be from 2000 to 2099',
  es: 'El año debe estar entre 2000 y 2099',
});

/** PostgreSQL cannot store a NUL character, nor half of a surrogate pair. */
const isStorable = (value: string) => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);
const UNSTORABLE = problem({
  en: 'This holds a character that cannot be stored',
  es: 'Contiene un carácter que no se puede guardar',
});

const anyText = (max: number) => z.string().trim().max(max).refine(isStorable, UNSTORABLE);

/** Rules for what comes in, shared by forms and requests. */
export const field = {
  id: z.guid().toLowerCase(),
  instant: z.iso
    .datetime({ offset: true })
    .refine(inPlannableYears, YEARS)
    .transform((value) => instantOf(value)),
  date: z.iso.date().refine(inPlannableYears, YEARS),
  time: z.iso.time({ precision: -1 }),
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .check(z.email({ pattern: z.regexes.html5Email }))
    .refine(
      (value) => /@.+\./.test(value),
      problem({ en: 'The part after @ is incomplete', es: 'Falta parte del dominio después de @' }),
    ),
  /** Trimmed, and not empty. */
  text: (max: number) => anyText(max).min(1),
  /** Trimmed, and may be empty. */
  anyText,
  decimal: (max: number) =>
    z
      .number()
      .min(0)
      .max(max)
      .refine(
        (value) => Number(value.toFixed(3)) === value,
        problem({ en: 'Use at most three decimals', es: 'Usa como máximo tres decimales' }),
      ),
  /** `true` or `false`, also as a query string writes them. */
  flag: z.union([z.boolean(), z.stringbool()]),
};

/** A text field that may be left blank, which is stored as null. */
export function orBlank(rule: z.ZodType<string, string>) {
  return z
    .string()
    .nullable()
    .transform((value) => (value?.trim() ? value : null))
    .pipe(rule.nullable());
}

/** Spread into the body of every create. */
export const creatable = { id: field.id.optional() };
/** Spread into the body of every PATCH: when the person made the edit. */
export const editable = { updatedAt: z.iso.datetime({ offset: true }).optional() };
/** Spread into the query of every list. */
export const pageable = { cursor: z.string().max(2000).optional() };
export const searchable = { q: anyText(200).optional() };

/** Types for what goes out. They check nothing that the database already holds, which keeps replies fast. */
export const out = {
  id: z.string().meta({ format: 'uuid' }),
  instant: z.string().meta({ format: 'date-time' }),
  date: z.string().meta({ format: 'date' }),
  time: z.string().meta({ examples: ['09:00'] }),
  /** For a route with nothing to tell. Still JSON, so that a Wi-Fi login page cannot pass for success. */
  done: z.object({ ok: z.literal(true) }),
};

export const DONE = { ok: true } as const;
export const PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
