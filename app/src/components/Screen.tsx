import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/constants/theme';
import { useWheelBeside } from '@/device/useWheelBeside';
import { themedStyles } from '@/hooks/useColors';
import { useEscape } from '@/navigation/useEscape';
import { useTitle } from '@/navigation/useTitle';
import { IconButton, type Action } from './Button';
import { Header } from './Header';
import type { IconName } from './Icon';
import { Stack } from './Layout';

interface Props {
  title: string;
  subtitle?: string;
  /** At the right of the header. */
  action?: (Action & { icon: IconName }) | false;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Uses the whole width of a large screen, not a column. */
  wide?: boolean;
  /** A customer holds the device, so the header leads to nothing of the crew's. */
  forCustomer?: boolean;
  children: ReactNode;
}

/** A screen above the tabs, with a way back. What it holds scrolls by itself: a `Page` or a `List`. */
export function Screen({ title, subtitle, action, footer, wide, forCustomer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  const column = useRef<View>(null);
  useTitle(title, subtitle);
  useEscape(goBack);
  useWheelBeside(column);
  const back = <IconButton icon="arrow-back" color="onHeader" label={t('common.back')} onPress={goBack} />;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Header leading={back} title={title} subtitle={subtitle} withoutMarks={forCustomer}>
        {action && <IconButton color="onHeader" {...action} />}
      </Header>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.fill}>
        <View ref={column} style={[styles.fill, !wide && styles.column]}>
          {children}
        </View>
        {!!footer && (
          <View style={styles.foot}>
            <Stack gap={8} style={[styles.column, styles.footContent]}>
              {footer}
            </Stack>
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** A padded column that scrolls. */
export function Page({ scrollEnabled, children }: { scrollEnabled?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      scrollEnabled={scrollEnabled}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  foot: { borderTopWidth: 1, borderColor: colors.rule },
  footContent: { paddingHorizontal: 16, paddingVertical: 12 },
  page: { flexGrow: 1, gap: 16, padding: 16 },
}));
