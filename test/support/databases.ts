import { randomBytes } from 'node:crypto';
import { connect } from '@walkboard/server/db/connection';
import { migrate } from '@walkboard/server/db/migrate';
import { administer, createIfMissing, databaseUrl, dropDatabase } from '../../dev/database';

const newName = () => `walkboard_test_${randomBytes(6).toString('hex')}`;

/** The global set-up of a test run: one migrated database, which each server's own is copied from. */
export default async function prepareTemplate() {
  const name = newName();
  await createIfMissing(databaseUrl(name));
  const database = connect(databaseUrl(name));
  await migrate(database).finally(() => database.pool.end());
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}

export async function newDatabase(template = process.env.TEST_TEMPLATE_DATABASE) {
  const name = newName();
  await administer(`create database ${name} template ${template}`);
  return { url: databaseUrl(name), drop: () => dropDatabase(name) };
}
