import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { panesOpenIn } from './panes';

/** Hears when another screen, tab or pane takes the place of the one that was open at the first render. */
export function useOnLeave(listener: () => void): void {
  const root = useContext(NavigationContainerRefContext);
  const onLeave = useEffectEvent(listener);
  useEffect(() => {
    function place() {
      const route = root?.getCurrentRoute();
      return [route?.key, ...panesOpenIn(route?.params)].join();
    }
    const first = place();
    return root?.addListener('state', () => place() !== first && onLeave());
  }, [root]);
}
