import { megabytesOf, type MediaTag } from '@walkboard/domain/media';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { PendingBadge } from '@/components/PendingBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/theme';
import { useThumbnail } from '@/hooks/api/media';
import { useQueuedFileUri } from '@/hooks/api/outbox';
import { themedStyles } from '@/hooks/useColors';
import { useFormats } from '@/hooks/useFormats';
import type { ShownMedia } from '@/offline/pendingNotes';
import { useTagName } from './useTagName';

export function TagChip({ tag }: { tag: MediaTag }) {
  return <Chip label={useTagName()(tag)} tone={tag === 'damage' ? 'danger' : 'neutral'} />;
}

interface Props {
  /** A draft's file has only a few of a record's fields. */
  media: Pick<ShownMedia, 'type'> & Partial<ShownMedia>;
  /** Without it, the tile is as wide as its room. */
  side?: number;
  name?: string;
  onPress: () => void;
}

export function Thumbnail({ media, side, name, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const tagName = useTagName();
  const { type, tag, pending, removedAt, bytes } = media;
  const isVideo = type === 'video';
  const isOffice = media.audience === 'office';
  const queued = useQueuedFileUri(isVideo ? undefined : media.file);
  const uri = useThumbnail(media) ?? queued;
  const facts = [
    name ?? t('media.by', { type: t(`media.${type}`), name: media.uploaderName }),
    tag && tagName(tag),
    media.caption,
    isOffice && t('notes.office'),
    removedAt && t('notes.removed'),
    pending && t(pending.refusal ? 'pending.refused' : 'pending.badge'),
  ];

  return (
    <Touchable
      aria-label={facts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, isVideo && styles.video, { width: side ?? '100%' }]}
    >
      <Icon
        size={32}
        {...(isVideo
          ? { name: 'play-circle-outline', color: 'white' }
          : { name: 'image-outline', color: 'outline' })}
      />
      {isVideo && !!bytes && (
        <Text variant="caption" color="white">
          {formats.number(megabytesOf(bytes))} MB
        </Text>
      )}
      {!!uri && (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={styles.picture}
        />
      )}
      {!!removedAt && <View style={[styles.picture, styles.veil]} />}
      {isOffice && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={14} color="warning" />
        </View>
      )}
      <Row wrap gap={4} style={styles.marks}>
        {removedAt ? <Chip tone="danger" label={t('notes.removed')} /> : tag && <TagChip tag={tag} />}
        {pending && <PendingBadge narrow item={pending} />}
      </Row>
    </Touchable>
  );
}

export function ThumbnailStrip({
  files,
  onOpen,
}: {
  files: ShownMedia[];
  onOpen: (mediaId: string) => void;
}) {
  const styles = useStyles();
  if (files.length === 0) return null;
  return (
    <Row wrap gap={4}>
      {files.map((file) => (
        <View key={file.id} style={styles.third}>
          <Thumbnail media={file} onPress={() => onOpen(file.id)} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.neutralTint,
    overflow: 'hidden',
  },
  // Three to a row on the smallest phone.
  third: { width: 104, maxWidth: '32%', minWidth: 92 },
  video: { backgroundColor: colors.black },
  // Out of the pointer's reach, or a browser would let it be dragged and dropped as a new photo.
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  veil: { backgroundColor: colors.page, opacity: 0.65 },
  lock: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.warningTint,
  },
  marks: { position: 'absolute', left: 3, right: 3, bottom: 3 },
}));
