import type { ScreenTable } from '@/navigation/screenTable';

// TO BUILD
export type DispatchParams = Record<never, never>;

export const dispatchScreens: ScreenTable<DispatchParams> = {};
