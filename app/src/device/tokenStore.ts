import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/outside';

const KEY = 'token';

export const tokenStore: TokenStore = {
  // Android's keystore can fail to decrypt, as after a system update. The person then signs in again.
  read: () => SecureStore.getItemAsync(KEY).catch(() => null),
  write: (token) =>
    SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
