import type { z } from 'zod';
import type { Language, Words } from '../language';

/** The second argument of a `refine`: what to tell the person when it fails, and beside which field. */
export function problem(words: Words, field?: string) {
  return { params: { words }, path: field ? [field] : [] };
}

const REQUIRED: Words = { en: 'This is required', es: 'Este dato es obligatorio' };
const NOT_VALID: Words = { en: 'This is not a valid value', es: 'Este valor no es válido' };

const EXPECTED: Record<string, Words> = {
  email: { en: 'Enter an email such as name@company.com', es: 'Escribe un correo como nombre@empresa.com' },
  number: { en: 'Enter a number', es: 'Escribe un número' },
  int: { en: 'Enter a whole number', es: 'Escribe un número entero' },
  string: { en: 'This must be text', es: 'Debe ser texto' },
  boolean: { en: 'This must be true or false', es: 'Debe ser true o false' },
  array: { en: 'This must be a list', es: 'Debe ser una lista' },
  object: { en: 'This must be a JSON object', es: 'Debe ser un objeto JSON' },
  guid: { en: 'This must be a UUID', es: 'Debe ser un UUID' },
  date: { en: 'Enter a date as YYYY-MM-DD', es: 'Escribe una fecha como AAAA-MM-DD' },
  time: { en: 'Enter a time as HH:mm', es: 'Escribe una hora como HH:mm' },
  datetime: { en: 'Use ISO 8601 with an offset', es: 'Usa ISO 8601 con desfase horario' },
};

function wordsFor(issue: z.core.$ZodRawIssue): Words {
  if (issue.input === undefined || issue.input === null || issue.input === '') return REQUIRED;
  switch (issue.code) {
    case 'custom':
      return (issue.params?.words as Words | undefined) ?? NOT_VALID;
    case 'invalid_type':
      return EXPECTED[issue.expected] ?? NOT_VALID;
    case 'invalid_format':
      return EXPECTED[issue.format] ?? NOT_VALID;
    case 'invalid_value':
      return {
        en: `Choose one of: ${issue.values.join(', ')}`,
        es: `Elige entre: ${issue.values.join(', ')}`,
      };
    case 'too_small':
      return { en: `At least ${issue.minimum}`, es: `Como mínimo ${issue.minimum}` };
    case 'too_big':
      return issue.origin === 'string'
        ? { en: `At most ${issue.maximum} characters`, es: `Como máximo ${issue.maximum} caracteres` }
        : { en: `At most ${issue.maximum}`, es: `Como máximo ${issue.maximum}` };
    default:
      return NOT_VALID;
  }
}

/** Parse options that word each issue for a person. Forms and the server share them. */
export function problemsIn(language: Language) {
  return { error: (issue: z.core.$ZodRawIssue) => wordsFor(issue)[language] };
}
