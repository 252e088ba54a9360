import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '@/constants/theme';
import { returnFocus } from '@/device/keyboard';
import { themedStyles } from '@/hooks/useColors';
import { useLayout } from '@/hooks/useLayout';
import { IconButton, type Action } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Overflow } from './Overflow';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { showFailure } from './Toast';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  onClose: () => void;
  /** For rows that bring their own padding. */
  flush?: boolean;
  /** Keeps its full height, so that its search box holds still as the matches change. */
  tall?: boolean;
  /** Stays in view under the part that scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered: from the bottom on a phone, in the middle of a wider screen. */
export function Sheet({ title, onClose, flush, tall, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSplit } = useLayout();
  const insets = useSafeAreaInsets();
  useEffect(() => returnFocus, []);
  // A browser's Back can change the tab under an open sheet, which then waits with its own tab.
  if (!useIsFocused()) return null;
  return (
    <Overlay stays label={title} place={isSplit ? 'center' : 'bottom'} onClose={onClose}>
      <View
        style={[
          styles.sheet,
          tall && styles.tall,
          isSplit ? styles.floating : { paddingBottom: insets.bottom },
        ]}
      >
        <Row style={styles.head}>
          <Text role="heading" variant="heading" lines={2} grow>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <Overflow>
          {flush ? (
            children
          ) : (
            <Stack gap={16} pad={16}>
              {children}
            </Stack>
          )}
        </Overflow>
        {!!footer && (
          <Stack pad={16} style={styles.foot}>
            {footer}
          </Stack>
        )}
      </View>
    </Overlay>
  );
}

/** A sheet of things to do with one item. It closes when one is chosen. */
export function MenuSheet({
  title,
  actions,
  onClose,
}: Pick<Props, 'title' | 'onClose'> & { actions: Action[] }) {
  const styles = useStyles();
  function choose({ onPress }: Action) {
    onClose();
    Promise.resolve(onPress()).catch(showFailure);
  }
  return (
    <Sheet flush title={title} onClose={onClose}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          disabled={action.disabled}
          onPress={() => choose(action)}
          style={styles.action}
        >
          {action.icon && <Icon name={action.icon} size={24} color={action.danger ? 'danger' : 'accent'} />}
          <Text color={action.danger ? 'danger' : 'text'}>{action.label}</Text>
        </Touchable>
      ))}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  tall: { height: 720 },
  floating: { borderRadius: RADIUS.large },
  head: { paddingLeft: 16, padding: 8, borderBottomWidth: 1, borderColor: colors.rule },
  foot: { borderTopWidth: 1, borderColor: colors.rule },
  action: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingHorizontal: 16 },
}));
