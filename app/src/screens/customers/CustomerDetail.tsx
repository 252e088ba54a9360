import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { StatusChip } from '@/components/Chip';
import { Row, Rule, Stack } from '@/components/Layout';
import { List, ListTitle } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCustomer } from '@/hooks/api/customers';
import { useJobs } from '@/hooks/api/jobs';
import { useCan } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useOpenJob } from '@/navigation/useOpenJob';
import { JobRow } from '../jobs/JobRow';
import { useJobActions } from '../jobs/useJobActions';
import { ContactRows } from './ContactRows';

function Contacts({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  return (
    <Stack style={styles.contacts}>
      <Row>
        <Stack gap={0} grow>
          <Text role="heading" variant="title">
            {customer.name}
          </Text>
          <Text variant="small">
            {t('customers.since', { date: formats.date(formats.dateOf(customer.createdAt)) })}
          </Text>
        </Stack>
        {customer.isLead && <StatusChip status="lead" />}
        {useCan('jobs.edit') && (
          <IconButton
            icon="create-outline"
            label={t('customers.edit')}
            onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
          />
        )}
      </Row>
      <Card flush>
        <ContactRows customer={customer} />
      </Card>
    </Stack>
  );
}

/** A customer's contacts and jobs, on a screen of its own or in the tab's right pane. */
export function CustomerDetail({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const { openJob } = useOpenJob();
  const jobs = useJobs({ customerId });
  const add = useJobActions().add({ customerId });
  return (
    <Loaded query={useCustomer(customerId)}>
      {(customer) => (
        <Stack role="region" aria-label={customer.name} grow>
          <List
            query={jobs}
            header={
              <>
                <Contacts customer={customer} />
                <ListTitle title={t('shell.tab.Jobs')} add={add} />
                <Rule />
              </>
            }
            empty={{
              icon: 'cube-outline',
              title: t('jobs.none'),
              hint: t('customers.noJobsHint'),
              action: add && { ...add, label: t('jobs.addFirst') },
            }}
            renderItem={(job) => <JobRow job={job} onPress={() => openJob(job.id)} />}
          />
        </Stack>
      )}
    </Loaded>
  );
}

export function CustomerScreen({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('customers.one')}>
      <CustomerDetail key={customerId} customerId={customerId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ contacts: { padding: 16, paddingBottom: 4 } });
