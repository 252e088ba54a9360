import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useColors } from '@/hooks/useColors';

type Space = 0 | 4 | 8 | 12 | 16 | 20;

interface Props extends ViewProps {
  gap?: Space;
  pad?: Space;
  /** Takes the room that is left. */
  grow?: boolean;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
}

export function Stack({ gap = 12, pad, grow, align, justify, style, ...props }: Props) {
  return (
    <View
      style={[{ gap, padding: pad, alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({ gap = 8, align = 'center', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

export function Rule() {
  return <View style={{ height: 1, backgroundColor: useColors().rule }} />;
}
