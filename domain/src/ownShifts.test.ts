import { expect, test } from 'vitest';
import type { Job } from './api/records/job';
import { ownShifts } from './ownShifts';
import { hoursSpan } from './time';

const zone = 'America/New_York';
const [YESTERDAY, TODAY] = ['2027-01-07', '2027-01-08'];

function datesShown(status: Job['status'], worked: string[], { endTime = '17:00', days = worked } = {}) {
  const assignments = worked.map((date) => ({ userIds: ['me'], ...hoursSpan(date, '09:00', endTime, zone) }));
  const job = { id: 'job', status, assignments, days: days.map((date) => ({ date })) } as Job;
  return ownShifts({ jobs: [job], clockJobId: null }, 'me', TODAY, zone).map(({ date }) => date);
}

test("yesterday's work stays while it runs past midnight or awaits its close-out", () => {
  expect(datesShown('booked', [YESTERDAY], { endTime: '02:00' })).toEqual([null]);
  expect(datesShown('in_progress', [YESTERDAY])).toEqual([null]);
  expect(datesShown('completed', [YESTERDAY])).toEqual([]);
  expect(datesShown('booked', [YESTERDAY])).toEqual([]);
});

test('a finished day of a longer move is not still running', () => {
  expect(datesShown('in_progress', [YESTERDAY, TODAY])).toEqual([TODAY]);
  expect(datesShown('in_progress', [YESTERDAY], { days: [YESTERDAY, TODAY] })).toEqual([]);
});

test("a completed job goes below the rest of its date's work", () => {
  const jobOf = (id: string, status: Job['status'], date: string, from: string) =>
    ({ id, status, assignments: [{ userIds: ['me'], ...hoursSpan(date, from, '18:00', zone) }] }) as Job;
  const jobs = [
    jobOf('tomorrow', 'booked', '2027-01-09', '08:00'),
    jobOf('done', 'completed', TODAY, '08:00'),
    jobOf('next', 'booked', TODAY, '14:00'),
  ];
  expect(ownShifts({ jobs }, 'me', TODAY, zone).map(({ job }) => job.id)).toEqual([
    'next',
    'done',
    'tomorrow',
  ]);
});
