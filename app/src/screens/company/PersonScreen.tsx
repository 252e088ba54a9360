import { useNavigation } from '@react-navigation/native';
import type { User } from '@walkboard/domain/api/records/company';
import { governs } from '@walkboard/domain/staffing';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/ApiError';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Card, Fact } from '@/components/Card';
import { confirm } from '@/components/Dialog';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Screen';
import { ScreenOrPane } from '@/components/ScreenOrPane';
import { useEditTime } from '@/hooks/api/core';
import { usePerson, usePersonUpcoming, useUnlockPerson, useUpdatePerson } from '@/hooks/api/people';
import { useMe } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { Deactivation } from './Deactivation';
import { DevicesCard } from './DevicesCard';
import { PermissionsCard } from './PermissionsCard';
import { RoleChip } from './RoleChip';
import { useRecentText, useSightText } from './useWording';

function PersonCard({ person }: { person: User }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const recentText = useRecentText();
  const { name, email, phone, canDrive, language, lastSeenAt } = person;
  return (
    <Card flush>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={
          lastSeenAt
            ? t('company.lastSeenAt', { when: recentText(lastSeenAt) })
            : t('company.people.neverSeen')
        }
        trailing={<RoleChip person={person} />}
      />
      <Row wrap gap={12} pad={16} align="flex-start">
        <Fact label={t('company.people.email')} value={email ?? t('company.people.noEmail')} />
        <Fact label={t('company.people.phone')} value={phone && formats.phone(phone)} />
        <Fact label={t('company.people.canDrive')} value={t(canDrive ? 'common.yes' : 'common.no')} />
        <Fact label={t('shell.language')} value={t(`company.language.${language}`)} />
      </Row>
    </Card>
  );
}

function PersonPage({ person }: { person: User & { lockedOut: boolean } }) {
  const { t } = useTranslation();
  const me = useMe().user;
  const sightText = useSightText();
  const editTime = useEditTime();
  const update = useUpdatePerson();
  const unlock = useUnlockPerson();
  const upcoming = usePersonUpcoming(person.id);
  const { name } = person;
  const params = { id: person.id };
  const mayDecide = governs(me, person.role);
  const change = (changes: { active: boolean; email?: null }) =>
    update.mutateAsync({ params, body: { ...changes, updatedAt: editTime(person) } });

  async function reactivate() {
    const question = { title: t('company.ask.reactivate', { name }), confirmLabel: t('company.reactivate') };
    if (!(await confirm({ ...question, message: sightText(person) }))) return;
    try {
      await change({ active: true });
    } catch (error) {
      if (!isRefusal(error, 'email_in_use')) throw error;
      const withoutEmail = await confirm({
        title: t('company.ask.emailTaken'),
        message: t('company.ask.emailTakenBody', { name, email: person.email ?? '' }),
        confirmLabel: t('company.ask.withoutEmail'),
      });
      if (withoutEmail) await change({ active: true, email: null });
    }
  }

  if (!person.active) {
    return (
      <Page>
        <Banner
          tone="warning"
          text={t('company.people.isInactive')}
          action={mayDecide ? { label: t('company.reactivate'), onPress: reactivate } : undefined}
        />
        <PersonCard person={person} />
      </Page>
    );
  }
  return (
    <Page>
      {person.lockedOut && (
        <Banner
          tone="danger"
          icon="lock-closed-outline"
          text={t('company.people.lockedOut')}
          action={{ label: t('company.people.unlock'), onPress: () => unlock.mutateAsync({ params }) }}
        />
      )}
      <PersonCard person={person} />
      <PermissionsCard person={person} />
      {!!person.email && <DevicesCard userId={person.id} person={person} />}
      <Deactivation
        name={name}
        upcoming={upcoming}
        warning={t('company.people.deactivateBody')}
        onDeactivate={mayDecide && person.id !== me.id ? () => change({ active: false }) : undefined}
      />
    </Page>
  );
}

export function PersonScreen({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePerson(userId);
  const edit = () => navigation.navigate('PersonForm', { userId });
  return (
    <ScreenOrPane
      title={query.data?.name ?? t('company.section.people')}
      subtitle={query.data && t(`common.role.${query.data.role}`)}
      action={!!query.data && { label: t('company.people.edit'), icon: 'create-outline', onPress: edit }}
    >
      <Loaded query={query}>{(person) => <PersonPage person={person} />}</Loaded>
    </ScreenOrPane>
  );
}
