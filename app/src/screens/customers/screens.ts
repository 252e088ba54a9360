import type { ScreenTable } from '@/navigation/screenTable';

// TO BUILD
export type CustomersParams = Record<never, never>;

export const customersScreens: ScreenTable<CustomersParams> = {};
