import { useNavigation } from '@react-navigation/native';
import { AUDIENCES, type Audience } from '@walkboard/domain/notes';
import type { Instant } from '@walkboard/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { SelectFilter } from '@/components/Filters';
import type { Loadable } from '@/components/Loaded';
import { useCan } from '@/hooks/useAccount';
import type { OutboxItem } from '@/offline/outboxItem';

const AUDIENCE_LOOKS = {
  office: { icon: 'lock-closed-outline', tone: 'warning' },
  crew: { icon: 'people-outline', tone: 'info' },
} as const;

export function useAudienceOptions() {
  const { t } = useTranslation();
  return AUDIENCES.map((value) => ({ value, label: t(`notes.${value}`), icon: AUDIENCE_LOOKS[value].icon }));
}

export function AudienceFilter(props: {
  value: Audience | undefined;
  onChange: (audience?: Audience) => void;
}) {
  const { t } = useTranslation();
  const options = [
    { value: undefined, label: t('notes.everyone'), icon: 'layers-outline' as const },
    ...useAudienceOptions(),
  ];
  return (
    <SelectFilter<Audience | undefined>
      icon="funnel-outline"
      label={t('notes.filter')}
      options={options}
      {...props}
    />
  );
}

/** Who a note or file is for, to those who read both kinds, and whether it is pinned or removed. */
export function StandingChips({
  record: { audience, pinnedAt, removedAt },
}: {
  record: { audience: Audience; pinnedAt?: Instant | null; removedAt: Instant | null };
}) {
  const { t } = useTranslation();
  return (
    <>
      {useCan('notes.office') && <Chip label={t(`notes.${audience}`)} {...AUDIENCE_LOOKS[audience]} />}
      {!!pinnedAt && !removedAt && <Chip tone="info" icon="pin-outline" label={t('notes.pinned')} />}
      {!!removedAt && <Chip tone="danger" icon="trash-outline" label={t('notes.removed')} />}
    </>
  );
}

/** Why the server refused an item, with the way to Retry and Discard. */
export function RefusalNotice({ item }: { item: OutboxItem | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!item?.refusal) return null;
  return (
    <Banner
      tone="danger"
      text={item.refusal}
      action={{ label: t('notes.review'), onPress: () => navigation.navigate('Pending') }}
    />
  );
}

/** Says so when a list holds only pending items, because the rest was never loaded. */
export function OnlyOwnShown({ query }: { query: Loadable<unknown> & { isPartial: boolean } }) {
  const { t } = useTranslation();
  if (!query.isPartial || query.fetchStatus === 'fetching') return null;
  return (
    <View style={styles.notice}>
      <Banner tone="warning" icon="cloud-offline-outline" text={t('notes.partial')} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: 16, paddingBottom: 12 } });
