import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(listener: () => void) {
  const watch = AppState.addEventListener('change', listener);
  return () => watch.remove();
}

/** Whether this screen is on top and the app in the foreground, so that what it shows counts as seen. */
export function useIsInSight(): boolean {
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && isInFront;
}
