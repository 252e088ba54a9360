import type { DayFields } from '../api/plan';
import type { Job, JobDay } from '../api/records/job';
import { addDays, type PlainDate } from '../time';
import { newDayHours } from './moves';
import { dayAfter, inOrder } from './plan';

type Proposal = Pick<
  DayFields,
  'date' | 'stage' | 'startTime' | 'endTime' | 'addressId' | 'sameCrewAsDayBefore'
>;

/** Where a stage usually takes place. */
export function usualAddressId({ addresses }: Pick<Job, 'addresses'>, stage: DayFields['stage']) {
  if (stage === 'driving') return null;
  return (
    addresses.find(({ kind }) => kind === (stage === 'unloading' ? 'destination' : 'origin'))?.id ?? null
  );
}

/** Where a day's crew reports: its own address, or else the job's last for unloading and its first for the rest. */
export function placeOf({ addresses }: Pick<Job, 'addresses'>, { addressId, stage }: JobDay) {
  return addresses.find(({ id }) => id === addressId) ?? addresses.at(stage === 'unloading' ? -1 : 0);
}

/** The goods are on board as this day ends and go on at a later date, yet nothing holds the trucks meanwhile. */
export function lacksNightOnTruck({ days }: Pick<Job, 'days'>, day: JobDay): boolean {
  const next = dayAfter(days, day);
  if (day.overnightOnTruck || !next || next.date === day.date) return false;
  return ['loading', 'driving'].includes(day.stage) && ['driving', 'unloading'].includes(next.stage);
}

/**
 * The day that most likely comes next: the following stage, on the following date, at the same hours. A loaded
 * truck comes back with its crew.
 */
export function proposeNextDay(
  job: Pick<Job, 'days' | 'addresses'>,
  today: PlainDate,
  zone: string,
): Proposal {
  const last = inOrder(job.days).at(-1);
  const date = last ? addDays(last.date, 1) : today;
  const stage = !last || last.stage === 'packing' ? 'loading' : 'unloading';
  const { startTime, endTime } = last ?? newDayHours({ date }, zone);
  return {
    date,
    stage,
    startTime,
    endTime,
    addressId: usualAddressId(job, stage),
    sameCrewAsDayBefore: last?.overnightOnTruck ?? false,
  };
}
