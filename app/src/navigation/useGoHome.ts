import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

export const HOME = { routes: [{ name: 'Tabs' }] };

/** Closes every screen, and opens the person's first tab. */
export function useGoHome(): () => void {
  const root = useContext(NavigationContainerRefContext);
  return () => root?.resetRoot(HOME);
}
