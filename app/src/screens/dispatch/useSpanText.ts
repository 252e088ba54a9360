import { daysOfAbsence } from '@walkboard/domain/dispatch/absences';
import { minutesBetween, type Span } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/useAccount';
import { useDayName } from '@/hooks/useDayName';
import { useFormats } from '@/hooks/useFormats';

/** A span with its dates: "Today, all day", "Tomorrow, 9:00 AM–1:00 PM" or "Mon, Jan 11 – Fri, Jan 15". */
export function useSpanText(): (span: Span) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  const dayName = useDayName();
  const zone = useMe().company.timezone;
  return ({ start, end }) => {
    const { allDay, firstDate, lastDate } = daysOfAbsence({ start, end }, zone);
    const first = dayName(firstDate);
    if (allDay) return lastDate ? `${first} – ${dayName(lastDate)}` : `${first}, ${t('plan.busy.allDay')}`;
    if (minutesBetween(start, end) < 24 * 60) return `${first}, ${formats.hours(start, end)}`;
    return `${formats.dateTime(start)} – ${formats.dateTime(end)}`;
  };
}
