import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import { windowProblem } from '@walkboard/domain/arrival';
import { isClosed, nextStatuses } from '@walkboard/domain/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCan } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { ArrivalSheet } from './form/ArrivalSheet';
import { useJobActions, useSaveJob } from './useJobActions';

/** The status changer: the next step up to booked, another date, or calling the move off. */
export function StatusCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const saveJob = useSaveJob();
  const cancel = useJobActions().cancel(job);
  const [isBooking, setBooking] = useState(false);
  const step =
    useCan('jobs.edit') && nextStatuses(job.status).find((next) => next === 'estimated' || next === 'booked');
  const canReschedule = useCan('dispatch') && job.days.length > 0 && !isClosed(job.status);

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
      {(canReschedule || cancel) && (
        <Row align="stretch">
          {canReschedule && (
            <Button
              grow
              kind="outlined"
              size="small"
              label={t('plan.reschedule.title')}
              onPress={() => navigation.navigate('Reschedule', { jobId: job.id })}
            />
          )}
          {cancel && <Button grow kind="outlined" size="small" {...cancel} icon={undefined} />}
        </Row>
      )}
      {isBooking && <ArrivalSheet books job={job} onClose={() => setBooking(false)} />}
    </Card>
  );
}
