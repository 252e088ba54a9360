import { z } from 'zod';
import { problem } from './problems';
import { defineRoutes } from './route';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZone = z
  .string()
  .trim()
  .refine(
    isTimeZone,
    problem({ en: 'Use a zone such as America/New_York', es: 'Usa una zona como America/New_York' }),
  );

export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => /^[A-Z]{3}$/.test(code),
    problem({ en: 'Use a code such as USD', es: 'Usa un código como USD' }),
  );

export const companyRoutes = defineRoutes({});
