import { randomUUID } from 'node:crypto';
import { addDays, addMinutes } from '@walkboard/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, doubleBookings, midnightBefore, setDayHours, shiftDay } from '../support/minuteModel';
import { at } from '../support/moves';
import { serverForFile } from '../support/serverForFile';
import { newYard, TUESDAY } from '../support/yard';

const server = await serverForFile();

const instant = (minute) => addMinutes(at(TUESDAY, '00:00'), minute);
const dateAt = (minute) => addDays(TUESDAY, Math.floor(minute / DAY));
const timeAt = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
const withInstants = (part) => ({ ...part, start: instant(part.start), end: instant(part.end) });
const dayBody = ({ start, end, overnight }) => ({
  date: dateAt(start),
  startTime: timeAt(start),
  endTime: timeAt(end),
  overnightOnTruck: overnight,
});
const firstDay = ({ days }) =>
  days.toSorted((a, b) => a.start - b.start || a.end - b.end || (a.id < b.id ? -1 : 1))[0];

/** Each changes the model's world in place and gives the request that asks the same of the server, if it applies. */
const CHANGES = {
  assign({ day, team, span, flag }) {
    const crew = { id: randomUUID(), ...team, ...(flag ? span : { start: day.start, end: day.end }) };
    day.crews.push(crew);
    return [
      'createAssignment',
      null,
      { jobDayId: day.id, id: crew.id, ...team, ...(flag && withInstants(span)) },
    ];
  },
  editCrew({ crew, team, span, flag }) {
    if (!crew) return undefined;
    Object.assign(crew, flag ? team : span);
    return ['updateAssignment', crew, flag ? team : withInstants(span)];
  },
  unassign({ day, crew }) {
    day.crews = day.crews.filter((other) => other !== crew);
    return crew && ['deleteAssignment', crew, {}];
  },
  saveDay({ day, crew, team, span }) {
    day.crews = [...day.crews.filter((other) => other !== crew), { id: randomUUID(), ...team, ...span }];
    return ['saveDayAssignments', day, { assignments: day.crews.map(withInstants) }];
  },
  addDay({ job, span, flag }) {
    const day = { id: randomUUID(), ...span, overnight: flag, byHand: true, crews: [] };
    job.days.push(day);
    return ['createDay', job, { id: day.id, ...dayBody(day) }];
  },
  editDay({ day, span, flag }) {
    Object.assign(day, { overnight: flag, byHand: day.byHand || timeAt(span.end) !== timeAt(day.end) });
    setDayHours(day, span.start, span.end);
    return ['updateDay', day, dayBody(day)];
  },
  switchNight({ day }) {
    day.overnight = !day.overnight;
    return ['updateDay', day, { overnightOnTruck: day.overnight }];
  },
  removeDay({ job, day }) {
    job.days = job.days.filter((other) => other !== day);
    return job.days.length > 0 ? ['deleteDay', day, {}] : undefined;
  },
  reschedule({ job, span, pick }) {
    const minutes = midnightBefore(span.start) - midnightBefore(firstDay(job).start);
    const keepCrew = pick % 4 > 0;
    for (const day of job.days) shiftDay(Object.assign(day, !keepCrew && { crews: [] }), minutes);
    return ['rescheduleJob', job, { date: dateAt(span.start), keepCrew }];
  },
  arrive({ job, span }) {
    const dates = midnightBefore(span.start) - midnightBefore(job.arrival);
    const first = firstDay(job);
    for (const day of job.days) shiftDay(day, day === first ? span.start - job.arrival : dates);
    return ['updateJob', job, { arrivalStart: instant(span.start), arrivalEnd: instant(span.start) }];
  },
  estimate({ job, day, pick }) {
    const estHours = 1 + (pick % 14);
    if (job.days.length === 1 && !day.byHand && estHours !== job.estHours)
      setDayHours(day, day.start, day.start + estHours * 60);
    job.estHours = estHours;
    return ['updateJob', job, { estHours }];
  },
  cancel({ job, pick }) {
    job.cancelled = true;
    return pick % 4 === 0 ? ['updateJob', job, { status: 'cancelled' }] : undefined;
  },
  absent({ world, team: { userIds, truckId }, span }) {
    const who = truckId ? { truckId } : { userId: userIds[0] };
    world.absences.push({ holder: truckId ?? userIds[0], ...span });
    return (truckId ?? userIds[0]) && ['createAbsence', null, { ...who, ...withInstants(span) }];
  },
};

