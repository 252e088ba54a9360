import { blockMove, mayChangeDate, takesBlock } from '@walkboard/domain/calendar/blockMove';
import type { CalendarRow, JobBlock, RowMode } from '@walkboard/domain/calendar/rows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, NeedsConnection } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/Choices';
import { Outline } from '@/components/form/Field';
import { Select } from '@/components/form/Select';
import { Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useMe, useOnline } from '@/hooks/useAccount';
import { useFormats, useToday } from '@/hooks/useFormats';
import { useGridWords } from './useGridWords';
import { useSaveMove } from './useSaveMove';

interface Props {
  block: JobBlock;
  rows: CalendarRow[];
  mode: RowMode;
  onMoved: () => void;
  onClose: () => void;
}

/** Whatever a drag can do, by taps or the keyboard. */
export function MoveSheet({ block, rows, mode, onMoved, onClose }: Props) {
  const { t } = useTranslation();
  const { user } = useMe();
  const online = useOnline();
  const formats = useFormats();
  const { rowName, blockName, cellHours } = useGridWords();
  const today = useToday();
  const saveMove = useSaveMove();
  const [date, setDate] = useState(block.date);
  const [rowId, setRowId] = useState(block.rowId);
  const [failure, setFailure] = useState<string>();
  const row = rows.find(({ id }) => id === rowId);
  const rowLabel = t(mode === 'trucks' ? 'calendar.truck' : 'calendar.person');

  function plansOf({ name, cells }: CalendarRow) {
    if (!name) return undefined;
    const others = cells.find((cell) => cell.date === date)?.blocks.filter(({ id }) => id !== block.id);
    return (
      others?.map((other) => `${blockName(other)}, ${cellHours(other).whole}`).join('; ') ||
      t('calendar.free')
    );
  }

  async function save() {
    try {
      if (!row || !(await saveMove(block, row, date))) return;
      onMoved();
      onClose();
    } catch (error) {
      setFailure(error instanceof Error ? error.message : t('common.failed'));
    }
  }

  return (
    <Sheet
      title={t('calendar.moveJob', { number: block.day.jobNumber })}
      onClose={onClose}
      footer={
        <Button
          label={t('calendar.move')}
          disabled={!online || !row || !blockMove(block, row, date)}
          onPress={save}
        />
      }
    >
      <Text>
        {block.day.customerName} · {formats.hours(block.start, block.end)}
      </Text>
      {row && mayChangeDate(user, block.day) && (
        <Stack gap={4}>
          <Text variant="label">{t('calendar.day')}</Text>
          <Segmented
            label={t('calendar.day')}
            value={date}
            onChange={setDate}
            options={row.cells
              .filter((cell) => cell.date >= today || cell.date === block.date)
              .map(({ date: value }) => ({
                value,
                label: `${formats.datePart(value, { weekday: 'short' })} ${formats.datePart(value, { day: 'numeric' })}`,
              }))}
          />
        </Stack>
      )}
      <Stack gap={4}>
        <Text variant="label">{rowLabel}</Text>
        <Outline color="outline">
          <Select
            label={rowLabel}
            value={rowId}
            onChange={setRowId}
            options={rows
              .filter((each) => takesBlock(each, block))
              .map((each) => ({ value: each.id, label: rowName(each), hint: plansOf(each) }))}
          />
        </Outline>
        {row && <Text variant="small">{plansOf(row)}</Text>}
      </Stack>
      {date !== block.date && (
        <Banner text={t(block.day.isOnlyDay ? 'calendar.movesJob' : 'calendar.movesDay')} />
      )}
      <NeedsConnection />
      {!!failure && <Banner tone="danger" text={failure} />}
    </Sheet>
  );
}
