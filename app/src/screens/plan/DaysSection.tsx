import type { Job } from '@walkboard/domain/api/records/job';

// TO BUILD
export function DaysSection(_props: { job: Job }) {
  return null;
}
