import { jobAsSeenBy } from '@walkboard/domain/jobView';
import { found, type MemoryHandlers } from './records';

export const handlers: MemoryHandlers = {
  getJob: ({ data, actor, params }) => jobAsSeenBy(actor, found(data.jobs, params.id)),
};
