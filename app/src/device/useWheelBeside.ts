import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A finger scrolls what it touches. */
export function useWheelBeside(_column: RefObject<View | null>): void {}
