import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Row } from '@/components/Layout';
import { PendingBadge } from '@/components/PendingBadge';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import type { ShownMedia } from '@/offline/pendingNotes';
import { RefusalNotice, StandingChips } from '../../notes/marks';
import { TagChip } from '../Thumbnail';

/** Who took it, when, and when it arrived. Its height is fixed, so that photos do not jump during a swipe. */
export function MediaFacts({ media }: { media: ShownMedia }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <ScrollView tabIndex={0} style={styles.panel} contentContainerStyle={styles.facts}>
      <RefusalNotice item={media.pending} />
      <Row wrap>
        <Text variant="label" color="white">
          {media.uploaderName} · {t(`common.role.${media.uploaderRole}`)}
        </Text>
        {media.tag && <TagChip tag={media.tag} />}
        <StandingChips record={media} />
        {media.pending && <PendingBadge item={media.pending} />}
      </Row>
      <Text variant="small" color="onHeaderQuiet">
        {t('media.taken', { time: formats.dateTime(media.capturedAt) })}
        {media.createdAt && `\n${t('media.arrived', { time: formats.dateTime(media.createdAt) })}`}
      </Text>
      {!!media.caption && (
        <Text selectable color="white">
          {media.caption}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, height: 144, maxHeight: '30%' },
  facts: { gap: 4, paddingHorizontal: 16, paddingVertical: 12 },
});
