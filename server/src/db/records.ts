import { randomUUID } from 'node:crypto';
import { instantOf, laterOf, nowInstant, type Instant } from '@walkboard/domain/time';
import type { Insertable, Kysely, Updateable } from 'kysely';
import { idInUse, notFound, Refusal } from '../http/refusal';
import type { Acting, Scope } from '../scope';
import type { RecordTable, Row, Tables } from './tables';
import type { RecordColumns } from './tables/columns';

/** Lets one query serve every record table, by typing it with the columns that they share. */
function recordsOf({ db }: Scope) {
  return db as unknown as Kysely<Record<string, RecordColumns>>;
}

/** The time that a device gives for something a person did. A future or missing one counts as now. */
export function claimedTime(claimed: string | undefined): Instant {
  return instantOf(Math.min(claimed ? Date.parse(claimed) : Infinity, Date.now()));
}

/** The shared columns of a new record. A queued create passes `madeAt`, so its own queued edit is the newer. */
export function newRecord(scope: Scope | Acting, id?: string, madeAt?: string): RecordColumns {
  const at = claimedTime(madeAt);
  const createdBy = 'actor' in scope ? scope.actor.id : null;
  return { id: id ?? randomUUID(), companyId: scope.company.id, createdBy, createdAt: at, updatedAt: at };
}

/**
 * Call first in every create. Gives the stored row if its author is sending it again, and refuses anyone
 * else. When two copies race, `inTransaction` runs the loser again, and it finds the row then.
 */
export async function findRepeat<Table extends RecordTable>(
  acting: Acting,
  table: Table,
  id: string | undefined,
) {
  if (!id) return undefined;
  const row = await recordsOf(acting)
    .selectFrom<string>(table)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (row && row.createdBy !== acting.actor.id) throw idInUse();
  return row as Row<Table> | undefined;
}

/** The whole of a create that has nothing to check. */
export async function createRecord<Table extends RecordTable>(
  acting: Acting,
  table: Table,
  { id, ...fields }: Omit<Insertable<Tables[Table]>, keyof RecordColumns> & { id?: string },
) {
  const insert = recordsOf(acting)
    .insertInto<string>(table)
    .values({ ...fields, ...newRecord(acting, id) });
  const row: unknown =
    (await findRepeat(acting, table, id)) ?? (await insert.returningAll().executeTakeFirstOrThrow());
  return row as Row<Table>;
}

/** Reads a record and holds it until the transaction ends. 404 if the company has none with this id. */
export async function lockRecord<Table extends RecordTable>(scope: Scope, table: Table, id: string) {
  const query = recordsOf(scope).selectFrom<string>(table).selectAll().where('id', '=', id);
  const row = await query.forNoKeyUpdate().executeTakeFirst();
  if (!row) throw notFound();
  return row as unknown as Row<Table>;
}

/** Last write wins: the time to store for an edit, or 409 if the record was edited after it was made. */
export function editTime(stored: { updatedAt: Instant }, claimed: string | undefined): Instant {
  const isPast = claimed !== undefined && Date.parse(claimed) < Date.now();
  if (!isPast) return laterOf(nowInstant(), stored.updatedAt);
  if (instantOf(claimed) >= stored.updatedAt) return instantOf(claimed);
  throw new Refusal(409, 'stale_write', {
    en: 'Someone changed this after you did. Check it, and save again if yours should stand.',
    es: 'Alguien lo cambió después que tú. Revísalo y guarda de nuevo si debe quedar tu versión.',
  });
}

/** Applies a PATCH body to a record from `lockRecord`, by last write wins. */
export async function editRecord<Table extends RecordTable>(
  scope: Scope,
  table: Table,
  stored: { id: string; updatedAt: Instant },
  changes: Updateable<Tables[Table]> & { updatedAt?: string },
) {
  const row = await recordsOf(scope)
    .updateTable<string>(table)
    .set({ ...(changes as object), updatedAt: editTime(stored, changes.updatedAt) })
    .where('id', '=', stored.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return row as unknown as Row<Table>;
}
