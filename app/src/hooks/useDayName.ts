import { addDays, type PlainDate } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormats, useToday } from './useFormats';

/** Writes a date as "Today", "Tomorrow" or "Fri, Jan 8". */
export function useDayName(): (date: PlainDate) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return (date) => {
    if (date === today) return t('common.today');
    return date === addDays(today, 1) ? t('common.tomorrow') : formats.date(date);
  };
}
