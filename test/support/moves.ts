import { addDays, fromWallClock, nowInstant, toWallClock } from '@walkboard/domain/time';

const ZONE = 'America/New_York';

/** A date in the test companies' zone, counted from today. */
export const day = (offset = 0) => addDays(toWallClock(nowInstant(), ZONE).date, offset);
export const at = (date, time) => fromWallClock(date, time, ZONE);

/** Books a move for a new customer. Other fields go to the job as they are. */
export async function bookMove(office, { date = day(), time = '09:00', customer, ...fields } = {}) {
  const { id: customerId } = await office.call('createCustomer', {
    body: { name: 'Carla Customer', ...customer },
  });
  const window = { arrivalStart: at(date, time), arrivalEnd: at(date, time) };
  return office.call('createJob', {
    body: { customerId, status: 'booked', estHours: 4, ...window, ...fields },
  });
}

/** Puts people on a job's first day. */
export function assign(office, job, people, fields = {}) {
  const body = { jobDayId: job.days[0].id, userIds: people.map(({ id }) => id), ...fields };
  return office.call('createAssignment', { body });
}
