import type { customerRoutes } from '@walkboard/domain/api/customers';
import type { Page } from '@walkboard/domain/api/fields';
import type { Customer } from '@walkboard/domain/api/records/job';
import { normalPhone } from '@walkboard/domain/phone';
import { searchWords } from '@walkboard/domain/search';
import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import { isAnyOf, startsWithTyped } from '../db/expressions';
import { withRecords } from '../db/paging';
import { readMatches } from '../db/readMatches';
import { allWords } from '../db/sought';
import type { Call } from '../http/handlers';
import { selectCustomers } from './customers';

type Listing = Call<typeof customerRoutes.listCustomers>;

const customersByIds = compiledOnce((db, { ids }: { ids: string[] }) =>
  selectCustomers(db).where(isAnyOf('customers.id', ids)),
);

function findIds(call: Listing): Promise<Page<{ id: string }>> {
  const { db, company, query } = call;
  const { cursor, phone = '', email = '', q = '' } = query;
  let rows = db.selectFrom('customers').select(['id', 'companyId', 'searchText']);
  if (phone || email) {
    const stored = normalPhone(phone, company.country) ?? '';
    rows = rows.where((eb) => eb('phone', '=', stored).or('email', '=', email));
  }
  const words = searchWords(q, company.country);
  const search = {
    rows,
    sought: allWords(words),
    cursor,
    by: ['searchText', 'id'],
    direction: 'asc',
  } as const;
  if (words.length === 0) return readMatches(call, search);

  // Names that start with what was typed come first: "mar" gives María before Amara.
  const leads = startsWithTyped(sql.ref('searchText'), ` ${words.join(' ')}`);
  return readMatches(call, { ...search, first: rows.where(leads), rows: rows.where((eb) => eb.not(leads)) });
}

export async function listCustomers(call: Listing): Promise<Page<Customer>> {
  return withRecords(await findIds(call), (ids) => customersByIds(call, { ids }));
}
