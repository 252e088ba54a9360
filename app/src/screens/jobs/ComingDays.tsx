import { useNavigation } from '@react-navigation/native';
import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { isClosed } from '@walkboard/domain/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, IconLine } from '@/components/Card';
import { useCan } from '@/hooks/useAccount';
import { useDayName } from '@/hooks/useDayName';
import { useNow, useToday } from '@/hooks/useFormats';
import { DayCrews } from '../dispatch/DayCrews';
import { STAGE_ICONS } from '../plan/stageIcons';
import { useDayLabel } from '../plan/useDayLabel';
import { useHoursText } from '../plan/useHoursText';
import { ArrivalSheet } from './form/ArrivalSheet';

const crewShowsHours = (job: Job, day: JobDay) =>
  crewsOf(job, day.id).some(({ start, end }) => start === day.start && end === day.end);

/** Each day still to be worked, with its trucks and people, or the way to a first day. */
export function ComingDays({ job }: { job: Job }) {
  const { t } = useTranslation();
  const hoursText = useHoursText();
  const dayName = useDayName();
  const dayLabel = useDayLabel();
  const canEdit = useCan('jobs.edit');
  const [isDating, setDating] = useState(false);
  const now = useNow();
  const today = useToday();
  // With yesterday's crew on top, a hurried hand would replace someone on the wrong day.
  const coming = job.days.filter(({ date, end }) => date >= today || end > now);
  const navigation = useNavigation();
  const reschedule = useCan('dispatch') && !isClosed(job.status) && (
    <Button
      kind="plain"
      size="small"
      label={t('plan.reschedule.title')}
      onPress={() => navigation.navigate('Reschedule', { jobId: job.id })}
    />
  );
  return (
    <>
      {(coming.length > 0 && !isClosed(job.status) ? coming : job.days).map((day, index) => (
        <Card
          key={day.id}
          icon={job.days.length > 1 ? STAGE_ICONS[day.stage] : 'calendar-outline'}
          title={`${dayLabel(job, day)} · ${dayName(day.date)}`}
          action={index === 0 && reschedule}
        >
          {!crewShowsHours(job, day) && <IconLine icon="time-outline">{hoursText(day)}</IconLine>}
          <DayCrews job={job} day={day} />
        </Card>
      ))}
      {job.days.length === 0 && !isClosed(job.status) && (
        <Banner
          icon="calendar-outline"
          text={t(canEdit ? 'jobs.arrival.missing' : 'jobs.noDate')}
          action={canEdit ? { label: t('jobs.arrival.set'), onPress: () => setDating(true) } : undefined}
        />
      )}
      {isDating && <ArrivalSheet job={job} onClose={() => setDating(false)} />}
    </>
  );
}
