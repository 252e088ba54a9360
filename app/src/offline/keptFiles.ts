import type { DeviceStores } from '@/outside';
import { DRAFT_ROOT, type Draft } from './drafts';
import { OUTBOX_ROOT, type OutboxItem } from './outboxItem';
import { readAllUnder } from './storedJson';

/** Keeps the file at `uri`, and has `store` write down the outbox item or draft that names it. */
export function keepFile(
  { queuedFiles, windows }: DeviceStores,
  { id, uri }: { id: string; uri: string },
  store: (file: string) => Promise<void>,
): Promise<void> {
  // Phones choose a player by the extension, so the kept file has the original's.
  const file = id + (/^file:.*(\.\w+)$/.exec(uri)?.[1] ?? '');
  return windows.alone('files', async () => {
    await queuedFiles.keep(file, uri);
    await store(file);
  });
}

/** Deletes the files that nobody's outbox or drafts name, which a crash leaves. Call it before anything is added. */
export function clearStrayFiles({ storage, queuedFiles, windows }: DeviceStores): Promise<void> {
  return windows.alone('files', async () => {
    const strays = new Set(await queuedFiles.names());
    if (strays.size === 0) return;
    // Drafts first: a file that is being sent enters the outbox before it leaves its draft.
    const attached = (await readAllUnder<Draft>(storage, DRAFT_ROOT)).flatMap(({ files }) => files);
    const queued = await readAllUnder<OutboxItem>(storage, OUTBOX_ROOT);
    for (const { file } of [...attached, ...queued]) if (file) strays.delete(file);
    for (const file of strays) await queuedFiles.discard(file);
  });
}
