import type { BusySpan } from '@walkboard/domain/api/plan';
import { addDays, minutesBetween, toWallClock, type Span } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useReasonText } from '../dispatch/useReasonText';

/** Says why someone is not free: "Busy: job #12, 9:00 AM–1:00 PM". */
export function useBusyText() {
  const { t } = useTranslation();
  const formats = useFormats();
  const reasonText = useReasonText();
  const { timezone } = useMe().company;

  function when({ start, end }: Span) {
    const [from, to] = [toWallClock(start, timezone), toWallClock(end, timezone)];
    if (from.time === '00:00' && to.time === '00:00') {
      const last = addDays(to.date, -1);
      return last === from.date
        ? t('plan.busy.allDay')
        : `${formats.date(from.date)} – ${formats.date(last)}`;
    }
    return minutesBetween(start, end) < 24 * 60
      ? formats.hours(start, end)
      : `${formats.dateTime(start)} – ${formats.dateTime(end)}`;
  }

  return (span: Pick<BusySpan, 'kind' | 'jobNumber' | 'reason' | 'start' | 'end'>): string => {
    const number = span.jobNumber;
    switch (span.kind) {
      case 'assignment':
        return t('plan.busy.assignment', { number, time: when(span) });
      case 'overnight':
        return t('plan.busy.overnight', { number, time: formats.dateTime(span.end) });
      case 'overrun':
        return t('plan.busy.overrun', { number, time: formats.time(span.start) });
      case 'absence':
        return `${reasonText(span.reason ?? 'off')}: ${when(span)}`;
    }
  };
}
