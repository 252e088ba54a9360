import { useNavigation } from '@react-navigation/native';
import type { Job } from '@walkboard/domain/api/records/job';
import { WON_STATUSES } from '@walkboard/domain/arrival';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row, Stack } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Page } from '@/components/Screen';
import { StillDue } from '../billing/StillDue';
import { ContactRows } from '../customers/ContactRows';
import { OwnCrewBanner } from '../myJobs/OwnCrewBanner';
import { UnansweredRemovals } from '../myJobs/UnansweredRemovals';
import { PinnedNotes } from '../notes/PinnedNotes';
import { AddressList } from './AddressList';
import { ComingDays } from './ComingDays';
import { FactsCard } from './FactsCard';
import { JobNews } from './JobNews';
import { NoAddresses } from './NoAddresses';
import { StatusCard } from './StatusCard';
import { useJobActions } from './useJobActions';

export function OverviewSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = useJobActions().edit(job);
  // Until a move is booked, its status is the thing to act on. After that, its crew is.
  const isWon = WON_STATUSES.includes(job.status);
  // A card for each day makes the first column the longer one.
  const hasManyDays = job.days.length > 1;
  const facts = (
    <FactsCard
      job={job}
      action={edit && <Button kind="plain" size="small" name={t('jobs.edit')} {...edit} />}
    />
  );
  return (
    <Page>
      <JobNews job={job} />
      <UnansweredRemovals job={job} />
      <OwnCrewBanner job={job} />
      <StillDue job={job} />
      <Row wrap gap={16} align="flex-start">
        <Stack gap={16} style={styles.column}>
          {!isWon && <StatusCard job={job} />}
          <ComingDays job={job} />
          <PinnedNotes job={job} />
          {!hasManyDays && facts}
        </Stack>
        <Stack gap={16} style={styles.column}>
          {hasManyDays && facts}
          <Card flush icon="map-outline" title={t('jobs.address.title')}>
            <AddressList addresses={job.addresses} />
            {job.addresses.length === 0 && <NoAddresses job={job} />}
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
          {isWon && <StatusCard job={job} />}
        </Stack>
      </Row>
    </Page>
  );
}

/** The two columns stand side by side where each gets a small phone's width. */
const styles = StyleSheet.create({ column: { flexBasis: 320, flexGrow: 1, flexShrink: 1 } });
