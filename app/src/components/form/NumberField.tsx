import { decimalText, isAmbiguous, parseDecimal } from '@walkboard/domain/decimals';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Input, Outline } from './Field';
import type { Bound } from './fields';

const PLACES = { whole: 0, signed: 0, cents: 2, decimal: 3 };
/** The number pads of iOS have no minus. */
const INPUT_MODES = { whole: 'numeric', signed: 'text', cents: 'decimal', decimal: 'decimal' } as const;
type Kind = keyof typeof PLACES;

function read(typed: string, kind: Kind): number | null {
  if (!typed.trim()) return null;
  const scaled = parseDecimal(typed, PLACES[kind]);
  if (scaled === null) return NaN;
  return kind === 'cents' ? scaled : Number(decimalText(scaled, PLACES[kind]));
}

function write(value: number | null, kind: Kind): string {
  if (value === null) return '';
  return kind === 'cents' ? decimalText(value, 2) : String(value);
}

/** A number as people type it. The form holds null for none, and for `cents` a whole number of cents. */
export function NumberField<Values extends FieldValues, Parsed>({
  control,
  name,
  kind = 'whole',
  ...frame
}: Bound<Values, Parsed> & { kind?: Kind }) {
  const { t } = useTranslation();
  const {
    field: { ref, value: held, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const value = (held ?? null) as number | null;
  const places = PLACES[kind];

  function whyUnreadable(text: string) {
    if (isAmbiguous(text, places))
      return t('common.eitherNumber', {
        large: text.replace(',', ''),
        small: Number(text.replace(',', '.')),
      });
    return places ? t('common.decimalNumber', { places }) : t('common.wholeNumber');
  }

  function change(text: string) {
    setTyped(text);
    onChange(read(text, kind));
  }

  return (
    <Field {...frame} error={error && Number.isNaN(value) ? whyUnreadable(typed.trim()) : error?.message}>
      <Outline color={error && 'danger'}>
        <Input
          ref={ref}
          label={frame.label}
          inputMode={INPUT_MODES[kind]}
          value={Object.is(read(typed, kind), value) ? typed : write(value, kind)}
          onChangeText={change}
          onBlur={onBlur}
        />
      </Outline>
    </Field>
  );
}
