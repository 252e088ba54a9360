import type { Assignment, Job, JobDay } from '../api/records/job';

type Crew = Pick<Assignment, 'truckId' | 'userIds' | 'leadId' | 'driverId'>;

export const SHORTFALLS = ['noTruck', 'noDriver', 'fewMovers', 'overCapacity', 'noLead'] as const;
export type Shortfall = (typeof SHORTFALLS)[number];

export function needsTruck(day: Pick<JobDay, 'stage'>): boolean {
  return day.stage !== 'packing';
}

/** How one day's crews measure up to their job. A shortfall is advice, and never blocks a save. */
export function staffingOf(
  job: Pick<Job, 'moversCount' | 'volumeCuFt'>,
  day: Pick<JobDay, 'stage'>,
  crews: readonly Crew[],
  capacityOf: (truckId: string) => number | null | undefined,
) {
  const movers = new Set(crews.flatMap(({ userIds }) => userIds)).size;
  const truckIds = [...new Set(crews.flatMap(({ truckId }) => truckId ?? []))];
  const capacities = truckIds.flatMap((truckId) => capacityOf(truckId) ?? []);
  const capacityCuFt =
    capacities.length === truckIds.length ? capacities.reduce((sum, each) => sum + each, 0) : null;

  const shortfalls: Shortfall[] = [];
  if (needsTruck(day) && truckIds.length === 0) shortfalls.push('noTruck');
  if (crews.some(({ truckId, driverId }) => truckId && !driverId)) shortfalls.push('noDriver');
  if (movers < (job.moversCount ?? 0)) shortfalls.push('fewMovers');
  if (needsTruck(day) && truckIds.length > 0 && (job.volumeCuFt ?? 0) > (capacityCuFt ?? Infinity))
    shortfalls.push('overCapacity');
  if (movers > 0 && !crews.some(({ leadId }) => leadId)) shortfalls.push('noLead');

  return {
    movers,
    /** Of all the day's trucks together. Null if that of any is unknown. */
    capacityCuFt,
    shortfalls,
  };
}
