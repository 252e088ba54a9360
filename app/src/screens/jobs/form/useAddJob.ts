import { firstStatus } from '@walkboard/domain/api/jobs';
import { useRef } from 'react';
import { useUpdateCustomer } from '@/hooks/api/customers';
import { useCreateJob } from '@/hooks/api/jobs';
import { useMe } from '@/hooks/useAccount';
import { useRepeatableCreate } from '@/hooks/useRepeatableCreate';
import { useSaveJob } from '../useJobActions';
import { bodyOf, type JobValues } from './jobValues';

/** Stores the form as the new job `id`, with its customer if that is new too. */
export function useAddJob(id: string) {
  const { timezone } = useMe().company;
  const create = useCreateJob();
  const createOrEdit = useRepeatableCreate();
  const saveJob = useSaveJob();
  const updateCustomer = useUpdateCustomer();
  // A customer on file, sent in an earlier try, must never take a new customer's details.
  const isCustomerNew = useRef(true);

  return (values: JobValues) => {
    const { status, ...fields } = bodyOf(values, timezone);
    if (values.customerId) isCustomerNew.current = false;
    const body = { ...fields, id, status: firstStatus.parse(status) };
    return createOrEdit(create.mutateAsync({ body }), async (stored) => {
      if (isCustomerNew.current)
        await updateCustomer.mutateAsync({ params: { id: stored.customerId }, body: values.customer });
      await saveJob(stored, fields);
    });
  };
}
