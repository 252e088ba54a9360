import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { VideoPlayer } from '@/device/VideoPlayer';
import { useFileAddress } from '@/hooks/api/media';
import { useQueuedFileUri } from '@/hooks/api/outbox';
import { useOnline } from '@/hooks/useAccount';
import { themedStyles } from '@/hooks/useColors';
import type { ShownMedia } from '@/offline/pendingNotes';
import { useDownload } from './useDownload';

/** A video that is only swiped past waits for Play, so that it costs no mobile data. */
export function VideoSlide({ media, autoPlay }: { media: ShownMedia; autoPlay: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const addressOf = useFileAddress();
  const queued = useQueuedFileUri(media.file);
  const download = useDownload(media);
  const [state, setState] = useState<'waiting' | 'playing' | 'failed'>(autoPlay ? 'playing' : 'waiting');
  const uri = media.url ? addressOf(media.url) : queued;
  const needsConnection = !!media.url && !online;

  if (state === 'playing' && uri) {
    return (
      <View style={styles.player}>
        <VideoPlayer
          uri={uri}
          label={media.caption ?? t('media.video')}
          onUnplayable={() => setState(needsConnection ? 'waiting' : 'failed')}
        />
      </View>
    );
  }

  const failure = t(media.url ? 'media.unplayable' : 'media.unplayableUnsent');
  const notice = state === 'failed' ? failure : needsConnection && t('media.videoOffline');
  return (
    <View style={styles.cover}>
      <Icon name={state === 'failed' ? 'videocam-off-outline' : 'videocam-outline'} size={48} color="white" />
      {notice && (
        <Text color="white" align="center">
          {notice}
        </Text>
      )}
      {state === 'failed' ? (
        download && <Button pill {...download} />
      ) : (
        <Button
          pill
          icon="play"
          label={t('media.play')}
          disabled={needsConnection}
          onPress={() => setState('playing')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  player: { position: 'absolute', inset: 0, backgroundColor: colors.black },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: 64,
    pointerEvents: 'box-none',
  },
}));
