import { StackActions, useNavigation } from '@react-navigation/native';
import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { dayAfter } from '@walkboard/domain/plan/plan';
import { useTranslation } from 'react-i18next';
import { showSuccess } from '@/components/Toast';
import { useEditTime } from '@/hooks/api/core';
import { useUpdateDay } from '@/hooks/api/plan';
import { useConflicts } from './useConflicts';

/** Holds the day's trucks overnight, and goes on to plan the unloading if the job has no later day. */
export function useKeepLoaded(job: Job, day: JobDay) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateDay = useUpdateDay();
  const editTime = useEditTime();
  const { saveChecked } = useConflicts();
  return async () => {
    const body = { overnightOnTruck: true, updatedAt: editTime(day) };
    const saved = await saveChecked(
      (forcing) => updateDay.mutateAsync({ params: { id: day.id }, body: { ...body, ...forcing } }),
      { confirmLabel: t('plan.conflict.saveAnyway') },
    );
    if (!saved) return;
    const isPlanned = dayAfter(job.days, day) !== undefined;
    showSuccess(t('dispatch.keptLoaded'), isPlanned ? undefined : t('dispatch.planUnloading'));
    if (!isPlanned) navigation.dispatch(StackActions.push('DayEditor', { jobId: job.id }));
  };
}
