import type { Job } from '@walkboard/domain/api/records/job';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import { Text } from '@/components/Text';
import { useMe } from '@/hooks/useAccount';
import { useSaveJob } from '../useJobActions';
import { ArrivalFields } from './ArrivalFields';
import { arrivalSchema, windowOf } from './arrivalValues';

/** Gives a job its first window, and with `books` books it in the same save. */
export function ArrivalSheet({ job, books, onClose }: { job: Job; books?: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { timezone } = useMe().company;
  const saveJob = useSaveJob();
  const status = books ? 'booked' : undefined;
  const [first] = job.days;
  const form = useAppForm(arrivalSchema, {
    status: status ?? job.status,
    date: first?.date ?? '',
    from: first?.startTime ?? '',
    to: '',
  });
  return (
    <FormSheet
      title={t('jobs.arrival.title')}
      form={form}
      saveLabel={books ? t('jobs.step.booked') : undefined}
      onSave={(values) => saveJob(job, { ...windowOf(values, timezone), status })}
      onClose={onClose}
    >
      {books && <Text>{t('jobs.arrival.needed')}</Text>}
      <FormProvider {...form}>
        <ArrivalFields />
      </FormProvider>
    </FormSheet>
  );
}
