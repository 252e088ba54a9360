import { extraFields } from '@walkboard/domain/api/closeOut';
import type { Job } from '@walkboard/domain/api/records/job';
import { lineAmount } from '@walkboard/domain/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { IconLine } from '@/components/Card';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { NumberField } from '@/components/form/NumberField';
import { useAppForm } from '@/components/form/useAppForm';
import { Row } from '@/components/Layout';
import { showSuccess } from '@/components/Toast';
import { useAddExtra, useWorkSummary } from '@/hooks/api/crew';
import { useFormats } from '@/hooks/useFormats';
import { Figure } from '../billing/Figures';

const typedPrice = extraFields.omit({ label: true });

export function ExtraSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const addExtra = useAddExtra(job);
  const earlier = useWorkSummary(job.id).data?.extras.map(({ label }) => label) ?? [];
  const form = useAppForm(extraFields, { label: '', qty: 1 });
  const { control } = form;
  const price = typedPrice.safeParse(useWatch({ control })).data;

  async function save(extra: z.output<typeof extraFields>) {
    await addExtra(extra);
    showSuccess(t('crew.extras.added'), formats.money(lineAmount(extra)));
  }

  return (
    <FormSheet queued title={t('crew.extras.add')} form={form} onSave={save} onClose={onClose}>
      {earlier.length > 0 && (
        <IconLine icon="checkmark-circle-outline" color="good" lines={2}>
          {t('crew.extras.earlier', { labels: earlier.reverse().join(', ') })}
        </IconLine>
      )}
      <TextField
        control={control}
        name="label"
        label={t('crew.extras.label')}
        hint={t('crew.extras.labelHint')}
      />
      <Row gap={12} align="flex-start">
        <NumberField grow control={control} name="qty" kind="decimal" label={t('billing.quantity')} />
        <NumberField grow control={control} name="unitCents" kind="cents" label={t('crew.extras.price')} />
      </Row>
      <Figure strong label={t('crew.extras.amount')} cents={price ? lineAmount(price) : 0} />
    </FormSheet>
  );
}
