import { COUNTRIES } from '@walkboard/domain/api/company';
import type { Reply } from '@walkboard/domain/api/routes';
import type { Language } from '@walkboard/domain/language';
import { invalid } from '../http/refusal';

type Choices = Reply<'getCompanyChoices'>;

/** Node 20 has the property, and later versions the method. */
type LocaleWithZones = Intl.Locale & { timeZones?: string[]; getTimeZones?: () => string[] | undefined };

function zonesOf(region: string): string[] {
  const locale: LocaleWithZones = new Intl.Locale('und', { region });
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
}

function zoneChoice(timeZone: string, language: Language) {
  const parts = new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  return {
    value: timeZone,
    label: timeZone.split('/').slice(1).reverse().join(', ').replaceAll('_', ' '),
    hint: parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone,
  };
}

function buildChoices(language: Language): Choices {
  const collator = new Intl.Collator(language);
  const byLabel = (a: { label: string }, b: { label: string }) => collator.compare(a.label, b.label);
  function named(type: 'region' | 'currency', codes: readonly string[]) {
    const names = new Intl.DisplayNames(language, { type });
    return codes.map((value) => ({ value, label: names.of(value) ?? value, hint: value })).sort(byLabel);
  }
  return {
    countries: named('region', COUNTRIES).map((country) => ({
      ...country,
      timezones: zonesOf(country.value)
        .map((zone) => zoneChoice(zone, language))
        .sort(byLabel),
    })),
    currencies: named('currency', Intl.supportedValuesOf('currency')),
  };
}

const built: Partial<Record<Language, Choices>> = {};

/** Phones have no lists or names of countries, zones and currencies, so the server supplies them. */
export function choicesIn(language: Language): Choices {
  return (built[language] ??= buildChoices(language));
}

/** A mistyped code would stay for good once the company has a job. */
export function checkCurrencyExists(code: string): void {
  if (new Intl.DisplayNames('en', { type: 'currency', fallback: 'none' }).of(code)) return;
  throw invalid('currency', { en: `${code} is not a currency`, es: `${code} no es una moneda` });
}
