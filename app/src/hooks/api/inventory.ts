import type { Call } from '@/api/client';
import { wholeListQuery } from '@/offline/routeQueries';
import { usePreferences } from '../useRuntime';
import { useWholeList, useWrite } from './core';

export const useCatalog = () => useWholeList('listCatalog', {});
export const useCreateCatalogItem = () => useWrite('createCatalogItem');
export const useUpdateCatalogItem = () => useWrite('updateCatalogItem');

/** Loads it in the language that the person is reading. */
export function useLoadStarterCatalog() {
  const { language } = usePreferences();
  const write = useWrite('loadStarterCatalog');
  return () => write.mutateAsync({ body: { language } });
}

export const useInventory = (jobId: string) => useWholeList('listInventory', { params: { id: jobId } });
/** What `useInventory` reads, for fetching ahead. */
export const inventoryQuery = (call: Call, jobId: string) =>
  wholeListQuery(call, 'listInventory', { params: { id: jobId } });

export const useCountInventory = () => useWrite('countInventory');
export const useUpdateInventoryItem = () => useWrite('updateInventoryItem');
export const useRemoveInventoryItem = () => useWrite('removeInventoryItem');
