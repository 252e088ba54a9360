import { STARTER_CATALOG } from '@walkboard/domain/starterCatalog';
import { found, page, type MemoryHandlers } from './records';

function whole(data, item) {
  const { name, volumeCuFt } = found(data.catalog, item.catalogItemId);
  const photoIds = data.media.filter((photo) => photo.inventoryItemId === item.id).map(({ id }) => id);
  return { ...item, name, volumeCuFt, photoIds };
}

export const handlers: MemoryHandlers = {
  listCatalog: ({ data }) => page(data.catalog),
  createCatalogItem: ({ data, body }) => data.add('catalog', { active: true, ...body }),
  updateCatalogItem: ({ data, params, body }) => Object.assign(found(data.catalog, params.id), body),
  loadStarterCatalog({ data, body: { language } }) {
    for (const { room, items } of STARTER_CATALOG)
      for (const item of items)
        data.add('catalog', {
          room: room[language],
          name: item[language],
          volumeCuFt: item.cuFt,
          active: true,
        });
    return { ok: true };
  },

  listInventory: ({ data, params }) =>
    page(
      data.inventory
        .filter(({ jobId, qty }) => jobId === params.id && qty > 0)
        .map((item) => whole(data, item)),
    ),
  countInventory({ data, params, body }) {
    for (const { qty, ...count } of body.counts) {
      const id = [params.id, count.room, count.catalogItemId].join();
      data.add('inventory', { id, jobId: params.id, ...count }).qty = qty;
    }
    return { ok: true };
  },
  updateInventoryItem: ({ data, params, body }) =>
    whole(data, Object.assign(found(data.inventory, params.id), body)),
  removeInventoryItem({ data, params }) {
    found(data.inventory, params.id).qty = 0;
    return { ok: true };
  },
};
