import type { Company } from '@walkboard/domain/api/records/company';
import { formatsFor, type Formats } from '@walkboard/domain/formats';
import { languageOf, type Language } from '@walkboard/domain/language';
import type { Instant, PlainDate } from '@walkboard/domain/time';
import { getCalendars } from 'expo-localization';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAccount, useMe } from './useAccount';
import { useRuntime } from './useRuntime';

const deviceZone = () => getCalendars()[0].timeZone ?? undefined;

/** Shared by every row on screen, since formats are costly to build. */
const built = new WeakMap<Company, Partial<Record<Language, Formats>>>();

function sharedFormats(company: Company, language: Language): Formats {
  const byLanguage = built.get(company) ?? {};
  built.set(company, byLanguage);
  return (byLanguage[language] ??= formatsFor(company, language, deviceZone()));
}

/** Times, dates, money, numbers and phones, in the company's zone and currency and the person's language. */
export function useFormats(): Formats {
  return sharedFormats(useMe().company, languageOf(useTranslation().i18n.language));
}

/** As `useFormats`, for text that a customer reads: where this device happens to be makes no difference. */
export function useCompanyFormats(): Formats {
  const { company } = useMe();
  const language = languageOf(useTranslation().i18n.language);
  return useMemo(() => formatsFor(company, language), [company, language]);
}

/** Names the company's clock, on a device that is in another zone. */
export function useZoneName(): string | undefined {
  const { t } = useTranslation();
  const { timezone } = useMe().company;
  if (deviceZone() === timezone) return undefined;
  // A city suits any date, while EST or EDT holds for half of the year.
  return t('common.zoneTime', { city: timezone.replace(/.*\//, '').replaceAll('_', ' ') });
}

/** The server's time, renewed at this interval, on return to the app, and when the device's clock proves wrong. */
export function useNow(everyMs = 60_000): Instant {
  const { now } = useAccount();
  const { onClockCorrected } = useRuntime().signIn;
  const [instant, setInstant] = useState(now);
  useEffect(() => {
    const renew = () => setInstant(now());
    const timer = setInterval(renew, everyMs);
    const appState = AppState.addEventListener('change', renew);
    const stopHearing = onClockCorrected(renew);
    return () => {
      clearInterval(timer);
      stopHearing();
      appState.remove();
    };
  }, [now, onClockCorrected, everyMs]);
  return instant;
}

/** The date in the company's zone. It turns over at midnight. */
export function useToday(): PlainDate {
  return useFormats().dateOf(useNow());
}
