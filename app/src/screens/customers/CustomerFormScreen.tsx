import { StackActions, useNavigation } from '@react-navigation/native';
import { customerFields } from '@walkboard/domain/api/customers';
import type { Customer } from '@walkboard/domain/api/records/job';
import { nameToGreet } from '@walkboard/domain/messages';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import { useEditTime } from '@/hooks/api/core';
import { useCreateCustomer, useUpdateCustomer } from '@/hooks/api/customers';
import { useFormats } from '@/hooks/useFormats';
import { useLayout } from '@/hooks/useLayout';
import { useNewId } from '@/hooks/useNewId';
import { useRepeatableCreate } from '@/hooks/useRepeatableCreate';
import { CustomerFields } from './CustomerFields';
import { WithCustomer } from './WithCustomer';

function CustomerForm({ customer }: { customer?: Customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const { isSplit } = useLayout();
  const id = useNewId();
  const editTime = useEditTime();
  const create = useCreateCustomer();
  const update = useUpdateCustomer();
  const createOrEdit = useRepeatableCreate();
  const form = useAppForm(customerFields, {
    name: (customer && nameToGreet(customer)) ?? '',
    phone: customer?.phone ? formats.phone(customer.phone) : '',
    email: customer?.email ?? '',
  });

  const showNewCustomer = () =>
    navigation.dispatch(
      isSplit
        ? StackActions.popTo('Tabs', { screen: 'Customers', params: { customerId: id } })
        : StackActions.replace('Customer', { customerId: id }),
    );

  return (
    <FormScreen
      title={t(customer ? 'customers.edit' : 'customers.add')}
      form={form}
      onSave={(values) =>
        customer
          ? update.mutateAsync({
              params: { id: customer.id },
              body: { ...form.changesIn(values), updatedAt: editTime(customer) },
            })
          : createOrEdit(create.mutateAsync({ body: { ...values, id } }), () =>
              update.mutateAsync({ params: { id }, body: values }),
            )
      }
      onSaved={customer ? undefined : showNewCustomer}
    >
      <FormProvider {...form}>
        <CustomerFields
          matchLabel={t('customers.open')}
          onMatch={
            customer ? undefined : (match) => navigation.navigate('Customer', { customerId: match.id })
          }
        />
      </FormProvider>
    </FormScreen>
  );
}

export function CustomerFormScreen({ customerId }: { customerId?: string }) {
  const { t } = useTranslation();
  if (!customerId) return <CustomerForm />;
  return (
    <WithCustomer key={customerId} customerId={customerId} title={t('customers.edit')}>
      {(customer) => <CustomerForm customer={customer} />}
    </WithCustomer>
  );
}
