import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

configure({ asyncUtilTimeout: 20_000 });
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

// The whole app runs on real timers, so it also renders between a test's steps, outside `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// What a phone would show as a warning fails the test.
const complaints = [];
console.error = console.warn = (...words) => complaints.push(format(...words));
afterEach(() => expect(complaints.splice(0)).toEqual([]));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'America/New_York' }],
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
// The preset's AppState never changes.
jest.mock('react-native/Libraries/AppState/AppState', () => {
  const listeners = new Set();
  const AppState = {
    currentState: 'active',
    addEventListener(type, listener) {
      if (type === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    change(state) {
      AppState.currentState = state;
      [...listeners].forEach((listener) => listener(state));
    },
  };
  return { __esModule: true, default: AppState };
});
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: jest.fn() }));
jest.mock('react-native-webview', () => ({ __esModule: true, default: 'WebView', WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('./PlainList').PlainList }));
