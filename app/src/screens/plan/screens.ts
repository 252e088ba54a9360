import type { ScreenTable } from '@/navigation/screenTable';
import { DayEditorScreen } from './DayEditorScreen';
import { RescheduleScreen } from './RescheduleScreen';

export interface PlanParams {
  /** Without `dayId`, it adds a day. */
  DayEditor: { jobId: string; dayId?: string };
  Reschedule: { jobId: string };
}

export const planScreens: ScreenTable<PlanParams> = {
  DayEditor: { path: 'jobs/:jobId/day', needs: 'jobs.edit', component: DayEditorScreen },
  Reschedule: { path: 'jobs/:jobId/reschedule', needs: 'dispatch', component: RescheduleScreen },
};
