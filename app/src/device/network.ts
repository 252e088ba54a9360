import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function watchNetwork(apiUrl: string, listener: (connected: boolean) => void): () => void {
  // By default NetInfo probes a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: ({ status }) => Promise.resolve(status === 200),
  });
  const stopHearing = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  // iOS reports no change that happened while the app was in the background.
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    stopHearing();
    appState.remove();
  };
}
