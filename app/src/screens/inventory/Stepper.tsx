import { MOST_OF_ONE_ITEM } from '@walkboard/domain/api/inventory';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Input, Outline } from '@/components/form/Field';
import { Row } from '@/components/Layout';

/** A quantity to tap up and down, or to type when it is forty boxes. */
export function Stepper({
  name,
  value,
  onChange,
}: {
  name: string;
  value: number;
  onChange: (value: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row gap={0}>
      <IconButton
        icon="remove"
        label={t('inventory.oneLess', { name })}
        disabled={value === 0}
        onPress={() => onChange(value - 1)}
      />
      <View style={styles.box}>
        <Outline color={value > 0 ? 'accent' : 'outline'}>
          <Input
            label={t('inventory.quantityOf', { name })}
            inputMode="numeric"
            placeholder="0"
            selectTextOnFocus
            maxLength={String(MOST_OF_ONE_ITEM).length}
            value={value > 0 ? String(value) : ''}
            onChangeText={(typed) => /^\d*$/.test(typed) && onChange(Number(typed))}
            style={styles.input}
          />
        </Outline>
      </View>
      <IconButton
        icon="add"
        label={t('inventory.oneMore', { name })}
        disabled={value >= MOST_OF_ONE_ITEM}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { width: 52 },
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
