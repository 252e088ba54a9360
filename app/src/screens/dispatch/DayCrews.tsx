import type { Job, JobDay } from '@walkboard/domain/api/records/job';

// TO BUILD
export function DayCrews(_props: { job: Job; day: JobDay }) {
  return null;
}
