import type { jobRoutes } from '@walkboard/domain/api/jobs';
import type { Handlers } from '../http/handlers';
import { listJobs } from './listJobs';
import { readJob } from './readJobs';
import { createJob, updateJob } from './writeJobs';

export const jobHandlers: Handlers<typeof jobRoutes> = {
  listJobs,

  getJob: (call) => readJob(call, call.params.id),

  createJob: async (call) => readJob(call, await createJob(call)),

  async updateJob(call) {
    await updateJob(call);
    return readJob(call, call.params.id);
  },
};
