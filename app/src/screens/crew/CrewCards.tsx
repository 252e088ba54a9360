import type { Assignment, Job } from '@walkboard/domain/api/records/job';
import { driverOf } from '@walkboard/domain/plan/crewRoles';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, FilledCard, IconLine } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useDayName } from '@/hooks/useDayName';
import { useFormats } from '@/hooks/useFormats';
import { useDayLabel } from '../plan/useDayLabel';

function Crew({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <FilledCard>
      <Text variant="strong" color="title">
        {assignment.truckName ?? t('myJobs.noTruck')}
      </Text>
      <IconLine icon="time-outline">{formats.hours(assignment.start, assignment.end)}</IconLine>
      {assignment.userIds.map((userId, index) => (
        <Row key={userId} wrap>
          <Stack grow style={styles.name}>
            <IconLine icon="person-outline">{assignment.userNames[index]}</IconLine>
          </Stack>
          {userId === assignment.leadId && <Chip tone="info" label={t('myJobs.lead')} />}
          {userId === driverOf(assignment) && <Chip label={t('common.role.driver')} />}
        </Row>
      ))}
    </FilledCard>
  );
}

/** Who is on which truck, day by day. */
export function CrewCards({ job }: { job: Job }) {
  const { t } = useTranslation();
  const dayName = useDayName();
  const dayLabel = useDayLabel();
  if (job.assignments.length === 0) return null;
  return (
    <Card title={t('crew.crewAndTruck')} icon="people-outline">
      {job.days.map((day) => (
        <Stack key={day.id} gap={8}>
          <Text variant="label">
            {dayLabel(job, day)} · {dayName(day.date)}
          </Text>
          {day.overnightOnTruck && <IconLine icon="moon-outline">{t('crew.overnight')}</IconLine>}
          {crewsOf(job, day.id).length === 0 && <Text variant="small">{t('jobs.noCrew')}</Text>}
          {crewsOf(job, day.id).map((assignment) => (
            <Crew key={assignment.id} assignment={assignment} />
          ))}
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { minWidth: '40%' } });
