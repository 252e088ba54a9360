import type { QueryClient } from '@tanstack/react-query';
import type { Me } from '@walkboard/domain/api/auth';
import { CLOSED_ACCESS_ENDED, type ServerFrame } from '@walkboard/domain/api/socket';
import { can } from '@walkboard/domain/permissions';
import type { Instant } from '@walkboard/domain/time';
import { createStore } from 'zustand/vanilla';
import type { ApiError } from '@/api/ApiError';
import { createClient } from '@/api/client';
import { openDrafts } from '@/offline/drafts';
import { openMessageDrafts } from '@/offline/messageDrafts';
import { openOutbox } from '@/offline/outbox';
import { createQueryCache } from '@/offline/queryCache';
import { cachePrefixOf, keepCacheStored } from '@/offline/storedCache';
import type { Outside } from '@/outside';

interface AccountOptions {
  token: string;
  me: Me;
  now: () => Instant;
  onMe: (me: Me) => void;
  /** The server has ended this sign-in, or the company is inactive. */
  onEnded: (error: ApiError) => void;
  /** Keeps the device's files in step with the cache, until what it returns is called. */
  tieFilesTo?: (cache: QueryClient) => () => void;
}

/**
 * All that belongs to one sign-in: its client, cache, drafts, outbox and socket. The next sign-in gets new ones, so
 * a reply that arrives late has nowhere to land, and nothing queued can go out under another person's token.
 */
export async function openAccount(
  outside: Outside,
  { token, me, now, onMe, onEnded, tieFilesTo }: AccountOptions,
) {
  const state = createStore(() => ({ me, reachable: true }));
  const cache = createQueryCache();
  const frameListeners = new Set<(frame: ServerFrame) => void>();
  let storing = new AbortController();
  let closed = false;
  let meRequests = 0;

  const setReachable = (reachable: boolean) =>
    state.setState((old) => (old.reachable === reachable ? old : { ...old, reachable }));
  const isCrew = () => !can(state.getState().me.user, 'jobs.viewAll');

  const call = createClient(outside.transport, {
    token,
    onOutcome(error) {
      if (closed) return;
      setReachable(error?.status !== 0);
      if (error?.status === 401 || error?.body.code === 'company_inactive') onEnded(error);
      else if (error?.status === 403) void refreshMe();
    },
  });

  async function refreshMe() {
    const request = ++meRequests;
    const fresh = await call('getMe', {}).catch(() => null);
    if (!fresh || closed || request !== meRequests) return;
    const rightsChanged = cachePrefixOf(fresh.user) !== cachePrefixOf(state.getState().me.user);
    state.setState({ me: fresh });
    onMe(fresh);
    if (!rightsChanged) return;
    storing.abort();
    storing = new AbortController();
    void cache.client.resetQueries();
    await keepCacheStored(cache.client, call, outside.storage, fresh.user, storing.signal);
    await Promise.all([drafts.holdTo(fresh.user), messageDrafts.holdTo(fresh.user)]);
  }

  await keepCacheStored(cache.client, call, outside.storage, me.user, storing.signal);
  const untieFiles = tieFilesTo?.(cache.client);
  const [drafts, messageDrafts] = await Promise.all([
    openDrafts(outside, me.user),
    openMessageDrafts(outside, me.user),
  ]);
  const outbox = await openOutbox({
    ...outside,
    userId: me.user.id,
    call,
    now,
    reloadJob: (jobId) => cache.reloadJob(jobId),
  });

  state.subscribe(({ reachable }, before) => reachable && !before.reachable && outbox.restartStalled());

  /** After any gap, events may have been missed. */
  function catchUp() {
    void refreshMe();
    void outbox.flush();
    cache.refreshAll();
    if (isCrew()) cache.recheckJobs();
  }

  const socket = outside.openSocket({
    getToken: async () => (await call('createSocketToken', {})).token,
    onOpen: catchUp,
    onClose: (code) => void (code === CLOSED_ACCESS_ENDED && refreshMe()),
    onFrame(frame) {
      frameListeners.forEach((listener) => listener(frame));
      if (frame.type === 'heartbeat' && !state.getState().reachable) catchUp();
      if (frame.type !== 'change') return;
      if (frame.topic === 'me') void refreshMe();
      cache.refreshAfter(frame);
      if (frame.topic === 'jobs' && isCrew()) cache.recheckJobs(frame.jobId);
    },
  });

  return {
    token,
    state,
    call,
    now,
    drafts,
    outbox,
    socket,
    queryClient: cache.client,
    messageDrafts,
    refreshMe,

    onFrame(listener: (frame: ServerFrame) => void) {
      frameListeners.add(listener);
      return () => void frameListeners.delete(listener);
    },

    /** The network is back, or the person has returned to the app. */
    wake() {
      socket.hurry();
      catchUp();
    },

    close() {
      closed = true;
      storing.abort();
      socket.close();
      outbox.close();
      drafts.close();
      messageDrafts.close();
      untieFiles?.();
      cache.client.clear();
    },
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
