import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { httpTransport } from '@/api/httpTransport';
import { webSocket } from '@/api/webSocket';
import { createApp } from '@/App';
import { watchNetwork } from '@/device/network';
import { queuedFiles } from '@/device/queuedFiles';
import { tokenStore } from '@/device/tokenStore';
import { windows } from '@/device/windows';

/** Starts the app on its real parts. */
export function startApp(address: string): void {
  const apiUrl = address.replace(/\/$/, '');
  registerRootComponent(
    createApp({
      apiUrl,
      transport: httpTransport(apiUrl),
      openSocket: webSocket(apiUrl),
      watchNetwork: (listener) => watchNetwork(apiUrl, listener),
      storage: AsyncStorage,
      tokenStore,
      queuedFiles,
      windows,
    }),
  );
}
