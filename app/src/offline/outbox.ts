import type { RouteName } from '@walkboard/domain/api/routes';
import type { Instant } from '@walkboard/domain/time';
import { keepFile } from './keptFiles';
import { laneOf, OUTBOX_FORMAT, waitingFor, type OutboxEntry } from './outboxItem';
import { createOutboxSender, type SenderParts } from './outboxSender';
import { createOutboxShelf, type ShelfParts } from './outboxShelf';

/** One person's unsent writes. Nothing leaves it until the server has it, or the person discards it. */
export async function openOutbox(parts: ShelfParts & SenderParts & { now: () => Instant }) {
  const shelf = createOutboxShelf(parts);
  const sender = createOutboxSender(shelf, parts);
  const find = (id: string) => shelf.state.getState().items.find((item) => item.id === id);
  await shelf.reload();
  const stopHearing = parts.windows.hear('outbox', () => void shelf.reload().then(sender.run));
  sender.run();

  return {
    state: shelf.state,
    flush: (jobId?: string) => sender.flush(jobId),
    restartStalled: sender.restartStalled,

    /** Resolves once the item, with the file at `uri`, would survive a restart. */
    async add<Name extends RouteName>(entry: OutboxEntry<Name>, uri?: string): Promise<void> {
      const append = (file = entry.file) =>
        shelf.append({ ...entry, format: OUTBOX_FORMAT, queuedAt: parts.now(), file });
      await (uri ? keepFile(parts, { id: entry.id, uri }, append) : append());
      sender.run();
    },

    /** Rejects, with the reason, if the item could not be sent this time either. */
    async retry(id: string): Promise<void> {
      const item = find(id);
      if (!item) return;
      await shelf.update(id, { refusal: undefined });
      sender.restartIfStalled(id);
      await sender.flush(laneOf(item));
      const setback = shelf.state.getState().setbacks[id];
      if (setback) throw setback;
    },

    /** Also discards what waits for this item, which could never be sent without it. */
    async discard(id: string): Promise<void> {
      const item = find(id);
      if (!item) return;
      for (const doomed of [item, ...waitingFor(shelf.state.getState().items, id)].reverse()) {
        sender.abort(doomed.id);
        await shelf.remove(doomed);
      }
      sender.run();
    },

    close() {
      stopHearing();
      sender.stop();
    },
  };
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;
