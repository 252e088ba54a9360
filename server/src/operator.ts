import { parseArgs } from 'node:util';
import { field } from '@walkboard/domain/api/fields';
import { normalPhone } from '@walkboard/domain/phone';
import type { Updateable } from 'kysely';
import { createCompany } from './company/createCompany';
import { connect, type Db } from './db/connection';
import { migrate } from './db/migrate';
import type { Tables } from './db/tables';
import { exitWith } from './exitWith';
import { environment, readDatabaseUrl } from './settings';

const USAGE = `Usage: npm run company -- COMMAND
  create --name NAME --timezone ZONE --currency USD --owner-name NAME --owner-email EMAIL
  list
  deactivate ID
  activate ID
  sms-number ID NUMBER`;

async function change(db: Db, id: string | undefined, changes: Updateable<Tables['companies']>) {
  const changed =
    id &&
    field.id.safeParse(id).success &&
    (await db
      .updateTable('companies')
      .set(changes)
      .where('id', '=', id)
      .returning('name')
      .executeTakeFirst());
  if (!changed) throw new Error(`No company has the id "${id ?? ''}". The command list shows them all.`);
  return changed.name;
}

const COMMANDS: Record<string, (db: Db, args: string[]) => Promise<string>> = {
  async create(db, args) {
    const text = { type: 'string' } as const;
    const options = { name: text, timezone: text, currency: text, 'owner-name': text, 'owner-email': text };
    return (await createCompany(db, parseArgs({ args, options }).values)).companyId;
  },
  async list(db) {
    const companies = await db.selectFrom('companies').selectAll().orderBy('name').execute();
    return companies
      .map(({ id, active, smsNumber, name }) =>
        [id, active ? 'active' : 'inactive', smsNumber ?? '-', name].join('\t'),
      )
      .join('\n');
  },
  deactivate: async (db, [id]) => `${await change(db, id, { active: false })} is inactive.`,
  activate: async (db, [id]) => `${await change(db, id, { active: true })} is active.`,
  async 'sms-number'(db, [id, ...typed]) {
    const companies = await db.selectFrom('companies').selectAll().execute();
    const smsNumber = normalPhone(
      typed.join(' '),
      companies.find((company) => company.id === id)?.country ?? 'US',
    );
    if (!smsNumber) throw new Error('Give a whole phone number, such as +12125550100.');
    const holder = companies.find((company) => company.smsNumber === smsNumber && company.id !== id);
    if (holder) throw new Error(`${holder.name} already texts from ${smsNumber}.`);
    return `${await change(db, id, { smsNumber })} texts from ${smsNumber}.`;
  },
};

async function main([name = '', ...args]: string[]) {
  const command = COMMANDS[name];
  if (!command) throw new Error(USAGE);
  const database = connect(readDatabaseUrl(environment()));
  await migrate(database);
  console.log(await command(database.db, args));
  await database.pool.end();
}

main(process.argv.slice(2)).catch(exitWith);
