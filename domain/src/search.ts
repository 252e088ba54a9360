import { normalPhone } from './phone';

const MOST_WORDS = 10;
/** Shorter runs of digits may be postcodes or house numbers. */
const WHOLE_PHONE_DIGITS = 9;

const PHONE_LIKE = /(?<=^|\s)[+(\d][\d\s().\-\u2010-\u2015]*\d(?=\s|$)/g;
const DIGIT_GROUPS = /^[+\d().\-\u2010-\u2015]*\d[().\-\u2010-\u2015]*$/;

/** The words that a search must find. A whole phone number, however it is spelled, becomes the stored one. */
export function searchWords(typed: string, country: string): string[] {
  const words = typed
    // Contacts apps wrap a copied number in invisible direction marks.
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(PHONE_LIKE, (run) =>
      run.replace(/\D/g, '').length >= WHOLE_PHONE_DIGITS ? (normalPhone(run, country) ?? run) : run,
    )
    .split(/[\s,;]+/)
    .flatMap((word) => (DIGIT_GROUPS.test(word) ? word.split(/\D+/) : word));
  return [...new Set(words)].filter(Boolean).slice(0, MOST_WORDS);
}

const STREET_KIND = /^(street|avenue|road|rd|drive|boulevard|blvd|parkway|pkwy|highway|hwy)\.?$/i;
const ALSO_A_SURNAME = /^(north|south|east|west|lane|ln|court|ct|place)\.?$/i;

/** People say "214 West 85th Street" and write "214 W 85th St", so such words need not match. */
export function jobSearchWords(typed: string, country: string): string[] {
  const words = searchWords(typed, country);
  const isAddress = words.some((word) => /^\d/.test(word));
  const kept = words.filter((word) => !STREET_KIND.test(word) && !(isAddress && ALSO_A_SURNAME.test(word)));
  return kept.length > 0 ? kept : words;
}

/** The 14 of "14 Maple". Only if no job has such a house is it taken as part of a longer number, or of a phone. */
export function searchedHouseNumber([first = '', second = '']: string[]): string | null {
  return /^\d{1,5}$/.test(first) && /\p{L}/u.test(second) ? first : null;
}

/** "#12" can only mean job 12. A bare "12" may also be part of an address or a phone. */
export function searchedJobNumber(typed: string): { number: number; isCertain: boolean } | null {
  const [, mark, digits] = /^((?:job|trabajo)?\s*#?)\s*([1-9]\d{0,8})$/i.exec(typed.trim()) ?? [];
  return digits ? { number: Number(digits), isCertain: Boolean(mark) } : null;
}
