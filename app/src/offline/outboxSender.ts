import { ApiError, isRefusal } from '@/api/ApiError';
import type { Call } from '@/api/client';
import type { Windows } from '@/outside';
import { laneOf, nextInLane, type OutboxItem } from './outboxItem';
import type { OutboxShelf } from './outboxShelf';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
const STALLED_MS = 10_000;

interface Attempt {
  stop: AbortController;
  movedAt: number;
  /** Given up in order to start afresh, so it counts as no failure. */
  isRestarted?: boolean;
}

export interface SenderParts {
  call: Call;
  windows: Windows;
  /** Brings the cached job up to date, and tells whether that worked. */
  reloadJob: (jobId: string) => Promise<boolean>;
}

/** Empties an outbox, lane by lane, resting after each failure for longer than the time before. */
export function createOutboxSender(shelf: OutboxShelf, { call, windows, reloadJob }: SenderParts) {
  const lanes = new Map<string, Promise<void>>();
  const underWay = new Map<string, Attempt>();
  const failures = new Map<string, number>();
  const rests = new Map<string, ReturnType<typeof setTimeout>>();
  let stopped = false;

  const items = () => shelf.state.getState().items;
  const next = (lane: string) => (stopped ? undefined : nextInLane(items(), lane, ({ id }) => rests.has(id)));
  const showProgress = (id: string, sent?: number) =>
    shelf.state.setState(({ progress }) => ({ progress: { ...progress, [id]: sent } }));
  const showSetback = (id: string, error?: ApiError) =>
    shelf.state.setState(({ setbacks }) => ({ setbacks: { ...setbacks, [id]: error } }));

  function rest(id: string) {
    const count = failures.get(id) ?? 0;
    failures.set(id, count + 1);
    const wake = () => rests.delete(id) && run();
    if (!stopped) rests.set(id, setTimeout(wake, Math.min(FIRST_WAIT_MS * 2 ** count, LONGEST_WAIT_MS)));
  }

  async function send({ id, route, input, file }: OutboxItem): Promise<Partial<OutboxItem>> {
    const attempt: Attempt = { stop: new AbortController(), movedAt: Date.now() };
    const { signal } = attempt.stop;
    function onProgress(sent: number) {
      attempt.movedAt = Date.now();
      // A last report can trail the end of its request.
      if (underWay.get(id) === attempt) showProgress(id, sent);
    }

    underWay.set(id, attempt);
    if (failures.has(id)) showSetback(id);
    try {
      await call(route, input, { file, signal, onProgress });
      return { delivered: true };
    } catch (error) {
      if (attempt.isRestarted) return {};
      // An inactive company says nothing against the item itself.
      if (isRefusal(error) && error.body.code !== 'company_inactive') return { refusal: error.message };
      if (error instanceof ApiError && !signal.aborted) showSetback(id, error);
      throw error;
    } finally {
      underWay.delete(id);
      if (file) showProgress(id);
    }
  }

  async function drain(lane: string) {
    await shelf.reload();
    for (let item = next(lane); item; item = next(lane)) {
      try {
        await shelf.update(item.id, await send(item));
      } catch {
        rest(item.id);
      }
    }
  }

  async function clearDelivered() {
    const delivered = items().filter((item) => item.delivered && !rests.has(item.id));
    for (const jobId of new Set(delivered.map((item) => item.jobId))) {
      const isCached = !stopped && (await reloadJob(jobId));
      for (const item of delivered.filter((other) => other.jobId === jobId)) {
        if (isCached) await shelf.remove(item);
        else rest(item.id);
      }
    }
  }

  function start(lane: string, work: () => Promise<void>) {
    if (stopped || lanes.has(lane)) return;
    lanes.set(
      lane,
      work()
        .finally(() => lanes.delete(lane))
        .then(run),
    );
  }

  function run(): void {
    for (const lane of new Set(items().map(laneOf))) {
      if (next(lane)) start(lane, () => windows.alone(`outbox ${lane}`, () => drain(lane)));
    }
    if (items().some((item) => item.delivered && !rests.has(item.id))) start('delivered', clearDelivered);
  }

  function endRests() {
    rests.forEach((timer) => clearTimeout(timer));
    rests.clear();
  }

  /** A request that left on a dead signal can hang for minutes after the signal is back. */
  function restartIfStalled(id: string) {
    const attempt = underWay.get(id);
    if (!attempt || Date.now() - attempt.movedAt < STALLED_MS) return;
    attempt.isRestarted = true;
    attempt.stop.abort();
  }

  /** Not a video: it may be moving unheard while the app is in the background, and is dear to start again. */
  function restartStalled() {
    for (const { id, kind } of items()) if (kind !== 'video') restartIfStalled(id);
  }

  return {
    run,
    restartIfStalled,
    restartStalled,

    /** Tries everything now. Resolves when this lane, or else every lane, has had its try. */
    async flush(only?: string): Promise<void> {
      restartStalled();
      endRests();
      run();
      await Promise.all([...lanes].filter(([lane]) => !only || lane === only).map(([, work]) => work));
    },

    abort: (id: string) => underWay.get(id)?.stop.abort(),

    stop() {
      stopped = true;
      endRests();
      underWay.forEach(({ stop }) => stop.abort());
    },
  };
}
