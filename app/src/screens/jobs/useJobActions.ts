import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import type { Input } from '@walkboard/domain/api/routes';
import { nextStatuses } from '@walkboard/domain/status';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { showSuccess } from '@/components/Toast';
import { useEditTime } from '@/hooks/api/core';
import { useUpdateJob } from '@/hooks/api/jobs';
import { useCan } from '@/hooks/useAccount';
import { useConflicts } from '../plan/useConflicts';

/** Saves changes to a job, asking first if they would double-book anyone. False if the person declines. */
export function useSaveJob() {
  const { t } = useTranslation();
  const update = useUpdateJob();
  const editTime = useEditTime();
  const { saveChecked } = useConflicts();
  return (job: Job, changes: Input<'updateJob'>['body']) => {
    const body = { ...changes, updatedAt: editTime(job) };
    return saveChecked(
      (forcing) => update.mutateAsync({ params: { id: job.id }, body: { ...body, ...forcing } }),
      {
        confirmLabel: t('plan.conflict.saveAnyway'),
      },
    );
  };
}

/** Each gives an action, or false if the person's rights or the job's status rule it out. */
export function useJobActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCan('jobs.edit');
  const saveJob = useSaveJob();

  async function cancel(job: Job) {
    const agreed = await confirm({
      title: t('jobs.cancel.title', { number: job.number }),
      message: t('jobs.cancel.message', { name: job.customer.name }),
      confirmLabel: t('jobs.cancel.action'),
      cancelLabel: t('jobs.cancel.keep'),
      danger: true,
    });
    if (agreed && (await saveJob(job, { status: 'cancelled' })))
      showSuccess(t('jobs.cancel.done', { number: job.number }));
  }

  return {
    add: (known: { customerId?: string; date?: string } = {}): Action | false =>
      canEdit && { label: t('jobs.add'), onPress: () => navigation.navigate('JobForm', known) },
    edit: ({ id }: Job, focus?: 'addresses'): Action | false =>
      canEdit && {
        label: t('common.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('JobForm', { jobId: id, ...(focus && { focus }) }),
      },
    cancel: (job: Job): Action | false =>
      canEdit &&
      nextStatuses(job.status).includes('cancelled') && {
        label: t('jobs.cancel.action'),
        icon: 'close-circle-outline',
        danger: true,
        onPress: () => cancel(job),
      },
  };
}
