import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CLOCK_ACTIONS, crewStage, deriveEntries, minutesByStage, workedMinutes } from './clock';
import { addMinutes } from './time';

const at = (time) => `2027-01-08T${time}:00.000Z`;

/** Each tap is written "09:00 start", with "B" after it for the second job. */
function entriesOf(written, closedAt = null) {
  const taps = written.split(', ').map((tap, index) => {
    const [time, action, jobId = 'A'] = tap.split(' ');
    return { id: `tap ${index}`, jobId, action, at: at(time), late: false };
  });
  return deriveEntries(taps, null, new Map([['A', closedAt && at(closedAt)]]));
}

const shown = (entries) =>
  entries
    .map(
      ({ jobId, kind, start, end }) => `${jobId} ${kind} ${start.slice(11, 16)}-${end?.slice(11, 16) ?? ''}`,
    )
    .join(', ');

test.each([
  ['09:00 start, 09:10 loading', 'A loading 09:00-'],
  ['09:00 start, 09:11 loading', 'A work 09:00-09:11, A loading 09:11-'],
  ['09:00 start, 09:01 loading, 09:05 driving', 'A loading 09:00-09:05, A driving 09:05-'],
  ['09:00 driving', 'A driving 09:00-'],
  [
    '09:00 loading, 10:00 break, 10:15 resume',
    'A loading 09:00-10:00, A break 10:00-10:15, A loading 10:15-',
  ],
  ['09:00 start, 09:02 break, 09:04 driving', 'A work 09:00-09:02, A break 09:02-09:04, A driving 09:04-'],
  ['09:00 loading, 09:30 start, 09:40 loading, 09:50 resume', 'A loading 09:00-'],
  ['09:00 break, 09:10 resume, 09:20 stop', ''],
  ['09:00 start, 11:00 start B, 11:05 stop, 11:10 break', 'A work 09:00-11:00, B work 11:00-'],
])('%s gives %s', (taps, entries) => {
  expect(shown(entriesOf(taps))).toBe(entries);
});

test.each([
  ['09:00 start', 'A work 09:00-15:00'],
  ['09:00 start, 15:05 stop', 'A work 09:00-15:05'],
  ['09:00 start, 18:00 start B', 'A work 09:00-15:00, B work 18:00-'],
  ['09:00 start, 12:00 start B', 'A work 09:00-12:00, B work 12:00-'],
])('with job A closed at 15:00, %s gives %s', (taps, entries) => {
  expect(shown(entriesOf(taps, '15:00'))).toBe(entries);
});

test('breaks are listed but not worked, and an open entry counts until now', () => {
  const entries = entriesOf('09:00 loading, 10:00 break, 10:15 resume');
  expect(workedMinutes(entries, at('10:45'))).toBe(90);
  expect(minutesByStage(entries, at('10:45'))).toEqual([
    { kind: 'loading', minutes: 90 },
    { kind: 'break', minutes: 15 },
  ]);
});

test.each([
  [['loading', 'driving', 'work'], 'driving'],
  [['work', 'break'], 'work'],
  [['break', 'break'], 'break'],
  [[], undefined],
])('a crew whose clocks show %j is at %s', (kinds, stage) => {
  expect(crewStage(kinds.map((kind) => ({ kind })))).toBe(stage);
});

test('taps in any order give the same entries, which never overlap, and only the last can be open', () => {
  const instant = fc.nat(60).map((minutes) => addMinutes(at('09:00'), minutes));
  const tap = fc.record({
    id: fc.uuid(),
    jobId: fc.constantFrom('A', 'B'),
    action: fc.constantFrom(...CLOCK_ACTIONS),
    at: instant,
    late: fc.boolean(),
  });
  const twoOrders = fc
    .uniqueArray(tap, { selector: ({ id }) => id, maxLength: 30, size: 'max' })
    .chain((taps) => fc.tuple(fc.constant(taps), fc.shuffledSubarray(taps, { minLength: taps.length })));
  fc.assert(
    fc.property(twoOrders, fc.option(instant), ([taps, shuffled], closedAt) => {
      const closings = new Map([['A', closedAt]]);
      const entries = deriveEntries(taps, null, closings);
      expect(deriveEntries(shuffled, null, closings)).toEqual(entries);
      const edges = entries.flatMap(({ start, end }) => [start, end ?? 'open']);
      expect(edges).toEqual(edges.toSorted());
    }),
    { seed: 7, numRuns: 300 },
  );
});
