import type { Input } from '@walkboard/domain/api/routes';
import { movesOn } from '@walkboard/domain/jobOnDate';
import type { PlainDate } from '@walkboard/domain/time';
import { useMemo } from 'react';
import { useAccount, useMe } from '../useAccount';
import { usePages, useReply, useWholeList, useWrite } from './core';

export const useJob = (id: string) => useReply('getJob', { params: { id } });
export const useJobs = (query: Input<'listJobs'>['query']) =>
  usePages('listJobs', { query }, { keepPrevious: true });
export const useCreateJob = () => useWrite('createJob');
export const useUpdateJob = () => useWrite('updateJob');

/** Reads a job as it is stored at this moment, whatever the cache holds. */
export function useReadJob() {
  const { call } = useAccount();
  return (id: string) => call('getJob', { params: { id } });
}

/** Every move on a date, in order of time. Cancelled ones are left out. */
export function useJobsOn(date: PlainDate) {
  const { timezone } = useMe().company;
  const query = useWholeList('listJobs', { query: { date } });
  const data = useMemo(() => query.data && movesOn(query.data, date, timezone), [query.data, date, timezone]);
  return { ...query, data };
}
