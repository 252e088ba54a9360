import type { WebSocket } from '@fastify/websocket';
import { CHAT_READS_PER_MINUTE } from '@walkboard/domain/api/customerSide';
import { HEARTBEAT_MS } from '@walkboard/domain/api/socket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { bearerOf } from '../auth/tokens';
import type { Row } from '../db/tables';
import { chatOf } from '../messages/chatLinks';
import type { Acting } from '../scope';
import type { Services } from '../services';
import { sendFrame } from './delivery';
import type { Hub } from './hub';
import { receiveFrames } from './receiveFrames';

function keepAlive(socket: WebSocket): void {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    sendFrame(socket, { type: 'heartbeat' });
  }, HEARTBEAT_MS);
  socket.on('pong', () => (answered = true)).on('close', () => clearInterval(timer));
}

/** The app's socket, and that of the customer's chat page. Both are refused before the upgrade, with a status. */
export function mountSockets(app: FastifyInstance, services: Services, hub: Hub): void {
  app.decorateRequest('admitted', null);

  async function admitPerson(request: FastifyRequest) {
    const { token } = request.query as { token?: string };
    request.setDecorator('admitted', await bearerOf(app, services.unscopedDb, token, ['socket', 'api']));
  }
  app.get('/ws', { websocket: true, preValidation: admitPerson }, (socket, request) => {
    const listener = { socket, acting: request.getDecorator<Acting>('admitted') };
    keepAlive(socket);
    hub.join(listener.acting.company.id, listener);
    receiveFrames(services, listener);
  });

  async function admitCustomer(request: FastifyRequest) {
    request.setDecorator(
      'admitted',
      (await chatOf(services, (request.params as { token: string }).token)).link,
    );
  }
  const config = { rateLimit: { max: CHAT_READS_PER_MINUTE, timeWindow: 60_000 } };
  app.get('/chat/:token/ws', { websocket: true, config, preValidation: admitCustomer }, (socket, request) => {
    const link = request.getDecorator<Row<'chat_links'>>('admitted');
    keepAlive(socket);
    hub.join(link.companyId, { socket, link });
  });
}
