import type { Job } from '@walkboard/domain/api/records/job';
import { isClosed } from '@walkboard/domain/status';
import type { PlainDate, Span } from '@walkboard/domain/time';
import { useCan } from '../useAccount';
import { usePages, useReply, useWrite } from './core';

/** Nothing is written when a crew starts late or runs over, so no event tells of it. */
export const AS_TIME_PASSES = { refetchInterval: 60_000 };

export const useAvailability = (span: Span, week: PlainDate) =>
  useReply('getAvailability', { query: { ...span, week } }, { ...AS_TIME_PASSES, keepPrevious: true });

export function useClashes(job: Job) {
  const enabled = useCan('jobs.viewAll') && job.assignments.length > 0 && !isClosed(job.status);
  const { data } = useReply('listClashes', { query: { jobId: job.id } }, { ...AS_TIME_PASSES, enabled });
  return (enabled && data?.clashes) || [];
}

export const useAbsences = () => usePages('listAbsences', {});
export const useAbsence = (id: string) => useReply('getAbsence', { params: { id } });
export const useCreateAbsence = () => useWrite('createAbsence');
export const useUpdateAbsence = () => useWrite('updateAbsence');
export const useDeleteAbsence = () => useWrite('deleteAbsence');
