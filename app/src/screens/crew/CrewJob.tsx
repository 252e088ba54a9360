import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusChip } from '@/components/Chip';
import { SectionTabs } from '@/components/Choices';
import { Row, Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useScreenAwake } from '@/device/useScreenAwake';
import { useMyClock } from '@/hooks/api/clock';
import { useJob } from '@/hooks/api/jobs';
import { useLinkParams } from '@/navigation/useLinkParams';
import { InventorySection } from '../inventory/InventorySection';
import { NotesSection } from '../notes/NotesSection';
import { OnSiteSection } from './OnSiteSection';

const SECTIONS = [
  { name: 'overview', Section: OnSiteSection },
  { name: 'notes', Section: NotesSection },
  { name: 'inventory', Section: InventorySection },
] as const;

/** The job as its crew works it, on its own screen or in the right pane of My Jobs. */
export function CrewJob({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const [params, setParams] = useLinkParams<'section'>();
  const open = SECTIONS.find(({ name }) => name === params.section) ?? SECTIONS[0];
  const { running } = useMyClock();
  useScreenAwake(running !== undefined);
  return (
    <Loaded query={useJob(jobId)}>
      {(job) => (
        <Stack role="region" aria-label={t('common.job', { number: job.number })} gap={0} grow>
          <Row style={styles.banner}>
            <Text role="heading" variant="heading" style={styles.number}>
              {t('common.job', { number: job.number })}
            </Text>
            <Text grow lines={1}>
              {job.customer.name}
            </Text>
            <StatusChip
              status={job.status === 'booked' && running?.jobId === jobId ? 'in_progress' : job.status}
            />
          </Row>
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
  return (
    <Screen title={t('crew.title')}>
      <CrewJob key={jobId} jobId={jobId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 16, paddingTop: 12 },
  number: { flexShrink: 0 },
});
