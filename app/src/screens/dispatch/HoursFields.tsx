import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/form/fields';
import { Row } from '@/components/Layout';

export function HoursFields<Values extends FieldValues, Parsed>({
  control,
  start,
  end,
}: { control: Control<Values, unknown, Parsed> } & Record<'start' | 'end', FieldPath<Values>>) {
  const { t } = useTranslation();
  return (
    <Row gap={12} align="flex-start">
      <DateTimeField grow control={control} name={start} mode="time" label={t('dispatch.hours.start')} />
      <DateTimeField grow control={control} name={end} mode="time" label={t('dispatch.hours.end')} />
    </Row>
  );
}
