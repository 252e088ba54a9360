import type { RouteName } from '@walkboard/domain/api/routes';
import type { Instant } from '@walkboard/domain/time';
import { OUTBOX_FORMAT, type OutboxEntry } from './outboxItem';
import { createOutboxSender, type SenderParts } from './outboxSender';
import { createOutboxShelf, type ShelfParts } from './outboxShelf';

/** One person's unsent writes. Nothing leaves it until the server has it, or the person discards it. */
export async function openOutbox(parts: ShelfParts & SenderParts & { now: () => Instant }) {
  const shelf = createOutboxShelf(parts);
  const sender = createOutboxSender(shelf, parts);
  await shelf.reload();
  const stopHearing = parts.windows.hear('outbox', () => void shelf.reload().then(sender.run));
  sender.run();

  return {
    state: shelf.state,
    flush: (jobId?: string) => sender.flush(jobId),

    /** Resolves once the item, with the file at `fileUri`, would survive a restart. */
    async add<Name extends RouteName>(entry: OutboxEntry<Name>, fileUri?: string): Promise<void> {
      // Phones choose a player by the extension, so the kept file has the original's.
      const file = fileUri && entry.id + (/^file:.*(\.\w+)$/.exec(fileUri)?.[1] ?? '');
      if (file && fileUri) await parts.queuedFiles.keep(file, fileUri);
      await shelf.append({ ...entry, format: OUTBOX_FORMAT, queuedAt: parts.now(), file });
      sender.run();
    },

    async retry(id: string): Promise<void> {
      await shelf.update(id, { refusal: undefined });
      void sender.flush();
    },

    /** Also discards what waits for this item, which could never be sent without it. */
    async discard(id: string): Promise<void> {
      const doomed = shelf.state.getState().items.filter((item) => item.id === id || item.after === id);
      for (const item of doomed.reverse()) {
        sender.abort(item.id);
        await shelf.remove(item);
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
