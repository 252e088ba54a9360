import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: whatever holds it gives the name that a screen reader speaks. */
export function Icon({
  name,
  size = 20,
  color = 'accent',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={useColors()[color]} />
    </View>
  );
}
