import type { ScreenTable } from '@/navigation/screenTable';
import { AbsenceScreen, type AbsenceParams } from './AbsenceScreen';
import { AbsencesScreen } from './AbsencesScreen';
import { DispatchScreen } from './DispatchScreen';

export interface DispatchParams {
  /** Without a day, it opens the first that still needs a crew. */
  Dispatch: { jobId: string; dayId?: string };
  Absence: AbsenceParams | undefined;
  Absences: undefined;
}

export const dispatchScreens: ScreenTable<DispatchParams> = {
  Dispatch: { path: 'dispatch/:jobId', needs: 'dispatch', component: DispatchScreen },
  Absence: { path: 'absence', needs: 'dispatch', component: AbsenceScreen },
  Absences: { path: 'absences', needs: 'dispatch', component: AbsencesScreen },
};
