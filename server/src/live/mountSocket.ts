import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_MS } from '@walkboard/domain/api/socket';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { actingAs } from '../auth/acting';
import { signInIdOf } from '../auth/tokens';
import type { Acting } from '../scope';
import type { Services } from '../services';
import { sendFrame, type Hub } from './hub';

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

export function mountSocket(app: FastifyInstance, services: Services, hub: Hub): void {
  app.decorateRequest('acting', null);
  async function preValidation(request: FastifyRequest) {
    const { token } = request.query as { token?: string };
    request.setDecorator(
      'acting',
      await actingAs(services.unscopedDb, signInIdOf(app, token, ['socket', 'api'])),
    );
  }
  app.get('/ws', { websocket: true, preValidation }, (socket, request) => {
    keepAlive(socket);
    hub.join(socket, request.getDecorator<Acting>('acting'));
  });
}
