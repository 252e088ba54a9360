import type { Instant, Span } from '@walkboard/domain/time';
import { sql, type Expression, type SqlBool } from 'kysely';

/** An instant inside `jsonArrayFrom` or `jsonObjectFrom`, where PostgreSQL would write it in a form of its own. */
export function iso<Value extends Instant | null>(column: Expression<Value>) {
  return sql<Value>`iso(${column})`;
}

/** In place of `in`: one prepared statement serves every length of list, an empty one too. */
export function isAnyOf(column: string, values: readonly string[]) {
  return sql<SqlBool>`${sql.ref(column)} = any(${values})`;
}

/**
 * True of every row. The index of a company's long list serves only queries that compare the list's column,
 * so a query that merely orders by the column needs this.
 */
export function listedBy(column: string) {
  return sql<SqlBool>`${sql.ref(column)} <= ${sql.ref(column)}`;
}

/** Rows whose [start, end) overlaps the span, written so that their range index is used. */
export function overlapsSpan(table: 'assignments' | 'absences', span: Span) {
  return sql<SqlBool>`tstzrange(${sql.ref(`${table}.start`)}, ${sql.ref(`${table}.end`)}) && tstzrange(${span.start}, ${span.end})`;
}

/** Whether text that went through `fold` holds what a person typed. Their % and _ stay plain characters. */
export function holdsTyped(folded: Expression<string>, typed: string) {
  // As a subquery, the pattern is made once, and not for each row.
  return sql<SqlBool>`${folded} like (select '%' || fold(${typed.replace(/[\\%_]/g, '\\$&')}) || '%')`;
}

/** Whether such text, in the "C" collation, starts with what a person typed. As a range, an index can serve it. */
export function startsWithTyped(folded: Expression<string>, typed: string) {
  const LAST_CHARACTER = '\u{10ffff}';
  return sql<SqlBool>`(${folded} between (select fold(${typed})) and (select fold(${typed + LAST_CHARACTER})))`;
}
