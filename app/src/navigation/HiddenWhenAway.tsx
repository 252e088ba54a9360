import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser, has the stack leave the screens under the open one laid out, for `HiddenWhenAway` to hide. */
export const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

/**
 * A browser only stacks screens behind each other, where the keyboard would still reach them. They keep their
 * size while hidden: a list whose rows measure nothing would draw them all, and lose its place.
 */
export function HiddenWhenAway({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.fill, hidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { visibility: 'hidden' } });
