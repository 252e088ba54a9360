import type { inventoryRoutes } from '@walkboard/domain/api/inventory';
import type { Parsed } from '@walkboard/domain/api/route';
import { sql } from 'kysely';
import type { Db } from '../db/connection';
import { isAnyOf } from '../db/expressions';
import { editRecord, findRepeat, lockRecord, newRecord } from '../db/records';
import type { Row } from '../db/tables';
import { idInUse, invalid } from '../http/refusal';
import { announce } from '../live/events';
import type { Acting, Scope } from '../scope';

type Body<Name extends keyof typeof inventoryRoutes> = Parsed<(typeof inventoryRoutes)[Name], 'body'>;

export function selectItems(db: Db) {
  return db
    .selectFrom('inventory_items')
    .innerJoin('catalog_items', 'catalog_items.id', 'catalogItemId')
    .selectAll('inventory_items')
    .select(['name', 'volumeCuFt'])
    .select((eb) => {
      const photos = eb
        .selectFrom('media')
        .select('media.id')
        .whereRef('inventoryItemId', '=', 'inventory_items.id')
        .where('media.removedAt', 'is', null)
        .orderBy('capturedAt');
      return sql<string[]>`array${photos}`.as('photoIds');
    });
}

const readItem = ({ db }: Scope, id: string) =>
  selectItems(db).where('inventory_items.id', '=', id).executeTakeFirstOrThrow();

/** Holds the job, so that changes to its inventory go one at a time, and tells of the change on commit. */
async function beginChange(scope: Scope, jobId: string) {
  await lockRecord(scope, 'jobs', jobId);
  await announce(scope, 'inventory', { jobId });
}

async function refuseTwin(
  { db }: Scope,
  { id, jobId, room, catalogItemId }: Pick<Row<'inventory_items'>, 'id' | 'jobId' | 'room' | 'catalogItemId'>,
) {
  const twin = await db
    .selectFrom('inventory_items')
    .select('id')
    .where((eb) => eb.and({ jobId, room, catalogItemId }))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (!twin) return;
  throw invalid('room', {
    en: 'That room already lists this item. Change its quantity there.',
    es: 'Esa habitación ya tiene este artículo. Cambia allí la cantidad.',
  });
}

export async function addItem(acting: Acting, jobId: string, body: Body<'createInventoryItem'>) {
  const { id, catalogItemId, qty = 1 } = body;
  await beginChange(acting, jobId);
  const repeat = await findRepeat(acting, 'inventory_items', id);
  if (repeat && repeat.jobId !== jobId) throw idInUse();
  if (repeat) return readItem(acting, repeat.id);
  const inCatalog = await acting.db
    .selectFrom('catalog_items')
    .select('room')
    .where('id', '=', catalogItemId)
    .executeTakeFirstOrThrow();
  const item = { ...newRecord(acting, id), jobId, catalogItemId, qty, room: body.room ?? inCatalog.room };
  await refuseTwin(acting, item);
  await acting.db.insertInto('inventory_items').values(item).execute();
  return readItem(acting, item.id);
}

export async function editItem(scope: Scope, id: string, changes: Body<'updateInventoryItem'>) {
  await beginChange(scope, (await readItem(scope, id)).jobId);
  const stored = await lockRecord(scope, 'inventory_items', id);
  await refuseTwin(scope, { ...stored, ...changes });
  await editRecord(scope, 'inventory_items', stored, changes);
  return readItem(scope, id);
}

export async function removeItem(scope: Scope, id: string): Promise<void> {
  await beginChange(scope, (await readItem(scope, id)).jobId);
  await scope.db.deleteFrom('inventory_items').where('id', '=', id).execute();
}

const placeOf = (item: { catalogItemId: string; room: string }) => item.catalogItemId + item.room;

/** Counts are absolute, so sending them again changes nothing. Of two for one place, the last stands. */
export async function countInventory(acting: Acting, jobId: string, body: Body<'countInventory'>) {
  const { db } = acting;
  await beginChange(acting, jobId);
  const counts = new Map(body.counts.map((count) => [placeOf(count), count]));
  const stored = await db.selectFrom('inventory_items').selectAll().where('jobId', '=', jobId).execute();
  const goneIds = stored.filter((item) => counts.get(placeOf(item))?.qty === 0).map(({ id }) => id);
  await db.deleteFrom('inventory_items').where(isAnyOf('id', goneIds)).execute();
  const held = [...counts.values()].filter(({ qty }) => qty > 0);
  if (held.length === 0) return;
  await db
    .insertInto('inventory_items')
    .values(held.map((count) => ({ ...count, ...newRecord(acting), jobId })))
    .onConflict((conflict) =>
      conflict
        .columns(['jobId', 'room', 'catalogItemId'])
        .doUpdateSet((eb) => ({ qty: eb.ref('excluded.qty'), updatedAt: eb.ref('excluded.updatedAt') })),
    )
    .execute();
}
