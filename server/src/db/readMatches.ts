import { PAGE_SIZE, type Page } from '@walkboard/domain/api/fields';
import { sql, type Expression } from 'kysely';
import type { Scope } from '../scope';
import { listedBy } from './expressions';
import { pageOf, readPageRows } from './paging';
import type { Sought } from './sought';

const SAMPLE_ROWS = 500;
/** With this many matches in the sample, the longer stretch is likely to fill a page. */
const PROMISING_MATCHES = 3;
const STRETCH_ROWS = 20_000;

interface Search<Found> {
  rows: Expression<Found>;
  sought: Sought;
  /** Rows that are listed before the matches, whatever their text. None may be among `rows`. */
  first?: Expression<Found>;
  by: readonly [keyof Found & string, ...(keyof Found & string)[]];
  direction: 'asc' | 'desc';
  cursor?: string;
}

type ReadRows = (found: Expression<unknown>) => Promise<{ id: string }[]>;

const fillsPage = (found: unknown[]) => found.length > PAGE_SIZE;

/**
 * A common word is quickest to find by reading from the top of the list, and a rare one by the search index.
 * A prepared statement has one plan for both, so this tries the first for a bounded stretch, and then the second.
 */
async function findMatches<Found>(companyId: string, search: Search<Found>, read: ReadRows) {
  const { rows, by, direction } = search;
  const { words, matches, column, pieces } = search.sought;
  const listed = sql`(select * from ${rows} as rows where ${listedBy(by[0])})`;
  if (words.length === 0) return read(listed);

  const order = sql.join(by.map((name) => sql`${sql.ref(name)} ${sql.raw(direction)}`));
  const fromTop = (count: number) =>
    read(sql`(select * from (${listed} order by ${order} limit ${sql.lit(count)}) as top where ${matches})`);

  let found = await fromTop(SAMPLE_ROWS);
  // Punctuation alone may give no keys, and with none the index would hand over every row.
  const isIndexed = words.some((word) => /[\p{L}\p{N}]/u.test(word));
  if (!fillsPage(found) && (found.length >= PROMISING_MATCHES || !isIndexed))
    found = await fromTop(STRETCH_ROWS);
  if (fillsPage(found) || !isIndexed) return found;

  const keys = pieces.map((piece) => sql`search_keys(${companyId}, ${piece}, true)`);
  const hasKeys = sql`search_keys("companyId", ${sql.ref(column)}, false) @> (select ${sql.join(keys, sql` || `)})`;
  // The offset keeps the page's order and limit from drawing the plan away from the index.
  return read(sql`(select * from ${rows} as rows where ${hasKeys} and ${matches} offset 0)`);
}

/** One page of the rows that hold what is sought. */
export async function readMatches<Found extends { id: string; companyId: string }>(
  { db, company }: Scope,
  search: Search<Found>,
): Promise<Page<{ id: string }>> {
  const { first, direction, cursor } = search;
  // The rank tells a cursor among the first rows from one among the rest.
  const by = first ? ['rank', ...search.by] : search.by;
  const readRank =
    (rank: number): ReadRows =>
    (found) => {
      const ranked = sql<
        Record<string, unknown>
      >`(select ${sql.lit(rank)} as rank, * from ${found} as found)`;
      const positions = db.selectFrom(ranked.as('ranked')).select([...new Set(['id', ...by])]);
      return readPageRows(positions.$castTo<{ id: string }>(), { by, direction, cursor });
    };

  const found = first ? await readRank(direction === 'asc' ? -1 : 1)(first) : [];
  if (!fillsPage(found)) found.push(...(await findMatches(company.id, search, readRank(0))));
  return pageOf(found, by);
}
