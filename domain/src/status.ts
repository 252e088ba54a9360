export const JOB_STATUSES = ['lead', 'estimated', 'booked', 'in_progress', 'completed', 'cancelled'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

const BY_HAND: Record<JobStatus, readonly JobStatus[]> = {
  lead: ['estimated', 'cancelled'],
  estimated: ['booked', 'cancelled'],
  booked: ['cancelled'],
  in_progress: ['cancelled'],
  completed: [],
  cancelled: [],
};

/** What the status changer offers. The clock makes a job in progress, and close-out completes it. */
export function nextStatuses(status: JobStatus): readonly JobStatus[] {
  return BY_HAND[status];
}

export function isClosed(status: JobStatus): boolean {
  return status === 'completed' || status === 'cancelled';
}
