import { PAGE_SIZE, type Page } from '@walkboard/domain/api/fields';
import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import { z } from 'zod';
import { invalid } from '../http/refusal';

function readCursor(cursor: string, length: number) {
  try {
    const values: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z
      .array(z.union([z.string(), z.number()]))
      .length(length)
      .parse(values);
  } catch {
    throw invalid('cursor', { en: 'Use the nextCursor of this list', es: 'Usa el nextCursor de esta lista' });
  }
}

interface Paging<Column extends string> {
  cursor?: string;
  /** These columns must be selected under their own names, and be unique together. */
  by: readonly Column[];
  direction?: 'asc' | 'desc';
}

/** A page's rows, and one more if the list goes on. */
export function readPageRows<Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  { cursor, by, direction = 'asc' }: Paging<string>,
): Promise<Item[]> {
  let page = by.reduce((ordered, column) => ordered.orderBy(sql.ref(column), direction), query);
  if (cursor) {
    const columns = sql.join(by.map((column) => sql.ref(column)));
    const after = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<SqlBool>`(${columns}) ${after} (${sql.join(readCursor(cursor, by.length))})`);
  }
  return page.limit(sql.lit(PAGE_SIZE + 1)).execute();
}

export function pageOf<Item>(rows: Item[], by: readonly string[]): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const position = last && by.map((column) => last[column.replace(/^.*\./, '') as keyof Item]);
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: position ? Buffer.from(JSON.stringify(position)).toString('base64url') : null,
  };
}

/** One page, in the order of `by`. */
export async function readPage<Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  paging: Paging<StringReference<Schema, From>>,
): Promise<Page<Item>> {
  return pageOf(await readPageRows(query, paging), paging.by);
}

/** A page of ids as a page of whole records, in the same order. */
export async function withRecords<Item extends { id: string }>(
  page: Page<{ id: string }>,
  read: (ids: string[]) => Promise<Item[]>,
): Promise<Page<Item>> {
  const ids = page.items.map(({ id }) => id);
  const records = ids.length > 0 ? await read(ids) : [];
  const byId = new Map(records.map((record) => [record.id, record]));
  return { ...page, items: ids.flatMap((id) => byId.get(id) ?? []) };
}
