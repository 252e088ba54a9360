import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { FONTS, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({ mode, label, value, onChange, placeholder, ref }: DateTimeInputProps) {
  const colors = useColors();
  // While it has the focus, the input keeps what is being typed, such as half a year, whatever its owner accepts.
  const [typed, setTyped] = useState<string | null>(null);
  const hint = !value && typed === null ? placeholder : undefined;
  return (
    <>
      <input
        ref={ref}
        type={mode}
        aria-label={label}
        value={typed ?? value}
        max={mode === 'date' ? '2099-12-31' : undefined}
        onChange={({ target }) => {
          setTyped((before) => (before === null ? null : target.value));
          onChange(target.value);
        }}
        onFocus={() => setTyped(value)}
        onBlur={() => setTyped(null)}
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
