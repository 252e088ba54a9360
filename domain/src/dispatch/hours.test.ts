import { expect, test } from 'vitest';
import { hoursSpan, minutesBetween } from '../time';
import { daysOfAbsence, spanOfAbsence } from './absences';
import { crewHours } from './hours';

const zone = 'America/New_York';
const dayOf = (date, from, to) => ({ date, ...hoursSpan(date, from, to, zone) });

test.each([
  ['yard time', ['09:00', '13:00'], ['07:30', '14:00'], '2027-03-02'],
  ['an evening crew', ['06:00', '10:00'], ['22:00', '02:00'], '2027-03-02'],
  ['the second shift of a night', ['22:00', '06:00'], ['02:00', '06:00'], '2027-03-03'],
  ['yard time before midnight', ['00:30', '06:00'], ['23:30', '06:00'], '2027-03-01'],
])('%s starts on the right date', (_name, [from, to], [startTime, endTime], date) => {
  const day = dayOf('2027-03-02', from, to);
  expect(crewHours(day, day, { startTime, endTime }, zone)).toEqual(
    hoursSpan(date, startTime, endTime, zone),
  );
});

test('a start in the repeated hour stays when only the end changes', () => {
  const day = { date: '2027-11-07', start: '2027-11-07T06:30:00.000Z', end: '2027-11-07T07:30:00.000Z' };
  expect(crewHours(day, day, { startTime: '01:30', endTime: '03:00' }, zone)).toEqual({
    start: day.start,
    end: '2027-11-07T08:00:00.000Z',
  });
});

test.each([
  [{ allDay: true, firstDate: '2027-03-14', lastDate: null }, 23],
  [{ allDay: true, firstDate: '2027-03-01', lastDate: '2027-03-03' }, 72],
  [{ allDay: false, firstDate: '2027-03-01', lastDate: null, startTime: '22:00', endTime: '06:00' }, 8],
  [
    { allDay: false, firstDate: '2027-03-01', lastDate: '2027-03-03', startTime: '12:00', endTime: '08:00' },
    44,
  ],
])('the absence %j lasts %i hours, and reads back the same', (days, hours) => {
  const span = spanOfAbsence(days, zone);
  expect(minutesBetween(span.start, span.end)).toBe(hours * 60);
  expect(spanOfAbsence(daysOfAbsence(span, zone), zone)).toEqual(span);
});
