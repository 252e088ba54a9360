import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from '@/outside';

const KEY = 'token';

/** A browser has no keychain. The page's content security policy keeps other people's scripts out. */
export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
