import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/**
 * Keeps its distance from the bottom, so that neither the keyboard nor messages loaded above move what is
 * being read. It returns to the bottom when `newestId` changes.
 */
export function FromBottom({ newestId, children }: { newestId: string | undefined; children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const heights = useRef({ content: 0, frame: 0, below: 0 });

  function hold(changed: Partial<typeof heights.current>) {
    const { content, frame, below } = Object.assign(heights.current, changed);
    scroller.current?.scrollTo({ y: Math.max(0, content - frame - below), animated: false });
  }
  useEffect(() => hold({ below: 0 }), [newestId]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onLayout={({ nativeEvent }) => hold({ frame: nativeEvent.layout.height })}
      onContentSizeChange={(_width, content) => hold({ content })}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const range = heights.current.content - heights.current.frame;
        const isResizing = Math.abs(contentSize.height - layoutMeasurement.height - range) > 2;
        if (!isResizing) heights.current.below = Math.max(0, range - contentOffset.y);
      }}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: 12, padding: 16 },
});
