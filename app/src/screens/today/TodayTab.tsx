import type { Job } from '@walkboard/domain/api/records/job';
import { addDays, type PlainDate } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '@/components/Layout';
import { List, ListTitle } from '@/components/List';
import type { Loadable } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { useJobsOn } from '@/hooks/api/jobs';
import { useDayName } from '@/hooks/useDayName';
import { useFormats, useToday } from '@/hooks/useFormats';
import { JobSplit, useStandbyId } from '@/navigation/JobSplit';
import { useOpenJob } from '@/navigation/useOpenJob';
import { OwedList, ReceivedList } from '../billing/MoneyLists';
import { MoneyTiles } from '../billing/MoneyTiles';
import { useMoneyList } from '../billing/useMoneyList';
import { AttentionSummary } from '../calendar/AttentionSummary';
import { SetupChecklist } from '../company/SetupChecklist';
import { useJobActions } from '../jobs/useJobActions';
import { MoveCard } from './MoveCard';
import { NewsDigests } from './NewsDigests';

/** A date's heading, or one of its moves. */
type Entry = { id: string; date: PlainDate } & ({ count: number } | { job: Job });

function entriesOf(date: PlainDate, jobs: Job[] | undefined): Entry[] {
  if (!jobs) return [];
  return [
    { id: date, date, count: jobs.length },
    ...jobs.map((job) => ({ id: `${date}/${job.id}`, date, job })),
  ];
}

/** Today's moves show even if tomorrow's are not on the device, as after midnight with no signal. */
function useTwoDays(date: PlainDate): Loadable<Entry[]> {
  const next = addDays(date, 1);
  const [today, tomorrow] = [useJobsOn(date), useJobsOn(next)];
  const hasMoves = Boolean(today.data?.length) || Boolean(tomorrow.data?.length);
  const entries = hasMoves
    ? [...entriesOf(date, today.data), ...entriesOf(next, tomorrow.data)]
    : tomorrow.data && [];
  return {
    data: today.data && entries,
    error: today.error ?? tomorrow.error,
    fetchStatus: today.fetchStatus === 'idle' ? tomorrow.fetchStatus : today.fetchStatus,
    dataUpdatedAt: today.dataUpdatedAt,
    refetch: () => Promise.all([today.refetch(), tomorrow.refetch()]),
  };
}

function DateHeading({ date, count }: { date: PlainDate; count: number }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" align="baseline" style={styles.heading}>
      <Text role="heading" variant="heading" color="text">
        {useDayName()(date)}
      </Text>
      <Text variant="small">{count > 0 ? t('jobs.moves', { count }) : t('jobs.noMoves')}</Text>
    </Row>
  );
}

function Moves() {
  const { t } = useTranslation();
  const today = useToday();
  const { openJob, openJobId } = useOpenJob();
  const entries = useTwoDays(today);
  const listedIds = entries.data?.flatMap((entry) => ('job' in entry ? entry.job.id : []));
  const firstId = useStandbyId(listedIds?.[0]);
  const add = useJobActions().add();
  const title = useFormats().datePart(today, { weekday: 'long', month: 'short', day: 'numeric' });
  return (
    <JobSplit standbyId={firstId}>
      <List
        cards
        query={entries}
        header={
          <>
            <ListTitle title={title.charAt(0).toUpperCase() + title.slice(1)} add={add} />
            <Stack gap={8} style={styles.summaries}>
              <SetupChecklist />
              <MoneyTiles />
              <AttentionSummary />
              <NewsDigests listedIds={listedIds} />
            </Stack>
          </>
        }
        empty={{
          icon: 'today-outline',
          title: t('jobs.noMoves'),
          hint: t('jobs.noMovesHint'),
          action: add && { ...add, label: t('jobs.addFirst') },
        }}
        renderItem={(entry) =>
          'job' in entry ? (
            <MoveCard
              job={entry.job}
              date={entry.date}
              selected={entry.job.id === (openJobId ?? firstId)}
              onPress={() => openJob(entry.job.id)}
            />
          ) : (
            <DateHeading date={entry.date} count={entry.count} />
          )
        }
      />
    </JobSplit>
  );
}

export function TodayTab() {
  const { openList } = useMoneyList();
  if (openList === 'received') return <ReceivedList />;
  return openList === 'owed' ? <OwedList /> : <Moves />;
}

const styles = StyleSheet.create({
  summaries: { paddingHorizontal: 16, paddingBottom: 8 },
  heading: { paddingTop: 8 },
});
