import type { jobRoutes } from '@walkboard/domain/api/jobs';
import type { Handlers } from '../http/handlers';
import { readJob } from './readJobs';

export const jobHandlers: Handlers<typeof jobRoutes> = {
  getJob: (call) => readJob(call, call.params.id),
};
