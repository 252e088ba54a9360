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

/** One page, in the order of `by`. Those columns must be selected under their own names, and be unique together. */
export async function readPage<Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  {
    cursor,
    by,
    direction = 'asc',
  }: { cursor?: string; by: readonly StringReference<Schema, From>[]; direction?: 'asc' | 'desc' },
): Promise<Page<Item>> {
  let page = by.reduce((ordered, column) => ordered.orderBy(sql.ref(column), direction), query);
  if (cursor) {
    const columns = sql.join(by.map((column) => sql.ref(column)));
    const after = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<SqlBool>`(${columns}) ${after} (${sql.join(readCursor(cursor, by.length))})`);
  }
  const rows = (await page.limit(sql.lit(PAGE_SIZE + 1)).execute()) as Item[];
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const position = last && by.map((column) => last[column.replace(/^.*\./, '') as keyof Item]);
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: position ? Buffer.from(JSON.stringify(position)).toString('base64url') : null,
  };
}
