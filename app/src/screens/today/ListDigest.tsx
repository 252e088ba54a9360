import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, TAP, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  details: string[];
  onPress: () => void;
}

/** Sums up a list above the day's moves. It keeps to two lines, however long that list is. */
export function ListDigest({ tone, icon, title, details, onPress }: Props) {
  return (
    <Touchable onPress={onPress} style={[styles.line, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Icon name={icon} size={24} color={tone} />
      <Stack gap={0} grow>
        <Text variant="strong" color={tone}>
          {title}
        </Text>
        {details.length > 0 && (
          <Text variant="small" color="text" lines={1}>
            {details.join(' · ')}
          </Text>
        )}
      </Stack>
      <Icon name="chevron-forward" color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TAP,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.medium,
  },
});
