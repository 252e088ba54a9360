import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { RADIUS } from '@/constants/theme';
import { hearDroppedFiles } from '@/device/desktopInput';
import type { PickedFile } from '@/device/pickedFile';
import { themedStyles } from '@/hooks/useColors';

/** Takes files that are dropped or pasted while its screen is open, and covers its parent during a drag. */
export function DropTarget({ hint, onFiles }: { hint?: string; onFiles: (files: PickedFile[]) => unknown }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [isHovering, setHovering] = useState(false);
  const take = useEffectEvent(onFiles);
  useEffect(
    () =>
      isFocused
        ? hearDroppedFiles({ onFiles: (files) => void take(files), onHover: setHovering })
        : undefined,
    [isFocused],
  );
  if (!isHovering) return null;
  return (
    <View style={styles.target}>
      <EmptyState icon="cloud-upload-outline" title={t('media.drop')} hint={hint} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    position: 'absolute',
    inset: 8,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.infoTint,
    pointerEvents: 'none',
  },
}));
