import { minutesBetween, type Span } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';

/** "10:00 PM–6:00 AM · 8 h · ends the next day" */
export function useHoursText() {
  const { t } = useTranslation();
  const formats = useFormats();
  return ({ start, end }: Span) => {
    const parts = [formats.hours(start, end), formats.duration(minutesBetween(start, end))];
    if (formats.dateOf(end) !== formats.dateOf(start)) parts.push(t('plan.days.nextDay'));
    return parts.join(' · ');
  };
}
