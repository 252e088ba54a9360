import type { ScreenTable } from '@/navigation/screenTable';

// TO BUILD
export type InventoryParams = Record<never, never>;

export const inventoryScreens: ScreenTable<InventoryParams> = {};
