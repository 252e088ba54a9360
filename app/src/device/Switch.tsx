import { Switch as SystemSwitch } from 'react-native';
import { useColors } from '@/hooks/useColors';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const colors = useColors();
  return (
    <SystemSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.outline, true: colors.accent }}
      thumbColor={colors.white}
    />
  );
}
