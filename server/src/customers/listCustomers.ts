import type { customerRoutes } from '@walkboard/domain/api/customers';
import type { Page } from '@walkboard/domain/api/fields';
import type { Customer } from '@walkboard/domain/api/records/job';
import { normalPhone } from '@walkboard/domain/phone';
import { searchWords } from '@walkboard/domain/search';
import { compiledOnce } from '../db/compiledOnce';
import { isAnyOf } from '../db/expressions';
import { holdsWords, readMatches } from '../db/readMatches';
import type { Call } from '../http/handlers';
import { selectCustomers } from './customers';

type Listing = Call<typeof customerRoutes.listCustomers>;

const customersByIds = compiledOnce((db, { ids }: { ids: string[] }) =>
  selectCustomers(db).where(isAnyOf('customers.id', ids)).orderBy('searchText').orderBy('id'),
);

function findIds({ db, company, query }: Listing): Promise<Page<{ id: string }>> {
  const { cursor, phone = '', email = '', q = '' } = query;
  let rows = db.selectFrom('customers').select(['id', 'searchText']);
  if (phone || email) {
    const stored = normalPhone(phone, company.country) ?? '';
    rows = rows.where((eb) => eb('phone', '=', stored).or('email', '=', email));
  }
  const words = searchWords(q, company.country);
  return readMatches(db, {
    rows,
    words,
    matches: holdsWords(words),
    cursor,
    by: ['searchText', 'id'],
    direction: 'asc',
  });
}

export async function listCustomers(call: Listing): Promise<Page<Customer>> {
  const page = await findIds(call);
  const ids = page.items.map(({ id }) => id);
  return { ...page, items: ids.length > 0 ? await customersByIds(call, { ids }) : [] };
}
