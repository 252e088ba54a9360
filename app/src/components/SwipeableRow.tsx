import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { ColorName } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useColors } from '@/hooks/useColors';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A swipe from the screen's edge means Back on iOS, and the stack gives it no precedence over a row's own. */
const CLEAR_OF_EDGE = { left: -32 };

function Shortcut({ label, icon, danger, onPress, row }: Action & { row: SwipeableMethods }) {
  const { run } = useAction(() => {
    row.close();
    return onPress();
  });
  return (
    <Touchable
      tabIndex={-1}
      onPress={run}
      style={[styles.shortcut, { backgroundColor: useColors()[danger ? 'danger' : 'accent'] }]}
    >
      {icon && <Icon name={icon} color="onAccent" />}
      <Text variant="tag" color="onAccent">
        {label}
      </Text>
    </Touchable>
  );
}

export interface SwipeRowProps {
  actions: Action[];
  ground?: ColorName;
  children: ReactNode;
}

/** What `SwipeRow` draws. Its shortcuts repeat visible controls, so they are hidden from screen readers. */
export function SwipeableRow({ actions, ground = 'page', children }: SwipeRowProps) {
  const shortcuts = (_progress: unknown, _offset: unknown, row: SwipeableMethods) => (
    <View aria-hidden style={styles.shortcuts}>
      {actions.map((action) => (
        <Shortcut key={action.label} {...action} row={row} />
      ))}
    </View>
  );
  return (
    <Swipeable
      hitSlop={CLEAR_OF_EDGE}
      overshootRight={false}
      renderRightActions={shortcuts}
      childrenContainerStyle={{ backgroundColor: useColors()[ground] }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row' },
  shortcut: { minWidth: 80, paddingHorizontal: 8, gap: 4, alignItems: 'center', justifyContent: 'center' },
});
