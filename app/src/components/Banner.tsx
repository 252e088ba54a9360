import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, TAP, type Tone } from '@/constants/theme';
import { useOnline } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** A message that stays on the screen for as long as it holds. */
export function Banner({
  text,
  tone = 'info',
  icon,
  action,
}: {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}) {
  return (
    <Row style={[styles.banner, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Icon name={icon ?? ICONS[tone]} color={tone} />
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        variant="small"
        color={tone}
        grow
        style={styles.text}
      >
        {text}
      </Text>
      {action && <Button kind="plain" size="small" {...action} />}
    </Row>
  );
}

/** Shows itself while the app is offline. */
export function NeedsConnection() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Banner tone="warning" icon="cloud-offline-outline" text={t('common.needsConnection')} />
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TAP, paddingHorizontal: 12, borderRadius: RADIUS.small },
  text: { paddingVertical: 10 },
});
