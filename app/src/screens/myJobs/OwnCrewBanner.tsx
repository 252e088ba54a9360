import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import { isWorkable } from '@walkboard/domain/clock';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useMe } from '@/hooks/useAccount';

/** Leads an office user who works this move from its details to their clock. */
export function OwnCrewBanner({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMe();
  if (!isWorkable(job.status) || !job.assignments.some(({ userIds }) => userIds.includes(user.id)))
    return null;
  const openClock = () => navigation.navigate('CrewJob', { jobId: job.id });
  return (
    <Banner
      icon="time-outline"
      text={t('myJobs.onCrew')}
      action={{ label: t('myJobs.openClock'), onPress: openClock }}
    />
  );
}
