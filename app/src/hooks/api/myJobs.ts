import { useCan } from '../useAccount';
import { useReply, useWrite } from './core';

/** Its key holds no date, so what was synced last night opens this morning with no signal. */
export const useMyJobs = () => useReply('getMyJobs', {});
export const useAnswerNotice = () => useWrite('answerNotice');
export const useMarkTold = () => useWrite('markTold');

export const useUnanswered = (jobId: string) =>
  useReply('getUnanswered', { params: { id: jobId } }, { enabled: useCan('jobs.viewAll') });

/** Whether My Jobs is one of this person's tabs. */
export function useHasOwnJobs(): boolean {
  const isCrew = !useCan('jobs.viewAll');
  const { data } = useMyJobs();
  return isCrew || (!!data && data.jobs.length + data.notices.length > 0);
}
