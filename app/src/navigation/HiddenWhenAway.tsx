import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** A browser only stacks the tabs behind each other, where the keyboard would still reach them. */
export function HiddenWhenAway({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
}
