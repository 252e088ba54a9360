import { blockMove } from '@walkboard/domain/calendar/blockMove';
import type { CalendarRow, JobBlock } from '@walkboard/domain/calendar/rows';
import type { PlainDate } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/Dialog';
import { showSuccess } from '@/components/Toast';
import { useMoveBlock } from '@/hooks/api/calendar';
import { useFormats, useToday } from '@/hooks/useFormats';
import { useConflicts } from '../plan/useConflicts';
import { useGridWords } from './useGridWords';

/** Moves a block to a cell through the conflict check, and tells whether it was moved. */
export function useSaveMove() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { rowName } = useGridWords();
  const { saveChecked } = useConflicts();
  const today = useToday();
  const write = useMoveBlock();

  return async (block: JobBlock, row: CalendarRow, date: PlainDate): Promise<boolean> => {
    const move = blockMove(block, row, date);
    if (!move) return false;
    const intoPast = {
      title: t('calendar.moveJob', { number: block.day.jobNumber }),
      message: t('plan.reschedule.past'),
      confirmLabel: t('calendar.moveAnyway'),
    };
    if (move.date && move.date < today && !(await confirm(intoPast))) return false;
    const saved = await saveChecked(
      (forcing) => write.mutateAsync({ params: { id: block.day.id }, body: { ...move, ...forcing } }),
      { confirmLabel: t('calendar.moveAnyway') },
    );
    if (saved)
      showSuccess(
        t('calendar.moved', { number: block.day.jobNumber }),
        `${rowName(row)} · ${formats.date(date)}`,
      );
    return Boolean(saved);
  };
}
