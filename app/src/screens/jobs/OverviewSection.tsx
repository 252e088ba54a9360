import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Page } from '@/components/Screen';
import { ContactRows } from '../customers/ContactRows';
import { UnansweredRemovals } from '../myJobs/UnansweredRemovals';
import { PinnedNotes } from '../notes/PinnedNotes';
import { AddressList } from './AddressList';
import { CrewCards } from './CrewCards';
import { FactsCard } from './FactsCard';
import { StatusCard } from './StatusCard';
import { useJobActions } from './useJobActions';

export function OverviewSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = useJobActions().edit(job);
  return (
    <Page>
      <UnansweredRemovals job={job} />
      <CrewCards job={job} />
      <PinnedNotes job={job} />
      <FactsCard
        job={job}
        action={edit && <Button kind="plain" size="small" name={t('jobs.edit')} {...edit} />}
      />
      <StatusCard job={job} />
      <Card flush icon="map-outline" title={t('jobs.address.title')}>
        <AddressList addresses={job.addresses} />
        {job.addresses.length === 0 && (
          <EmptyState
            icon="location-outline"
            title={t('jobs.address.none')}
            action={edit && { label: t('jobs.address.add'), onPress: edit.onPress }}
          />
        )}
      </Card>
      <Card flush icon="person-outline" title={t('customers.one')}>
        <ListRow
          leading={<Avatar name={job.customer.name} />}
          title={job.customer.name}
          subtitle={t('customers.theirJobs')}
          onPress={() => navigation.navigate('Customer', { customerId: job.customerId })}
        />
        <ContactRows customer={job.customer} />
      </Card>
    </Page>
  );
}
