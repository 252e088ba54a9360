import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import { boardDates, type Board } from '@walkboard/domain/dispatch/board';
import type { Span } from '@walkboard/domain/time';
import { useMemo } from 'react';
import type { Loadable } from '@/components/Loaded';
import { useAvailability } from '@/hooks/api/dispatch';
import { useMe } from '@/hooks/useAccount';

export function useBoard(job: Job, day: JobDay, crews: readonly Span[]): Loadable<Board> {
  const zone = useMe().company.timezone;
  const query = useAvailability(boardDates(job, day, crews, zone), day.date);
  const data = useMemo(() => query.data && { ...query.data, job, day, zone }, [query.data, job, day, zone]);
  return { ...query, data };
}
