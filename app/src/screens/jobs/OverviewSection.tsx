import type { Job } from '@walkboard/domain/api/records/job';

// TO BUILD
export function OverviewSection(_props: { job: Job }) {
  return null;
}
