import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.match(/\p{L}\S*/gu) ?? [];
  return [first, rest.at(-1) ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** A person's initials, or an icon for a thing, in a circle. */
export function Avatar({
  name = '',
  icon,
  onHeader,
}: {
  name?: string;
  icon?: IconName;
  onHeader?: boolean;
}) {
  const initials = initialsOf(name);
  return (
    <View
      aria-hidden
      style={[styles.circle, { backgroundColor: useColors()[onHeader ? 'headerTint' : 'infoTint'] }]}
    >
      {icon || !initials ? (
        <Icon name={icon ?? 'person-outline'} />
      ) : (
        <Text variant="label" color={onHeader ? 'onHeader' : 'info'} allowFontScaling={false}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
