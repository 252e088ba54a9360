import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { useJobActions } from './useJobActions';

export function NoAddresses({ job }: { job: Job }) {
  const { t } = useTranslation();
  const edit = useJobActions().edit(job, 'addresses');
  return (
    <EmptyState
      icon="location-outline"
      title={t('jobs.address.none')}
      action={edit && { label: t('jobs.address.add'), onPress: edit.onPress }}
    />
  );
}
