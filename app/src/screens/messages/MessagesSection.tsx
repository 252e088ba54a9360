import type { Job } from '@walkboard/domain/api/records/job';

// TO BUILD
export function MessagesSection(_props: { job: Job }) {
  return null;
}
