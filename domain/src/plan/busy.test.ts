import { describe, expect, test } from 'vitest';
import { absenceSpans, overrunSpans } from './busy';
import { assignmentSpans, standingClashes } from './clashes';

const at = (hour: number) => new Date(Date.UTC(2027, 5, 1, 0, hour * 60)).toISOString();
const job = { id: 'job', number: 1 };
const crew = (id: string, from: number, to: number) => ({
  id,
  jobDayId: 'day',
  userIds: ['ana'],
  truckId: null,
  start: at(from),
  end: at(to),
});

describe('a running clock', () => {
  const crews = [crew('packing', 9, 12), crew('loading', 12, 16), crew('unloading', 32, 36)];
  const overrun = (since: number, now: number) =>
    overrunSpans({ job, userId: 'ana', since: at(since), crews }, at(now));

  test('is on time while any of its assignments lasts', () => {
    expect(overrun(9, 14)).toEqual([]);
  });

  test('is late after the last one ended, also in an entry that began since', () => {
    const late = [{ assignmentId: 'loading', start: at(16), end: at(17.5) }];
    expect(overrun(9, 17)).toMatchObject(late);
    expect(overrun(16.5, 17)).toMatchObject(late);
  });

  test('is early, not late, when it starts ahead of the next day', () => {
    expect(overrun(31.5, 31.75)).toEqual([]);
  });
});

test('standing clashes are each found once, and two absences make none', () => {
  const busy = [
    ...[crew('late', 14, 15), crew('long', 8, 18), crew('early', 9, 14)].flatMap((one) =>
      assignmentSpans(job, one),
    ),
    ...[crew('off', 17, 22), crew('sick', 20, 24)].flatMap((one) => absenceSpans({ ...one, reason: one.id })),
  ];
  expect(standingClashes(busy).map((pair) => pair.map((span) => span.assignmentId ?? span.reason))).toEqual([
    ['long', 'early'],
    ['long', 'late'],
    ['long', 'off'],
  ]);
});
