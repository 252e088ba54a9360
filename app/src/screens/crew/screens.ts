import type { ScreenTable } from '@/navigation/screenTable';
import { CrewJobScreen } from './CrewJob';

export interface CrewParams {
  CrewJob: { jobId: string; section?: string };
}

export const crewScreens: ScreenTable<CrewParams> = {
  CrewJob: { path: 'my-jobs/:jobId', needs: 'signedIn', component: CrewJobScreen },
};
