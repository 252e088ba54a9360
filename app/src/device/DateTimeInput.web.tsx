import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { FONTS, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({ mode, label, value, onChange, placeholder }: DateTimeInputProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const hint = !value && !focused ? placeholder : undefined;
  return (
    <>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '2099-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...INPUT, color: hint ? 'transparent' : colors[value ? 'text' : 'quiet'] }}
      />
      {hint && (
        <View style={styles.hint}>
          <Text variant="small" color="accent" lines={1}>
            {hint}
          </Text>
        </View>
      )}
    </>
  );
}

const INPUT = {
  flex: 1,
  width: 0,
  alignSelf: 'stretch',
  padding: '0 12px',
  border: 0,
  borderRadius: RADIUS.small,
  background: 'none',
  font: `16px ${FONTS.regular}`,
};

const styles = StyleSheet.create({
  hint: { position: 'absolute', left: 12, right: 36, pointerEvents: 'none' },
});
