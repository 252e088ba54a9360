import type { ScreenTable } from '@/navigation/screenTable';
import { OwedScreen, ReceivedScreen } from './MoneyLists';

export interface BillingParams {
  Received: undefined;
  Owed: undefined;
}

export const billingScreens: ScreenTable<BillingParams> = {
  Received: { path: 'received', needs: 'finance', component: ReceivedScreen },
  Owed: { path: 'owed', needs: 'finance', component: OwedScreen },
};
