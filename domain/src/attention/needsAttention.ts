import type { AttentionItem } from '../api/calendar';
import type { BusySpan } from '../api/plan';
import { awaitsWork } from '../calendar/loads';
import { staffingOf } from '../dispatch/staffing';
import { groupBy } from '../groupBy';
import { holderOf, isPlanned, standingClashes } from '../plan/clashes';
import { driverOf } from '../plan/crewRoles';
import { isClosed } from '../status';
import { datesSpan, earlierOf, toWallClock, type Instant } from '../time';
import { onDay, type Outlook, type OutlookDay } from './outlook';
import { hoursAdvisories } from './workingHours';

export const DAYS_AHEAD = 7;

const SEVERITIES = ['urgent', 'unassigned', 'advisory'] as const;
export type Severity = (typeof SEVERITIES)[number];

export function severityOf(item: AttentionItem): Severity {
  if (item.kind === 'notStarted' || item.kind === 'clash') return 'urgent';
  const hasNobody = item.kind === 'unassigned' || (item.kind === 'staffing' && item.movers === 0);
  return hasNobody ? 'unassigned' : 'advisory';
}

interface Context extends Outlook {
  now: Instant;
  zone: string;
  dayOf: (span: BusySpan) => OutlookDay | undefined;
  nameOf: (span: BusySpan) => string;
}

/** The first start of a clock makes a job in progress, so one that is still booked has had none. */
function notStarted({ days, now, zone }: Context): AttentionItem[] {
  const today = toWallClock(now, zone).date;
  const current = days.filter(({ status, date, end }) => status === 'booked' && (date >= today || end > now));
  return [...groupBy(current, ({ jobId }) => jobId).values()].flatMap(([day]) => {
    const dueAt = day?.arrivalEnd ?? day?.arrivalStart;
    return day && dueAt && dueAt < now ? [{ ...onDay(day, 'notStarted'), kind: 'notStarted', dueAt }] : [];
  });
}

function clashItems({ busy, now, dayOf, nameOf }: Context): AttentionItem[] {
  const nights = busy.filter(({ kind }) => kind === 'overnight');
  const holdsLoad = ({ jobId, truckId, start }: BusySpan) =>
    nights.some((night) => night.jobId === jobId && night.truckId === truckId && night.start <= start);
  /** How hard it is to change. No other truck can stand in for the one that holds a job's load. */
  function firmness(span: BusySpan) {
    if (!isPlanned(span)) return 2;
    return holdsLoad(span) ? 1 : 0;
  }
  const told = new Set<string>();
  return standingClashes(busy).flatMap(([earlier, later]) => {
    const [own, other] = firmness(later) <= firmness(earlier) ? [later, earlier] : [earlier, later];
    const day = dayOf(own);
    if (!day || earlierOf(own.end, other.end) <= now) return [];
    // A truck's night and the unloading that follows it are one trouble for the job that wants the truck.
    const trouble = [own.assignmentId, holderOf(own), other.absenceId ?? other.jobId].join();
    if (told.has(trouble)) return [];
    told.add(trouble);
    const what = `${other.kind}/${other.absenceId ?? other.jobDayId}`;
    return {
      ...onDay(day, what),
      start: own.start,
      end: own.end,
      kind: 'clash',
      names: [nameOf(own)],
      other,
    };
  });
}

function staffingItems({ days, trucks, now }: Context): AttentionItem[] {
  const capacityOf = (truckId: string) => trucks.find(({ id }) => id === truckId)?.capacityCuFt;
  return days.flatMap((day): AttentionItem[] => {
    const { assignments, moversCount, volumeCuFt } = day;
    if (!awaitsWork(day) || day.end <= now) return [];
    if (!assignments.some(({ truckId, userIds }) => truckId || userIds.length > 0))
      return [{ ...onDay(day, 'unassigned'), kind: 'unassigned' }];
    const staffing = staffingOf(day, day, assignments, capacityOf);
    if (staffing.shortfalls.length === 0) return [];
    return [{ ...onDay(day, 'staffing'), kind: 'staffing', ...staffing, moversCount, volumeCuFt }];
  });
}

function hoursItems({ busy, now, zone, dayOf, nameOf }: Context): AttentionItem[] {
  const drives = (span: BusySpan) =>
    !!dayOf(span)?.assignments.some(
      (crew) => crew.id === span.assignmentId && driverOf(crew) === holderOf(span),
    );
  return [...groupBy(busy, holderOf).values()]
    .flatMap((spans) => hoursAdvisories(spans, drives, zone))
    .flatMap(({ kind, span, minutes }) => {
      const day = dayOf(span);
      if (!day || isClosed(day.status) || (kind === 'tightGap' ? span.start : span.end) <= now) return [];
      return { ...onDay(day, `${kind}/${minutes}`), kind, names: [nameOf(span)], minutes };
    });
}

/** A crew of four that meets one trouble is one row with four names. */
function joinNames(same: AttentionItem[]): AttentionItem {
  return same.reduce((all, item) =>
    'names' in all && 'names' in item ? { ...all, names: [...new Set([...all.names, ...item.names])] } : all,
  );
}

/** What a dispatcher should settle in the coming days: worst first, then soonest first. `days` are in order. */
export function needsAttention(outlook: Outlook, now: Instant, zone: string): AttentionItem[] {
  const days = new Map(outlook.days.map((day) => [day.id, day]));
  const names = new Map([...outlook.trucks, ...outlook.people].map(({ id, name }) => [id, name]));
  const context: Context = {
    ...outlook,
    now,
    zone,
    dayOf: (span) => days.get(span.jobDayId ?? ''),
    nameOf: (span) => names.get(holderOf(span)) ?? '',
  };
  const horizon = datesSpan(toWallClock(now, zone).date, DAYS_AHEAD, zone).end;
  const items = [notStarted, clashItems, staffingItems, hoursItems].flatMap((find) => find(context));
  const rank = (item: AttentionItem) => SEVERITIES.indexOf(severityOf(item));
  return [...groupBy(items, ({ id }) => id).values()]
    .map(joinNames)
    .filter(({ start }) => start < horizon)
    .sort((a, b) => rank(a) - rank(b) || a.start.localeCompare(b.start) || a.jobNumber - b.jobNumber);
}
