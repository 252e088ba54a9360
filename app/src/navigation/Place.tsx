import { useEffect, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { enterPlace } from '@/device/keyboard';

/** A screen or a pane. It takes the keyboard's focus as it opens, and gives it back as it closes. */
export function Place(props: Pick<ViewProps, 'role' | 'children'>) {
  const place = useRef<View>(null);
  useEffect(() => enterPlace(place.current), []);
  return <View ref={place} style={styles.fill} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
