import { addDays, type PlainDate } from '@walkboard/domain/time';
import { useEffect } from 'react';
import { replyQuery } from '@/offline/routeQueries';
import { useAccount, useCan } from '../useAccount';
import { useReply, useWrite } from './core';
import { AS_TIME_PASSES } from './dispatch';

/** Also fetches the weeks on either side, so that a swipe lands on a full grid. */
export function useWeek(from: PlainDate) {
  const { call, queryClient } = useAccount();
  const query = useReply('getCalendar', { query: { from } }, AS_TIME_PASSES);
  useEffect(() => {
    if (!query.isSuccess) return;
    for (const days of [7, -7])
      void queryClient.prefetchQuery(
        replyQuery(call, 'getCalendar', { query: { from: addDays(from, days) } }),
      );
  }, [call, queryClient, from, query.isSuccess]);
  return query;
}

export const useMoveBlock = () => useWrite('moveBlock');

export const useAttention = () =>
  useReply('getAttention', {}, { ...AS_TIME_PASSES, enabled: useCan('dispatch') });
