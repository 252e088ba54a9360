import { act, render } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { createApp } from '@/App';
import { windows } from '@/device/windows';
import { memoryDevice } from '../../dev/memoryDevice';
import { tokenOf } from '../standIns/memoryServer/auth';

const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

/**
 * Starts the whole app on a phone or tablet, against an in-memory server: signed in as `user` if one is
 * given, and at `link`. Pass the `device` of an earlier launch to restart the app.
 */
export async function launch(server, { user, link, size = 'phone', device = memoryDevice() } = {}) {
  if (user) {
    await device.tokenStore.write(tokenOf(user));
    await device.storage.setItem('me', JSON.stringify({ user, company: server.data.company }));
  }
  Dimensions.set({ window: { ...SIZES[size], scale: 3, fontScale: 1 } });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link ? `walkboard://app/${link}` : null);

  let report;
  function watchNetwork(listener) {
    (report = listener)(server.reachable);
    return () => undefined;
  }
  const App = createApp({ ...device, ...server, apiUrl: 'https://walkboard.test', windows, watchNetwork });
  const view = render(<App />);
  await act(async () => undefined);
  return { ...view, device, setOnline: (online) => act(async () => report((server.reachable = online))) };
}
