import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hoursSpan, overlaps } from '../time';
import { pickList, replacementsFor } from './ranking';
import { smallestFleet } from './smallestFleet';
import { suggestCrew } from './suggestCrew';

const zone = 'America/New_York';
const hours = (from, to, date = '2027-03-02') => hoursSpan(date, from, to, zone);
const dayOn = (id, date, fields = {}) => ({
  id,
  date,
  stage: 'loading',
  overnightOnTruck: false,
  ...hours('09:00', '13:00', date),
  ...fields,
});
const crewOn = (day, fields) => ({
  id: `on ${day.id}`,
  jobDayId: day.id,
  truckId: null,
  userIds: [],
  leadId: null,
  driverId: null,
  start: day.start,
  end: day.end,
  ...fields,
});
const spans = (holder, busy) =>
  busy.map((span, index) => ({
    key: `${index}`,
    kind: 'assignment',
    jobId: 'other',
    assignmentId: 'other',
    ...holder,
    ...span,
  }));

const truck = (id, capacityCuFt, ...busy) => ({
  id,
  name: id,
  capacityCuFt,
  busy: spans({ truckId: id }, busy),
});
const person = (id, role, { busy = [], ...fields } = {}) => ({
  id,
  name: id,
  role,
  canDrive: role === 'driver',
  canLead: ['foreman', 'owner'].includes(role),
  weekMinutes: 0,
  busy: spans({ userId: id }, busy),
  ...fields,
});

const STAFF = [
  person('Fay', 'foreman'),
  person('Dan', 'driver'),
  person('Hal', 'helper'),
  person('Ian', 'helper'),
];
const FLEET = [truck('large', 1700), truck('small', 450), truck('medium', 1100)];

function boardOf({
  people = STAFF,
  trucks = FLEET,
  day = dayOn('day', '2027-03-02'),
  before = [],
  ...job
} = {}) {
  const usual = {
    id: 'job',
    number: 1,
    status: 'booked',
    closedAt: null,
    moversCount: 3,
    volumeCuFt: 900,
    assignments: [],
  };
  return { people, trucks, day, zone, job: { ...usual, days: [...before, day], ...job } };
}

function suggest({ picked = [], ...setting } = {}) {
  let made = 0;
  return suggestCrew(boardOf(setting), picked, () => `new ${made++}`);
}

const trucksOf = ({ crews }) => crews.map(({ truckId }) => truckId);

describe('trucks', () => {
  test.each([
    [450, ['small']],
    [451, ['medium']],
    [1500, ['large']],
    [2000, ['large', 'small']],
    [null, ['large']],
  ])('a volume of %s gets %j', (volumeCuFt, expected) => {
    expect(trucksOf(suggest({ volumeCuFt })).sort()).toEqual(expected);
  });

  test('two middling trucks beat a large and a small one that leave more room', () => {
    const fleet = [1700, 1000, 1000, 450].map((capacityCuFt) => ({ capacityCuFt }));
    expect(smallestFleet(fleet, 1900)).toEqual([{ capacityCuFt: 1000 }, { capacityCuFt: 1000 }]);
  });

  test('a packing day gets none', () => {
    const day = dayOn('day', '2027-03-02', { stage: 'packing' });
    expect(suggest({ day })).toMatchObject({
      crews: [{ truckId: null, userIds: ['Fay', 'Hal', 'Ian'] }],
      unfilled: [],
    });
  });

  test('one that stays loaded must be free for the night too', () => {
    const trucks = [truck('evening', 1000, hours('17:00', '20:00')), truck('idle', 1700)];
    expect(trucksOf(suggest({ trucks }))).toEqual(['evening']);
    expect(
      trucksOf(suggest({ trucks, day: dayOn('day', '2027-03-02', { overnightOnTruck: true }) })),
    ).toEqual(['idle']);
  });
});

