import type { DayFields } from '../api/plan';
import type { Job } from '../api/records/job';
import { addDays, type PlainDate } from '../time';
import { newDayHours } from './moves';
import { inOrder } from './plan';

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
