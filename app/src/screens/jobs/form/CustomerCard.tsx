import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@walkboard/domain/api/records/job';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCustomer } from '@/hooks/api/customers';
import { CustomerFields } from '../../customers/CustomerFields';
import { CustomerPicker } from '../../customers/CustomerPicker';
import { CustomerRow } from '../../customers/CustomerRow';
import { customerValuesOf, type JobValues } from './jobValues';

function ChosenCustomer({ customerId, known }: { customerId: string; known: JobValues['customer'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CustomerRow
      customer={useCustomer(customerId).data ?? known}
      actions={
        <IconButton
          icon="create-outline"
          label={t('customers.edit')}
          onPress={() => navigation.navigate('CustomerForm', { customerId })}
        />
      }
    />
  );
}

/** A customer on file, or for a new job the fields of a new one. */
export function CustomerCard({ isNewJob }: { isNewJob: boolean }) {
  const { t } = useTranslation();
  const { control, setValue, getValues, clearErrors } = useFormContext<JobValues>();
  const customerId = useWatch({ control, name: 'customerId' });
  const [isPicking, setPicking] = useState(false);

  function choose(customer?: Customer) {
    const values = customerValuesOf(customer);
    setValue('customer', values.customer);
    setValue('customerId', values.customerId, { shouldDirty: true });
    clearErrors('customer');
    setPicking(false);
  }

  const pick = (
    <Button
      kind="plain"
      size="small"
      icon={customerId ? 'swap-horizontal' : 'search'}
      label={t(customerId ? 'customers.change' : 'customers.find')}
      onPress={() => setPicking(true)}
    />
  );
  return (
    <Card flush={!!customerId} icon="person-outline" title={t('customers.one')} action={pick}>
      {customerId ? (
        <ChosenCustomer customerId={customerId} known={getValues('customer')} />
      ) : (
        <CustomerFields prefix="customer." matchLabel={t('customers.use')} onMatch={choose} />
      )}
      {isPicking && (
        <CustomerPicker
          onPick={choose}
          onNew={isNewJob ? () => (customerId ? choose() : setPicking(false)) : undefined}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
