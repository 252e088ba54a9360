import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { TopLayer } from '@/device/TopLayer';
import { useColors } from '@/hooks/useColors';
import { useOnLeave } from '@/navigation/useOnLeave';

interface Props {
  label: string;
  onClose: () => void;
  place: 'center' | 'bottom';
  /** No scrim. */
  clear?: boolean;
  /** It outlasts a change of screen, which Back or a link can bring about under it. */
  stays?: boolean;
  children: ReactNode;
}

/** The layer under dialogs, sheets and menus. A tap beside them, Escape and Android's Back all close it. */
export function Overlay({ label, onClose, place, clear, stays, children }: Props) {
  const colors = useColors();
  useOnLeave(() => stays || onClose());
  return (
    <TopLayer label={label} onEscape={onClose}>
      <View
        style={[StyleSheet.absoluteFill, !clear && { backgroundColor: colors.scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // Otherwise a touch browser goes on to click whatever was under the scrim.
          event.preventDefault();
          onClose();
        }}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, styles[place]]}>
        {children}
      </KeyboardAvoidingView>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  center: { justifyContent: 'center', paddingHorizontal: 20 },
  bottom: { justifyContent: 'flex-end' },
});
