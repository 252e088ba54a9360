import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { clearStrayFiles } from '@/offline/keptFiles';
import type { Outside } from '@/outside';
import { createPreferences } from './preferences';
import { createSignIn } from './signIn';

/** The app's long-lived state, wired to the device. */
export function createRuntime(outside: Outside) {
  const preferences = createPreferences(outside.storage);
  const signIn = createSignIn(outside);
  const account = () => signIn.state.getState().account;

  function start() {
    void preferences.load().then(signIn.restore);
    void clearStrayFiles(outside);
    const stopHearing = outside.windows.hear('signIn', () => void signIn.restore());
    const appState = AppState.addEventListener(
      'change',
      (status) => status === 'active' && account()?.wake(),
    );
    onlineManager.setEventListener(outside.watchNetwork);
    const stopWatching = onlineManager.subscribe((connected) => connected && account()?.wake());
    return () => {
      stopHearing();
      stopWatching();
      appState.remove();
      account()?.close();
    };
  }

  return { outside, preferences, signIn, start };
}

export type Runtime = ReturnType<typeof createRuntime>;
