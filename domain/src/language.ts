export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A sentence in every language, for text that is written outside the app: refusals, mails, input rules. */
export type Words = Record<Language, string>;

/** Takes a language tag or an Accept-Language header. */
export function languageOf(tag: string | null | undefined): Language {
  return LANGUAGES.find((language) => tag?.toLowerCase().startsWith(language)) ?? 'en';
}
