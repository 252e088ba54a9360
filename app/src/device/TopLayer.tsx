import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ToastHost } from '@/components/Toast';

export interface TopLayerProps {
  label: string;
  /** Escape, Android's Back, or VoiceOver's scrub. */
  onEscape: () => void;
  children: ReactNode;
}

/**
 * Covers the whole window for as long as it is rendered. It covers the app's toasts too, so it holds its own.
 *
 * On iOS a Modal is a view controller: one that opens while another closes is never shown, and two that close
 * together can leave one stuck over the app. A window overlay is a plain view, which may come and go in any
 * order. It does lie over the system's pickers and share sheet, so close it before opening one.
 */
export function TopLayer({ label, onEscape, children }: TopLayerProps) {
  // A keyboard that is up for the screen behind would hide a sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View collapsable={false} style={styles.fill} onAccessibilityEscape={onEscape}>
      {children}
      <ToastHost />
    </View>
  );
  if (Platform.OS === 'ios') {
    return (
      // Touches bubble through React's tree, and stop here before they press whatever rendered the layer.
      <View style={styles.anchor} onStartShouldSetResponder={() => true}>
        <FullWindowOverlay>{content}</FullWindowOverlay>
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onEscape}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, anchor: { position: 'absolute' } });
