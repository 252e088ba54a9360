import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useContract, useQueuedSignature } from '@/hooks/api/crew';
import { ExtraSheet } from './ExtraSheet';

const LOOK = { grow: true, kind: 'outlined', size: 'large' } as const;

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
