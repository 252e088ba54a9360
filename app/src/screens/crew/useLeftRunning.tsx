import type { Job } from '@walkboard/domain/api/records/job';
import { changesClock, type ClockAction, type Entry } from '@walkboard/domain/clock';
import { isLeftRunning } from '@walkboard/domain/leftRunning';
import { useState } from 'react';
import { useMyClock } from '@/hooks/api/clock';
import type { NumberedJob } from '@/hooks/api/media';
import { useMyJobs } from '@/hooks/api/myJobs';
import { useMe } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useFormats';
import { WorkEndSheet, type WorkEndQuestion } from './WorkEndSheet';

/** Tells which of a job's clocks were left running, and asks about them in a `sheet` that the caller renders. */
export function useLeftRunning(job: Job | undefined) {
  const { timezone } = useMe().company;
  const now = useNow();
  const [question, ask] = useState<WorkEndQuestion>();
  return {
    isLeft: (clock: Entry) => isLeftRunning(clock, job?.assignments ?? [], now, timezone),
    ask,
    sheet: question && <WorkEndSheet {...question} onClose={() => ask(undefined)} />,
  };
}

/** The person's own clock. Any tap would end an entry that was left running, so it first asks when that work ended. */
export function useCheckedClock() {
  const { running, tap } = useMyClock();
  const { isLeft, ask, sheet } = useLeftRunning(
    useMyJobs().data?.jobs.find(({ id }) => id === running?.jobId),
  );
  const left = running && isLeft(running) ? running : undefined;

  async function checkedTap(job: NumberedJob, action: ClockAction, onTapped: () => void) {
    if (!left) return tap(job, action).then(onTapped);
    ask({
      jobNumber: left.jobNumber,
      clocks: [left],
      async onAnswer(endOf) {
        if (endOf) await tap({ id: left.jobId, number: left.jobNumber }, 'stop', endOf(left));
        if (!endOf || changesClock(action, undefined)) await tap(job, action);
        onTapped();
      },
    });
  }

  return { running, isLeftRunning: left !== undefined, tap: checkedTap, sheet };
}
