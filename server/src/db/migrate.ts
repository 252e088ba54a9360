import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type pg from 'pg';
import type { Db } from './connection';
import company from './migrations/001_company';
import jobs from './migrations/002_jobs';
import dispatch from './migrations/003_dispatch';
import notices from './migrations/004_notices';
import inventory from './migrations/005_inventory';
import notes from './migrations/006_notes';
import billing from './migrations/007_billing';
import crew from './migrations/008_crew';
import messages from './migrations/009_messages';
import searchKeys from './migrations/010_search_keys';
import damage from './migrations/011_damage';

/** Add to the end. A migration that has been released is never edited. */
const SCRIPTS = {
  '001_company': company,
  '002_jobs': jobs,
  '003_dispatch': dispatch,
  '004_notices': notices,
  '005_inventory': inventory,
  '006_notes': notes,
  '007_billing': billing,
  '008_crew': crew,
  '009_messages': messages,
  '010_search_keys': searchKeys,
  '011_damage': damage,
};

const migrations = Object.fromEntries(
  Object.entries(SCRIPTS).map(([name, script]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(script).execute(db)) },
  ]),
);

/** Brings our tables and the task queue's up to date. Processes that start together take turns. */
export async function migrate({ db, pool }: { db: Db; pool: pg.Pool }): Promise<void> {
  await db.transaction().execute(async (turn) => {
    await sql`select pg_advisory_xact_lock(hashtext('walkboard migrations'))`.execute(turn);
    const provider = { getMigrations: () => Promise.resolve(migrations) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error)
      throw new Error(`The database could not be migrated: ${(error as Error).message}`, { cause: error });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  });
}
