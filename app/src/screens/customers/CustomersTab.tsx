import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FilterGrid } from '@/components/Filters';
import { SearchBox } from '@/components/form/SearchBox';
import { List, ListTitle } from '@/components/List';
import { useCustomers } from '@/hooks/api/customers';
import { useCan } from '@/hooks/useAccount';
import { useDebounced } from '@/hooks/useDebounced';
import { useLayout } from '@/hooks/useLayout';
import { SplitView } from '@/navigation/SplitView';
import { useLinkParams } from '@/navigation/useLinkParams';
import { useOpenJob } from '@/navigation/useOpenJob';
import { JobDetail } from '../jobs/JobDetail';
import { CustomerDetail } from './CustomerDetail';
import { CustomerRow } from './CustomerRow';

export function CustomersTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const { openJobId, closeJob } = useOpenJob();
  const [{ q: typed = '', customerId }, setParams] = useLinkParams<'q' | 'customerId' | 'jobId'>();
  const q = useDebounced(typed.trim()) || undefined;
  const customers = useCustomers(q);
  const add = useCan('jobs.edit') && {
    label: t('customers.add'),
    onPress: () => navigation.navigate('CustomerForm', {}),
  };

  const open = (id: string) =>
    isSplit
      ? setParams({ customerId: id, jobId: undefined })
      : navigation.navigate('Customer', { customerId: id });
  const detail = openJobId ? (
    <JobDetail key={openJobId} jobId={openJobId} onClose={closeJob} />
  ) : (
    customerId && <CustomerDetail key={customerId} customerId={customerId} />
  );

  return (
    <SplitView detail={detail} placeholder={{ icon: 'people-outline', title: t('customers.choose') }}>
      <ListTitle title={t('shell.tab.Customers')} add={add} />
      <FilterGrid>
        <SearchBox
          label={t('customers.search')}
          value={typed}
          onChange={(text) => setParams({ q: text || undefined })}
        />
      </FilterGrid>
      <List
        key={q}
        query={customers}
        filtered={!!q}
        empty={{
          icon: 'people-outline',
          title: t('customers.none'),
          hint: t('customers.noneHint'),
          action: add && { ...add, label: t('customers.addFirst') },
        }}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            selected={isSplit && customer.id === customerId}
            onPress={() => open(customer.id)}
          />
        )}
      />
    </SplitView>
  );
}
