import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/form/fields';
import { Row } from '@/components/Layout';
import type { ArrivalValues } from './arrivalValues';

export function ArrivalFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ArrivalValues>();
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const hint = from && to && to < from ? t('jobs.arrival.nextMorning') : undefined;
  return (
    <>
      <DateTimeField control={control} name="date" mode="date" label={t('jobs.date')} />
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
