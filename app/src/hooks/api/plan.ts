import type { PlainDate } from '@walkboard/domain/time';
import { useReply, useWrite } from './core';

export const useSaveDayAssignments = () => useWrite('saveDayAssignments');
export const useCreateDay = () => useWrite('createDay');
export const useUpdateDay = () => useWrite('updateDay');
export const useDeleteDay = () => useWrite('deleteDay');
export const useRescheduleJob = () => useWrite('rescheduleJob');

export const useReschedulePreview = (jobId: string, date: PlainDate) =>
  useReply('previewReschedule', { query: { jobId, date } });
