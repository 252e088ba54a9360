import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useUnanswered } from '@/hooks/api/myJobs';

/** Names those who were taken off the job and may still turn up. They have no row left to carry a chip. */
export function UnansweredRemovals({ job }: { job: Job }) {
  const { t } = useTranslation();
  const names = (useUnanswered(job.id).data?.people ?? [])
    .filter(({ userId }) => !job.assignments.some(({ userIds }) => userIds.includes(userId)))
    .map(({ name }) => name)
    .join(', ');
  return names ? (
    <Banner tone="warning" icon="hourglass-outline" text={t('myJobs.unansweredRemovals', { names })} />
  ) : null;
}
