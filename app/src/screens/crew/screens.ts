import { SEES_PRICES } from '@walkboard/domain/permissions';
import type { ScreenTable } from '@/navigation/screenTable';
import { CloseOutScreen } from './CloseOutScreen';
import { ContractScreen } from './ContractScreen';
import { ContractTextScreen } from './ContractTextScreen';
import { CrewJobScreen } from './CrewJob';

export interface CrewParams {
  CrewJob: { jobId: string; section?: string };
  Contract: { jobId: string };
  CloseOut: { jobId: string };
  ContractText: undefined;
}

export const crewScreens: ScreenTable<CrewParams> = {
  CrewJob: { path: 'my-jobs/:jobId', needs: 'signedIn', component: CrewJobScreen },
  Contract: { path: 'jobs/:jobId/contract', needs: SEES_PRICES, component: ContractScreen },
  CloseOut: { path: 'jobs/:jobId/close-out', needs: 'jobs.run', component: CloseOutScreen },
  ContractText: { path: 'contract-text', needs: 'company.manage', component: ContractTextScreen },
};
