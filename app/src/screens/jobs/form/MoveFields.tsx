import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SwitchField, TextField } from '@/components/form/fields';
import { NumberField } from '@/components/form/NumberField';
import { Row } from '@/components/Layout';
import type { JobValues } from './jobValues';

export function MoveFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<JobValues>();
  return (
    <Card icon="cube-outline" title={t('jobs.move.title')}>
      <TextField
        control={control}
        name="moveSize"
        label={t('jobs.move.size')}
        input={{ placeholder: t('jobs.move.sizeExample') }}
      />
      <NumberField control={control} name="volumeCuFt" label={t('jobs.move.volumeField')} />
      <Row gap={12} align="flex-start">
        <NumberField grow control={control} name="moversCount" label={t('jobs.move.movers')} />
        <NumberField grow control={control} name="estHours" kind="decimal" label={t('jobs.move.hours')} />
      </Row>
      <SwitchField
        control={control}
        name="packing"
        label={t('jobs.move.packing')}
        hint={t('jobs.move.packingHint')}
      />
    </Card>
  );
}
