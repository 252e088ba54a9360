import type { BusySpan } from '../api/plan';
import { earlierOf, laterOf, overlaps, type Span } from '../time';
import type { PlanAssignment, PlanJob } from './plan';

type Holders = Pick<PlanAssignment, 'userIds' | 'truckId'>;
export type HeldCrew = Holders & Span & Pick<PlanAssignment, 'id' | 'jobDayId'>;

/** The id of the person or truck that is busy. */
export function holderOf(span: Pick<BusySpan, 'userId' | 'truckId'>): string {
  return span.userId ?? span.truckId ?? '';
}

/**
 * One span for each person and truck. A key holds no assignment's id, since a refused save makes new ids on
 * its next try, and no overrun's end, which moves with the clock.
 */
export function spansFor(
  { userIds, truckId }: Holders,
  shared: Omit<BusySpan, 'key' | 'userId' | 'truckId'>,
): BusySpan[] {
  const { kind, jobId, absenceId, start, end } = shared;
  const what = `${kind}/${jobId ?? absenceId}/${start}${kind === 'overrun' ? '' : `/${end}`}`;
  const people = userIds.map((userId) => ({ key: `${userId}/${what}`, userId, ...shared }));
  return truckId ? [{ key: `${truckId}/${what}`, truckId, ...shared }, ...people] : people;
}

export function assignmentSpans(
  job: Pick<PlanJob, 'id' | 'number'>,
  crew: HeldCrew,
  kind: Exclude<BusySpan['kind'], 'absence'> = 'assignment',
): BusySpan[] {
  return spansFor(crew, {
    kind,
    jobId: job.id,
    jobNumber: job.number,
    jobDayId: crew.jobDayId,
    assignmentId: crew.id,
    absenceId: null,
    reason: null,
    start: crew.start,
    end: crew.end,
  });
}

/** Whether it comes from a plan. Absences and overruns just happen. */
export function isPlanned({ kind }: BusySpan): boolean {
  return kind === 'assignment' || kind === 'overnight';
}

/** The overlap rule. An assignment clashes neither with itself, nor its own overrun, nor its job's nights on the truck. */
export function clashes(a: BusySpan, b: BusySpan): boolean {
  if (holderOf(a) !== holderOf(b) || !overlaps(a, b)) return false;
  if (!isPlanned(a) && !isPlanned(b)) return false;
  if (a.kind === 'overnight' || b.kind === 'overnight') return a.jobId !== b.jobId;
  return a.assignmentId !== b.assignmentId;
}

export function distinctSpans(spans: readonly BusySpan[]): BusySpan[] {
  return [...new Map(spans.map((span) => [span.key, span])).values()];
}

/**
 * The spans of `busy` that stand in the way of `wanted`. Time that a wanted span `held` already is left out:
 * a clash there is not this change's doing.
 */
export function conflictsOf(
  wanted: readonly BusySpan[],
  busy: readonly BusySpan[],
  held: readonly BusySpan[] = [],
): BusySpan[] {
  const isNewClash = (span: BusySpan, other: BusySpan) =>
    clashes(span, other) &&
    !isHeld({ ...span, start: laterOf(span.start, other.start), end: earlierOf(span.end, other.end) }, held);
  return distinctSpans(busy.filter((other) => wanted.some((span) => isNewClash(span, other))));
}

/** Whether the same assignment holds this person or truck for all of this time in `held`. */
export function isHeld(span: BusySpan, held: readonly BusySpan[]): boolean {
  return held.some(
    (old) =>
      old.assignmentId === span.assignmentId &&
      old.kind === span.kind &&
      holderOf(old) === holderOf(span) &&
      old.start <= span.start &&
      span.end <= old.end,
  );
}

/** Every pair that clashes, each once, the one that starts first in front. */
export function standingClashes<Busy extends BusySpan>(busy: readonly Busy[]): [Busy, Busy][] {
  const pairs: [Busy, Busy][] = [];
  const runningByHolder = new Map<string, Busy[]>();
  for (const span of [...busy].sort((a, b) => Number(a.start > b.start) - Number(a.start < b.start))) {
    const running = (runningByHolder.get(holderOf(span)) ?? []).filter(({ end }) => end > span.start);
    for (const earlier of running) if (clashes(earlier, span)) pairs.push([earlier, span]);
    runningByHolder.set(holderOf(span), [...running, span]);
  }
  return pairs;
}
