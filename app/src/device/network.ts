import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(apiUrl: string, listener: (connected: boolean) => void): () => void {
  // By default NetInfo probes a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: ({ status }) => Promise.resolve(status === 200),
  });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
