import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import { holdUntil } from '@walkboard/domain/plan/holds';
import { lacksNightOnTruck } from '@walkboard/domain/plan/nextDay';
import { isClosed } from '@walkboard/domain/status';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row, Stack } from '@/components/Layout';
import { Page } from '@/components/Screen';
import { useCan, useMe } from '@/hooks/useAccount';
import { DayCard } from './DayCard';
import { DayPricesNotice } from './DayPricesNotice';
import { NightOffTruck, NightOnTruck } from './NightOnTruck';
import { STAGE_ICONS } from './stageIcons';
import { TimelineStep } from './TimelineStep';

function Timeline({ job, editable }: { job: Job; editable: boolean }) {
  const { timezone } = useMe().company;
  return (
    <Stack role="list" gap={0}>
      {job.days.map((day, index) => {
        const until = holdUntil(day, job.days, timezone);
        const last = index === job.days.length - 1;
        return (
          <Fragment key={day.id}>
            <TimelineStep icon={STAGE_ICONS[day.stage]} first={index === 0} last={last && !until}>
              <DayCard job={job} day={day} editable={editable} />
            </TimelineStep>
            {until !== null && (
              <TimelineStep pause icon="moon-outline" last={last}>
                <NightOnTruck job={job} day={day} until={until} />
              </TimelineStep>
            )}
            {editable && !isClosed(job.status) && lacksNightOnTruck(job, day) && (
              <TimelineStep pause icon="moon-outline" last={false}>
                <NightOffTruck job={job} day={day} />
              </TimelineStep>
            )}
          </Fragment>
        );
      })}
    </Stack>
  );
}

export function DaysSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editable = useCan('jobs.edit') && job.status !== 'cancelled';
  const movable = useCan('dispatch') && !isClosed(job.status);
  const addDay: Action = {
    label: t('plan.days.add'),
    icon: 'add',
    onPress: () => navigation.navigate('DayEditor', { jobId: job.id }),
  };

  if (job.days.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('plan.days.empty')}
        hint={editable ? t('plan.days.emptyHint') : undefined}
        action={editable && addDay}
      />
    );
  }
  return (
    <Page>
      <Row gap={12} align="stretch">
        {movable && (
          <Button
            grow
            kind="outlined"
            size="small"
            icon="calendar-outline"
            label={t('plan.reschedule.title')}
            onPress={() => navigation.navigate('Reschedule', { jobId: job.id })}
          />
        )}
        {editable && <Button grow kind="outlined" size="small" {...addDay} />}
      </Row>
      <DayPricesNotice job={job} />
      <Timeline job={job} editable={editable} />
    </Page>
  );
}
