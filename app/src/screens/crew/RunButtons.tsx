import { useNavigation } from '@react-navigation/native';
import { extraFields } from '@walkboard/domain/api/closeOut';
import type { Job } from '@walkboard/domain/api/records/job';
import { lineAmount } from '@walkboard/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/fields';
import { FormSheet } from '@/components/form/FormFrames';
import { NumberField } from '@/components/form/NumberField';
import { useAppForm } from '@/components/form/useAppForm';
import { Row } from '@/components/Layout';
import { showSuccess } from '@/components/Toast';
import { useAddExtra, useContract, useQueuedSignature } from '@/hooks/api/crew';
import { useFormats } from '@/hooks/useFormats';

const LOOK = { grow: true, kind: 'outlined', size: 'large' } as const;

function ExtraSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const addExtra = useAddExtra(job);
  const form = useAppForm(extraFields, { label: '', qty: 1 });

  async function save(extra: z.output<typeof extraFields>) {
    await addExtra(extra);
    showSuccess(t('crew.extras.added'), formats.money(lineAmount(extra)));
  }

  return (
    <FormSheet queued title={t('crew.extras.add')} form={form} onSave={save} onClose={onClose}>
      <TextField
        control={form.control}
        name="label"
        label={t('crew.extras.label')}
        hint={t('crew.extras.labelHint')}
      />
      <Row gap={12} align="flex-start">
        <NumberField
          grow
          control={form.control}
          name="qty"
          kind="decimal"
          label={t('crew.extras.quantity')}
        />
        <NumberField
          grow
          control={form.control}
          name="unitCents"
          kind="cents"
          label={t('crew.extras.price')}
        />
      </Row>
    </FormSheet>
  );
}

export function AddExtraButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Button
        {...LOOK}
        icon="add-circle-outline"
        label={t('crew.extras.add')}
        onPress={() => setAdding(true)}
      />
      {adding && <ExtraSheet job={job} onClose={() => setAdding(false)} />}
    </>
  );
}

export function ContractButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queued = useQueuedSignature(job.id);
  const isSigned = Boolean(useContract(job.id).data?.signedAt ?? queued);
  return (
    <Button
      {...LOOK}
      icon={isSigned ? 'checkmark-circle' : 'document-text-outline'}
      label={t('crew.contract.title')}
      onPress={() => navigation.navigate('Contract', { jobId: job.id })}
    />
  );
}

export function CloseOutButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      {...LOOK}
      icon="flag-outline"
      label={t('crew.closeOut.title')}
      onPress={() => navigation.navigate('CloseOut', { jobId: job.id })}
    />
  );
}
