import type { Job } from '@walkboard/domain/api/records/job';
import { isClosed } from '@walkboard/domain/status';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card, IconLine } from '@/components/Card';
import { useCan } from '@/hooks/useAccount';
import { useDayName } from '@/hooks/useDayName';
import { useFormats } from '@/hooks/useFormats';
import { DayCrews } from '../dispatch/DayCrews';
import { useDayLabel } from '../plan/useDayLabel';
import { ArrivalSheet } from './form/ArrivalSheet';

/** Each day with its trucks and people, or the way to a first day. */
export function CrewCards({ job }: { job: Job }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const dayName = useDayName();
  const dayLabel = useDayLabel();
  const canEdit = useCan('jobs.edit');
  const [isDating, setDating] = useState(false);
  return (
    <>
      {job.days.map((day) => (
        <Card key={day.id} icon="calendar-outline" title={`${dayLabel(job, day)} · ${dayName(day.date)}`}>
          <IconLine icon="time-outline">{formats.hours(day.start, day.end)}</IconLine>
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
