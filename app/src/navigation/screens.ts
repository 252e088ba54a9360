import { billingScreens, type BillingParams } from '@/screens/billing/screens';
import { companyScreens, type CompanyParams } from '@/screens/company/screens';
import { crewScreens, type CrewParams } from '@/screens/crew/screens';
import { customersScreens, type CustomersParams } from '@/screens/customers/screens';
import { dispatchScreens, type DispatchParams } from '@/screens/dispatch/screens';
import { inventoryScreens, type InventoryParams } from '@/screens/inventory/screens';
import { jobsScreens, type JobsParams } from '@/screens/jobs/screens';
import { mediaScreens, type MediaParams } from '@/screens/media/screens';
import { planScreens, type PlanParams } from '@/screens/plan/screens';
import { settingsScreens, type SettingsParams } from '@/screens/settings/screens';
import type { ScreenTable } from './screenTable';

export interface ScreenParams
  extends
    BillingParams,
    CompanyParams,
    CrewParams,
    CustomersParams,
    DispatchParams,
    InventoryParams,
    JobsParams,
    MediaParams,
    PlanParams,
    SettingsParams {}

/** Every screen above the tabs. */
export const SCREENS: ScreenTable<ScreenParams> = {
  ...billingScreens,
  ...companyScreens,
  ...crewScreens,
  ...customersScreens,
  ...dispatchScreens,
  ...inventoryScreens,
  ...jobsScreens,
  ...mediaScreens,
  ...planScreens,
  ...settingsScreens,
};
