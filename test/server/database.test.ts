import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

test.each([
  ['jobs', 'id'],
  ['jobs', 'customerId'],
  ['customers', 'id'],
  ['job_days', 'id'],
  ['job_days', 'jobId'],
  ['assignments', 'id'],
  ['assignments', 'jobId'],
  ['absences', 'id'],
  ['notes', 'id'],
  ['notes', 'jobId'],
])(
  'before any table is analysed, %s are found by their %s and not by their company',
  async (table, column) => {
    const plan = await server.db
      .selectFrom(table)
      .selectAll()
      .where(column, '=', randomUUID())
      .where('companyId', '=', randomUUID())
      .explain();
    expect(plan.map((row) => row['QUERY PLAN']).join('\n')).toMatch(
      new RegExp(`Index Cond: .*\\("?${column}"? =`),
    );
  },
);

test.each([
  '2027-03-14T07:00:00.000Z',
  '2027-03-14T07:00:00.500Z',
  '2027-03-14T07:00:00.050Z',
  '1969-12-31T23:59:59.999Z',
])('the instant %s comes back as it was written', async (instant) => {
  const { rows } = await sql`select ${instant}::timestamptz as at`.execute(server.db);
  expect(rows).toEqual([{ at: instant }]);
});

test.each([0, 1, 3])('a list of %i ids comes back as it was written', async (length) => {
  const ids = Array.from({ length }, () => randomUUID());
  const { rows } = await sql`select ${ids}::uuid[] as ids`.execute(server.db);
  expect(rows).toEqual([{ ids }]);
});
