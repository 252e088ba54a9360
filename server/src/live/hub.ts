import type { WebSocket } from '@fastify/websocket';
import { CLOSED_ACCESS_ENDED, type ServerFrame } from '@walkboard/domain/api/socket';
import { TOPIC_AUDIENCES } from '@walkboard/domain/api/topics';
import { can } from '@walkboard/domain/permissions';
import { actingAs } from '../auth/acting';
import { Refusal } from '../http/refusal';
import { crewOfJob } from '../jobs/access';
import type { Acting } from '../scope';
import type { Services } from '../services';
import type { ChangeEvent, LiveEvent, RightsEvent } from './events';

const CLOSED_TRY_AGAIN = 1013;

interface Listener {
  socket: WebSocket;
  acting: Acting;
}

/** One company's sockets. Its events are handled in commit order, so none is judged by outdated rights. */
interface Room {
  listeners: Set<Listener>;
  queue: Promise<void>;
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
}

/** The sockets that this process holds, and who among them hears each event. */
export class Hub {
  private readonly rooms = new Map<string, Room>();
  private listening = false;

  constructor(private readonly services: Services) {}

  /** A socket that may have missed an event is closed, so its app reconnects and catches up. */
  setListening(listening: boolean): void {
    this.listening = listening;
    if (!listening) this.rooms.forEach(closeAll);
  }

  join(socket: WebSocket, acting: Acting): void {
    if (!this.listening) return socket.close(CLOSED_TRY_AGAIN);
    const room = this.rooms.get(acting.company.id) ?? { listeners: new Set(), queue: Promise.resolve() };
    this.rooms.set(acting.company.id, room);
    const listener = { socket, acting };
    room.listeners.add(listener);
    socket.on('close', () => room.listeners.delete(listener));
    // Rights may have changed between the handshake and now.
    this.inTurn(room, () => this.readRights(listener));
  }

  take(event: LiveEvent): void {
    const room = this.rooms.get(event.companyId);
    if (!room) return;
    this.inTurn(room, () =>
      event.kind === 'rights' ? this.renewRights(room, event) : tellChange(room, event),
    );
  }

  private inTurn(room: Room, work: () => Promise<void>): void {
    room.queue = room.queue.then(work).catch((error: unknown) => {
      this.services.log.warn({ err: error }, 'an event could not be delivered');
      closeAll(room);
    });
  }

  private async renewRights(room: Room, { userId }: RightsEvent): Promise<void> {
    const concerned = [...room.listeners].filter(({ acting }) => !userId || acting.actor.id === userId);
    await Promise.all(concerned.map((listener) => this.readRights(listener)));
    for (const { socket } of concerned) sendFrame(socket, { type: 'change', topic: 'me' });
  }

  private async readRights(listener: Listener): Promise<void> {
    try {
      listener.acting = await actingAs(this.services.unscopedDb, listener.acting.actor.signInId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      listener.socket.close(CLOSED_ACCESS_ENDED, error.code);
    }
  }
}

function closeAll(room: Room): void {
  for (const { socket } of room.listeners) socket.close(CLOSED_TRY_AGAIN);
}

async function tellChange(room: Room, { topics, jobId, needs, onlyUserIds, alsoUserIds = [] }: ChangeEvent) {
  const hearers = [...room.listeners].filter(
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
