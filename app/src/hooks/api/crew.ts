import { extraFields } from '@walkboard/domain/api/closeOut';
import type { Job } from '@walkboard/domain/api/records/job';
import { totalsOf } from '@walkboard/domain/money';
import { can, type Rights } from '@walkboard/domain/permissions';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Call } from '@/api/client';
import type { OutboxItem, OutboxKind } from '@/offline/outboxItem';
import { replyQuery, wholeListQuery } from '@/offline/routeQueries';
import { useAccount } from '../useAccount';
import { useFormats } from '../useFormats';
import { useReply, useWrite } from './core';
import { useOutbox, useQueued, useUnsent } from './outbox';

/** What the Crew Job and the contract read, besides the job itself, for fetching ahead. */
export function crewJobQueries(call: Call, user: Rights, id: string) {
  const input = { params: { id } };
  const priced = [replyQuery(call, 'getContract', input), replyQuery(call, 'getCloseOut', input)];
  return [
    replyQuery(call, 'getMyClock', {}),
    wholeListQuery(call, 'listTimeEntries', input),
    ...(can(user, 'jobs.run') ? priced : []),
  ];
}

export const useContractText = () => useReply('getContractText', {});
export const useUpdateContractText = () => useWrite('updateContractText');
export const useContract = (id: string) => useReply('getContract', { params: { id } });

/** The signature that this device still holds for the job. */
export const useQueuedSignature = (jobId: string) =>
  useQueued('signContract', jobId).find(({ refusal }) => !refusal);

/** The close-out summary, with the extras and the signature that this device still holds counted in. */
export function useWorkSummary(id: string) {
  const query = useReply('getCloseOut', { params: { id } });
  const queuedExtras = useQueued('addExtra', id);
  const signature = useQueuedSignature(id);
  if (!query.data) return { ...query, data: undefined };

  const stored = query.data;
  const queued = queuedExtras
    .filter((item) => !item.refusal && !stored.lines.some((line) => line.id === item.id))
    .map((item) => ({ ...extraFields.parse(item.input.body), id: item.id, late: false, mine: true, item }));
  const lines = [...stored.lines, ...queued];
  const data = {
    ...stored,
    ...totalsOf(lines, stored.taxRateBps),
    lines,
    extras: [...stored.extras, ...queued],
    contractSigned: stored.contractSigned || signature !== undefined,
  };
  return { ...query, data };
}

export type WorkSummary = NonNullable<ReturnType<typeof useWorkSummary>['data']>;
export type Extra = WorkSummary['extras'][number];

export function useAddExtra({ id: jobId, number: jobNumber }: Job) {
  const formats = useFormats();
  const { now, outbox } = useAccount();
  return (fields: z.output<typeof extraFields>) => {
    const id = randomUUID();
    const input = { params: { id: jobId }, body: { ...fields, id, createdAt: now() } };
    return outbox.add({
      id,
      kind: 'extra',
      jobId,
      jobNumber,
      summary: `${fields.label} · ${formats.number(fields.qty)} × ${formats.money(fields.unitCents)}`,
      route: 'addExtra',
      input,
    });
  };
}

/** An extra that has not left the device is removed with no signal too. */
export function useRemoveExtra(jobId: string) {
  const outbox = useOutbox();
  const write = useWrite('removeExtra');
  const stored = useReply('getCloseOut', { params: { id: jobId } }).data?.extras;
  return async (lineId: string) => {
    const isUnsent = outbox.state.getState().items.some(({ id, delivered }) => id === lineId && !delivered);
    // It is both unsent and stored if the reply was lost, and the outbox would then send it again.
    if (isUnsent) await outbox.discard(lineId);
    if (!isUnsent || stored?.some(({ id }) => id === lineId))
      await write.mutateAsync({ params: { id: jobId, lineId } });
  };
}

export function useSignContract({ id: jobId, number: jobNumber }: Job) {
  const { now, outbox } = useAccount();
  return (fields: { signerName: string; bodyText: string }, pictureUri: string) => {
    const id = randomUUID();
    const input = { params: { id: jobId }, body: { ...fields, id, signedAt: now() } };
    return outbox.add(
      { id, kind: 'signature', jobId, jobNumber, summary: fields.signerName, route: 'signContract', input },
      pictureUri,
    );
  };
}

const AWAITED_BY_CLOSE_OUT: OutboxKind[] = ['clock', 'extra', 'signature'];

export function useCloseOut(id: string) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const write = useWrite('closeOut');
  const isAwaited = (item: OutboxItem) =>
    item.jobId === id && !item.delivered && AWAITED_BY_CLOSE_OUT.includes(item.kind);
  return {
    hasRefused: useUnsent().some((item) => isAwaited(item) && item.refusal),

    /** Sends the job's taps, extras and signature first. Photos and videos follow in their own time. */
    async complete() {
      await outbox.flush(id);
      if (outbox.state.getState().items.some((item) => isAwaited(item) && !item.refusal))
        throw new Error(t('crew.closeOut.unsentBlock'));
      return write.mutateAsync({ params: { id } });
    },
  };
}
