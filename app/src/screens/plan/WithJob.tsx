import type { Job } from '@walkboard/domain/api/records/job';
import { WithRecord, type WithRecordProps } from '@/components/WithRecord';
import { useJob } from '@/hooks/api/jobs';

export function WithJob({ jobId, ...screen }: WithRecordProps<Job> & { jobId: string }) {
  return <WithRecord query={useJob(jobId)} {...screen} />;
}
