import { Switch } from 'react-native';
import { TAP } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { Row, Stack } from './Layout';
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
    <Row gap={12} style={{ minHeight: TAP }}>
      <Stack gap={0} grow>
        <Text>{label}</Text>
        {!!hint && <Text variant="small">{hint}</Text>}
      </Stack>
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
