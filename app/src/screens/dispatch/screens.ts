import type { ScreenTable } from '@/navigation/screenTable';

export interface DispatchParams {
  /** Without a day, it opens the first that still needs a crew. */
  Dispatch: { jobId: string; dayId?: string };
  /** With `absenceId`, that absence. Otherwise the form for a new one, filled in from the rest. */
  Absence: { userId?: string; truckId?: string; date?: string; absenceId?: string } | undefined;
  Absences: undefined;
}

// TO BUILD
export const dispatchScreens: ScreenTable<DispatchParams> = {
  Dispatch: { path: 'dispatch/:jobId', needs: 'dispatch', component: () => null },
  Absence: { path: 'absence', needs: 'dispatch', component: () => null },
  Absences: { path: 'absences', needs: 'dispatch', component: () => null },
};
