import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { useUnanswered } from '@/hooks/api/myJobs';

/** Shows the office that this person has not yet said "Got it" to their latest change on the job. */
export function UnansweredChip({ jobId, userId }: { jobId: string; userId: string }) {
  const { t } = useTranslation();
  const isWaiting = useUnanswered(jobId).data?.people.some((person) => person.userId === userId);
  return isWaiting ? <Chip tone="warning" icon="hourglass-outline" label={t('myJobs.unanswered')} /> : null;
}
