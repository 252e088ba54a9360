import type { ScreenTable } from '@/navigation/screenTable';

// TO BUILD
export type PlanParams = Record<never, never>;

export const planScreens: ScreenTable<PlanParams> = {};
