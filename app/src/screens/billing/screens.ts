import type { ScreenTable } from '@/navigation/screenTable';

// TO BUILD
export type BillingParams = Record<never, never>;

export const billingScreens: ScreenTable<BillingParams> = {};
