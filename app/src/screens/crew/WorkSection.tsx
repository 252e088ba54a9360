import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import { isWorkable } from '@walkboard/domain/clock';
import { groupBy } from '@walkboard/domain/groupBy';
import { SEES_PRICES } from '@walkboard/domain/permissions';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { NotLoaded } from '@/components/Loaded';
import { Page } from '@/components/Screen';
import { useTimeEntries } from '@/hooks/api/clock';
import { useContract } from '@/hooks/api/crew';
import { useCan } from '@/hooks/useAccount';
import { EntriesCard } from './EntriesCard';
import { ExtrasCard } from './ExtrasCard';
import { NotWorkable } from './NotWorkable';
import { AddExtraButton, CloseOutButton } from './RunButtons';
import { useSignedBy } from './SignedContractView';
import { LateChip } from './SummaryLine';

function ContractRow({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedBy = useSignedBy();
  const contract = useContract(jobId).data;
  const signed = contract?.signedAt ? [contract, ...contract.others] : [];
  return (
    <Card flush>
      <ListRow
        icon={signed[0] ? 'checkmark-circle' : 'document-text-outline'}
        title={t('crew.contract.title')}
        subtitle={signed[0] ? signedBy(signed[0]) : contract && t('crew.contract.notYet')}
        onPress={() => navigation.navigate('Contract', { jobId })}
        trailing={signed.some(({ late }) => late) && <LateChip />}
      />
    </Card>
  );
}

/** The office's view of the work: the contract, extras, and each person's time. */
export function WorkSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const seesPrices = useCan(SEES_PRICES);
  const runsJobs = useCan('jobs.run');
  const { query, entries } = useTimeEntries(job.id);
  const isOpen = isWorkable(job.status);
  const clockedIds = new Set<string | undefined>(entries.map(({ userId }) => userId));
  const unclocked = new Set(
    job.assignments.flatMap(({ userIds, userNames }) =>
      userNames.filter((_, index) => !clockedIds.has(userIds[index])),
    ),
  );
  return (
    <Page>
      {!isOpen && <NotWorkable job={job} />}
      {seesPrices && <ContractRow jobId={job.id} />}
      {runsJobs && isOpen && (
        <Row gap={12} align="stretch">
          <AddExtraButton job={job} />
          <CloseOutButton job={job} />
        </Row>
      )}
      {seesPrices && <ExtrasCard job={job} />}
      {entries.some(({ late }) => late) && <Banner tone="warning" text={t('crew.lateHint')} />}
      {entries.length > 0 && unclocked.size > 0 && (
        <Banner
          tone="neutral"
          icon="time-outline"
          text={t('crew.unclocked', { names: [...unclocked].join(', ') })}
        />
      )}
      {[...groupBy(entries, ({ userId }) => userId)].map(([userId, own]) => (
        <EntriesCard key={userId} title={own[0]?.userName ?? ''} icon="person-outline" entries={own} />
      ))}
      {!query.data && <NotLoaded query={query} />}
      {query.data && entries.length === 0 && (
        <EmptyState icon="time-outline" title={t('crew.noTime')} hint={t('crew.noTimeHint')} />
      )}
    </Page>
  );
}
