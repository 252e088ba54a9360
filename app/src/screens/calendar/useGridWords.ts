import type { Block, CalendarRow } from '@walkboard/domain/calendar/rows';
import { addMinutes, type Instant } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { useReasonText } from '../dispatch/useReasonText';

/** What the grid calls its rows and blocks. */
export function useGridWords() {
  const { t } = useTranslation();
  const formats = useFormats();
  const reasonText = useReasonText();

  /** "9a" and "1:30p" fit a phone's cell. A 24-hour time is short already. */
  const shortTime = (at: Instant) =>
    formats
      .bareTime(at)
      .toLowerCase()
      .replace(/(?::00)? ?([ap])\.? ?m\.?/, '$1');

  return {
    rowName: ({ kind, name = '' }: CalendarRow) =>
      kind === 'truck' || kind === 'person' ? name : t(`calendar.row.${kind}`),

    blockName(this: void, block: Block) {
      if ('day' in block) return t('common.job', { number: block.day.jobNumber });
      const { kind, reason, jobNumber } = block.span;
      if (kind === 'absence') return reasonText(reason ?? '');
      return t(kind === 'overrun' ? 'calendar.late' : 'calendar.loaded', { number: jobNumber });
    },

    /** The block's hours on the date of its cell, whole and as briefly as they can be put. */
    cellHours(this: void, { start, end, date }: Block) {
      const from = formats.dateOf(addMinutes(start, -1)) === date ? shortTime(start) : '';
      const to = formats.dateOf(end) === date ? shortTime(end) : '';
      if (!from && !to) return { whole: t('calendar.allDay'), brief: '' };
      if (!from) return { whole: t('calendar.until', { time: to }), brief: `–${to}` };
      return { whole: to ? `${from}–${to}` : t('calendar.from', { time: from }), brief: from };
    },
  };
}
