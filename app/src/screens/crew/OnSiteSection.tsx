import type { Job } from '@walkboard/domain/api/records/job';
import { isWorkable } from '@walkboard/domain/clock';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Layout';
import { Page } from '@/components/Screen';
import { useMyEntries } from '@/hooks/api/clock';
import { AddressList } from '../jobs/AddressList';
import { AddMediaButton } from '../media/AddMediaButton';
import { PinnedNotes } from '../notes/PinnedNotes';
import { ClockPanel } from './ClockPanel';
import { CrewCards } from './CrewCards';
import { EntriesCard } from './EntriesCard';
import { MoveCard } from './MoveCard';
import { NotWorkable } from './NotWorkable';
import { RunningClockBanner } from './RunningClockBanner';

/** All that a crew needs on site, with what they touch most at the top. */
export function OnSiteSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const entries = useMyEntries(job.id);
  return (
    <Page>
      <PinnedNotes job={job} />
      {isWorkable(job.status) ? <ClockPanel job={job} /> : <NotWorkable job={job} />}
      <RunningClockBanner exceptJobId={job.id} />
      <Row gap={12} align="stretch">
        <AddMediaButton job={job} />
      </Row>
      <AddressList addresses={job.addresses} />
      <MoveCard job={job} />
      <CrewCards job={job} />
      {entries.length > 0 && <EntriesCard title={t('crew.yourTime')} icon="time-outline" entries={entries} />}
    </Page>
  );
}
