import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { DateTimeInput } from '@/device/DateTimeInput';
import { useZoneName } from '@/hooks/useFormats';
import { Segmented, type Option } from '../Choices';
import { Toggle } from '../Toggle';
import { Field, Input, Outline, type FieldProps } from './Field';
import { Select } from './Select';

export interface Bound<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  multiline: { multiline: true },
} satisfies Record<string, TextInputProps>;

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  kind = 'text',
  input,
  ...frame
}: Bound<Values, Parsed> & { kind?: keyof typeof KEYBOARDS; input?: TextInputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field {...frame} error={error?.message}>
      <Outline color={error && 'danger'}>
        <Input
          ref={ref}
          label={frame.label}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          {...KEYBOARDS[kind]}
          {...input}
        />
      </Outline>
    </Field>
  );
}

/** Holds `YYYY-MM-DD` or `HH:mm` on the company's clock, and an empty text for none. */
export function DateTimeField<Values extends FieldValues, Parsed>({
  control,
  name,
  mode,
  ...frame
}: Bound<Values, Parsed> & { mode: 'date' | 'time' }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const zoneName = useZoneName();
  const hint = [mode === 'time' && zoneName, frame.hint].filter(Boolean).join('\n');
  return (
    <Field {...frame} hint={hint} error={fieldState.error?.message}>
      <Outline color={fieldState.error && 'danger'}>
        <DateTimeInput
          ref={ref}
          mode={mode}
          label={frame.label}
          value={field.value ?? ''}
          onChange={field.onChange}
        />
      </Outline>
    </Field>
  );
}

/** One of several options: in a sheet, or with `inline` all in view. */
export function ChoiceField<Values extends FieldValues, Parsed>({
  control,
  name,
  options,
  inline,
  ...frame
}: Bound<Values, Parsed> & { options: readonly Option<unknown>[]; inline?: boolean }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const choice = { label: frame.label, options, value: field.value as unknown, onChange: field.onChange };
  return (
    <Field {...frame} error={fieldState.error?.message}>
      {inline ? (
        <Segmented {...choice} />
      ) : (
        <Outline color={fieldState.error && 'danger'}>
          <Select ref={ref} {...choice} />
        </Outline>
      )}
    </Field>
  );
}

export function SwitchField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
}: Bound<Values, Parsed>) {
  const { field } = useController({ control, name });
  return <Toggle label={label} hint={hint} value={Boolean(field.value)} onChange={field.onChange} />;
}
