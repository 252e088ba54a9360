import type { Absence, Clash } from '../api/dispatch';
import type { BusySpan } from '../api/plan';
import { clashes, holderOf, isPlanned } from '../plan/clashes';
import { overlaps } from '../time';

/** Each assignment of the job, paired with each span that clashes with it or with its night on the truck. */
export function clashesOnJob(jobId: string, busy: readonly BusySpan[]): Clash[] {
  const found = new Map<string, Clash>();
  for (const own of busy) {
    const { assignmentId } = own;
    if (own.jobId !== jobId || !assignmentId || !isPlanned(own)) continue;
    for (const other of busy)
      if (clashes(own, other)) found.set(assignmentId + other.key, { assignmentId, other });
  }
  return [...found.values()];
}

/** The assignments that count on a person or truck during their absence, each once, the earliest first. */
export function hitsOf(
  absence: Pick<Absence, 'userId' | 'truckId' | 'start' | 'end'>,
  busy: readonly BusySpan[],
) {
  return busy
    .filter(
      (span) =>
        isPlanned(span) && holderOf(span) === (absence.userId ?? absence.truckId) && overlaps(span, absence),
    )
    .sort((a, b) => a.start.localeCompare(b.start))
    .filter(
      (span, index, all) => all.findIndex(({ assignmentId }) => assignmentId === span.assignmentId) === index,
    )
    .flatMap(({ assignmentId, jobId, jobNumber, start, end }) =>
      assignmentId && jobId && jobNumber !== null ? { assignmentId, jobId, jobNumber, start, end } : [],
    );
}
