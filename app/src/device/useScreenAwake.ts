import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** A device that is saving its battery may refuse, and nothing can be done about that. */
const ignore = () => undefined;

export function useScreenAwake(wanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return;
    let asked = activateKeepAwakeAsync(tag).catch(ignore);
    // A browser gives up the lock whenever its page is hidden.
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') asked = activateKeepAwakeAsync(tag).catch(ignore);
    });
    return () => {
      appState.remove();
      asked.then(() => deactivateKeepAwake(tag)).catch(ignore);
    };
  }, [wanted, tag]);
}
