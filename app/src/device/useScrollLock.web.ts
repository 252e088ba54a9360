import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

/** Keeps a touch browser from taking over a gesture to scroll. It must be listening before the touch begins. */
export function useScrollLock(view: RefObject<View | null>, isLocked: () => boolean): void {
  const hold = useEffectEvent((event: Event) => {
    if (isLocked() && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    const element: unknown = view.current;
    if (!(element instanceof HTMLElement)) return;
    element.addEventListener('touchmove', hold, { passive: false });
    return () => element.removeEventListener('touchmove', hold);
  }, [view]);
}
