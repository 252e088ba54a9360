import { expect, test } from 'vitest';
import { endAtTime, isLeftRunning } from './leftRunning';
import { fromWallClock } from './time';

const ZONE = 'America/New_York';
/** Written "07 14:00": a day of January 2027 and a time. */
const at = (written) => fromWallClock(`2027-01-${written.slice(0, 2)}`, written.slice(3), ZONE);

test.each([
  ['a long day', '07 07:00', '07 22:30', '07 13:00', false],
  ['a move that runs past midnight', '07 15:00', '08 01:30', '07 19:00', false],
  ['a night shift', '07 22:00', '08 06:30', '08 06:00', false],
  ['an early start', '08 03:00', '08 15:00', '07 13:00', false],
  ["yesterday's last stage", '07 21:30', '08 06:30', '07 19:00', true],
  ['a night shift, by the next evening', '08 03:00', '08 21:30', '08 06:00', true],
])('left running: %s', (_what, start, now, plannedEnd, expected) => {
  const planned = [{ start: at('07 09:00'), end: at(plannedEnd) }];
  expect(isLeftRunning({ kind: 'loading', start: at(start) }, planned, at(now), ZONE)).toBe(expected);
  expect(isLeftRunning({ kind: 'break', start: at(start) }, planned, at(now), ZONE)).toBe(false);
});

test('an end time counts from the start of its entry, and never lies before it', () => {
  const start = '2027-01-07T19:00:30.000Z';
  expect(['17:30', '01:00', '14:00'].map((time) => endAtTime(start, time, ZONE))).toEqual([
    at('07 17:30'),
    at('08 01:00'),
    start,
  ]);
});
