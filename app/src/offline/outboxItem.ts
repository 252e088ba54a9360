import type { Input, RouteName } from '@walkboard/domain/api/routes';
import type { Instant } from '@walkboard/domain/time';

/** Stored with each item. Every later release must still send what this one queued. */
export const OUTBOX_FORMAT = 1;
export const OUTBOX_ROOT = 'outbox/';

export type OutboxKind =
  'note' | 'noteEdit' | 'photo' | 'video' | 'caption' | 'clock' | 'signature' | 'extra';

/** A write to send when there is a connection. */
export interface OutboxEntry<Name extends RouteName = RouteName> {
  /** For a create, the id of its record. */
  id: string;
  kind: OutboxKind;
  jobId: string;
  jobNumber: number;
  /** A few words by which the Pending screen tells it from others of its kind. */
  summary?: string;
  route: Name;
  input: Input<Name>;
  /** The id of an item that must arrive first. */
  after?: string;
  /** The name under which `QueuedFiles` keeps its file. */
  file?: string;
}

export interface OutboxItem<Name extends RouteName = RouteName> extends OutboxEntry<Name> {
  format: typeof OUTBOX_FORMAT;
  /** Rises with each item, even if the device's clock is set back. */
  position: number;
  queuedAt: Instant;
  /** Why the server said no. It then waits for Retry or Discard. */
  refusal?: string;
  /** The server has it. It stays in view until the cache has it too, so a lost signal cannot make it vanish. */
  delivered?: boolean;
}

/** Small records go in order, per job. Photos and videos each have a lane, so a long video holds up no photo. */
export function laneOf({ kind, jobId }: OutboxItem): string {
  return kind === 'photo' || kind === 'video' ? kind : jobId;
}

/** All that cannot be sent before this item: a note's attachments, and their captions in turn. */
export function waitingFor(items: OutboxItem[], id: string): OutboxItem[] {
  return items.filter(({ after }) => after === id).flatMap((item) => [item, ...waitingFor(items, item.id)]);
}

/** What a lane should send now. A record that is `resting` after a failure holds up its job; a file holds up nothing. */
export function nextInLane(items: OutboxItem[], lane: string, resting: (item: OutboxItem) => boolean) {
  const unsent = items.filter((item) => !item.delivered);
  const unsentIds = new Set<string | undefined>(unsent.map((item) => item.id));
  const ready = unsent.filter((item) => laneOf(item) === lane && !item.refusal && !unsentIds.has(item.after));
  const candidates = ready[0]?.jobId === lane ? ready.slice(0, 1) : ready;
  return candidates.find((item) => !resting(item));
}
