import type { Assignment, Job } from '@walkboard/domain/api/records/job';
import { driverOf } from '@walkboard/domain/plan/crewRoles';
import { placeOf } from '@walkboard/domain/plan/nextDay';
import { useTranslation } from 'react-i18next';
import { FilledCard, IconLine } from '@/components/Card';
import { Chip, StatusChip } from '@/components/Chip';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { UnreadNotesChip } from '../notes/UnreadNotesChip';

interface Props {
  job: Job;
  assignment: Assignment;
  withDate: boolean;
  selected: boolean;
  onPress: () => void;
}

/** When and where the person works, on which truck and with whom. */
export function ShiftCard({ job, assignment, withDate, selected, onPress }: Props) {
  const { t } = useTranslation();
  const { user } = useMe();
  const formats = useFormats();
  const { start, end, leadId, userIds, userNames, truckName } = assignment;
  const driverId = driverOf(assignment);

  const day = job.days.find(({ id }) => id === assignment.jobDayId);
  const address = day && placeOf(job, day);
  const crewmates = userIds.flatMap((id, index) => {
    if (id === user.id) return [];
    const parts = [id === leadId && t('myJobs.lead'), id === driverId && t('myJobs.driver')].filter(Boolean);
    return [userNames[index], parts.length > 0 && `(${parts.join(', ').toLowerCase()})`]
      .filter(Boolean)
      .join(' ');
  });

  return (
    <FilledCard selected={selected} onPress={onPress}>
      <Stack gap={0}>
        <Row wrap justify="space-between" gap={4}>
          <Text variant="heading">{formats.hours(start, end)}</Text>
          <StatusChip status={job.status} />
        </Row>
        <Text variant="strong" lines={2}>
          {t('common.job', { number: job.number })} · {job.customer.name}
        </Text>
      </Stack>
      {withDate && <IconLine icon="calendar-outline">{formats.date(formats.dateOf(start))}</IconLine>}
      {day && job.days.length > 1 && (
        <IconLine icon="layers-outline">{t(`common.stage.${day.stage}`)}</IconLine>
      )}
      {day === job.days[0] && !!job.arrivalStart && (
        <IconLine icon="time-outline">
          {t('myJobs.arrive', { hours: formats.hours(job.arrivalStart, job.arrivalEnd) })}
        </IconLine>
      )}
      {address && <IconLine icon="location-outline">{address.line}</IconLine>}
      <IconLine icon="people-outline">{crewmates.join(', ') || t('myJobs.alone')}</IconLine>
      <Row wrap justify="space-between">
        <IconLine icon="bus-outline">{truckName ?? t('myJobs.noTruck')}</IconLine>
        <Row wrap gap={4}>
          <UnreadNotesChip jobId={job.id} />
          {leadId === user.id && <Chip tone="info" icon="star-outline" label={t('myJobs.youLead')} />}
          {driverId === user.id && <Chip tone="info" icon="key-outline" label={t('myJobs.youDrive')} />}
        </Row>
      </Row>
    </FilledCard>
  );
}
