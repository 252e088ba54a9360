import type { Customer } from '@walkboard/domain/api/records/job';
import type { ReactNode } from 'react';
import { NotLoaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useCustomer } from '@/hooks/api/customers';

interface Props {
  customerId: string;
  title: string;
  children: (customer: Customer) => ReactNode;
}

/** Stands in for a form's screen until its customer has loaded. */
export function WithCustomer({ customerId, title, children }: Props) {
  const query = useCustomer(customerId);
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <NotLoaded query={query} />
    </Screen>
  );
}
