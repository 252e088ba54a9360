import type { myJobRoutes } from '@walkboard/domain/api/myJobs';
import type { Handlers } from '../http/handlers';

// TO BUILD
export const myJobHandlers: Handlers<typeof myJobRoutes> = {};
