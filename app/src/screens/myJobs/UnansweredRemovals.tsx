import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useMarkTold, useUnanswered } from '@/hooks/api/myJobs';

/** Names those who were taken off the job and may still turn up. They have no row left to carry a chip. */
export function UnansweredRemovals({ job }: { job: Job }) {
  const { t } = useTranslation();
  const markTold = useMarkTold();
  const people = (useUnanswered(job.id).data?.people ?? []).filter(
    ({ userId }) => !job.assignments.some(({ userIds }) => userIds.includes(userId)),
  );
  if (people.length === 0 || job.status === 'completed') return null;
  const markAllTold = () =>
    Promise.all(
      people.map(({ userId }) => markTold.mutateAsync({ params: { id: job.id }, body: { userId } })),
    );
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      text={t('myJobs.unansweredRemovals', { names: people.map(({ name }) => name).join(', ') })}
      action={{ label: t('dispatch.markTold'), onPress: markAllTold }}
    />
  );
}
