import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Input, Outline } from './Field';

export function SearchBox({
  label,
  value,
  onChange,
}: {
  label?: string;
  value: string;
  onChange: (typed: string) => void;
}) {
  const { t } = useTranslation();
  const name = label ?? t('common.search');
  return (
    <Outline>
      <Input
        role="searchbox"
        label={name}
        placeholder={name}
        value={value}
        onChangeText={onChange}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} />
      </View>
      {!!value && (
        <IconButton icon="close" color="quiet" label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </Outline>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: 38 },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
});
