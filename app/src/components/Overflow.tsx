import { useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useColors } from '@/hooks/useColors';

/** The body of a sheet or dialog. Once it has to scroll, the keyboard can reach it, and `ruled` marks where it is cut. */
export function Overflow({ ruled, ...props }: ScrollViewProps & { ruled?: boolean }) {
  const { rule } = useColors();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const scrolls = Math.floor(needed) > Math.ceil(room);
  return (
    <ScrollView
      tabIndex={scrolls ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setNeeded(height)}
      style={ruled && { borderBottomWidth: 1, borderColor: scrolls ? rule : 'transparent' }}
      {...props}
    />
  );
}
