import { ownShifts } from '@walkboard/domain/ownShifts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Stack } from '@/components/Layout';
import { List, ListTitle } from '@/components/List';
import { Text } from '@/components/Text';
import { useMyClock } from '@/hooks/api/clock';
import { useMyJobs } from '@/hooks/api/myJobs';
import { useMe } from '@/hooks/useAccount';
import { useDayName } from '@/hooks/useDayName';
import { useFormats, useToday } from '@/hooks/useFormats';
import { JobSplit, useStandbyId } from '@/navigation/JobSplit';
import { useOpenJob } from '@/navigation/useOpenJob';
import { RunningClockBanner } from '../crew/RunningClockBanner';
import { Notices } from './Notices';
import { ShiftCard } from './ShiftCard';

export function MyJobsTab() {
  const { t } = useTranslation();
  const { user, company } = useMe();
  const formats = useFormats();
  const today = useToday();
  const dayName = useDayName();
  const { openJob, openJobId } = useOpenJob('crew');
  const query = useMyJobs();
  const clockJobId = useMyClock().running?.jobId ?? null;

  const shifts =
    query.data && ownShifts({ jobs: query.data.jobs, clockJobId }, user.id, today, company.timezone);
  const data = shifts?.map((shift, index) => ({
    ...shift,
    id: shift.assignment.id,
    opensDate: shifts[index - 1]?.date !== shift.date,
  }));
  const isDayOff = (shifts?.[0]?.date ?? today) > today;
  const shiftOn = (jobId: string | null) => shifts?.find(({ job }) => job.id === jobId);
  const atHand = shiftOn(clockJobId) ?? shifts?.find(({ job }) => job.status !== 'completed') ?? shifts?.[0];
  const standbyId = useStandbyId(atHand?.job.id, (jobId) => !shiftOn(jobId));

  return (
    <JobSplit view="crew" standbyId={standbyId}>
      <ListTitle title={t('shell.tab.MyJobs')}>
        <Text variant="small">{formats.date(today)}</Text>
      </ListTitle>
      <List
        cards
        query={{ ...query, data }}
        header={
          <>
            <Notices notices={query.data?.notices ?? []} jobs={query.data?.jobs ?? []} onOpen={openJob} />
            {!!clockJobId && (
              <Stack style={styles.banner}>
                <RunningClockBanner />
              </Stack>
            )}
            {isDayOff && (
              <Stack style={styles.banner}>
                <Banner tone="neutral" icon="cafe-outline" text={t('myJobs.noneToday')} />
              </Stack>
            )}
          </>
        }
        empty={{ icon: 'briefcase-outline', title: t('myJobs.empty'), hint: t('myJobs.emptyHint') }}
        renderItem={({ job, assignment, date, opensDate }) => (
          <Stack gap={8}>
            {opensDate && (
              <Text role="heading" variant="heading">
                {date ? dayName(date) : t('myJobs.stillRunning')}
              </Text>
            )}
            <ShiftCard
              job={job}
              assignment={assignment}
              withDate={!date}
              selected={job.id === (openJobId ?? standbyId)}
              onPress={() => openJob(job.id)}
            />
          </Stack>
        )}
      />
    </JobSplit>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: 16, paddingBottom: 12 } });
