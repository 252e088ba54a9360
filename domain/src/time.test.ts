import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromWallClock, hoursSpan, minutesBetween, monthSpan, startOfWeek, toWallClock } from './time';

const zone = 'America/New_York';

test.each([
  ['2027-03-13', 7],
  ['2027-11-06', 9],
])('22:00 to 06:00 from %s lasts %i hours', (date, hours) => {
  const { start, end } = hoursSpan(date, '22:00', '06:00', zone);
  expect(minutesBetween(start, end)).toBe(hours * 60);
});

test('dates, weeks and months are counted in the zone of the company', () => {
  expect(toWallClock('2027-02-01T04:30:00.000Z', zone)).toEqual({ date: '2027-01-31', time: '23:30' });
  expect(startOfWeek('2027-01-31')).toBe('2027-01-25');
  expect(monthSpan('2027-03-31', zone)).toEqual({
    start: '2027-03-01T05:00:00.000Z',
    end: '2027-04-01T04:00:00.000Z',
  });
});

test('a repeated hour means the first, and a skipped one moves on', () => {
  expect(fromWallClock('2027-11-07', '01:30', zone)).toBe('2027-11-07T05:30:00.000Z');
  expect(fromWallClock('2027-03-14', '02:30', zone)).toBe('2027-03-14T07:30:00.000Z');
});

test('what a clock shows survives the trip through an instant', () => {
  const zones = fc.constantFrom(zone, 'Europe/Madrid', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  const dates = fc.date({ min: new Date('2026-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, zones, (at, someZone) => {
      const shown = toWallClock(at.toISOString(), someZone);
      expect(toWallClock(fromWallClock(shown.date, shown.time, someZone), someZone)).toEqual(shown);
    }),
    { seed: 1, numRuns: 300 },
  );
});
