import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Takes only the room that it needs under a map, and scrolls past that. */
export function BesideMap({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} style={styles.list} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0 }, content: { gap: 12, padding: 16 } });
