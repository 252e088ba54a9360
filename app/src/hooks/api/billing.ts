import type { PlainDate } from '@walkboard/domain/time';
import { usePages, useReply, useWholeList, useWrite } from './core';

export const useEstimate = (jobId: string, options?: { enabled?: boolean }) =>
  useReply('getEstimate', { params: { id: jobId } }, options);
export const useUpdateEstimate = () => useWrite('updateEstimate');
export const useCreateLine = () => useWrite('createEstimateLine');
export const useUpdateLine = () => useWrite('updateEstimateLine');
export const useRemoveLine = () => useWrite('removeEstimateLine');

export const usePayments = (jobId: string) => useWholeList('listPayments', { params: { id: jobId } });
export const useCreatePayment = () => useWrite('createPayment');
export const useVoidPayment = () => useWrite('voidPayment');

/** No event marks the turn of the month, so a screen that stays open asks again now and then. */
const MONTH_CHECK = { refetchInterval: 5 * 60_000 };

const inMonth = (month?: PlainDate) => (month ? { query: { month } } : {});

export const useSummary = ({ month, ...options }: { enabled?: boolean; month?: PlainDate } = {}) =>
  useReply('getSummary', inMonth(month), { ...MONTH_CHECK, ...options });
export const useReceived = (month?: PlainDate) => usePages('listReceived', inMonth(month), MONTH_CHECK);
export const useOwed = () => usePages('listOwed', {});
