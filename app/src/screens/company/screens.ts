import type { ScreenTable } from '@/navigation/screenTable';
import { PersonFormScreen } from './PersonFormScreen';
import { PersonScreen } from './PersonScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import type { SectionName } from './sections';
import { SectionScreen } from './SectionScreen';
import { TruckFormScreen } from './TruckFormScreen';
import { TruckScreen } from './TruckScreen';

export interface CompanyParams {
  CompanySection: { section: SectionName };
  ProfileForm: undefined;
  Person: { userId: string };
  PersonForm: { userId?: string };
  Truck: { truckId: string };
  TruckForm: { truckId?: string };
}

export const companyScreens: ScreenTable<CompanyParams> = {
  CompanySection: { path: 'company/:section', needs: 'company.manage', component: SectionScreen },
  ProfileForm: { path: 'edit-company', needs: 'owner', component: ProfileFormScreen },
  Person: { path: 'people/:userId', needs: 'company.manage', component: PersonScreen },
  PersonForm: { path: 'edit-person', needs: 'company.manage', component: PersonFormScreen },
  Truck: { path: 'trucks/:truckId', needs: 'company.manage', component: TruckScreen },
  TruckForm: { path: 'edit-truck', needs: 'company.manage', component: TruckFormScreen },
};
