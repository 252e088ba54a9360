import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOutOfReach } from '@/api/ApiError';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/theme';
import { useSummary } from '@/hooks/api/billing';
import { useCan } from '@/hooks/useAccount';
import { themedStyles } from '@/hooks/useColors';
import { useFormats, useToday } from '@/hooks/useFormats';
import { useMoneyList } from './useMoneyList';

/** A dash holds the place of a figure that has not loaded, so that the moves below do not jump. */
function Tile({ label, value = '—', onPress }: { label: string; value?: string; onPress: () => void }) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={useStyles().tile}>
      <Text variant="caption">{label}</Text>
      <Text variant="strong" color="title">
        {value}
      </Text>
    </Touchable>
  );
}

export function MoneyTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showList } = useMoneyList();
  const { datePart, money, number } = useFormats();
  const month = datePart(useToday(), { month: 'short' });
  const enabled = useCan('finance');
  const { data: summary, error } = useSummary({ enabled });
  if (!enabled || isOutOfReach(error)) return null;
  return (
    <Row wrap align="stretch">
      <Tile
        label={t('billing.receivedIn', { month })}
        value={summary && money(summary.receivedCents)}
        onPress={() => showList('received')}
      />
      <Tile
        label={t('billing.owed')}
        value={summary && money(summary.owedCents)}
        onPress={() => showList('owed')}
      />
      <Tile
        label={t('billing.newLeads')}
        value={summary && number(summary.newLeads)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Jobs', params: { status: 'lead' } })}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 12,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.card,
  },
}));
