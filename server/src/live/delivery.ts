import type { WebSocket } from '@fastify/websocket';
import type { ServerFrame } from '@walkboard/domain/api/socket';
import { TOPIC_AUDIENCES } from '@walkboard/domain/api/topics';
import { can } from '@walkboard/domain/permissions';
import { crewOfJob } from '../jobs/access';
import { readMessage } from '../messages/store';
import type { Acting } from '../scope';
import type { ChangeEvent, MessageEvent } from './events';

export interface Listener {
  socket: WebSocket;
  acting: Acting;
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
}

export async function tellChange(
  listeners: Listener[],
  { topics, jobId, needs, onlyUserIds, alsoUserIds = [] }: ChangeEvent,
) {
  const hearers = listeners.filter(
    ({ acting: { actor } }) => can(actor, needs ?? 'signedIn') && (onlyUserIds?.includes(actor.id) ?? true),
  );
  const anyCrew = hearers.find(({ acting }) => !can(acting.actor, 'jobs.viewAll'));
  const onJob = new Set([
    ...alsoUserIds,
    ...(jobId && anyCrew ? await crewOfJob(anyCrew.acting, jobId) : []),
  ]);
  for (const { socket, acting } of hearers) {
    if (jobId && !can(acting.actor, 'jobs.viewAll') && !onJob.has(acting.actor.id)) continue;
    for (const topic of topics) {
      if (can(acting.actor, TOPIC_AUDIENCES[topic])) sendFrame(socket, { type: 'change', topic, jobId });
    }
  }
}

export async function tellMessage(listeners: Listener[], event: MessageEvent) {
  const hearers = listeners.filter(({ acting }) => can(acting.actor, 'messages'));
  if (!hearers[0]) return;
  const frame: ServerFrame =
    event.kind === 'message.new'
      ? { type: event.kind, message: await readMessage(hearers[0].acting, event.id) }
      : { type: event.kind, ...event.news };
  for (const { socket } of hearers) sendFrame(socket, frame);
}
