import type { ScreenTable } from '@/navigation/screenTable';
import { PendingScreen } from './PendingScreen';
import { SettingsScreen } from './SettingsScreen';

export interface SettingsParams {
  Settings: undefined;
  Pending: undefined;
}

export const settingsScreens: ScreenTable<SettingsParams> = {
  Settings: { path: 'settings', needs: 'signedIn', component: SettingsScreen },
  Pending: { path: 'pending', needs: 'signedIn', component: PendingScreen },
};
