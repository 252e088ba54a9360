import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TAP } from '@/constants/theme';
import { useUnsent, useUnsentCount } from '@/hooks/api/outbox';
import { useMe, useOnline } from '@/hooks/useAccount';
import { themedStyles } from '@/hooks/useColors';
import { Avatar } from './Avatar';
import { IconButton } from './Button';
import { Chip } from './Chip';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

function SyncMarks() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const online = useOnline();
  const unsent = useUnsent();
  const count = useUnsentCount();
  if (online && count === 0) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Pending')} style={styles.marks}>
      {!online && <Chip tone="warning" icon="cloud-offline-outline" label={t('shell.offline')} />}
      {count > 0 && (
        <Chip
          tone={unsent.some((item) => item.refusal) ? 'danger' : 'warning'}
          icon="cloud-upload-outline"
          label={t('pending.count', { count })}
        />
      )}
    </Touchable>
  );
}

/** The solid band over every screen. It also tells when the app is offline, and how much is unsent. */
export function Header({
  leading,
  title,
  subtitle,
  withoutMarks,
  children,
}: {
  withoutMarks?: boolean;
  leading: ReactNode;
  title: string;
  subtitle?: string;
  children?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.band}>
      <Row style={styles.content}>
        {leading}
        <Stack gap={0} grow style={styles.titles}>
          <Text role="heading" variant="heading" color="onHeader" lines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" color="onHeaderQuiet" lines={1}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {!withoutMarks && <SyncMarks />}
        {children}
      </Row>
    </SafeAreaView>
  );
}

export function TabHeader({ section }: { section: string }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const navigation = useNavigation();
  const avatar = (
    <Stack style={useStyles().avatar}>
      <Avatar onHeader name={user.name} />
    </Stack>
  );
  return (
    <Header leading={avatar} title={user.name} subtitle={section}>
      <IconButton
        icon="settings-outline"
        color="onHeader"
        label={t('shell.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Header>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { backgroundColor: colors.header },
  content: { minHeight: 64, paddingHorizontal: 8, paddingVertical: 4 },
  avatar: { paddingLeft: 8 },
  titles: { paddingLeft: 4 },
  marks: { minHeight: TAP, gap: 2, justifyContent: 'center', alignItems: 'flex-end' },
}));
