import type { WebSocket } from '@fastify/websocket';
import { CLOSED_ACCESS_ENDED } from '@walkboard/domain/api/socket';
import { actingAs } from '../auth/acting';
import type { Row } from '../db/tables';
import { Refusal } from '../http/refusal';
import { chatOf } from '../messages/chatLinks';
import type { Services } from '../services';
import { sendFrame, tellChange, tellMessage, type Listener } from './delivery';
import type { LiveEvent } from './events';

const CLOSED_TRY_AGAIN = 1013;

/** A customer on their chat page. */
interface Guest {
  socket: WebSocket;
  link: Row<'chat_links'>;
}

/** One company's sockets. Its events are handled in commit order, so none is judged by outdated rights. */
interface Room {
  members: Set<Listener | Guest>;
  queue: Promise<void>;
}

/** The sockets that this process holds, with the present rights of each. */
export class Hub {
  private readonly rooms = new Map<string, Room>();
  private listening = false;

  constructor(private readonly services: Services) {}

  /** A socket that may have missed an event is closed, so its app reconnects and catches up. */
  setListening(listening: boolean): void {
    this.listening = listening;
    if (!listening) this.rooms.forEach(closeAll);
  }

  join(companyId: string, member: Listener | Guest): void {
    if (!this.listening) return member.socket.close(CLOSED_TRY_AGAIN);
    const room = this.rooms.get(companyId) ?? { members: new Set(), queue: Promise.resolve() };
    this.rooms.set(companyId, room);
    room.members.add(member);
    member.socket.on('close', () => room.members.delete(member));
    // Rights may have changed between the handshake and now.
    this.inTurn(room, () => this.readRights(member));
  }

  take(event: LiveEvent): void {
    const room = this.rooms.get(event.companyId);
    if (room) this.inTurn(room, () => this.deliver([...room.members], event));
  }

  private inTurn(room: Room, work: () => Promise<void>): void {
    room.queue = room.queue.then(work).catch((error: unknown) => {
      this.services.log.warn({ err: error }, 'an event could not be delivered');
      closeAll(room);
    });
  }

  private async deliver(members: (Listener | Guest)[], event: LiveEvent): Promise<void> {
    const listeners = members.filter((member) => 'acting' in member);
    if (event.kind === 'rights') {
      const concerned = listeners.filter(({ acting }) => !event.userId || acting.actor.id === event.userId);
      await Promise.all(concerned.map((listener) => this.readRights(listener)));
      return concerned.forEach(({ socket }) => sendFrame(socket, { type: 'change', topic: 'me' }));
    }
    if (event.kind !== 'change') return tellMessage(listeners, event);

    await tellChange(listeners, event);
    if (!event.topics.includes('messages')) return;
    for (const guest of members.filter((member) => 'link' in member && member.link.jobId === event.jobId)) {
      await this.readRights(guest);
      sendFrame(guest.socket, { type: 'change', topic: 'messages' });
    }
  }

  private async readRights(member: Listener | Guest): Promise<void> {
    try {
      if ('link' in member) await chatOf(this.services, member.link.token);
      else member.acting = await actingAs(this.services.unscopedDb, member.acting.actor.signInId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      member.socket.close(CLOSED_ACCESS_ENDED, error.code);
    }
  }
}

function closeAll(room: Room): void {
  for (const { socket } of room.members) socket.close(CLOSED_TRY_AGAIN);
}
