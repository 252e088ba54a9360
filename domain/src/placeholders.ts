import { field } from './api/fields';
import { problem } from './api/problems';
import type { Job } from './api/records/job';
import { inPlainCharacters, type Formats } from './formats';

const PLACEHOLDER = /\{([^{}]*)\}/g;

/** `{ Customer }` means `{customer}`: phones add capitals and spaces by themselves. */
const nameOf = (written: string) => written.trim().toLowerCase();

export function placeholdersIn(text: string): string[] {
  return [...new Set([...text.matchAll(PLACEHOLDER)].map(([, written = '']) => nameOf(written)))];
}

export const writePlaceholders = (names: readonly string[]) => names.map((name) => `{${name}}`).join(', ');

/** In one pass, so a value is never read as a placeholder itself. One with no value stays as it is written. */
export function fillPlaceholders(text: string, values: Record<string, string | null | undefined>): string {
  const known = new Map(Object.entries(values));
  return text.replace(PLACEHOLDER, (whole, written: string) => known.get(nameOf(written)) ?? whole);
}

/** The rule for a text that may hold these placeholders, and no others. */
export function textWithPlaceholders(max: number, allowed: readonly string[]) {
  return field.text(max).superRefine((text, context) => {
    const unknown = writePlaceholders(placeholdersIn(text).filter((name) => !allowed.includes(name)));
    if (!unknown) return;
    const words = {
      en: `Unknown variable ${unknown}. Use ${writePlaceholders(allowed)}.`,
      es: `Variable desconocida: ${unknown}. Usa ${writePlaceholders(allowed)}.`,
    };
    context.addIssue({ code: 'custom', ...problem(words) });
  });
}

export const JOB_PLACEHOLDERS = ['customer', 'date', 'window', 'total'] as const;

/** Null for what the job lacks. Pass null as the total of a job with no estimate. */
export function jobValues(
  { customer, arrivalStart, arrivalEnd }: Pick<Job, 'customer' | 'arrivalStart' | 'arrivalEnd'>,
  totalCents: number | null,
  formats: Formats,
): Record<(typeof JOB_PLACEHOLDERS)[number], string | null> {
  return {
    customer: customer.name,
    date: arrivalStart && formats.date(formats.dateOf(arrivalStart)),
    window: arrivalStart && inPlainCharacters(formats.hours(arrivalStart, arrivalEnd)),
    total: totalCents === null ? null : formats.money(totalCents),
  };
}
