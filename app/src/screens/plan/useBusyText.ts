import type { BusySpan } from '@walkboard/domain/api/plan';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { useReasonText } from '../dispatch/useReasonText';
import { useSpanParts } from './useSpanText';

/** Says why someone is not free: "Busy: job #12, 9:00 AM–1:00 PM". */
export function useBusyText() {
  const { t } = useTranslation();
  const formats = useFormats();
  const reasonText = useReasonText();
  const partsOf = useSpanParts();

  return (span: Pick<BusySpan, 'kind' | 'jobNumber' | 'reason' | 'start' | 'end'>): string => {
    const number = span.jobNumber;
    switch (span.kind) {
      case 'assignment':
        return t('plan.busy.assignment', { number, time: partsOf(span).time });
      case 'overnight':
        return t('plan.busy.overnight', { number, time: formats.dateTime(span.end) });
      case 'overrun':
        return t('plan.busy.overrun', { number, time: formats.time(span.start) });
      case 'absence':
        return `${reasonText(span.reason ?? 'off')}: ${partsOf(span).time}`;
    }
  };
}
