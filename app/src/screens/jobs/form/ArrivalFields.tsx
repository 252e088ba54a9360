import { field } from '@walkboard/domain/api/fields';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { DateTimeField } from '@/components/form/fields';
import { Row } from '@/components/Layout';
import { useFormats, useToday } from '@/hooks/useFormats';
import type { ArrivalValues } from './arrivalValues';

export function ArrivalFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ArrivalValues>();
  const { datePart } = useFormats();
  const today = useToday();
  const { dirtyFields } = useFormState({ control, name: 'date' });
  const [typedDate, from, to] = useWatch({ control, name: ['date', 'from', 'to'] });
  const date = field.date.safeParse(typedDate).data;
  const hint = from && to && to < from ? t('jobs.arrival.nextMorning') : undefined;
  return (
    <>
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('jobs.date')}
        hint={date && datePart(date, { weekday: 'long', month: 'long', day: 'numeric' })}
      />
      {!!date && date < today && dirtyFields.date && (
        <Banner tone="warning" text={t('jobs.arrival.passed')} />
      )}
      <Row gap={12} align="flex-start">
        <DateTimeField grow control={control} name="from" mode="time" label={t('jobs.arrival.from')} />
        <DateTimeField
          grow
          control={control}
          name="to"
          mode="time"
          label={t('jobs.arrival.to')}
          hint={hint}
        />
      </Row>
    </>
  );
}
