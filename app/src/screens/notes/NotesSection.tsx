import type { Job } from '@walkboard/domain/api/records/job';

// TO BUILD
export function NotesSection(_props: { job: Job }) {
  return null;
}
