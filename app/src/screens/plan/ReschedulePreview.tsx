import type { Job } from '@walkboard/domain/api/records/job';
import { datesToShift, shiftPlan } from '@walkboard/domain/plan/moves';
import { addDays, type PlainDate } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useReschedulePreview } from '@/hooks/api/plan';
import { useMe } from '@/hooks/useAccount';
import { useFormats, useToday } from '@/hooks/useFormats';
import { ConflictList } from './ConflictList';
import { STAGE_ICONS } from './stageIcons';
import { useDayLabel } from './useDayLabel';

interface Props {
  job: Job;
  date: PlainDate;
}

function Clashes({ job, date }: Props) {
  const { t } = useTranslation();
  const { data, error, isPaused, refetch } = useReschedulePreview(job.id, date);
  if (error || isPaused) {
    const retry = error ? { label: t('common.retry'), onPress: refetch } : undefined;
    return <Banner tone="warning" text={t('plan.reschedule.unchecked')} action={retry} />;
  }
  if (!data) return <Banner tone="neutral" icon="hourglass-outline" text={t('plan.reschedule.checking')} />;
  if (data.conflicts.length === 0) return <Banner tone="good" text={t('plan.reschedule.allFree')} />;
  return (
    <Card title={t('plan.conflict.title', { count: data.conflicts.length })} icon="alert-circle-outline">
      <ConflictList conflicts={data.conflicts} />
    </Card>
  );
}

/** What moving the job to `date` would come to: who would be busy, and where each day would land. */
export function ReschedulePreview({ job, date, withCrew }: Props & { withCrew: boolean }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const dayLabel = useDayLabel();
  const dates = datesToShift(job, date);
  const { days } = shiftPlan(job, dates, useMe().company.timezone);
  return (
    <>
      {date < today && <Banner tone="warning" text={t('plan.reschedule.past')} />}
      {withCrew && <Clashes job={job} date={date} />}
      <Card title={t('plan.reschedule.newPlan')} icon="calendar-outline">
        {days.map((day) => (
          <Row key={day.id} gap={12} align="flex-start">
            <Icon name={STAGE_ICONS[day.stage]} />
            <Stack gap={0} grow>
              <Row align="baseline">
                <Text variant="strong" grow>
                  {formats.date(day.date)}
                </Text>
                <Text variant="caption">
                  {t('plan.reschedule.was', { date: formats.date(addDays(day.date, -dates)) })}
                </Text>
              </Row>
              <Text variant="small">
                {dayLabel(job, day)} · {formats.hours(day.start, day.end)}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </>
  );
}
