import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { RADIUS, type ColorName } from '@/constants/theme';
import { themedStyles } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An outlined card, with an icon and a title over a rule. `flush` is for rows that bring their own padding. */
export function Card({
  title,
  icon,
  action,
  flush,
  children,
}: {
  title?: string;
  icon?: IconName;
  action?: ReactNode;
  flush?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.outlined}>
      {!!title && (
        <Row style={styles.head}>
          {icon && <Icon name={icon} />}
          <Text role="heading" variant="strong" color="title" grow style={styles.title}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {flush ? <View style={styles.flush}>{children}</View> : <Stack pad={16}>{children}</Stack>}
    </View>
  );
}

/** A filled card. With `onPress` it is one button, so it must hold no other. */
export function FilledCard({
  onPress,
  selected,
  children,
}: {
  onPress?: () => void;
  selected?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  const style = [styles.filled, selected && styles.selected];
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  ) : (
    <View style={style}>{children}</View>
  );
}

/** A label above its value. Several in a `Row wrap` make a grid. */
export function Fact({ label, value }: { label: string; value: string | null | undefined }) {
  return (
    <View style={useStyles().fact}>
      <Text variant="small" color="accent">
        {label}
      </Text>
      <Text selectable>{value || '—'}</Text>
    </View>
  );
}

export function IconLine({
  icon,
  color,
  lines,
  children,
}: {
  icon: IconName;
  color?: ColorName;
  lines?: number;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Row align="flex-start" style={styles.line}>
      <View style={styles.lineIcon}>
        <Icon name={icon} size={16} color={color ?? 'quiet'} />
      </View>
      <Text variant="small" color={color ?? 'text'} lines={lines}>
        {children}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  outlined: {
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  head: { minHeight: 52, paddingLeft: 16, paddingRight: 8, borderBottomWidth: 1, borderColor: colors.rule },
  title: { paddingVertical: 8 },
  // Hides the last row's own rule under the card's border.
  flush: { marginBottom: -1 },
  filled: {
    gap: 8,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  fact: { gap: 2, minWidth: '47%', maxWidth: '100%' },
  line: { maxWidth: '100%' },
  lineIcon: { height: 20 * PixelRatio.getFontScale(), justifyContent: 'center' },
}));
