import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, TAP, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  details: string[];
  /** Its narrow form, for sharing a row. */
  tile?: { label: string; count: number };
  onPress: () => void;
}

/** Sums up a list above the day's moves. It keeps to two lines, however long that list is. */
export function ListDigest({ tone, icon, title, details, tile, onPress }: Props) {
  const ground = [styles.frame, { backgroundColor: useColors()[`${tone}Tint`] }];
  if (tile) {
    return (
      <Touchable aria-label={`${tile.label}: ${title}`} onPress={onPress} style={[ground, styles.tile]}>
        <Text variant="caption" color="text">
          {tile.label}
        </Text>
        <Row>
          <Icon name={icon} color={tone} />
          <Text variant="strong" color={tone}>
            {tile.count}
          </Text>
        </Row>
      </Touchable>
    );
  }
  return (
    <Touchable onPress={onPress} style={[ground, styles.line]}>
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
  frame: { minHeight: TAP, paddingVertical: 8, borderRadius: RADIUS.medium },
  line: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12 },
  tile: { flexGrow: 1, gap: 2, paddingHorizontal: 10 },
});
