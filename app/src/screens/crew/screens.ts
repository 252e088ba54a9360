import type { ScreenTable } from '@/navigation/screenTable';
import { CrewJob } from './CrewJob';

export interface CrewParams {
  CrewJob: { jobId: string };
}

export const crewScreens: ScreenTable<CrewParams> = {
  CrewJob: { path: 'my-jobs/:jobId', needs: 'signedIn', component: CrewJob },
};
