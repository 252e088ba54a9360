import { daysOfAbsence } from '@walkboard/domain/dispatch/absences';
import { minutesBetween, type PlainDate, type Span } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/useAccount';
import { useDayName } from '@/hooks/useDayName';
import { useFormats } from '@/hooks/useFormats';

/** A span in words. One of a day or less leaves its `date` apart, for where that goes without saying. */
export function useSpanParts() {
  const { t } = useTranslation();
  const formats = useFormats();
  const zone = useMe().company.timezone;
  return ({ start, end }: Span, nameOf: (date: PlainDate) => string = formats.date) => {
    const { allDay, firstDate, lastDate } = daysOfAbsence({ start, end }, zone);
    const date = nameOf(firstDate);
    if (allDay)
      return lastDate ? { time: `${date} – ${nameOf(lastDate)}` } : { date, time: t('plan.busy.allDay') };
    if (minutesBetween(start, end) < 24 * 60) return { date, time: formats.hours(start, end) };
    return { time: `${formats.dateTime(start)} – ${formats.dateTime(end)}` };
  };
}

/** A span with its dates: "Today, all day", "Tomorrow, 9:00 AM–1:00 PM" or "Mon, Jan 11 – Fri, Jan 15". */
export function useSpanText(): (span: Span) => string {
  const partsOf = useSpanParts();
  const dayName = useDayName();
  return (span) => {
    const { date, time } = partsOf(span, dayName);
    return date ? `${date}, ${time}` : time;
  };
}
