import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, TAP } from '@/constants/theme';
import { themedStyles } from '@/hooks/useColors';
import type { SwitchProps } from './Switch';

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]}>
          {value && <Icon name="checkmark" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { height: TAP, padding: 6, marginRight: -6, borderRadius: RADIUS.round },
  track: {
    width: 52,
    height: 32,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.round,
    backgroundColor: colors.neutralTint,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  knob: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
    transform: 'translateX(0) scale(0.7)',
    transitionProperty: 'transform',
    transitionDuration: '120ms',
  },
  knobOn: { backgroundColor: colors.onAccent, transform: 'translateX(20px) scale(1)' },
}));
