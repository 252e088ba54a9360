import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { routes } from '@walkboard/domain/api/routes';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry, Linking } from 'react-native';
import { memoryServer } from '../standIns/memoryServer';
import { tokenOf } from '../standIns/memoryServer/auth';
import { press } from './phone';

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-device', () => ({ modelName: 'Test Phone 3' }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

/** Answers requests from the in-memory server, and gives the addresses of the sockets that the app opens. */
function serveAt(origin, server) {
  globalThis.XMLHttpRequest = class {
    headers = {};
    onloadend = null;
    open = (method, url) => Object.assign(this, { method, url });
    setRequestHeader = (name, value) => (this.headers[name.toLowerCase()] = value);
    getAllResponseHeaders = () => '';
    abort() {}
    async send(body) {
      const [address, search] = this.url.split('?');
      const matchOf = ({ path }) =>
        new RegExp(`^${origin}${path.replace(/:(\w+)/g, '(?<$1>[\\w-]{36})')}$`).exec(address);
      const [name, route] = Object.entries(routes).find(
        ([, each]) => each.method === this.method && matchOf(each),
      );
      const query = Object.fromEntries(new URLSearchParams(search));
      const input = { params: matchOf(route).groups, query, body: JSON.parse(body) };
      const { status, text } = await server.transport({ name, input, headers: this.headers });
      Object.assign(this, { status, responseText: text }).onloadend();
    }
  };
  const sockets = [];
  globalThis.WebSocket = class extends EventTarget {
    constructor(url) {
      super();
      sockets.push(url);
    }
    close() {}
  };
  return sockets;
}

test('a build with no address for the server says so', () => {
  process.env.EXPO_PUBLIC_API_URL = '';
  jest.isolateModules(() => {
    jest.doMock('@/startApp', () => ({}));
    expect(() => require('../../app/index')).toThrow('EXPO_PUBLIC_API_URL');
    jest.dontMock('@/startApp');
  });
});

test("the phone's entry point signs in and out on its real parts", async () => {
  const server = memoryServer();
  const user = server.data.addUser('dispatcher');
  const sockets = serveAt('https://walkboard.test', server);
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  process.env.EXPO_PUBLIC_API_URL = 'https://walkboard.test/';
  require('../../app/index');
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();

  const App = register.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<App />);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  fireEvent.changeText(await screen.findByLabelText('Work email'), user.email);
  await press('Send code');
  expect(SplashScreen.hide).toHaveBeenCalled();
  const code = await screen.findByLabelText('Sign-in code');
  await act(async () => fireEvent.changeText(code, server.data.codes[0].code));
  await screen.findByText('No moves scheduled');

  expect(mockKeychain.get('token')).toBe(tokenOf(user));
  expect(JSON.stringify(server.requests.find(({ name }) => name === 'verifyCode'))).toContain('Test Phone 3');
  await waitFor(() => expect(sockets[0]).toMatch('wss://walkboard.test/ws?token='));
  const { reachabilityTest } = NetInfo.configure.mock.lastCall[0];
  expect(await Promise.all([200, 502].map((status) => reachabilityTest({ status })))).toEqual([true, false]);

  await press('Settings');
  await press('Sign out');
  await screen.findByLabelText('Work email');
  expect(mockKeychain.size).toBe(0);
});
