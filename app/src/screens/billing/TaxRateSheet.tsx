import { taxRateFields } from '@walkboard/domain/api/billing';
import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormFrames';
import { NumberField } from '@/components/form/NumberField';
import { useAppForm } from '@/components/form/useAppForm';
import { useUpdateEstimate } from '@/hooks/api/billing';
import { useEditTime } from '@/hooks/api/core';

export function TaxRateSheet({
  job,
  taxRateBps,
  onClose,
}: {
  job: Job;
  taxRateBps: number;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const editTime = useEditTime();
  const update = useUpdateEstimate();
  const form = useAppForm(taxRateFields, { taxRateBps });
  return (
    <FormSheet
      title={t('billing.taxRate')}
      form={form}
      onSave={(rate) =>
        update.mutateAsync({ params: { id: job.id }, body: { ...rate, updatedAt: editTime(job) } })
      }
      onClose={onClose}
    >
      {/* A basis point is to a percent what a cent is to a dollar. */}
      <NumberField
        kind="cents"
        control={form.control}
        name="taxRateBps"
        label={t('billing.taxRatePercent')}
        hint={t('billing.taxRateHint')}
      />
    </FormSheet>
  );
}
