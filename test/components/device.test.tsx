import NetInfo from '@react-native-community/netinfo';
import { act, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { useVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { mapsLink } from '@/device/mapsLink';
import { watchNetwork } from '@/device/network';
import { printPage } from '@/device/printPage';
import { thumbnailFiles } from '@/device/thumbnailFiles';
import { tokenStore } from '@/device/tokenStore';
import { VideoPlayer } from '@/device/VideoPlayer';
import { expo as config } from '../../app/app.json';
import { memoryDevice } from '../../dev/memoryDevice';
import { memoryServer } from '../standIns/memoryServer';
import { launch } from './launch';
import { setAppState } from './phone';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('the token is kept where no backup takes it to another phone', async () => {
  await tokenStore.write('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'this device only',
  });
});

test('a keystore that cannot be read leads to the sign-in screen', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  await launch(memoryServer(), { device: { ...memoryDevice(), tokenStore } });
  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

test('on return from the background, the app shows what changed while it heard nothing', async () => {
  const server = memoryServer();
  const job = server.data.addJob();
  await launch(server, { user: server.data.addUser('dispatcher'), link: 'jobs' });
  await screen.findByText(/Carla Customer/);
  await setAppState('background');
  job.customer.name = 'Carla Newname';
  await setAppState('active');
  expect(await screen.findByText(/Carla Newname/)).toBeOnTheScreen();
});

test('the network is probed at our own server, and read again on return from the background', async () => {
  const listener = jest.fn();
  const stop = watchNetwork('https://walkboard.test', listener);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://walkboard.test/health');
  for (const isConnected of [null, false, true]) NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);

  await setAppState('background');
  await setAppState('active');
  stop();
  await setAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('closing the print window is no failure, and a real failure is one', async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(printPage('<p>')).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await expect(printPage('<p>')).rejects.toThrow('No printer');
});

test('a video starts by itself, and tells when it cannot be played', () => {
  const player = Object.assign(new EventEmitter(), { play: jest.fn() });
  useVideoPlayer.mockImplementation((_uri, setUp) => (setUp(player), player));
  const onUnplayable = jest.fn();
  render(<VideoPlayer uri="file:///a.mp4" label="Video" onUnplayable={onUnplayable} />);
  expect(player.play).toHaveBeenCalled();
  for (const status of ['readyToPlay', 'error']) act(() => player.emit('statusChange', { status }));
  expect(onUnplayable).toHaveBeenCalledTimes(1);
});

test('a thumbnail is kept as a file under its id until it is removed', () => {
  thumbnailFiles.write('sofa', new ArrayBuffer(4));
  expect(thumbnailFiles.ids()).toEqual(['sofa']);
  expect(thumbnailFiles.uriOf('sofa')).toMatch(/^file:.*\/thumbnails\/sofa\.jpg$/);
  thumbnailFiles.remove('sofa');
  expect(thumbnailFiles.uriOf('sofa')).toBeUndefined();
});

test("an address opens in the system's own maps app", () => {
  expect(mapsLink({ line: '1 Main St (rear)', lat: 40.7, lng: -74 })).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?q=1%20Main%20St%20%28rear%29&ll=40.7,-74',
      android: 'geo:40.7,-74?q=40.7,-74(1%20Main%20St%20%28rear%29)',
    }),
  );
});

test('each permission is explained in both languages', () => {
  const [, asked] = config.plugins.find(([name]) => name === 'expo-image-picker');
  const { en, es } = config.locales;
  expect(Object.values(en.ios)).toEqual(Object.values({ ...asked, ...config.ios.infoPlist }));
  expect(Object.keys(es.ios)).toEqual(Object.keys(en.ios));
});
