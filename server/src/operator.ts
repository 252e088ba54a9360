import { parseArgs } from 'node:util';
import { field } from '@walkboard/domain/api/fields';
import { normalPhone } from '@walkboard/domain/phone';
import type { Updateable } from 'kysely';
import { addOwner, createCompany } from './company/createCompany';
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
  sms-number ID NUMBER
  add-owner ID --owner-name NAME --owner-email EMAIL`;

async function findCompany(db: Db, typed = '') {
  const id = field.id.safeParse(typed).data;
  const company =
    id && (await db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst());
  if (!company) throw new Error(`No company has the id "${typed}". The command list shows them all.`);
  return company;
}

async function change(db: Db, typed: string | undefined, changes: Updateable<Tables['companies']>) {
  const { id, name } = await findCompany(db, typed);
  await db.updateTable('companies').set(changes).where('id', '=', id).execute();
  return name;
}

const TEXT = { type: 'string' } as const;
const OWNER_OPTIONS = { 'owner-name': TEXT, 'owner-email': TEXT };

const COMMANDS: Record<string, (db: Db, args: string[]) => Promise<string>> = {
  async create(db, args) {
    const options = { name: TEXT, timezone: TEXT, currency: TEXT, ...OWNER_OPTIONS };
    return (await createCompany(db, parseArgs({ args, options }).values)).companyId;
  },
  async 'add-owner'(db, [typed, ...args]) {
    const { id, name } = await findCompany(db, typed);
    const owner = await addOwner(db, id, parseArgs({ args, options: OWNER_OPTIONS }).values);
    return `${owner.name} is an owner of ${name}.`;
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
    const company = await findCompany(db, id);
    const smsNumber = normalPhone(typed.join(' '), company.country);
    if (!smsNumber) throw new Error('Give a whole phone number, such as +12125550100.');
    const holder = await db
      .selectFrom('companies')
      .select('name')
      .where('smsNumber', '=', smsNumber)
      .where('id', '!=', company.id)
      .executeTakeFirst();
    if (holder) throw new Error(`${holder.name} already texts from ${smsNumber}.`);
    return `${await change(db, id, { smsNumber })} texts from ${smsNumber}.`;
  },
};

async function main([name = '', ...args]: string[]) {
  const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];
  if (!command) throw new Error(USAGE);
  const database = connect(readDatabaseUrl(environment()));
  await migrate(database);
  console.log(await command(database.db, args));
  await database.pool.end();
}

main(process.argv.slice(2)).catch(exitWith);
