import { StackActions, useNavigation } from '@react-navigation/native';
import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { dayAfter } from '@walkboard/domain/plan/plan';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/Button';
import { MenuSheet } from '@/components/Sheet';
import { showSuccess } from '@/components/Toast';
import { useEditTime } from '@/hooks/api/core';
import { usePeople } from '@/hooks/api/people';
import { useUpdateDay } from '@/hooks/api/plan';
import { useCan } from '@/hooks/useAccount';
import { useFormats, useToday } from '@/hooks/useFormats';
import { useConflicts } from '../plan/useConflicts';
import type { Member } from './CrewCard';

interface Props {
  job: Job;
  day: JobDay;
  member: Member;
  onReplace: () => void;
  onClose: () => void;
}

/** Holds the day's trucks overnight, and goes on to plan the unloading if the job has no later day. */
function useKeepLoaded(job: Job, day: JobDay) {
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

/** What a dispatcher does about one person, or the truck, on a stored crew. */
export function MemberMenu({ job, day, member: { id, name, isTruck }, onReplace, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const keepLoaded = useKeepLoaded(job, day);
  const mayKeepLoaded = useCan('jobs.edit') && isTruck && !day.overnightOnTruck;
  // Someone who calls in sick is away today, whichever of the job's days they were found on.
  const today = useToday();
  const date = day.date > today ? day.date : today;
  const phone = usePeople().data?.find((person) => person.id === id)?.phone;

  const actions: (Action | false)[] = [
    !isTruck && {
      label:
        phone === null
          ? t('dispatch.noPhone')
          : t('dispatch.call', { phone: phone ? formats.phone(phone) : '' }),
      icon: 'call-outline',
      disabled: !phone,
      onPress: () => openURL(`tel:${phone}`),
    },
    {
      label: t(isTruck ? 'dispatch.markInShop' : 'dispatch.markAbsent'),
      icon: isTruck ? 'construct-outline' : 'medkit-outline',
      onPress: () => navigation.navigate('Absence', { [isTruck ? 'truckId' : 'userId']: id, date }),
    },
    mayKeepLoaded && { label: t('dispatch.keepLoaded'), icon: 'moon-outline', onPress: keepLoaded },
    { label: t('dispatch.replace.action'), icon: 'swap-horizontal-outline', onPress: onReplace },
  ];
  return <MenuSheet title={name} actions={actions.filter((action) => action !== false)} onClose={onClose} />;
}
