import { useNavigation } from '@react-navigation/native';
import type { User } from '@walkboard/domain/api/records/company';
import { isSwitchable, PERMISSIONS, settlePermissions, type Permission } from '@walkboard/domain/permissions';
import { governs } from '@walkboard/domain/staffing';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, IconLine } from '@/components/Card';
import { Rule, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { showFailure } from '@/components/Toast';
import { Toggle } from '@/components/Toggle';
import { useEditTime } from '@/hooks/api/core';
import { useUpdatePerson } from '@/hooks/api/people';
import { useCan, useMe } from '@/hooks/useAccount';
import { useSightText } from './useWording';

export function PermissionsCard({ person }: { person: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe().user;
  const isOwner = useCan('owner');
  const sightText = useSightText();
  const editTime = useEditTime();
  const update = useUpdatePerson();
  const { id, role } = person;
  const permissions = (update.isPending && update.variables.body.permissions) || person.permissions;
  const switches = PERMISSIONS.filter((each) => isSwitchable(role, each));
  const fixed = permissions.filter((each) => !switches.includes(each));

  const switched = (permission: Permission, on: boolean) =>
    settlePermissions(
      role,
      on ? [...permissions, permission] : permissions.filter((each) => each !== permission),
    );

  function toggleOf(permission: Permission) {
    const isPossible = switched(permission, true).includes(permission);
    const save = (on: boolean) =>
      update.mutateAsync({
        params: { id },
        body: { permissions: switched(permission, on), updatedAt: editTime(person) },
      });
    return (
      <Toggle
        key={permission}
        label={t(`company.permission.${permission}`)}
        hint={isPossible ? t(`company.permissionHint.${permission}`) : t('company.rights.needsFinance')}
        value={permissions.includes(permission)}
        disabled={!isOwner || !isPossible}
        onChange={(on) => void save(on).catch(showFailure)}
      />
    );
  }

  return (
    <Card
      icon="key-outline"
      title={t('company.rights.title')}
      action={
        governs(me, role) && (
          <Button
            kind="plain"
            size="small"
            label={t('company.ask.changeRole')}
            onPress={() => navigation.navigate('PersonForm', { userId: id })}
          />
        )
      }
    >
      <Stack aria-live="polite">
        <Banner icon="eye-outline" text={sightText({ role, permissions })} />
      </Stack>
      {switches.map(toggleOf)}
      {switches.length > 0 && (
        <Text variant="caption">{t(isOwner ? 'company.rights.atOnce' : 'company.rights.ownerOnly')}</Text>
      )}
      {switches.length > 0 && fixed.length > 0 && <Rule />}
      {fixed.length > 0 && (
        <Stack gap={8}>
          <Text variant="label">{t('company.rights.always')}</Text>
          {fixed.map((permission) => (
            <IconLine key={permission} icon="checkmark-circle-outline">
              {t(`company.permission.${permission}`)}
            </IconLine>
          ))}
        </Stack>
      )}
    </Card>
  );
}
