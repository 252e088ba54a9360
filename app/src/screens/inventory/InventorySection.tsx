import type { Job } from '@walkboard/domain/api/records/job';

// TO BUILD
export function InventorySection(_props: { job: Job }) {
  return null;
}
