import type { Device, User } from '@walkboard/domain/api/records/company';
import { maySignOut } from '@walkboard/domain/staffing';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { confirm } from '@/components/Dialog';
import { Stack } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { useDevices, useSignOutDevice, useSignOutEverywhere } from '@/hooks/api/people';
import { useMe } from '@/hooks/useAccount';
import { useRecentText } from './useWording';

function DeviceRow({ userId, device, mayEnd }: { userId: string; device: Device; mayEnd: boolean }) {
  const { t } = useTranslation();
  const recentText = useRecentText();
  const signOut = useSignOutDevice();
  const name = device.deviceName ?? t('company.devices.unnamed');
  const label = t('company.devices.signOut', { name });

  async function end() {
    const question = { title: label, message: t('company.devices.signOutBody'), danger: true };
    if (await confirm({ ...question, confirmLabel: t('shell.signOut') }))
      await signOut.mutateAsync({ params: { id: userId, deviceId: device.id } });
  }

  return (
    <ListRow
      icon={name.endsWith('Web') ? 'desktop-outline' : 'phone-portrait-outline'}
      title={name}
      subtitle={device.isCurrent ? null : t('company.lastSeenAt', { when: recentText(device.lastSeenAt) })}
      trailing={device.isCurrent && <Chip tone="good" label={t('company.devices.current')} />}
      actions={
        mayEnd &&
        !device.isCurrent && <IconButton danger icon="log-out-outline" label={label} onPress={end} />
      }
    >
      <Text variant="caption">{t('company.devices.since', { when: recentText(device.createdAt) })}</Text>
    </ListRow>
  );
}

/** Where someone is signed in. Without `person`, the devices are one's own. */
export function DevicesCard({ userId, person }: { userId: string; person?: User }) {
  const { t } = useTranslation();
  const me = useMe().user;
  const signOutEverywhere = useSignOutEverywhere();
  const mayEnd = maySignOut(me, person ?? me);

  async function endAll() {
    const agreed = await confirm({
      title: t('company.devices.everywhere'),
      message: t(userId === me.id ? 'company.devices.everywhereOwn' : 'company.devices.everywhereBody'),
      confirmLabel: t('shell.signOut'),
      danger: true,
    });
    if (agreed) await signOutEverywhere.mutateAsync({ params: { id: userId } });
  }

  return (
    <Card flush icon="phone-portrait-outline" title={t('company.devices.title')}>
      <Loaded query={useDevices(userId)}>
        {(devices) => (
          <>
            {devices.map((device) => (
              <DeviceRow key={device.id} userId={userId} device={device} mayEnd={mayEnd} />
            ))}
            {devices.length === 0 && (
              <Stack pad={16}>
                <Text variant="small">{t('company.devices.none')}</Text>
              </Stack>
            )}
            {devices.length > 0 && mayEnd && (
              <Button danger kind="plain" label={t('company.devices.everywhere')} onPress={endAll} />
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}
