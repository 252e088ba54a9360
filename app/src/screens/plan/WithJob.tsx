import type { Job } from '@walkboard/domain/api/records/job';
import type { ReactNode } from 'react';
import { NoAccess, NotLoaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useJob } from '@/hooks/api/jobs';

/** Stands in for a form's screen until its job has loaded, or if `children` finds nothing to edit. */
export function WithJob({
  jobId,
  title,
  children,
}: {
  jobId: string;
  title: string;
  children: (job: Job) => ReactNode;
}) {
  const query = useJob(jobId);
  const form = query.data && children(query.data);
  return form || <Screen title={title}>{query.data ? <NoAccess /> : <NotLoaded query={query} />}</Screen>;
}
