import { DONE } from '@walkboard/domain/api/fields';
import { jobAsSeenBy } from '@walkboard/domain/jobView';
import { found, type MemoryHandlers } from './records';

const unanswered = (data) => data.notices.filter(({ answered }) => !answered);

export const handlers: MemoryHandlers = {
  getMyJobs: ({ data, actor }) => ({
    jobs: data.jobs
      .filter((job) => job.assignments.some(({ userIds }) => userIds.includes(actor.id)))
      .map((job) => jobAsSeenBy(actor, job)),
    notices: unanswered(data).filter(({ userId }) => userId === actor.id),
  }),
  answerNotice({ data, params }) {
    found(data.notices, params.id).answered = true;
    return DONE;
  },
  markTold({ data, params, body }) {
    for (const notice of data.notices)
      if (notice.jobId === params.id && notice.userId === body.userId) notice.answered = true;
    return DONE;
  },
  getUnanswered: ({ data, params }) => ({
    people: unanswered(data)
      .filter(({ jobId }) => jobId === params.id)
      .map((notice) => ({ ...notice, name: found(data.users, notice.userId).name })),
  }),
};
