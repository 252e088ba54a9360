import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const { BlobModule, WebSocketModule } = NativeModules;
Object.assign(BlobModule, { addWebSocketHandler: jest.fn(), removeWebSocketHandler: jest.fn() });

// Node has classes of these names, and they would hide what a phone lacks.
beforeAll(() => {
  delete globalThis.MessageEvent;
  require('react-native/src/private/setup/setUpDOM').default();
  globalThis.WebSocket = require('react-native/Libraries/WebSocket/WebSocket').default;
  require('@/device/polyfills');
});

async function attempt(count) {
  await waitFor(() => expect(WebSocketModule.connect).toHaveBeenCalledTimes(count));
  const [url, , , id] = WebSocketModule.connect.mock.lastCall;
  return { url, report: (name, news) => DeviceEventEmitter.emit(name, { id, ...news }) };
}

test("React Native's own socket opens, hears frames, and returns with a new token after a drop", async () => {
  let tokens = 0;
  const handlers = {
    getToken: async () => ++tokens,
    onOpen: jest.fn(),
    onFrame: jest.fn(),
    onClose: jest.fn(),
  };
  const socket = require('@/api/webSocket').webSocket('https://walkboard.test')(handlers);

  const first = await attempt(1);
  expect(first.url).toBe('wss://walkboard.test/ws?token=1');
  first.report('websocketOpen');
  first.report('websocketMessage', { type: 'text', data: '{"type":"heartbeat"}' });
  expect(handlers.onFrame).toHaveBeenCalledWith({ type: 'heartbeat' });

  first.report('websocketFailed', { message: 'Software caused connection abort' });
  expect(socket.send({})).toBe(false);
  const second = await attempt(2);
  expect(second.url).toBe('wss://walkboard.test/ws?token=2');
  second.report('websocketOpen');
  expect(handlers.onOpen).toHaveBeenCalledTimes(2);
  socket.close();
});
