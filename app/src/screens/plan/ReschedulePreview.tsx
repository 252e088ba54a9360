import type { NewStart } from '@walkboard/domain/api/plan';
import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { reschedule } from '@walkboard/domain/plan/moves';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card, IconLine } from '@/components/Card';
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
  start: NewStart;
}

function Clashes({ job, start }: Props) {
  const { t } = useTranslation();
  const { data, error, isPaused, refetch } = useReschedulePreview(job.id, start);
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

/** What moving the job to `start` would come to: who would be busy, and where each day would land. */
export function ReschedulePreview({ job, start, withCrew }: Props & { withCrew: boolean }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const dayLabel = useDayLabel();
  const { plan, arrival } = reschedule(job, job, start, useMe().company.timezone);

  function formerly({ id, date, start: startsAt }: JobDay) {
    const was = job.days.find((day) => day.id === id);
    if (!was || was.start === startsAt) return null;
    return t('plan.reschedule.was', {
      when: was.date === date ? formats.time(was.start) : formats.date(was.date),
    });
  }

  return (
    <>
      {start.date < today && <Banner tone="warning" text={t('plan.reschedule.past')} />}
      {withCrew && <Clashes job={job} start={start} />}
      <Card title={t('plan.reschedule.newPlan')} icon="calendar-outline">
        {plan.days.map((day) => (
          <Row key={day.id} gap={12} align="flex-start">
            <Icon name={STAGE_ICONS[day.stage]} />
            <Stack gap={0} grow>
              <Row align="baseline">
                <Text variant="strong" grow>
                  {formats.date(day.date)}
                </Text>
                <Text variant="caption">{formerly(day)}</Text>
              </Row>
              <Text variant="small">
                {dayLabel(job, day)} · {formats.hours(day.start, day.end)}
              </Text>
            </Stack>
          </Row>
        ))}
        {!!arrival.arrivalStart && (
          <IconLine icon="call-outline">
            {t('plan.reschedule.tellCustomer', {
              hours: formats.hours(arrival.arrivalStart, arrival.arrivalEnd),
            })}
          </IconLine>
        )}
      </Card>
    </>
  );
}
