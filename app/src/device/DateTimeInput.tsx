import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type RefCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormats, useToday } from '@/hooks/useFormats';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty for none. */
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  /** In a browser, lets a form move the focus to its error. */
  ref?: RefCallback<{ focus: () => void }>;
}

/** The pickers run in UTC, where every wall-clock time exists once, so the device's zone cannot shift a value. */
export function DateTimeInput({ mode, label, value, onChange, placeholder }: DateTimeInputProps) {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const [draft, setDraft] = useState<Date | null>(null);

  const current = new Date(mode === 'date' ? `${value || today}T12:00Z` : `${today}T${value || '09:00'}Z`);
  const choose = (picked: Date) =>
    onChange(mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16));
  const shown =
    mode === 'date'
      ? formats.date(value || today)
      : formats.datePart(current.toISOString(), { hour: 'numeric', minute: '2-digit' });

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setDraft(current);
    DateTimePickerAndroid.open({
      mode,
      value: current,
      timeZoneName: 'UTC',
      onValueChange: (_event, picked) => choose(picked),
    });
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={value && shown} onPress={open} style={styles.input}>
        <Text grow lines={1} color={value ? 'text' : 'quiet'}>
          {value ? shown : (placeholder ?? t('common.choose'))}
        </Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
      </Touchable>
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            value={draft}
            timeZoneName="UTC"
            locale={i18n.language}
            display={mode === 'date' ? 'inline' : 'spinner'}
            onValueChange={(_event, picked) => setDraft(picked)}
          />
          <Button
            label={t('common.done')}
            onPress={() => {
              choose(draft);
              setDraft(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingHorizontal: 12 },
});
