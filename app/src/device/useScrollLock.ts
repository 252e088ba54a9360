import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone or tablet, an active gesture stops the scroll views under it by itself. */
export function useScrollLock(_view: RefObject<View | null>, _isLocked: () => boolean): void {}
