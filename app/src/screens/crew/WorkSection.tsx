import type { Job } from '@walkboard/domain/api/records/job';

// TO BUILD
export function WorkSection(_props: { job: Job }) {
  return null;
}
