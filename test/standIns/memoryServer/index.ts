import { readdirSync } from 'node:fs';
import { routes } from '@walkboard/domain/api/routes';
import { can } from '@walkboard/domain/permissions';
import { socketEmitter } from '../../../dev/socketEmitter';
import { tokenOf } from './auth';
import { receiveFrame } from './messages';
import { memoryData, refusal } from './records';

/** Each feature's file beside this one exports its `handlers`. */
const features = readdirSync(__dirname)
  .filter((file) => file !== 'index.ts')
  .map((file) => require(`./${file}`));
export const handlers = Object.assign({}, ...features.map((feature) => feature.handlers));

/** The route table served from memory, for component tests. It stores records, and holds no rule of its own. */
export function memoryServer() {
  const { frames, openSocket } = socketEmitter();
  const emit = (frame) => frames.emit('toApp', frame);
  const server = { data: memoryData(), requests: [], reachable: true, frames, emit, openSocket, transport };

  frames.on('toServer', (frame) => receiveFrame(server, frame));

  function answer({ name, input, headers, file }) {
    const route = routes[name];
    const actor = server.data.users.find((user) => headers.authorization === `Bearer ${tokenOf(user)}`);
    if (route.access !== 'public' && !actor?.active) throw refusal(401, 'signed_out');
    if (route.access !== 'public' && !can(actor, route.access)) throw refusal(403, 'forbidden');
    const filled = Object.entries(input.query ?? {}).filter(([, value]) => (value ?? '') !== '');
    const query = route.query?.parse(Object.fromEntries(filled));
    const body = (route.body ?? route.upload)?.parse(input.body ?? {});
    return route.reply.parse(
      handlers[name]({ data: server.data, actor, params: input.params, query, body, file, emit }),
    );
  }

  async function transport(request) {
    if (!server.reachable) throw new Error('the server cannot be reached');
    server.requests.push(request);
    try {
      return { status: 200, text: JSON.stringify(answer(request)) };
    } catch (thrown) {
      const { status, body } = thrown.status
        ? thrown
        : refusal(500, 'server_error', `${request.name}: ${thrown.message}`);
      return { status, text: JSON.stringify(body) };
    }
  }

  return server;
}
