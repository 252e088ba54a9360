import { matchesSearch } from '@walkboard/domain/text';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import type { ChoiceProps } from '../Choices';
import { EmptyState } from '../EmptyState';
import { Icon, type IconName } from '../Icon';
import { Stack } from '../Layout';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SearchBox } from './SearchBox';

const SEARCH_FROM = 10;

/** A sheet to pick one option from, with search if there are many. */
export function ChoiceSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const hasSearch = options.length >= SEARCH_FROM;
  const found = options.filter((option) => matchesSearch(`${option.label} ${option.hint ?? ''}`, typed));
  function choose(chosen: Value) {
    onClose();
    onChange(chosen);
  }
  return (
    <Sheet flush tall={hasSearch} title={label} onClose={onClose}>
      {hasSearch && (
        <Stack pad={16}>
          <SearchBox value={typed} onChange={setTyped} />
        </Stack>
      )}
      {found.map((option) => (
        <ListRow
          key={String(option.value)}
          single
          title={option.label}
          subtitle={option.hint}
          icon={option.icon}
          checked={option.value === value}
          onPress={() => choose(option.value)}
        />
      ))}
      {found.length === 0 && <EmptyState icon="search-outline" title={t('common.noMatches')} />}
    </Sheet>
  );
}

/** Shows the chosen option, and opens the sheet of all. It goes inside an `Outline`; with an icon it is a filter. */
export function Select<Value>({
  icon,
  ref,
  ...choice
}: ChoiceProps<Value> & { icon?: IconName; ref?: Ref<View> }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  const shown = chosen?.label ?? t('common.choose');
  const plainColor = chosen ? 'text' : 'quiet';
  return (
    <>
      <Touchable
        ref={ref}
        aria-label={`${choice.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={styles.select}
      >
        {icon && <Icon name={icon} size={18} />}
        <Text variant={icon ? 'small' : 'body'} color={icon ? 'accent' : plainColor} lines={1} grow>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  select: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
});
