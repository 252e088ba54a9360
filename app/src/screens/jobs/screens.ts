import type { ScreenTable } from '@/navigation/screenTable';
import { JobFormScreen } from './form/JobFormScreen';
import type { JobSection } from './JobDetail';
import { JobScreen } from './JobScreen';

export interface JobsParams {
  Job: { jobId: string; section?: JobSection };
  /** Without `jobId`, it adds a job: for this customer, or on this date. `focus` is where it opens. */
  JobForm: { jobId?: string; customerId?: string; date?: string; focus?: 'addresses' };
}

export const jobsScreens: ScreenTable<JobsParams> = {
  Job: { path: 'jobs/:jobId', needs: 'jobs.viewAll', component: JobScreen },
  JobForm: { path: 'job-form', needs: 'jobs.edit', component: JobFormScreen },
};
