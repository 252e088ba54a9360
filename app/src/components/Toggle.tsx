import { Pressable, Switch } from 'react-native';
import { TAP } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, hint, value, onChange, disabled }: Props) {
  const colors = useColors();
  // The browser's switch has a property of its own for the knob while it is on.
  const knob = { thumbColor: colors.white, activeThumbColor: colors.white };
  return (
    <Row gap={12}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={{ flex: 1, minHeight: TAP, justifyContent: 'center' }}
      >
        <Text>{label}</Text>
        {!!hint && <Text variant="small">{hint}</Text>}
      </Pressable>
      {disabled && <Icon name="lock-closed-outline" size={16} color="quiet" />}
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.accent }}
        {...knob}
      />
    </Row>
  );
}
