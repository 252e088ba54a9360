import type { ScreenTable } from '@/navigation/screenTable';
import type { JobSection } from './JobDetail';
import { JobScreen } from './JobScreen';

export interface JobsParams {
  Job: { jobId: string; section?: JobSection };
}

export const jobsScreens: ScreenTable<JobsParams> = {
  Job: { path: 'jobs/:jobId', needs: 'jobs.viewAll', component: JobScreen },
};
