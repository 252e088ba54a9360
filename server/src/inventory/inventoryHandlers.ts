import { DONE } from '@walkboard/domain/api/fields';
import type { inventoryRoutes } from '@walkboard/domain/api/inventory';
import { readPage } from '../db/paging';
import { createRecord, editRecord, lockRecord } from '../db/records';
import type { Handlers } from '../http/handlers';
import { visibleJob } from '../jobs/access';
import { announce } from '../live/events';
import { loadStarterCatalog } from './catalog';
import { addItem, countInventory, editItem, removeItem, selectItems } from './items';

export const inventoryHandlers: Handlers<typeof inventoryRoutes> = {
  listCatalog: ({ db, query }) =>
    readPage(db.selectFrom('catalog_items').selectAll(), { ...query, by: ['room', 'name', 'id'] }),

  async createCatalogItem(call) {
    await announce(call, 'catalog');
    return createRecord(call, 'catalog_items', call.body);
  },

  async updateCatalogItem(call) {
    const stored = await lockRecord(call, 'catalog_items', call.params.id);
    await announce(call, ['catalog', 'inventory']);
    return editRecord(call, 'catalog_items', stored, call.body);
  },

  async loadStarterCatalog(call) {
    await loadStarterCatalog(call, call.body.language ?? call.actor.language);
    return DONE;
  },

  async listInventory(call) {
    const job = await visibleJob(call, call.params.id);
    return readPage(selectItems(call.db).where('inventory_items.jobId', '=', job.id), {
      ...call.query,
      by: ['inventory_items.createdAt', 'inventory_items.id'],
    });
  },

  createInventoryItem: (call) => addItem(call, call.params.id, call.body),
  updateInventoryItem: (call) => editItem(call, call.params.id, call.body),

  async removeInventoryItem(call) {
    await removeItem(call, call.params.id);
    return DONE;
  },

  async countInventory(call) {
    await countInventory(call, call.params.id, call.body);
    return DONE;
  },
};