/** On the hour or a minute beside it, so that spans often just touch or just overlap. */
const nearHour = (min, max) =>
  fc.tuple(fc.integer({ min, max }), fc.constantFrom(0, 0, 0, 1, -1)).map(([hour, off]) => hour * 60 + off);

const step = fc.record({
  change: fc.constantFrom('assign', 'assign', 'assign', ...Object.keys(CHANGES)),
  jobIndex: fc.nat(2),
  pick: fc.nat(999),
  people: fc.subarray([0, 1]),
  truckIndex: fc.nat(2),
  start: nearHour(1, 60),
  length: nearHour(1, 14),
  flag: fc.boolean(),
  confirms: fc.boolean(),
});

async function openingWorld(yard) {
  const hours = { start: 9 * 60, end: 13 * 60, overnight: false };
  const jobs = await Promise.all([1, 2, 3].map(() => yard.book()));
  return {
    jobs: jobs.map(({ id, days }) => ({
      id,
      arrival: hours.start,
      estHours: 4,
      days: [{ id: days[0].id, ...hours, crews: [] }],
    })),
    absences: [],
  };
}

function expectSamePlan(stored, { days }) {
  const byId = (parts) => parts.toSorted((a, b) => a.id.localeCompare(b.id));
  expect(byId(stored.days)).toMatchObject(
    byId(days.map(({ id, start, end }) => withInstants({ id, start, end }))),
  );
  expect(byId(stored.assignments)).toMatchObject(byId(days.flatMap(({ crews }) => crews.map(withInstants))));
}

async function play(steps, refusedChanges) {
  const yard = await newYard(server);
  const userIds = [yard.ana.id, yard.ben.id];
  const truckIds = [yard.truck.id, (await yard.addTruck('Truck 2')).id, null];
  let world = await openingWorld(yard);

  for (const { change, jobIndex, pick, people, truckIndex, start, length, flag, confirms } of steps) {
    const next = structuredClone(world);
    const job = next.jobs[jobIndex];
    const day = job.days[pick % job.days.length];
    const team = { userIds: people.map((index) => userIds[index]), truckId: truckIds[truckIndex] };
    const chosen = { world: next, job, day, crew: day.crews[pick % day.crews.length], team, pick, flag };
    const request = !job.cancelled && CHANGES[change]({ ...chosen, span: { start, end: start + length } });
    if (!request) continue;

    const [route, record, body] = request;
    const known = doubleBookings(world);
    const fresh = change === 'absent' ? [] : [...doubleBookings(next)].filter((entry) => !known.has(entry));
    const answer = await yard.change(route, record ?? {}, body);
    const conflicts = answer.body.conflicts ?? [];
    expect(answer.body.code, change).toBe(fresh.length > 0 ? 'conflict' : undefined);
    expect(new Set(conflicts.map(({ userId, truckId }) => userId ?? truckId))).toEqual(
      new Set(fresh.map((entry) => entry.split(' ')[0])),
    );

    if (fresh.length > 0) refusedChanges.add(change);
    if (fresh.length > 0 && confirms) {
      const forced = { ...body, force: true, accepted: conflicts.map(({ key }) => key) };
      expect((await yard.change(route, record ?? {}, forced)).status).toBeLessThan(300);
    }
    if (fresh.length === 0 || confirms) world = next;

    const stored = await yard.reread(job);
    expectSamePlan(stored, world.jobs[jobIndex]);
    // The arrival window holds nobody, so the model takes it from the server.
    world.jobs[jobIndex].arrival = (Date.parse(stored.arrivalStart) - Date.parse(instant(0))) / 60_000;
  }
}

test(
  'no overlap comes about without a confirmation, and no free slot is refused',
  { timeout: 180_000 },
  async () => {
    const refusedChanges = new Set();
    const steps = fc.array(step, { minLength: 50, maxLength: 50 });
    await fc.assert(
      fc.asyncProperty(steps, (played) => play(played, refusedChanges)),
      { seed: 630, numRuns: 12, unbiased: true, endOnFailure: true },
    );
    // The play proves little unless many kinds of change run into someone.
    expect(refusedChanges.size).toBeGreaterThanOrEqual(6);
  },
);
