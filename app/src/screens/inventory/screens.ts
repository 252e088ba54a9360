import type { ScreenTable } from '@/navigation/screenTable';
import { AddItemsScreen } from './AddItemsScreen';

export interface InventoryParams {
  AddItems: { jobId: string; room?: string };
}

export const inventoryScreens: ScreenTable<InventoryParams> = {
  AddItems: { path: 'jobs/:jobId/add-items', needs: 'jobs.edit', component: AddItemsScreen },
};
