import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, TAP, type ColorName } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Something that a person can do. While a promise from `onPress` lasts, its button spins; a failure is shown. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
  danger?: boolean;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  kind?: 'filled' | 'outlined' | 'plain';
  /** `large` is for gloves. */
  size?: 'small' | 'regular' | 'large';
  pill?: boolean;
  /** Shares its row equally with other such buttons. */
  grow?: boolean;
  /** Spins for work that did not begin with a press. */
  busy?: boolean;
  /** What a screen reader says, where the label alone would not tell it from others. */
  name?: string;
}

export function Button({
  label,
  name,
  icon,
  onPress,
  danger,
  disabled,
  kind = 'filled',
  size = 'regular',
  pill,
  grow,
  busy: isKeptBusy = false,
}: ButtonProps) {
  const colors = useColors();
  const { run, busy: isRunning } = useAction(onPress);
  const busy = isRunning || isKeptBusy;
  const hue = danger ? 'danger' : 'accent';
  const ink = kind === 'filled' ? 'onAccent' : hue;
  const ground = {
    filled: { borderWidth: 1, borderColor: colors[hue], backgroundColor: colors[hue] },
    outlined: { borderWidth: 1, borderColor: colors[hue] },
    plain: styles.plain,
  };
  return (
    <Touchable
      aria-label={name ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      style={[styles.button, styles[size], ground[kind], pill && styles.pill, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={size === 'small' ? 'label' : 'strong'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  danger,
  disabled,
  filled,
  color,
}: Action & { icon: IconName; filled?: boolean; color?: ColorName }) {
  const colors = useColors();
  const { run, busy } = useAction(onPress);
  const hue = color ?? (danger ? 'danger' : 'accent');
  const ink = filled ? 'onAccent' : hue;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      style={[styles.round, filled && { backgroundColor: colors[hue] }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        <Icon name={icon} size={24} color={ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 6,
    borderRadius: RADIUS.small,
    maxWidth: '100%',
  },
  small: { minHeight: TAP, paddingHorizontal: 12 },
  regular: { minHeight: 48, paddingHorizontal: 16 },
  large: { minHeight: 56, paddingHorizontal: 12, borderRadius: RADIUS.medium },
  plain: { paddingHorizontal: 8, minWidth: TAP },
  pill: { borderRadius: RADIUS.round, paddingHorizontal: 20 },
  grow: { flex: 1, paddingHorizontal: 8 },
  round: {
    width: TAP,
    height: TAP,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
