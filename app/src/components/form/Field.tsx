import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS, RADIUS, TAP, type ColorName } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useColors';
import { Stack } from '../Layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  optional?: boolean;
  /** Shares its row equally with other such fields. */
  grow?: boolean;
}

/** A label above an input, with its error or hint below. */
export function Field({
  label,
  hint,
  optional,
  grow,
  error,
  children,
}: FieldProps & { error?: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Stack gap={4} grow={grow}>
      <Text variant="label">
        {label}
        {optional && <Text variant="small"> ({t('common.optional')})</Text>}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="small">{hint}</Text>
      )}
    </Stack>
  );
}

/** The outline around an input. */
export function Outline({ color = 'outline', children }: { color?: ColorName; children: ReactNode }) {
  return <View style={[useStyles().outline, { borderColor: useColors()[color] }]}>{children}</View>;
}

/** A bare text input, to go inside an `Outline`. */
export function Input({ label, style, ...props }: TextInputProps & { label: string; ref?: Ref<TextInput> }) {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      // In a browser, Enter would otherwise take the focus away.
      blurOnSubmit={Platform.select({ web: false })}
      placeholderTextColor={useColors().quiet}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TAP + 2,
    borderWidth: 1,
    borderRadius: RADIUS.small,
    backgroundColor: colors.raised,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADIUS.small,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
