import type { DayFields } from '@walkboard/domain/api/plan';
import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import type { Role } from '@walkboard/domain/permissions';
import {
  addDays,
  addMinutes,
  daysBetween,
  nowInstant,
  overlaps,
  toWallClock,
  type Span,
} from '@walkboard/domain/time';
import type { Demo } from './demo';
import { loginOf } from './people';

type LaterDay = Pick<DayFields, 'stage' | 'startTime' | 'endTime'>;

const UNLOADING: LaterDay = { stage: 'unloading', startTime: '08:00', endTime: '11:30' };
const DRIVING: LaterDay = { stage: 'driving', startTime: '07:00', endTime: '16:00' };

/** By days from today. That day's last move spends its nights on the truck, with these stages on the next days. */
const LONG_MOVES = new Map([
  [-1, [UNLOADING]],
  [3, [DRIVING, UNLOADING]],
  [8, [UNLOADING]],
]);
/** The last move of each of these days has no crew yet, and nor has any move after `CREWED_UNTIL`. */
const UNASSIGNED = [1, 5, 6];
const CREWED_UNTIL = 9;
const FORCED_CLASH = 2;
const A_MOVER_SHORT = 5;

const reread = ({ owner }: Demo, { id }: Job) => owner.call('getJob', { params: { id } });

async function lengthen({ owner }: Demo, job: Job, first: JobDay, later: LaterDay[]) {
  const addressOf = (kind: string) => job.addresses.find((address) => address.kind === kind)?.id;
  await owner.call('updateDay', {
    params: { id: first.id },
    body: { overnightOnTruck: true, addressId: addressOf('origin') },
  });
  for (const [index, day] of later.entries()) {
    const place = day === UNLOADING ? { addressId: addressOf('destination') } : { overnightOnTruck: true };
    await owner.call('createDay', {
      params: { id: job.id },
      body: { ...day, ...place, date: addDays(first.date, index + 1) },
    });
  }
}

const withDriveBack = ({ start, end }: Span) => ({ start, end: addMinutes(end, 45) });

/** Hands out free trucks and people, sharing the work evenly. */
function roster({ people, trucks }: Demo) {
  const taken = new Map<string, Span[]>();
  const workOf = ({ id }: { id: string }) => taken.get(id) ?? [];

  function take(candidates: { id: string }[], spans: Span[]): string[] {
    const free = candidates.find(
      (each) => !workOf(each).some((busy) => spans.some((span) => overlaps(busy, span))),
    );
    if (free) taken.set(free.id, [...workOf(free), ...spans.map(withDriveBack)]);
    return free ? [free.id] : [];
  }

  return function crewFor({ days, moversCount, volumeCuFt }: Job, withTestLogins: boolean) {
    const movers = Math.max(moversCount ?? 2, withTestLogins ? 3 : 2);
    // On a crew of two, the foreman drives.
    const roles: Role[] = movers === 2 ? ['foreman', 'helper'] : ['foreman', 'driver', 'helper', 'helper'];
    const userIds = roles.slice(0, movers).flatMap((role) => {
      const rank = (person: (typeof people)[number]) =>
        withTestLogins && person.email === loginOf(role) ? -1 : workOf(person).length;
      const fit = people.filter(
        (one) => one.role === role && (movers > 2 || role === 'helper' || one.canDrive),
      );
      return take(
        fit.sort((a, b) => rank(a) - rank(b)),
        days,
      );
    });
    const largeEnough = trucks.filter(({ capacityCuFt }) => (capacityCuFt ?? 0) >= (volumeCuFt ?? 0));
    const withNights = days.map((day, index) => ({ start: day.start, end: (days[index + 1] ?? day).end }));
    const [truckId] = take(
      largeEnough.reverse().sort((a, b) => workOf(a).length - workOf(b).length),
      withNights,
    );
    return { truckId, userIds };
  };
}

async function forceClash(demo: Demo, moves: Job[]) {
  const [one, other] = await Promise.all(moves.map(async (job) => (await reread(demo, job)).assignments[0]));
  if (!one || !other) return;
  const userIds = [...other.userIds.slice(0, -1), ...one.userIds.slice(-1)];
  const dispatcher = await demo.as(loginOf('dispatcher'));
  await dispatcher.call('updateAssignment', { params: { id: other.id }, body: { userIds, force: true } });
}

export async function addPlans(demo: Demo): Promise<void> {
  const today = toWallClock(nowInstant(), demo.owner.company.timezone).date;
  const booked = demo.jobs.filter(({ status }) => status === 'booked');
  const movesOn = (offset: number) => booked.filter(({ days }) => days[0]?.date === addDays(today, offset));
  const crewFor = roster(demo);

  for (const move of booked) {
    const [first] = move.days;
    if (!first) continue;
    const offset = daysBetween(today, first.date);
    const isLast = movesOn(offset).at(-1) === move;
    const later = LONG_MOVES.get(offset);
    if (isLast && later) await lengthen(demo, move, first, later);
    if (offset > CREWED_UNTIL || (isLast && UNASSIGNED.includes(offset))) continue;

    const job = await reread(demo, move);
    const crew = crewFor(job, [0, 1].includes(offset) && movesOn(offset)[0] === move);
    if (offset === A_MOVER_SHORT) crew.userIds.pop();
    for (const { id } of job.days)
      await demo.owner.call('createAssignment', { body: { jobDayId: id, ...crew } });
  }
  await forceClash(demo, movesOn(FORCED_CLASH));
  demo.jobs = await Promise.all(demo.jobs.map((job) => reread(demo, job)));
}
