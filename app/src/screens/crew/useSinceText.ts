import type { Instant } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormats, useToday } from '@/hooks/useFormats';

/** Writes "Since 8:00 AM", with the date if the clock has run since an earlier day. */
export function useSinceText(): (start: Instant) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return (start) =>
    t('crew.since', { time: formats.dateOf(start) < today ? formats.dateTime(start) : formats.time(start) });
}
