import type { Job } from '@walkboard/domain/api/records/job';
import { windowProblem } from '@walkboard/domain/arrival';
import { nextStatuses } from '@walkboard/domain/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCan } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { ArrivalSheet } from './form/ArrivalSheet';
import { useJobActions, useSaveJob } from './useJobActions';

/** The status changer: the next step up to booked, or calling the move off. */
export function StatusCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const saveJob = useSaveJob();
  const cancel = useJobActions().cancel(job);
  const [isBooking, setBooking] = useState(false);
  const step =
    useCan('jobs.edit') && nextStatuses(job.status).find((next) => next === 'estimated' || next === 'booked');

  return (
    <Card icon="flag-outline" title={`${t('jobs.status')}: ${t(`common.status.${job.status}`)}`}>
      <Text variant="small">
        {t(`jobs.statusHint.${job.status}`, { time: formats.dateTime(job.closedAt ?? job.updatedAt) })}
      </Text>
      {step && (
        <Button
          icon="checkmark-circle-outline"
          label={t(`jobs.step.${step}`)}
          onPress={() => (windowProblem(step, job) ? setBooking(true) : saveJob(job, { status: step }))}
        />
      )}
      {cancel && <Button kind="outlined" size="small" {...cancel} icon={undefined} />}
      {isBooking && <ArrivalSheet books job={job} onClose={() => setBooking(false)} />}
    </Card>
  );
}
