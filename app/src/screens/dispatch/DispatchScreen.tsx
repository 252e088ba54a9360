import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { isClosed } from '@walkboard/domain/status';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useCan } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useFormats';
import { useLinkParams } from '@/navigation/useLinkParams';
import { WithJob } from '../plan/WithJob';
import { DayDispatch } from './DayDispatch';

function NothingToDispatch({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayAddDay = useCan('jobs.edit');
  const missing = job.days.length === 0 ? 'noDays' : 'dayGone';
  const why = isClosed(job.status) ? 'closed' : missing;
  const addDay = {
    label: t('dispatch.addDay'),
    onPress: () => navigation.navigate('DayEditor', { jobId: job.id }),
  };
  return (
    <Screen title={t('dispatch.title')} subtitle={t('common.job', { number: job.number })}>
      <EmptyState
        icon="calendar-outline"
        title={t(`dispatch.nothing.${why}`)}
        hint={t(`dispatch.nothing.${why}Hint`)}
        action={why === 'noDays' && mayAddDay && addDay}
      />
    </Screen>
  );
}

function JobDispatch({ job }: { job: Job }) {
  const [{ dayId }, setParams] = useLinkParams<'dayId'>();
  const today = useToday();
  const coming = job.days.filter(({ date }) => date >= today);
  const day = dayId
    ? job.days.find(({ id }) => id === dayId)
    : (coming.find(({ id }) => crewsOf(job, id).length === 0) ?? coming[0] ?? job.days.at(-1));

  // Once open, the day stays, even if someone else gives it a crew.
  useEffect(() => {
    if (day && !dayId) setParams({ dayId: day.id });
  });

  if (!day || isClosed(job.status)) return <NothingToDispatch job={job} />;
  return <DayDispatch key={day.id} job={job} day={day} onOpenDay={(id) => setParams({ dayId: id })} />;
}

export function DispatchScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  return (
    <WithJob jobId={jobId} title={t('dispatch.title')}>
      {(job) => <JobDispatch job={job} />}
    </WithJob>
  );
}
