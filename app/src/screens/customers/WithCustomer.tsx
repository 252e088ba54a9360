import type { Customer } from '@walkboard/domain/api/records/job';
import { WithRecord, type WithRecordProps } from '@/components/WithRecord';
import { useCustomer } from '@/hooks/api/customers';

export function WithCustomer({ customerId, ...screen }: WithRecordProps<Customer> & { customerId: string }) {
  return <WithRecord query={useCustomer(customerId)} {...screen} />;
}
