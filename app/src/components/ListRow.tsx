import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** The title no longer counts. */
  struck?: boolean;
  subtitle?: string | null;
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** At the right, such as a status over a date. */
  trailing?: ReactNode;
  /** Buttons of the row's own, beside the part that `onPress` covers. */
  actions?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  /** Lines under all of that, as wide as the row allows. */
  below?: ReactNode;
  onPress?: () => void;
  /** It is open in the other pane. */
  selected?: boolean;
  /** Makes the row a checkbox, or with `single` one of a radio group. */
  checked?: boolean;
  single?: boolean;
}

export function ListRow({
  title,
  struck,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  children,
  below,
  onPress,
  selected,
  checked,
  single,
}: Props) {
  const styles = useStyles();
  const isChoice = checked !== undefined;
  const choiceRole = single ? 'radio' : 'checkbox';
  const content = (
    <>
      <View style={styles.main}>
        {leading ?? (icon && <Icon name={icon} size={24} />)}
        <View style={styles.lines}>
          <Text variant="strong" color={struck ? 'quiet' : 'title'} lines={2} style={struck && styles.struck}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" lines={2}>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
        {isChoice && (
          <Icon
            name={checked ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={checked ? 'accent' : 'outline'}
          />
        )}
        {onPress && !isChoice && !trailing && !actions && <Icon name="chevron-forward" color="outline" />}
      </View>
      {!!below && <View style={[styles.below, icon && styles.pastIcon]}>{below}</View>}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Touchable
          role={isChoice ? choiceRole : 'button'}
          aria-checked={checked}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.rule },
  selected: { backgroundColor: colors.card, boxShadow: `inset 4px 0 0 ${colors.accent}` },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  main: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  struck: { textDecorationLine: 'line-through' },
  below: { gap: 2 },
  pastIcon: { paddingLeft: 36 },
  lines: { flex: 1, gap: 2 },
  trailing: { alignItems: 'flex-end', gap: 4, maxWidth: '45%' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: 8, marginLeft: -8 },
}));
