import { z } from 'zod';
import { LANGUAGES } from '../language';
import { creatable, editable, field, out, pageable, pageOf } from './fields';
import { defineRoutes } from './route';

export const MOST_OF_ONE_ITEM = 9999;

const room = field.text(60);

export const catalogFields = z.object({
  name: field.text(120),
  room,
  volumeCuFt: field.decimal(10_000),
  active: z.boolean().optional(),
});

export const inventoryFields = z.object({ room, qty: z.int().min(1).max(MOST_OF_ONE_ITEM) });

const catalogItem = z.object({
  id: out.id,
  companyId: out.id,
  name: z.string(),
  room: z.string(),
  volumeCuFt: z.number(),
  /** An inactive item is no longer offered, and stays on the jobs that list it. */
  active: z.boolean(),
  updatedAt: out.instant,
});
export type CatalogItem = z.output<typeof catalogItem>;

const inventoryItem = z.object({
  id: out.id,
  jobId: out.id,
  catalogItemId: out.id,
  room: z.string(),
  qty: z.number(),
  photoIds: z.array(out.id),
  /** Crews cannot read the catalog, so the name and the volume of one piece come along. */
  name: z.string(),
  volumeCuFt: z.number(),
  updatedAt: out.instant,
});
export type InventoryItem = z.output<typeof inventoryItem>;

export const inventoryRoutes = defineRoutes({
  listCatalog: {
    method: 'GET',
    path: '/catalog',
    summary: 'The catalog by room and name, inactive items too',
    access: 'jobs.viewAll',
    query: z.object(pageable),
    reply: pageOf(catalogItem),
    reads: ['catalog'],
  },
  createCatalogItem: {
    method: 'POST',
    path: '/catalog',
    summary: 'Add an item to the catalog',
    access: 'company.manage',
    body: catalogFields.extend({
      ...creatable,
      room: room.default('General'),
      volumeCuFt: catalogFields.shape.volumeCuFt.default(0),
    }),
    reply: catalogItem,
    status: 201,
  },
  updateCatalogItem: {
    method: 'PATCH',
    path: '/catalog/:id',
    summary: 'Edit, deactivate or reactivate a catalog item',
    access: 'company.manage',
    body: catalogFields.partial().extend(editable),
    reply: catalogItem,
  },
  loadStarterCatalog: {
    method: 'POST',
    path: '/catalog/starter',
    summary: 'Add the items of the starter catalog that the company lacks',
    access: 'company.manage',
    body: z.object({ language: z.enum(LANGUAGES).optional() }),
    reply: out.done,
  },
  listInventory: {
    method: 'GET',
    path: '/jobs/:id/inventory',
    summary: "A job's items, in the order that they were added",
    access: 'signedIn',
    query: z.object(pageable),
    reply: pageOf(inventoryItem),
    reads: ['inventory', 'media'],
  },
  createInventoryItem: {
    method: 'POST',
    path: '/jobs/:id/inventory',
    summary: "List a catalog item on a job. With no room, it takes the catalog's.",
    access: 'jobs.edit',
    body: inventoryFields.partial().extend({ ...creatable, catalogItemId: field.id }),
    reply: inventoryItem,
    status: 201,
  },
  updateInventoryItem: {
    method: 'PATCH',
    path: '/inventory/:id',
    summary: "Change an item's quantity or room",
    access: 'jobs.edit',
    body: inventoryFields.partial().extend(editable),
    reply: inventoryItem,
  },
  removeInventoryItem: {
    method: 'DELETE',
    path: '/inventory/:id',
    summary: "Take an item off a job. Its photos stay among the job's media.",
    access: 'jobs.edit',
    reply: out.done,
  },
  countInventory: {
    method: 'POST',
    path: '/jobs/:id/inventory/counts',
    summary: 'Set many quantities at once. Zero takes an item off; items not named are left alone.',
    access: 'jobs.edit',
    body: z.object({
      counts: z
        .array(z.object({ room, catalogItemId: field.id, qty: z.int().min(0).max(MOST_OF_ONE_ITEM) }))
        .max(1000),
    }),
    reply: out.done,
  },
});
