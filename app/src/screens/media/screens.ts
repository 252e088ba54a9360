import type { ScreenTable } from '@/navigation/screenTable';

// TO BUILD
export type MediaParams = Record<never, never>;

export const mediaScreens: ScreenTable<MediaParams> = {};
