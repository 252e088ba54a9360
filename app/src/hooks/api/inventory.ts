import type { Call } from '@/api/client';
import { wholeListQuery } from '@/offline/routeQueries';
import { useWholeList, useWrite } from './core';

export const useCatalog = () => useWholeList('listCatalog', {});
export const useCreateCatalogItem = () => useWrite('createCatalogItem');
export const useUpdateCatalogItem = () => useWrite('updateCatalogItem');
export const useLoadStarterCatalog = () => useWrite('loadStarterCatalog');

export const useInventory = (jobId: string) => useWholeList('listInventory', { params: { id: jobId } });
/** What `useInventory` reads, for fetching ahead. */
export const inventoryQuery = (call: Call, jobId: string) =>
  wholeListQuery(call, 'listInventory', { params: { id: jobId } });

export const useCountRoom = () => useWrite('countRoom');
export const useUpdateInventoryItem = () => useWrite('updateInventoryItem');
export const useRemoveInventoryItem = () => useWrite('removeInventoryItem');
