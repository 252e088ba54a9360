import type { Page } from '@walkboard/domain/api/fields';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from './connection';
import { holdsTyped, listedBy } from './expressions';
import { readPage } from './paging';

const SAMPLE_ROWS = 500;
/** With this many matches in the sample, the longer stretch is likely to fill a page. */
const PROMISING_MATCHES = 3;
const STRETCH_ROWS = 20_000;

interface Search<Found> {
  rows: Expression<Found>;
  /** Rows that are listed whatever their text. */
  also?: Expression<Found>;
  words: string[];
  /** Whether a row holds the words, in a form that a trigram index serves. */
  matches: Expression<SqlBool>;
  by: readonly [keyof Found & string, ...(keyof Found & string)[]];
  direction: 'asc' | 'desc';
  cursor?: string;
}

export function holdsWords(words: string[], text: Expression<string> = sql.ref('searchText')) {
  // The index finds fewer than three characters only at the start of a word.
  const lead = words.some((word) => word.length >= 3) ? '' : ' ';
  return sql<SqlBool>`${sql.join(
    words.map((word) => holdsTyped(text, lead + word)),
    sql` and `,
  )}`;
}

/**
 * One page of the rows that hold every word. A common word is quickest to find by reading from the top of
 * the list, and a rare one by the trigram index. A prepared statement has one plan for both, so this tries
 * the first for a bounded stretch, and then the second.
 */
export async function readMatches<Found extends { id: string }>(
  db: Db,
  { rows, also, words, matches, ...paging }: Search<Found>,
): Promise<Page<{ id: string }>> {
  const order = sql.join(paging.by.map((column) => sql`${sql.ref(column)} ${sql.raw(paging.direction)}`));

  function pageOf(found: Expression<unknown>) {
    const all = sql<Record<string, unknown>>`((${found}) ${also ? sql`union all ${also}` : sql``})`;
    return readPage(db.selectFrom(all.as('found')).selectAll().$castTo<Found>(), paging);
  }
  const listed = sql`select * from ${rows} as rows where ${listedBy(paging.by[0])}`;
  if (words.length === 0) return pageOf(listed);

  const fromTop = (count: number) =>
    pageOf(sql`select * from (${listed} order by ${order} limit ${sql.lit(count)}) as top where ${matches}`);

  let page = await fromTop(SAMPLE_ROWS);
  // The index holds letters and digits only, and would read every row for anything else.
  const isIndexed = words.some((word) => /[\p{L}\p{N}]/u.test(word));
  if (!page.nextCursor && (page.items.length >= PROMISING_MATCHES || !isIndexed))
    page = await fromTop(STRETCH_ROWS);
  if (page.nextCursor || !isIndexed) return page;

  // The offset keeps the page's order and limit from drawing the plan away from the index.
  return pageOf(sql`select * from ${rows} as rows where ${matches} offset 0`);
}