describe('people', () => {
  test('a lead, a driver and the helper with the fewest hours', () => {
    const people = [
      ...STAFF.slice(0, 2),
      person('Hal', 'helper', { weekMinutes: 600 }),
      person('Ian', 'helper', { weekMinutes: 60 }),
    ];
    expect(suggest({ people })).toMatchObject({
      crews: [{ truckId: 'medium', userIds: ['Fay', 'Dan', 'Ian'], leadId: 'Fay', driverId: 'Dan' }],
      unfilled: [],
    });
  });

  test('the lead drives when no driver is free', () => {
    const people = [
      person('Fay', 'foreman', { canDrive: true }),
      person('Dan', 'driver', { busy: [hours('12:00', '15:00')] }),
      ...STAFF.slice(2),
    ];
    expect(suggest({ people }).crews).toMatchObject([{ userIds: ['Fay', 'Hal', 'Ian'], driverId: 'Fay' }]);
  });

  test('with two trucks and one driver, the lead drives the other', () => {
    const people = [person('Fay', 'foreman', { canDrive: true }), ...STAFF.slice(1)];
    const { crews, unfilled } = suggest({ people, volumeCuFt: 2000, moversCount: 4 });
    expect(crews.map(({ driverId, userIds }) => [driverId, userIds.length])).toEqual([
      ['Fay', 2],
      ['Dan', 2],
    ]);
    expect(unfilled).toEqual([]);
  });

  test('the owner goes only if already out on jobs that week, and only as the last resort', () => {
    const withOwner = (weekMinutes, staff) =>
      suggest({ people: [person('Olive', 'owner', { weekMinutes }), ...staff] });
    expect(withOwner(0, STAFF.slice(1)).unfilled).toEqual(['noLead']);
    expect(withOwner(60, STAFF.slice(1)).crews[0].leadId).toBe('Olive');
    expect(withOwner(60, STAFF).crews[0].leadId).toBe('Fay');
  });

  test('what was picked by hand stays, and is completed', () => {
    const picked = [crewOn(dayOn('day', '2027-03-02'), { truckId: 'large', userIds: ['Ian'] })];
    expect(suggest({ picked }).crews).toMatchObject([
      { id: 'on day', truckId: 'large', userIds: ['Ian', 'Fay', 'Dan'] },
    ]);
  });

  test('picks that are busy give way to free ones, and the crew keeps its size', () => {
    const busy = [hours('12:00', '15:00')];
    const picked = [crewOn(dayOn('day', '2027-03-02'), { truckId: 'taken', userIds: ['Fay', 'Bea', 'Hal'] })];
    const people = [...STAFF, person('Bea', 'driver', { busy })];
    const trucks = [...FLEET, truck('taken', 1000, ...busy)];
    expect(suggest({ picked, people, trucks, moversCount: null, volumeCuFt: null })).toMatchObject({
      crews: [{ id: 'on day', truckId: 'medium', userIds: ['Fay', 'Hal', 'Dan'], driverId: 'Dan' }],
      takenOff: ['taken', 'Bea'],
      unfilled: [],
    });
  });

  test('it says what it could not fill', () => {
    expect(
      suggest({ people: [person('Hal', 'helper')], trucks: [truck('small', 450)] }).unfilled.sort(),
    ).toEqual(['fewMovers', 'noDriver', 'noLead', 'overCapacity']);
    expect(suggest({ people: [], trucks: [] })).toEqual({
      crews: [],
      takenOff: [],
      unfilled: ['noTruck', 'fewMovers'],
    });
  });
});

describe('the day before', () => {
  const first = dayOn('first', '2027-03-01', { overnightOnTruck: true });
  const tired = { weekMinutes: 2000 };
  const setting = {
    before: [first],
    day: dayOn('day', '2027-03-02', { stage: 'unloading' }),
    people: [
      ...STAFF,
      person('Gus', 'foreman', { ...tired, canDrive: true }),
      person('Joe', 'helper', tired),
      person('Kim', 'helper', tired),
    ],
    assignments: [crewOn(first, { truckId: 'large', userIds: ['Gus', 'Joe', 'Kim'] })],
  };

  test('its crew and its loaded truck come back, whatever their hours and size', () => {
    expect(suggest(setting).crews).toMatchObject([{ truckId: 'large', userIds: ['Gus', 'Joe', 'Kim'] }]);
  });

  test('no empty truck is sent in the place of the loaded one', () => {
    const trucks = [truck('large', 1700, hours('09:00', '11:00')), truck('medium', 1100)];
    expect(suggest({ ...setting, trucks })).toMatchObject({
      crews: [{ truckId: null }],
      unfilled: ['loadedTruck'],
    });
    const picked = [crewOn(setting.day, { truckId: 'large' })];
    expect(suggest({ ...setting, trucks, picked })).toMatchObject({
      crews: [{ truckId: 'large' }],
      unfilled: ['loadedTruck'],
    });
  });
});

test('a driver is replaced by free drivers first, then by others who are free, and by the busy last', () => {
  const crew = crewOn(dayOn('day', '2027-03-02'), {
    truckId: 'large',
    userIds: ['Fay', 'Dan'],
    leadId: 'Fay',
    driverId: 'Dan',
  });
  const people = [
    ...STAFF,
    person('Bea', 'driver', { busy: [hours('08:00', '10:00')] }),
    person('Zoe', 'driver', { weekMinutes: 900 }),
  ];
  const offered = replacementsFor(boardOf({ people, assignments: [crew] }), crew, 'Dan');
  expect(offered.map(({ id, misfits }) => [id, ...misfits])).toEqual([
    ['Zoe'],
    ['Hal', 'cannotDrive'],
    ['Ian', 'cannotDrive'],
    ['Bea'],
  ]);
});

