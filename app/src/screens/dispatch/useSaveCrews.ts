import type { Job, JobDay } from '@walkboard/domain/api/records/job';
import type { Crew } from '@walkboard/domain/dispatch/board';
import { isBlank } from '@walkboard/domain/dispatch/draft';
import { crewsVersion } from '@walkboard/domain/plan/crews';
import { crewsOf } from '@walkboard/domain/plan/plan';
import { useState } from 'react';
import { useSaveDayAssignments } from '@/hooks/api/plan';
import { useConflicts } from '../plan/useConflicts';

/** Saves a day's crews in the place of those that `job` shows. The server refuses if they have changed since. */
export function useSaveCrews(job: Job, day: JobDay) {
  const write = useSaveDayAssignments();
  const { saveChecked } = useConflicts();
  const [failure, setFailure] = useState<string>();

  /** Tells whether they were saved. */
  async function save(crews: readonly Crew[]): Promise<boolean> {
    const wanted = {
      assignments: crews.filter((crew) => !isBlank(crew)),
      basedOn: crewsVersion(crewsOf(job, day.id)),
    };
    setFailure(undefined);
    try {
      const saved = await saveChecked((forcing) =>
        write.mutateAsync({ params: { id: day.id }, body: { ...wanted, ...forcing } }),
      );
      return saved !== false;
    } catch (error) {
      setFailure(error instanceof Error ? error.message : String(error));
      return false;
    }
  }

  return { save, failure, isSaving: write.isPending };
}
