import type { BusySpan } from '@walkboard/domain/api/plan';
import type { Span } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { useReasonText } from '../dispatch/useReasonText';
import { useSpanParts } from './useSpanText';

/** Says why someone is not free: "Busy: job #12, 9:00 AM–1:00 PM". A date other than that of the work `beside` it is named. */
export function useBusyText() {
  const { t } = useTranslation();
  const formats = useFormats();
  const reasonText = useReasonText();
  const partsOf = useSpanParts();

  return (
    span: Pick<BusySpan, 'kind' | 'jobNumber' | 'reason' | 'start' | 'end'>,
    beside: Span = span,
  ): string => {
    const number = span.jobNumber;
    const { date, time } = partsOf(span);
    const when = date && date !== formats.date(formats.dateOf(beside.start)) ? `${date}, ${time}` : time;
    switch (span.kind) {
      case 'assignment':
        return t('plan.busy.assignment', { number, time: when });
      case 'overnight':
        return t('plan.busy.overnight', { number, time: formats.dateTime(span.end) });
      case 'overrun':
        return t('plan.busy.overrun', { number, time: formats.time(span.start) });
      case 'absence':
        return `${reasonText(span.reason ?? 'off')}: ${when}`;
    }
  };
}
