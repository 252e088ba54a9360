import { dayFields } from '@walkboard/domain/api/plan';
import type { Board } from '@walkboard/domain/dispatch/board';
import { crewHours } from '@walkboard/domain/dispatch/hours';
import { toWallClock, type Span } from '@walkboard/domain/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/Card';
import { FormSheet } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { useHoursText } from '../plan/useHoursText';
import { HoursFields } from './HoursFields';

const times = dayFields.pick({ startTime: true, endTime: true });

interface Props {
  board: Board;
  crew: Span;
  onChange: (hours: Span) => void;
  onClose: () => void;
}

/** Changes one crew's hours in the form. Nothing is stored until the day is saved. */
export function HoursSheet({ board: { day, zone }, crew, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const hoursText = useHoursText();
  const form = useAppForm(times, {
    startTime: toWallClock(crew.start, zone).time,
    endTime: toWallClock(crew.end, zone).time,
  });
  const { control } = form;
  const typed = times.safeParse(useWatch({ control })).data;
  const hours =
    typed && form.isDirty ? crewHours(day, crew, typed, zone) : { start: crew.start, end: crew.end };
  return (
    <FormSheet
      queued
      title={t('dispatch.hours.title')}
      saveLabel={t('common.done')}
      form={form}
      onSave={() => Promise.resolve(onChange(hours))}
      onClose={onClose}
    >
      <HoursFields control={control} start="startTime" end="endTime" />
      {typed && (
        <IconLine icon="time-outline">{`${formats.date(formats.dateOf(hours.start))}, ${hoursText(hours)}`}</IconLine>
      )}
      <Text variant="small">{t('dispatch.hours.hint', { hours: formats.hours(day.start, day.end) })}</Text>
    </FormSheet>
  );
}
