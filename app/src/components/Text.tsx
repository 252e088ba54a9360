import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { FONTS, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

type Variant = 'display' | 'title' | 'heading' | 'strong' | 'body' | 'label' | 'small' | 'caption' | 'tag';

const USUAL_COLORS: Partial<Record<Variant, ColorName>> = {
  display: 'title',
  title: 'title',
  heading: 'title',
  label: 'title',
  small: 'quiet',
  caption: 'quiet',
};

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  /** Cuts it off with an ellipsis after this many lines. */
  lines?: number;
  /** Takes the rest of its row. */
  grow?: boolean;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, lines, grow, align, style, ...props }: Props) {
  const shade = useColors()[color ?? USUAL_COLORS[variant] ?? 'text'];
  return (
    <NativeText
      numberOfLines={lines}
      style={[styles.base, styles[variant], grow && styles.grow, { color: shade, textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0 },
  grow: { flex: 1 },
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
});
