import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import { RADIUS, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/useColors';
import { i18n } from '@/languages/i18n';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

let latest: { toast: ToastShowParams; until: number } | undefined;

function show(toast: ToastShowParams, visibilityTime: number) {
  latest = { toast, until: Date.now() + visibilityTime };
  Toast.show({ ...toast, visibilityTime, onHide: () => latest?.toast === toast && (latest = undefined) });
}

/** A toast goes to the newest host. When that closes with its sheet, the one below takes over. */
function handOn() {
  if (latest && latest.until > Date.now()) show(latest.toast, latest.until - Date.now());
}

function tell(toast: ToastShowParams, visibilityTime: number) {
  show(toast, visibilityTime);
  // A phone's screen reader does not speak an alert by itself.
  AccessibilityInfo.announceForAccessibility([toast.text1, toast.text2].filter(Boolean).join('. '));
}

export function showSuccess(title: string, detail?: string): void {
  tell({ type: 'success', text1: title, text2: detail }, 2500);
}

export function showNotice(title: string, detail?: string): void {
  tell({ type: 'info', text1: title, text2: detail }, 7000);
}

export function showFailure(error: unknown): void {
  const detail = error instanceof Error ? error.message : String(error);
  tell({ type: 'error', text1: i18n.t('common.failed'), text2: detail }, 7000);
}

function ToastCard({
  icon,
  tone,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown> & { icon: IconName; tone: Tone }) {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Row role="alert" gap={12} pad={12} style={styles.toast}>
      <Icon size={24} name={icon} color={tone} />
      <Stack gap={0} style={styles.lines}>
        <Text variant="label" color="text">
          {text1}
        </Text>
        {!!text2 && <Text variant="small">{text2}</Text>}
      </Stack>
    </Row>
  );
}

const CARDS: ToastConfig = {
  success: (params) => <ToastCard {...params} icon="checkmark-circle" tone="good" />,
  info: (params) => <ToastCard {...params} icon="information-circle-outline" tone="info" />,
  error: (params) => <ToastCard {...params} icon="alert-circle" tone="danger" />,
};

/** Over the header, where it covers nothing that the person is working on. */
export function ToastHost() {
  useEffect(() => handOn, []);
  return <Toast config={CARDS} topOffset={useSafeAreaInsets().top + 6} />;
}

const useStyles = themedStyles((colors) => ({
  toast: {
    maxWidth: '72%',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  lines: { flexShrink: 1 },
}));
