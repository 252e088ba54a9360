import { environment, readDatabaseUrl } from '@walkboard/server/settings';
import pg from 'pg';

const LOCAL_SERVER = 'postgres://postgres:postgres@localhost:5432/walkboard_dev';

/** DATABASE_URL, or the server on localhost. With `name`, another database on the same server. */
export function databaseUrl(name?: string): string {
  const url = new URL(readDatabaseUrl({ DATABASE_URL: LOCAL_SERVER, ...environment() }));
  if (name ?? url.pathname.length <= 1) url.pathname = name ?? 'walkboard_dev';
  return url.href;
}

/** Runs one statement in the server's maintenance database. If it cannot get in, the error says what to set. */
export async function administer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const url = databaseUrl('postgres');
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(url).host}: ${error.message || error.code}.\n` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/walkboard_dev for a user who may create databases.',
    );
  });
  return client.query(statement, values).finally(() => client.end());
}

export async function createIfMissing(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (!rowCount)
    await administer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
}

/** Not `with (force)`, which refuses an ordinary user while autovacuum is at work. A plain drop stops autovacuum. */
export async function dropDatabase(name: string): Promise<void> {
  await administer(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await administer(`drop database if exists ${pg.escapeIdentifier(name)}`);
}
