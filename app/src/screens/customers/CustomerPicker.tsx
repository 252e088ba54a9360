import type { Customer } from '@walkboard/domain/api/records/job';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchBox } from '@/components/form/SearchBox';
import { Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCustomers } from '@/hooks/api/customers';
import { useDebounced } from '@/hooks/useDebounced';
import { CustomerRow } from './CustomerRow';

interface Props {
  onPick: (customer: Customer) => void;
  onNew?: () => void;
  onClose: () => void;
}

export function CustomerPicker({ onPick, onNew, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim()) || undefined;
  const customers = useCustomers(q);
  return (
    <Sheet
      flush
      tall
      title={t('customers.choose')}
      onClose={onClose}
      footer={onNew && <Button kind="outlined" icon="add" label={t('customers.add')} onPress={onNew} />}
    >
      <Stack pad={16}>
        <SearchBox label={t('customers.search')} value={typed} onChange={setTyped} />
      </Stack>
      <Loaded query={customers}>
        {(found) =>
          found.length === 0 ? (
            <EmptyState icon="people-outline" title={t(q ? 'common.noMatches' : 'customers.none')} />
          ) : (
            found.map((customer) => (
              <CustomerRow key={customer.id} customer={customer} onPress={() => onPick(customer)} />
            ))
          )
        }
      </Loaded>
      {customers.hasNextPage && (
        <Stack pad={16}>
          <Text variant="small" align="center">
            {t('customers.narrow')}
          </Text>
        </Stack>
      )}
    </Sheet>
  );
}
