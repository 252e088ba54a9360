import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/Button';
import { RADIUS, TAP } from '@/constants/theme';
import { hearKeys } from '@/device/desktopInput';
import { themedStyles } from '@/hooks/useColors';
import type { ShownMedia } from '@/offline/pendingNotes';
import { PhotoSlide } from './PhotoSlide';
import { VideoSlide } from './VideoSlide';

interface Props {
  files: ShownMedia[];
  current: ShownMedia;
  onShow: (mediaId: string) => void;
  onClose: () => void;
}

/** Swipes and zooms through files. Arrows and keys do the same as a swipe. */
export function Slides({ files, current, onShow, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const gallery = useRef<GalleryRefType>(null);
  const [room, setRoom] = useState<LayoutRectangle>();
  const [openedId] = useState(current.id);
  const ids = files.map(({ id }) => id);
  const index = ids.indexOf(current.id);
  const step = (by: number) => gallery.current?.setIndex(index + by);

  const onKey = useEffectEvent((key: string) => {
    if (key === 'Escape') onClose();
    if (key === 'ArrowLeft') step(-1);
    if (key === 'ArrowRight') step(1);
  });
  useEffect(() => (isFocused ? hearKeys((key) => onKey(key)) : undefined), [isFocused]);

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {room && (
        <Gallery
          // It counts by position and keeps its first listener, so a changed list needs a new one.
          key={ids.join()}
          ref={gallery}
          data={files}
          initialIndex={index}
          windowSize={3}
          gap={16}
          tapOnEdgeToItem={false}
          keyExtractor={({ id }) => id}
          onIndexChange={(shown) => onShow(ids[shown] ?? current.id)}
          renderItem={(file) => (file.type === 'photo' ? <PhotoSlide media={file} room={room} /> : <View />)}
        />
      )}
      {/* Over the gallery, which takes every touch from what it holds. */}
      {current.type === 'video' && (
        <VideoSlide key={current.id} media={current} autoPlay={current.id === openedId} />
      )}
      {index > 0 && (
        <View style={[styles.arrow, styles.left]}>
          <IconButton
            icon="chevron-back"
            color="white"
            label={t('media.previous')}
            onPress={() => step(-1)}
          />
        </View>
      )}
      {index < files.length - 1 && (
        <View style={[styles.arrow, styles.right]}>
          <IconButton icon="chevron-forward" color="white" label={t('media.next')} onPress={() => step(1)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  room: { flex: 1, overflow: 'hidden' },
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -TAP / 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.scrim,
  },
  left: { left: 8 },
  right: { right: 8 },
}));
