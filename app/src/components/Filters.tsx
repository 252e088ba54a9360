import { field } from '@walkboard/domain/api/fields';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeInput } from '@/device/DateTimeInput';
import { IconButton } from './Button';
import type { ChoiceProps } from './Choices';
import { Outline } from './form/Field';
import { Select } from './form/Select';
import type { IconName } from './Icon';

/** Lays a list's filters and its `SearchBox` out two to a row. An odd last one takes a whole row. */
export function FilterGrid({ children }: { children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

export function SelectFilter<Value>(props: ChoiceProps<Value> & { icon: IconName }) {
  return (
    <Outline color="accent">
      <Select {...props} />
    </Outline>
  );
}

/** With a `placeholder`, it can be left empty. */
export function DateFilter(props: {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (date: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <Outline color="accent">
      <DateTimeInput
        mode="date"
        {...props}
        onChange={(date) =>
          (date ? field.date.safeParse(date).success : props.placeholder) && props.onChange(date)
        }
      />
      {!!props.placeholder && !!props.value && (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            color="quiet"
            label={`${t('common.clear')}: ${props.label}`}
            onPress={() => props.onChange('')}
          />
        </View>
      )}
    </Outline>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 16, paddingBottom: 12 },
  cell: { flexGrow: 1, flexBasis: '40%', minWidth: 140 },
  clear: { marginLeft: -14, marginRight: -4 },
});
