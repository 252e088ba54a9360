import type { PlainDate } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { useRunningClocks } from '@/hooks/api/clock';
import { useUnanswered } from '@/hooks/api/myJobs';
import { useToday } from '@/hooks/useFormats';

/** Shows the office that this person has not yet said "Got it" to their latest change on the job. */
export function UnansweredChip({ jobId, userId, date }: { jobId: string; userId: string; date: PlainDate }) {
  const { t } = useTranslation();
  const isWaiting = useUnanswered(jobId).data?.people.some(
    (person) => person.userId === userId && (person.kind !== 'removed' || person.date <= date),
  );
  const isOnClock = useRunningClocks().data?.items.some(
    (entry) => entry.jobId === jobId && entry.userId === userId,
  );
  const hasTurnedUp = date <= useToday() && isOnClock;
  return isWaiting && !hasTurnedUp ? (
    <Chip tone="warning" icon="hourglass-outline" label={t('myJobs.unanswered')} />
  ) : null;
}
