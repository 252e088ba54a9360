import { addDays } from '@walkboard/domain/time';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { apiClient } from '../../dev/apiClient';
import { serverForFile } from '../support/serverForFile';
import { startServerProcess } from '../../dev/serverProcess';
import { newYard, TUESDAY } from '../support/yard';

const server = await serverForFile();
const processes = await Promise.all([1, 2].map(() => startServerProcess(server.environment)));
const stopProcesses = () => Promise.all(processes.map(({ stop }) => stop()));
afterAll(stopProcesses);

const many = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Sends the requests at once, in turn to each process, and counts their statuses. */
async function race({ owner }, requests) {
  const answers = await Promise.all(
    requests.map((request, index) => apiClient(processes[index % 2].url, owner.token).attempt(...request)),
  );
  return answers.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
}

test.each([10, 50])('of %i requests at once for one person, exactly one is saved', async (count) => {
  const yard = await newYard(server);
  const jobs = await many(count, () => yard.book());
  const requests = jobs.map(({ days }) => [
    'createAssignment',
    { body: { jobDayId: days[0].id, userIds: [yard.ana.id] } },
  ]);
  expect(await race(yard, requests)).toEqual({ 201: 1, 409: count - 1 });
  expect(
    await server.db.selectFrom('assignments').select('id').where('companyId', '=', yard.id).execute(),
  ).toHaveLength(1);
});

test('every kind of change races for the same crew, named in any order, and one wins', async () => {
  const yard = await newYard(server);
  const requests = await many(24, async (index) => {
    const people = index % 3 ? [yard.ana, yard.ben] : [yard.ben, yard.ana];
    const crew = { truckId: yard.truck.id, userIds: people.map(({ id }) => id) };
    const {
      days: [wanted],
      arrivalStart,
      arrivalEnd,
    } = await yard.book();
    const job = await yard.book({ date: addDays(TUESDAY, index + 1) });
    await yard.assign(job, people, crew);
    return [
      ['saveDayAssignments', { params: { id: wanted.id }, body: { assignments: [crew] } }],
      ['rescheduleJob', { params: { id: job.id }, body: { date: TUESDAY } }],
      ['updateDay', { params: { id: job.days[0].id }, body: { date: TUESDAY } }],
      ['updateJob', { params: { id: job.id }, body: { arrivalStart, arrivalEnd } }],
    ][index % 4];
  });
  expect(await race(yard, requests)).toEqual({ 200: 1, 409: 23 });
});

// A retry would hide a deadlock from the callers. PostgreSQL counts them, at the latest when a connection ends.
test('none of those races met a deadlock', async () => {
  await stopProcesses();
  const { rows } =
    await sql`select deadlocks from pg_stat_database where datname = current_database()`.execute(server.db);
  expect(rows).toEqual([{ deadlocks: 0 }]);
});
