import type { Job } from '@walkboard/domain/api/records/job';
import { can, type Requirement } from '@walkboard/domain/permissions';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { StatusChip } from '@/components/Chip';
import { SectionTabs } from '@/components/Choices';
import { Row, Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { useJob } from '@/hooks/api/jobs';
import { useMe } from '@/hooks/useAccount';
import { useLinkParams } from '@/navigation/useLinkParams';
import { EstimateSection } from '../billing/EstimateSection';
import { PaymentsSection } from '../billing/PaymentsSection';
import { WorkSection } from '../crew/WorkSection';
import { InventorySection } from '../inventory/InventorySection';
import { RouteSection } from '../maps/RouteSection';
import { MessagesSection } from '../messages/MessagesSection';
import { NotesSection } from '../notes/NotesSection';
import { DaysSection } from '../plan/DaysSection';
import { OverviewSection } from './OverviewSection';

export type JobSection =
  'overview' | 'days' | 'notes' | 'inventory' | 'estimate' | 'payments' | 'messages' | 'map' | 'work';

/** Each fills the room under the tabs, and scrolls by itself. */
const SECTIONS: { name: JobSection; needs: Requirement; Section: ComponentType<{ job: Job }> }[] = [
  { name: 'overview', needs: 'signedIn', Section: OverviewSection },
  { name: 'days', needs: 'signedIn', Section: DaysSection },
  { name: 'notes', needs: 'signedIn', Section: NotesSection },
  { name: 'inventory', needs: 'signedIn', Section: InventorySection },
  { name: 'estimate', needs: 'finance', Section: EstimateSection },
  { name: 'payments', needs: 'finance', Section: PaymentsSection },
  { name: 'messages', needs: 'messages', Section: MessagesSection },
  { name: 'map', needs: 'signedIn', Section: RouteSection },
  { name: 'work', needs: 'signedIn', Section: WorkSection },
];

/** The whole job for the office, on its own screen or in a tab's right pane. */
export function JobDetail({ jobId, onClose }: { jobId: string; onClose?: () => void }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const [params, setParams] = useLinkParams<'section'>();
  const sections = SECTIONS.filter(({ needs }) => can(user, needs));
  const { name: open = 'overview', Section = OverviewSection } =
    sections.find(({ name }) => name === params.section) ?? {};
  return (
    <Loaded query={useJob(jobId)}>
      {(job) => (
        <Stack role="region" aria-label={t('common.job', { number: job.number })} gap={0} grow>
          <Row style={styles.banner}>
            <Stack gap={0} grow>
              <Text role="heading" variant="heading">
                {t('common.job', { number: job.number })}
              </Text>
              <Text lines={1}>{job.customer.name}</Text>
            </Stack>
            <StatusChip status={job.status} />
            {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          </Row>
          <SectionTabs
            label={job.customer.name}
            options={sections.map(({ name }) => ({ value: name, label: t(`shell.jobSection.${name}`) }))}
            value={open}
            onChange={(section) => setParams({ section })}
          />
          <Section job={job} />
        </Stack>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 } });
