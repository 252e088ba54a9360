import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { NextStep } from './NextStep';
import { useJobActions } from './useJobActions';

/** The status changer: the next step up to booked, or calling the move off. */
export function StatusCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const cancel = useJobActions().cancel(job);

  return (
    <Card icon="flag-outline" title={`${t('jobs.status')}: ${t(`common.status.${job.status}`)}`}>
      <Text variant="small">
        {t(`jobs.statusHint.${job.status}`, { time: formats.dateTime(job.closedAt ?? job.updatedAt) })}
      </Text>
      <NextStep job={job} />
      {cancel && <Button kind="outlined" size="small" {...cancel} icon={undefined} />}
    </Card>
  );
}
