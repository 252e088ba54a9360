import type { NewStart } from '@walkboard/domain/api/plan';
import { useReply, useWrite } from './core';

export const useSaveDayAssignments = () => useWrite('saveDayAssignments');
export const useCreateDay = () => useWrite('createDay');
export const useUpdateDay = () => useWrite('updateDay');
export const useDeleteDay = () => useWrite('deleteDay');
export const useRescheduleJob = () => useWrite('rescheduleJob');

export const useReschedulePreview = (jobId: string, start: NewStart) =>
  useReply('previewReschedule', { query: { jobId, ...start } });
