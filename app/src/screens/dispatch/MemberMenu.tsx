import { useNavigation } from '@react-navigation/native';
import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/Button';
import { MenuSheet } from '@/components/Sheet';
import { useMarkTold, useUnanswered } from '@/hooks/api/myJobs';
import { usePeople } from '@/hooks/api/people';
import { useCan } from '@/hooks/useAccount';
import { useFormats, useToday } from '@/hooks/useFormats';
import { useKeepLoaded } from '../plan/useKeepLoaded';
import type { Member } from './CrewCard';

interface Props {
  job: Job;
  day: JobDay;
  member: Member;
  onReplace: () => void;
  onClose: () => void;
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
  const isUnanswered = useUnanswered(job.id).data?.people.some(({ userId }) => userId === id) ?? false;
  const markTold = useMarkTold();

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
    isUnanswered && {
      label: t('dispatch.markTold'),
      icon: 'checkmark-done-outline',
      onPress: () => markTold.mutateAsync({ params: { id: job.id }, body: { userId: id } }),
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
