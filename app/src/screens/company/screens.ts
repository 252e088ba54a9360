import type { ScreenTable } from '@/navigation/screenTable';

// TO BUILD
export type CompanyParams = Record<never, never>;

export const companyScreens: ScreenTable<CompanyParams> = {};
