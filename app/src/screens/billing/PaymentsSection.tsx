import type { Job } from '@walkboard/domain/api/records/job';

// TO BUILD
export function PaymentsSection(_props: { job: Job }) {
  return null;
}
