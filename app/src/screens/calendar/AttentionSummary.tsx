import { useNavigation } from '@react-navigation/native';
import { severityOf } from '@walkboard/domain/attention/needsAttention';
import { groupBy } from '@walkboard/domain/groupBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, TAP } from '@/constants/theme';
import { useAttention } from '@/hooks/api/calendar';
import { useColors } from '@/hooks/useColors';
import { SEVERITY_TONES } from './AttentionRow';

/** Today's count of what needs attention, for those who dispatch. */
export function AttentionSummary() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const items = useAttention().data?.items;
  if (!items) return null;

  const [worst] = items;
  const tone = worst ? SEVERITY_TONES[severityOf(worst)] : 'good';
  const parts = [...groupBy(items, severityOf)].map(([severity, { length }]) =>
    t(`attention.part.${severity}`, { count: length }),
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Attention' })}
      style={[styles.summary, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={worst ? 'alert-circle-outline' : 'checkmark-circle-outline'} size={24} color={tone} />
      <Stack gap={0} grow>
        <Text variant="strong" color={tone}>
          {worst ? t('attention.count', { count: items.length }) : t('attention.none')}
        </Text>
        {worst && (
          <Text variant="small" color="text">
            {parts.join(' · ')}
          </Text>
        )}
      </Stack>
      <Icon name="chevron-forward" color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TAP,
    padding: 12,
    borderRadius: RADIUS.medium,
  },
});
