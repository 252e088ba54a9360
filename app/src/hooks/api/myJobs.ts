import { useCan } from '../useAccount';

/** Whether My Jobs is one of this person's tabs. */
export const useHasOwnJobs = () => !useCan('jobs.viewAll');
