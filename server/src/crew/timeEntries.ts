import type { Db } from '../db/connection';

export function selectEntries(db: Db) {
  return db
    .selectFrom('time_entries')
    .innerJoin('users', 'users.id', 'time_entries.userId')
    .selectAll('time_entries')
    .select('users.name as userName');
}
