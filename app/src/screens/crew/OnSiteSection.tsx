import type { Job } from '@walkboard/domain/api/records/job';
import { isWorkable } from '@walkboard/domain/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Row, Rule } from '@/components/Layout';
import { Page } from '@/components/Screen';
import { useOwnEntries } from '@/hooks/api/clock';
import { useCan } from '@/hooks/useAccount';
import { AddressList } from '../jobs/AddressList';
import { AddMediaButton, ReportDamageButton } from '../media/AddMediaButton';
import { PinnedNotes } from '../notes/PinnedNotes';
import { ClockPanel } from './ClockPanel';
import { CrewCards } from './CrewCards';
import { EntriesCard } from './EntriesCard';
import { ExtrasCard } from './ExtrasCard';
import { MoveFacts } from './MoveFacts';
import { NotWorkable } from './NotWorkable';
import { AddExtraButton, CloseOutButton, ContractButton } from './RunButtons';
import { RunningClockBanner } from './RunningClockBanner';

/** All that a crew needs on site, with the clock at the top and the camera always in reach. */
export function OnSiteSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const runsJob = useCan('jobs.run');
  const isOpen = isWorkable(job.status);
  const entries = useOwnEntries(job.id);
  const ownTime = entries.length > 0 && (
    <EntriesCard title={t('crew.yourTime')} icon="time-outline" entries={entries} />
  );
  return (
    <>
      <Page>
        <PinnedNotes job={job} />
        {isOpen ? <ClockPanel job={job} /> : <NotWorkable job={job} />}
        <RunningClockBanner exceptJobId={job.id} />
        {runsJob && (
          <Row align="stretch">
            <ContractButton job={job} />
            {(isOpen || job.status === 'completed') && <CloseOutButton job={job} />}
          </Row>
        )}
        {!isOpen && ownTime}
        {job.addresses.length > 0 && (
          <Card flush title={t('jobs.address.title')} icon="map-outline">
            <AddressList addresses={job.addresses} />
          </Card>
        )}
        <ReportDamageButton job={job} />
        {runsJob && <ExtrasCard job={job} />}
        <MoveFacts job={job} />
        <CrewCards job={job} />
        {isOpen && ownTime}
      </Page>
      <Rule />
      <Row align="stretch" style={styles.foot}>
        <AddMediaButton job={job} />
        {runsJob && isOpen && <AddExtraButton job={job} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ foot: { paddingHorizontal: 16, paddingVertical: 8 } });
