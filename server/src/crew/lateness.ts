import type { Job } from '@walkboard/domain/api/records/job';
import { isWorkable } from '@walkboard/domain/clock';
import { isClosed } from '@walkboard/domain/status';
import type { Instant } from '@walkboard/domain/time';
import { Refusal } from '../http/refusal';

type JobState = Pick<Job, 'status' | 'closedAt'>;

export function notWorkable({ status }: JobState): Refusal {
  return isClosed(status)
    ? new Refusal(409, 'job_closed', {
        en: 'This job had already been closed out or cancelled. Tell the office.',
        es: 'Este trabajo ya estaba cerrado o cancelado. Avisa a la oficina.',
      })
    : new Refusal(409, 'job_not_booked', {
        en: 'This job is not booked yet. The office has to book it first.',
        es: 'Este trabajo aún no está reservado. La oficina debe reservarlo primero.',
      });
}

/** Refuses a tap, extra or signature that the job could not take when it was made. */
export function checkMadeInTime(job: JobState, madeAt: Instant): void {
  const isInTime = isWorkable(job.status) || (job.closedAt !== null && madeAt < job.closedAt);
  if (!isInTime) throw notWorkable(job);
}
