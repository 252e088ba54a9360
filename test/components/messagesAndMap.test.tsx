import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';

const mockInject = jest.fn();
const mockReload = jest.fn();
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    require('react').useImperativeHandle(ref, () => ({ injectJavaScript: mockInject, reload: mockReload }));
    return require('react').createElement('WebView', props);
  },
}));

test('a message goes over the socket, and the box empties once the server has it', async () => {
  const server = memoryServer();
  const job = server.data.addJob({ messageMode: 'chat_only' });
  await launch(server, { user: server.data.addUser('owner'), link: `jobs/${job.id}?section=messages` });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'See you soon, {customer}');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText('See you soon, Carla Customer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(server.data.messages).toMatchObject([{ channel: 'chat' }]);
});

test('on a phone, the mode switch makes way for the keyboard', async () => {
  const server = memoryServer();
  const job = server.data.addJob();
  await launch(server, { user: server.data.addUser('owner'), link: `jobs/${job.id}?section=messages` });
  await screen.findByRole('radio', { name: 'Chat only' });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } }));
  expect(screen.queryByRole('radio', { name: 'Chat only' })).toBeNull();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(await screen.findByRole('radio', { name: 'Chat only' })).toBeOnTheScreen();
});

test("the map's web view loads the server's page, and gets its points as data", async () => {
  const server = memoryServer();
  const line = `1 "Main" St'); alert(1); //`;
  const job = server.data.addJob();
  job.addresses.push({
    id: 'a',
    jobId: job.id,
    kind: 'origin',
    line,
    lat: 40.7,
    lng: -74,
    floor: null,
    access: null,
    accessNote: null,
  });
  await launch(server, { user: server.data.addUser('owner'), link: `jobs/${job.id}?section=map` });
  const view = await waitFor(() => screen.UNSAFE_getByType('WebView'));
  expect(view.props.source).toEqual({ uri: 'https://walkboard.test/map' });

  fireEvent(view, 'message', { nativeEvent: { data: '{"type":"ready"}' } });
  const postMessage = jest.fn();
  new Function('postMessage', mockInject.mock.lastCall[0])(postMessage);
  expect(postMessage.mock.calls[0][0].scene.points).toMatchObject([{ lat: 40.7, lng: -74, title: line }]);

  fireEvent(view, 'openWindow', { nativeEvent: { targetUrl: 'https://walkboard.test/terms' } });
  expect(Linking.openURL).toHaveBeenCalledWith('https://walkboard.test/terms');

  fireEvent(view, 'contentProcessDidTerminate');
  expect(mockReload).toHaveBeenCalled();

  fireEvent(view, 'error');
  expect(await screen.findByText(/The map is not available/)).toBeOnTheScreen();
});
