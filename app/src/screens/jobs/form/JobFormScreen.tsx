import { StackActions, useNavigation } from '@react-navigation/native';
import { field } from '@walkboard/domain/api/fields';
import type { Job } from '@walkboard/domain/api/records/job';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormFrames';
import { useAppForm } from '@/components/form/useAppForm';
import { showSuccess } from '@/components/Toast';
import { useReadJob } from '@/hooks/api/jobs';
import { useMe } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useNewId } from '@/hooks/useNewId';
import { WithCustomer } from '../../customers/WithCustomer';
import { WithJob } from '../../plan/WithJob';
import type { JobsParams } from '../screens';
import { useSaveJob } from '../useJobActions';
import { AddressCards } from './AddressCards';
import { ArrivalCard } from './ArrivalCard';
import { CustomerCard } from './CustomerCard';
import { changesOf, customerValuesOf, jobSchema, jobValuesOf, type JobValues } from './jobValues';
import { MoveFields } from './MoveFields';
import { useAddJob } from './useAddJob';

interface Props extends Pick<JobsParams['JobForm'], 'focus'> {
  job?: Job;
  known?: Partial<JobValues>;
}

function JobForm({ job, known, focus }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useMe().company;
  const { isSplit } = useLayout();
  const id = useNewId();
  const addJob = useAddJob(id);
  const readJob = useReadJob();
  const saveJob = useSaveJob();
  // Changes are counted from the job as it was opened, so what others edit meanwhile is left alone.
  const [opened] = useState(() => ({ ...jobValuesOf(job, timezone), ...known }));
  const form = useAppForm(jobSchema, opened);

  async function save(values: JobValues) {
    if (job) return saveJob(job, changesOf(await readJob(job.id), opened, values, timezone));
    const { number } = await addJob(values);
    showSuccess(t('jobs.created', { number }));
  }

  const showNewJob = () =>
    navigation.dispatch(
      isSplit
        ? StackActions.popTo('Tabs', { screen: 'Jobs', params: { jobId: id } })
        : StackActions.replace('Job', { jobId: id }),
    );

  return (
    <FormScreen
      title={t(job ? 'jobs.edit' : 'jobs.add')}
      subtitle={job && t('common.job', { number: job.number })}
      form={form}
      onSave={save}
      onSaved={job ? undefined : showNewJob}
    >
      <FormProvider {...form}>
        <CustomerCard isNewJob={!job} />
        <ArrivalCard job={job} />
        <MoveFields />
        <AddressCards autoFocus={focus === 'addresses'} />
      </FormProvider>
    </FormScreen>
  );
}

export function JobFormScreen({ jobId, customerId, date, focus }: JobsParams['JobForm']) {
  const { t } = useTranslation();
  if (jobId) {
    return (
      <WithJob key={jobId} jobId={jobId} title={t('jobs.edit')}>
        {(job) => <JobForm job={job} focus={focus} />}
      </WithJob>
    );
  }
  if (!customerId) return <JobForm known={{ date: field.date.safeParse(date).data ?? '' }} />;
  return (
    <WithCustomer customerId={customerId} title={t('jobs.add')}>
      {(customer) => <JobForm known={customerValuesOf(customer)} />}
    </WithCustomer>
  );
}
