import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Segmented } from '@/components/Choices';
import { confirm } from '@/components/Dialog';
import { ListRow } from '@/components/ListRow';
import { Page, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAuth } from '@/hooks/api/auth';
import { useDrafts } from '@/hooks/api/drafts';
import { useMessageDrafts } from '@/hooks/api/messages';
import { useUnsentCount } from '@/hooks/api/outbox';
import { useMe } from '@/hooks/useAccount';
import { usePreferences, useRuntime } from '@/hooks/useRuntime';
import { THEME_CHOICES } from '@/stores/preferences';
import { DevicesCard } from '../company/DevicesCard';

/** Each in its own words, so that it can be found from the other. */
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, company } = useMe();
  const { preferences } = useRuntime();
  const { theme, language } = usePreferences();
  const auth = useAuth();
  const count = useUnsentCount();
  const [notes, messages] = [useDrafts(), useMessageDrafts()];
  const officeDrafts = [...notes.filter(({ audience }) => audience === 'office'), ...messages];
  const pending = count + notes.length + messages.length;

  async function signOut() {
    const question = {
      title: t('shell.signOutUnsent', { count: count || officeDrafts.length }),
      message: [
        count > 0 && t('shell.signOutUnsentBody'),
        officeDrafts.length > 0 && t('pending.officeDraftsGo'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('shell.signOut'),
      danger: true,
    };
    if (!question.message || (await confirm(question))) await auth.signOut();
  }

  return (
    <Screen title={t('shell.settings')}>
      <Page>
        <Card flush>
          <ListRow
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={company.name}
            trailing={<Chip tone="info" label={t(`common.role.${user.role}`)} />}
          >
            <Text variant="small">{user.email}</Text>
          </ListRow>
          <ListRow
            leading={<Avatar icon={pending ? 'cloud-upload-outline' : 'cloud-done-outline'} />}
            title={t('pending.title')}
            subtitle={pending ? t('pending.count', { count: pending }) : t('pending.empty')}
            onPress={() => navigation.navigate('Pending')}
          />
        </Card>
        <Card icon="contrast-outline" title={t('shell.theme')}>
          <Segmented
            label={t('shell.theme')}
            options={THEME_CHOICES.map((value) => ({ value, label: t(`shell.themes.${value}`) }))}
            value={theme}
            onChange={(chosen) => preferences.choose({ theme: chosen })}
          />
        </Card>
        <Card icon="language-outline" title={t('shell.language')}>
          <Segmented
            label={t('shell.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={auth.chooseLanguage}
          />
        </Card>
        <DevicesCard userId={user.id} />
        <Button kind="outlined" danger icon="log-out-outline" label={t('shell.signOut')} onPress={signOut} />
      </Page>
    </Screen>
  );
}
