import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOutOfReach } from '@/api/ApiError';
import { SectionTabs } from '@/components/Choices';
import { EmptyState } from '@/components/EmptyState';
import { Row, Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useScreenAwake } from '@/device/useScreenAwake';
import { useJob } from '@/hooks/api/jobs';
import { useGoHome } from '@/navigation/useGoHome';
import { useLinkParams } from '@/navigation/useLinkParams';
import { InventorySection } from '../inventory/InventorySection';
import { NotesSection } from '../notes/NotesSection';
import { OnSiteSection } from './OnSiteSection';
import { useCheckedClock } from './useLeftRunning';

const SECTIONS = [
  { name: 'overview', Section: OnSiteSection },
  { name: 'notes', Section: NotesSection },
  { name: 'inventory', Section: InventorySection },
] as const;

/** The job as its crew works it, in the right pane of My Jobs or, `untitled`, under a header that names it. */
export function CrewJob({ jobId, untitled }: { jobId: string; untitled?: boolean }) {
  const { t } = useTranslation();
  const [params, setParams] = useLinkParams<'section'>();
  const open = SECTIONS.find(({ name }) => name === params.section) ?? SECTIONS[0];
  const goHome = useGoHome();
  const query = useJob(jobId);
  const clock = useCheckedClock();
  const { running } = clock;
  useScreenAwake(running !== undefined);

  if (running?.jobId === jobId && isOutOfReach(query.error)) {
    const job = { id: jobId, number: running.jobNumber };
    return (
      <>
        <EmptyState
          icon="time-outline"
          title={t('crew.takenOff', job)}
          hint={t('crew.takenOffHint')}
          action={{
            label: t('crew.stopClock'),
            danger: true,
            onPress: () => clock.tap(job, 'stop', goHome),
          }}
        />
        {clock.sheet}
      </>
    );
  }
  return (
    <Loaded query={query}>
      {(job) => (
        <Stack
          role="region"
          aria-label={t('common.job', { number: job.number })}
          gap={0}
          grow
          style={styles.job}
        >
          {!untitled && (
            <Row style={styles.banner}>
              <Text role="heading" variant="heading" style={styles.number}>
                {t('common.job', { number: job.number })}
              </Text>
              <Text grow lines={1}>
                {job.customer.name}
              </Text>
            </Row>
          )}
          <SectionTabs
            label={job.customer.name}
            options={SECTIONS.map(({ name }) => ({ value: name, label: t(`shell.jobSection.${name}`) }))}
            value={open.name}
            onChange={(section) => setParams({ section })}
          />
          <open.Section job={job} />
        </Stack>
      )}
    </Loaded>
  );
}

export function CrewJobScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const job = useJob(jobId).data;
  return (
    <Screen
      title={job ? t('common.job', { number: job.number }) : t('crew.title')}
      subtitle={job?.customer.name}
    >
      <CrewJob untitled key={jobId} jobId={jobId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Room for the age of the data, which hangs from the header.
  job: { paddingTop: 8 },
  banner: { paddingHorizontal: 16, paddingTop: 4 },
  number: { flexShrink: 0 },
});
