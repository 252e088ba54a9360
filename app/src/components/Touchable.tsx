import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

/** Anything that can be tapped. It is a button unless it is given another role, and shows that it was pressed. */
export function Touchable({
  style,
  disabled,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle>; ref?: Ref<View> }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