test('a helper is replaced by another helper before a foreman or a driver with fewer hours', () => {
  const crew = crewOn(dayOn('day', '2027-03-02'), { userIds: ['Hal'] });
  const people = [...STAFF.slice(0, 3), person('Ian', 'helper', { weekMinutes: 900 })];
  const offered = replacementsFor(boardOf({ people, assignments: [crew] }), crew, 'Hal');
  expect(offered.map(({ id }) => id)).toEqual(['Ian', 'Fay', 'Dan']);
});

test('a picker tells of the tight or long hours that a pick would bring about, and lists those people later', () => {
  const people = [
    person('tight', 'helper', { busy: [hours('13:15', '17:00')] }),
    person('late night', 'driver', { busy: [hours('18:00', '01:00', '2027-03-01')] }),
    person('long day', 'driver', { busy: [hours('18:00', '23:30')] }),
    person('no driver', 'helper', { busy: [hours('18:00', '01:00', '2027-03-01')] }),
    person('tired anyway', 'driver', { busy: [hours('05:00', '21:00', '2027-03-03')] }),
  ];
  const board = boardOf({ people });
  const rows = pickList(board, crewOn(board.day, {}), people);
  expect(
    rows.map(({ id, advisories }) => [id, ...advisories.flatMap(({ kind, minutes }) => [kind, minutes])]),
  ).toEqual([
    ['no driver'],
    ['tired anyway'],
    ['tight', 'tightGap', 15],
    ['late night', 'shortRest', 8 * 60],
    ['long day', 'longDay', 14.5 * 60],
  ]);
});

test('it never picks anyone busy or twice, and reports a gap only if nobody free could fill it', () => {
  const clock = fc.integer({ min: 0, max: 23 }).map((hour) => `${String(hour).padStart(2, '0')}:00`);
  const kind = fc.constantFrom('assignment', 'absence', 'overnight', 'overrun');
  const busy = fc.array(
    fc.tuple(clock, clock, kind).map(([from, to, kind]) => ({ ...hours(from, to), kind })),
    { maxLength: 1 },
  );
  const setting = fc.record({
    people: fc
      .array(
        fc.record({
          role: fc.constantFrom('foreman', 'driver', 'helper'),
          canDrive: fc.boolean(),
          weekMinutes: fc.nat(3000),
          busy,
        }),
        { maxLength: 20, size: 'max' },
      )
      .map((all) => all.map((fields, index) => person(`person ${index}`, fields.role, fields))),
    trucks: fc
      .array(fc.tuple(fc.integer({ min: 200, max: 2000 }), busy), { maxLength: 8 })
      .map((all) => all.map(([capacity, taken], index) => truck(`truck ${index}`, capacity, ...taken))),
    volumeCuFt: fc.option(fc.nat(4000)),
    moversCount: fc.option(fc.nat(8)),
  });

  const morning = hours('09:00', '13:00');
  const property = fc.property(setting, (given) => {
    const { crews, unfilled } = suggest(given);
    const picked = crews.flatMap(({ truckId, userIds }) => userIds.concat(truckId ?? []));
    const isFree = (holder) => !holder.busy.some((span) => overlaps(span, morning));
    const leftOver = (holders) => holders.filter((holder) => isFree(holder) && !picked.includes(holder.id));

    expect(
      [...given.people, ...given.trucks].filter((holder) => !isFree(holder) && picked.includes(holder.id)),
    ).toEqual([]);
    expect(new Set(picked).size).toBe(picked.length);
    const couldFill = {
      noTruck: leftOver(given.trucks),
      overCapacity: given.volumeCuFt ? leftOver(given.trucks) : [],
      fewMovers: leftOver(given.people),
      noLead: leftOver(given.people).filter(({ canLead }) => canLead),
      noDriver: given.people.filter(
        (each) => isFree(each) && each.canDrive && !crews.some(({ driverId }) => driverId === each.id),
      ),
    };
    expect(unfilled.flatMap((gap) => couldFill[gap])).toEqual([]);
  });
  fc.assert(property, { seed: 630, numRuns: 300 });
});

test('a crew that has another job that date stays together, and on its truck if the load fits', () => {
  const afternoon = hours('14:00', '17:00');
  const tired = { busy: [afternoon], weekMinutes: 180 };
  const people = [
    person('Fay', 'foreman', tired),
    person('Dan', 'driver'),
    person('Don', 'driver', tired),
    person('Hal', 'helper'),
    person('Ian', 'helper', tired),
  ];
  const trucks = [truck('small', 450), truck('medium', 1100, afternoon), truck('large', 1700)];
  const crewsFor = (volumeCuFt) => suggest({ people, trucks, volumeCuFt }).crews;
  expect(crewsFor(400)).toMatchObject([{ truckId: 'medium', userIds: ['Fay', 'Don', 'Ian'] }]);
  expect(crewsFor(1200)).toMatchObject([{ truckId: 'large' }]);
  expect(crewsFor(null)).toMatchObject([{ truckId: 'large' }]);
});
