import type { Job } from '@walkboard/domain/api/records/job';
import { deriveEntries, type ClockAction } from '@walkboard/domain/clock';
import { instantOf, laterOf, type Instant } from '@walkboard/domain/time';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useAccount, useMe } from '../useAccount';
import { useFormats } from '../useFormats';
import { useReply, useWholeList, useWrite } from './core';
import { useQueued } from './outbox';

export const useRunningClocks = () => useReply('listRunningClocks', {});
export const useStopClockOf = () => useWrite('stopClockOf');

/** The person's own clock: what the server last said, carried on by the taps that this device holds for any job. */
export function useMyClock() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { now, outbox } = useAccount();
  const { data: known } = useReply('getMyClock', {});
  const queued = useQueued('tapClock').filter(({ refusal }) => !refusal);
  const knownUntil = known?.lastTapAt ?? instantOf(0);
  const taps = queued
    .map(({ id, jobId, queuedAt, input: { body } }) => ({
      ...body,
      id,
      jobId,
      at: body.at ?? queuedAt,
      late: false,
    }))
    .filter(({ at }) => at > knownUntil);
  const entries = deriveEntries(taps, known?.clock);
  const open = entries.find(({ end }) => end === null);
  const jobNumber = queued.find(({ jobId }) => jobId === open?.jobId)?.jobNumber ?? known?.jobNumber;

  return {
    running: open && jobNumber ? { ...open, jobNumber } : undefined,
    /** The entry that the server last knew as running, and those that queued taps add. */
    entries,
    knownUntil,

    /** `madeAt` is for a Stop that was forgotten. */
    tap: async (job: Pick<Job, 'id' | 'number'>, action: ClockAction, madeAt?: Instant) => {
      const id = randomUUID();
      // Always after the tap before it, even if the device's clock has just been set back.
      const lastAt = taps.map(({ at }) => at).reduce(laterOf, knownUntil);
      const at = laterOf(madeAt ?? now(), instantOf(Date.parse(lastAt) + 1));
      await outbox.add({
        id,
        kind: 'clock',
        jobId: job.id,
        jobNumber: job.number,
        summary: t(`crew.action.${action}`) + (madeAt ? ` · ${formats.dateTime(at)}` : ''),
        route: 'tapClock',
        input: { params: { id: job.id }, body: { id, action, at } },
      });
    },
  };
}

/** The job's entries that the person may see, oldest first, with their own unsent taps counted in. */
export function useTimeEntries(jobId: string) {
  const { user } = useMe();
  const query = useWholeList('listTimeEntries', { params: { id: jobId } });
  const { entries, knownUntil } = useMyClock();
  const own = entries
    .filter((entry) => entry.jobId === jobId)
    .map((entry) => ({ ...entry, userId: user.id, userName: user.name }));
  // Once the server has ended an entry, its word stands.
  const stored = query.data ?? [];
  const ended = stored.filter(({ end }) => end !== null);
  // The clock can be fresher than the list, whose open entry must then not come back to life.
  const overtaken = stored
    .filter(({ userId, start, end }) => userId === user.id && end === null && start < knownUntil)
    .map((entry) => ({ ...entry, end: knownUntil }));
  const byId = new Map([...stored, ...overtaken, ...own, ...ended].map((entry) => [entry.id, entry]));
  return { query, entries: [...byId.values()].sort((a, b) => Date.parse(a.start) - Date.parse(b.start)) };
}

export function useOwnEntries(jobId: string) {
  const { user } = useMe();
  return useTimeEntries(jobId).entries.filter(({ userId }) => userId === user.id);
}
