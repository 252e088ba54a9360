import type { ScreenTable } from '@/navigation/screenTable';
import { OwedList, ReceivedList } from './MoneyLists';

export interface BillingParams {
  Received: undefined;
  Owed: undefined;
}

export const billingScreens: ScreenTable<BillingParams> = {
  Received: { path: 'received', needs: 'finance', component: ReceivedList },
  Owed: { path: 'owed', needs: 'finance', component: OwedList },
};
