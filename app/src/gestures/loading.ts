import type { Loadable } from '@/components/Loaded';
import * as parts from './parts';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export type GestureParts = Loadable<typeof parts>;

/** A phone has the whole app from the start. In a browser, `isNeeded` fetches the parts at once. */
export function useGestureParts(_isNeeded = true): GestureParts {
  return {
    data: parts,
    error: null,
    fetchStatus: 'idle',
    dataUpdatedAt: 0,
    refetch: () => Promise.resolve(),
  };
}

export function useGesturePartsAhead(): void {}
