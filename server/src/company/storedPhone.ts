import { normalPhone } from '@walkboard/domain/phone';
import { invalid } from '../http/refusal';

/** A typed phone number in its stored form, or a 400 that names the field. Null and undefined pass through. */
export function storedPhone<Absent extends null | undefined>(
  { country }: { country: string },
  typed: string | Absent,
  fieldName = 'phone',
): string | Absent {
  if (typeof typed !== 'string') return typed;
  const phone = normalPhone(typed, country);
  if (phone) return phone;
  throw invalid(fieldName, {
    en: 'Enter a whole phone number, with its area code',
    es: 'Escribe el teléfono completo, con su código de área',
  });
}
