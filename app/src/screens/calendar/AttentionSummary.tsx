import { useNavigation } from '@react-navigation/native';
import { severityOf } from '@walkboard/domain/attention/needsAttention';
import { groupBy } from '@walkboard/domain/groupBy';
import { useTranslation } from 'react-i18next';
import { useAttention } from '@/hooks/api/calendar';
import { ListDigest } from '../today/ListDigest';
import { SEVERITY_TONES } from './AttentionRow';

/** Today's count of what needs attention, for those who dispatch. */
export function AttentionSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useAttention().data?.items;
  if (!items) return null;

  const [worst] = items;
  const tone = worst ? SEVERITY_TONES[severityOf(worst)] : 'good';
  const parts = [...groupBy(items, severityOf)].map(([severity, { length }]) =>
    t(`attention.part.${severity}`, { count: length }),
  );
  return (
    <ListDigest
      tone={tone}
      icon={worst ? 'alert-circle-outline' : 'checkmark-circle-outline'}
      title={worst ? t('attention.count', { count: items.length }) : t('attention.none')}
      details={parts}
      onPress={() => navigation.navigate('Tabs', { screen: 'Attention' })}
    />
  );
}
