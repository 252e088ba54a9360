import type { IconName } from '@/components/Icon';
import { AttentionTab } from '@/screens/calendar/AttentionTab';
import { CalendarTab } from '@/screens/calendar/CalendarTab';
import { CompanyTab } from '@/screens/company/CompanyTab';
import { CustomersTab } from '@/screens/customers/CustomersTab';
import { JobsTab } from '@/screens/jobs/JobsTab';
import { MapTab } from '@/screens/maps/MapTab';
import { MyJobsTab } from '@/screens/myJobs/MyJobsTab';
import { NoteSearchTab } from '@/screens/notes/NoteSearchTab';
import { TodayTab } from '@/screens/today/TodayTab';
import type { ScreenEntry } from './screenTable';

export type TabName =
  'Today' | 'Jobs' | 'Calendar' | 'Customers' | 'MyJobs' | 'Attention' | 'Map' | 'Notes' | 'Company';

/** In the order of the tab bar. A tab keeps its filters and its selection in its link, through `useLinkParams`. */
export const TABS: Record<TabName, ScreenEntry<undefined> & { icon: IconName }> = {
  Today: { path: 'today', icon: 'today-outline', needs: 'jobs.viewAll', component: TodayTab },
  Jobs: { path: 'jobs', icon: 'cube-outline', needs: 'jobs.viewAll', component: JobsTab },
  Calendar: { path: 'calendar', icon: 'calendar-outline', needs: 'jobs.viewAll', component: CalendarTab },
  Customers: { path: 'customers', icon: 'people-outline', needs: 'jobs.viewAll', component: CustomersTab },
  MyJobs: { path: 'my-jobs', icon: 'briefcase-outline', needs: 'signedIn', component: MyJobsTab },
  Attention: { path: 'attention', icon: 'alert-circle-outline', needs: 'dispatch', component: AttentionTab },
  Map: { path: 'map', icon: 'map-outline', needs: 'jobs.viewAll', component: MapTab },
  Notes: { path: 'notes', icon: 'document-text-outline', needs: 'jobs.viewAll', component: NoteSearchTab },
  Company: { path: 'company', icon: 'business-outline', needs: 'company.manage', component: CompanyTab },
};
