import type { Assignment } from '@walkboard/domain/api/records/job';
import type { JobStatus } from '@walkboard/domain/status';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/Card';

/** Who is on these crews, or a warning if a move that is going ahead has nobody. `brief` keeps to one quiet line. */
export function CrewNames({
  status,
  crews,
  brief,
}: {
  status: JobStatus;
  crews: Assignment[];
  brief?: boolean;
}) {
  const { t } = useTranslation();
  const people = new Map(
    crews.flatMap(({ userIds, userNames }) => userIds.map((id, at) => [id, userNames[at]])),
  );
  if (people.size > 0) {
    return (
      <IconLine icon="people-outline" {...(brief && { color: 'quiet', lines: 1 })}>
        {[...people.values()].join(', ')}
      </IconLine>
    );
  }
  return (
    (status === 'booked' || status === 'in_progress') && (
      <IconLine icon="warning-outline" color="warning">
        {t('jobs.noCrew')}
      </IconLine>
    )
  );
}
