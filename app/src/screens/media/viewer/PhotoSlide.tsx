import { Image, type ImageLoadEventData } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { useFileAddress, useThumbnail } from '@/hooks/api/media';
import { useQueuedFileUri } from '@/hooks/api/outbox';
import { useOnline } from '@/hooks/useAccount';
import type { ShownMedia } from '@/offline/pendingNotes';

/** The photo over its thumbnail, which shows at once and is all there is with no connection. */
export function PhotoSlide({ media, room }: { media: ShownMedia; room: LayoutRectangle }) {
  const { t } = useTranslation();
  const online = useOnline();
  const addressOf = useFileAddress();
  const thumbnail = useThumbnail(media);
  const queued = useQueuedFileUri(media.file);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isLoaded, setLoaded] = useState(false);
  const isOutOfReach = !!media.url && !online && !isLoaded;
  const source = media.url ? addressOf(media.url) : queued;
  const measure = ({ source: { width, height } }: ImageLoadEventData) => setAspectRatio(width / height || 1);

  return (
    <View style={[styles.frame, fitContainer(aspectRatio, room)]}>
      <Icon name="image-outline" size={48} color="outline" />
      {!!thumbnail && (
        <Image
          source={thumbnail}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory"
          onLoad={measure}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isOutOfReach ? (
        <View style={styles.notice}>
          <Chip tone="warning" icon="cloud-offline-outline" label={t('media.previewOnly')} />
        </View>
      ) : (
        <Image
          source={source}
          accessibilityLabel={
            media.caption ?? t('media.by', { type: t('media.photo'), name: media.uploaderName })
          }
          contentFit="contain"
          cachePolicy="memory"
          allowDownscaling={false}
          onLoad={(event) => {
            measure(event);
            setLoaded(true);
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  notice: { position: 'absolute', top: 8 },
});
