import { createClient } from '@/api/client';
import { windows } from '@/device/windows';
import { openOutbox } from '@/offline/outbox';
import { nowInstant } from '@walkboard/domain/time';
import { apiClient } from '../../dev/apiClient';
import { memoryDevice } from '../../dev/memoryDevice';

/**
 * The app's real outbox and client, on a device in memory, talking to a real server. `network(send, request)`
 * decides what becomes of each request. Queue a file as a Blob.
 */
export function outboxDevice(server, network = (send) => send()) {
  const device = memoryDevice();
  let outbox;

  /** Starts the app, or starts it again, as this person. */
  async function start(person) {
    outbox?.close();
    const transport = (request) =>
      network(async () => {
        const { status, body } = await apiClient(server.url, person.token).attempt(
          request.name,
          request.input,
          device.files.get(request.file),
        );
        return { status, text: JSON.stringify(body) };
      }, request);
    const call = createClient(transport, { token: person.token });
    return (outbox = await openOutbox({
      ...device,
      windows,
      userId: person.id,
      call,
      now: nowInstant,
      reloadJob: async () => true,
    }));
  }

  return { ...device, start, items: () => outbox.state.getState().items, close: () => outbox.close() };
}
