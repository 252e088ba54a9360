import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';
import { press, setAppState } from './phone';

const mockWritten = new Map();
const mockInject = jest.fn();

// A device with no motor.
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(() => Promise.reject(new Error('Not available'))),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: function File(_folder, name) {
    const uri = `file:///cache/${name}`;
    return {
      uri,
      create: () => undefined,
      write: (content, { encoding }) => mockWritten.set(uri, Buffer.from(content, encoding)),
    };
  },
}));
// The signature library itself runs. Only the web view under it is played by the test.
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = require('react');
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInject }));
    return createElement('WebView', { ...props, testID: 'web view' });
  },
}));

const padSays = (data) => fireEvent(screen.getByTestId('web view'), 'message', { nativeEvent: { data } });

async function openCrewJob() {
  const server = memoryServer();
  const user = server.data.addUser('foreman');
  const job = server.data.addJob({ crew: [user] });
  const app = await launch(server, { user, link: `my-jobs/${job.id}` });
  await screen.findByText('Clock stopped');
  return { server, ...app };
}

test('the screen stays awake while the clock runs, with no signal too', async () => {
  const { server, setOnline } = await openCrewJob();
  await setOnline(false);
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await press('Start clock');
  await screen.findByRole('heading', { name: 'Working' });
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  await setAppState('background');
  await setAppState('active');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await press('Stop');
  await waitFor(() => expect(deactivateKeepAwake.mock.calls).toEqual([activateKeepAwakeAsync.mock.lastCall]));
  await setOnline(true);
  await waitFor(() => expect(server.data.taps.map(({ action }) => action)).toEqual(['start', 'stop']));
});

test('the pad refuses to be empty, holds the page still, and queues its picture as a file', async () => {
  const { server, device, setOnline } = await openCrewJob();
  await press('Contract');
  // The web view loads again, blank, after the system has ended it.
  await screen.findByTestId('web view');
  padSays(`data:image/png;base64,${Buffer.from('lost').toString('base64')}`);
  fireEvent(screen.getByTestId('web view'), 'loadEnd');
  await press('Save signature');
  await screen.findByText('Sign in the box first.');
  await setOnline(false);

  const lockedPages = () =>
    screen.root.findAll(({ type, props }) => type === 'RCTScrollView' && props.scrollEnabled === false);
  padSays('BEGIN');
  expect(lockedPages()).toHaveLength(1);
  padSays('END');
  expect(lockedPages()).toHaveLength(0);
  expect(mockInject).toHaveBeenCalledWith('readSignature();true;');
  padSays(`data:image/png;base64,${Buffer.from('ink').toString('base64')}`);

  await press('Save signature');
  await screen.findByText('Pending');
  expect([...device.files.values()].map((uri) => String(mockWritten.get(uri)))).toEqual(['ink']);
  await setOnline(true);
  await screen.findByRole('button', { name: 'Print' });
  expect(server.data.contracts).toMatchObject([
    { signerName: 'Carla Customer', bodyText: expect.stringContaining('Atlas Movers') },
  ]);
});
