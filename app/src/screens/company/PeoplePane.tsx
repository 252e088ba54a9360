import { useNavigation } from '@react-navigation/native';
import type { User } from '@walkboard/domain/api/records/company';
import { can, ROLES } from '@walkboard/domain/permissions';
import { matchesSearch } from '@walkboard/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { FilterGrid, SelectFilter } from '@/components/Filters';
import { SearchBox } from '@/components/form/SearchBox';
import { List, ListTitle } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { SwipeRow } from '@/components/SwipeRow';
import { Text } from '@/components/Text';
import { usePeople } from '@/hooks/api/people';
import { useLinkParams } from '@/navigation/useLinkParams';
import { RoleChip } from './RoleChip';
import { useOpenRecord } from './useOpenRecord';
import { useRecentText } from './useWording';

const VIEW_NAMES = ['active', 'money', 'officeNotes', 'drivers', 'unseen', 'inactive'] as const;

const VIEWS: Record<(typeof VIEW_NAMES)[number], (person: User, isSearch: boolean) => boolean> = {
  // A search also finds those who have left, so that nobody who comes back is added twice.
  active: ({ active }, isSearch) => active || isSearch,
  money: (person) => person.active && can(person, 'finance'),
  officeNotes: (person) => person.active && can(person, 'notes.office'),
  drivers: ({ active, canDrive }) => active && canDrive,
  unseen: ({ active, lastSeenAt }) => active && !lastSeenAt,
  inactive: ({ active }) => !active,
};

function isFoundBy({ name, email, phone }: User, typed: string): boolean {
  const isPhone = /^[\d\s().+-]+$/.test(typed);
  return matchesSearch([name, email, phone].join(' '), isPhone ? typed.replace(/\D/g, '') : typed);
}

function PersonRow({ person, seen }: { person: User; seen: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPerson, openPersonId } = useOpenRecord();
  const userId = person.id;
  const edit = () => navigation.navigate('PersonForm', { userId });
  return (
    <SwipeRow key={userId} actions={[{ label: t('common.edit'), icon: 'create-outline', onPress: edit }]}>
      <ListRow
        leading={<Avatar name={person.name} />}
        title={person.name}
        subtitle={person.email ?? t('company.people.noEmail')}
        trailing={
          <>
            <RoleChip person={person} />
            {person.canDrive && <Text variant="caption">{t('company.people.canDrive')}</Text>}
          </>
        }
        selected={userId === openPersonId}
        onPress={() => openPerson(userId)}
      >
        {!!person.email && (
          <Text variant="caption">
            {seen ? t('company.lastSeenAt', { when: seen }) : t('company.people.neverSeen')}
          </Text>
        )}
      </ListRow>
    </SwipeRow>
  );
}

export function PeoplePane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recentText = useRecentText();
  const people = usePeople();
  const [typed, setTyped] = useState('');
  const [params, setParams] = useLinkParams<'role' | 'view'>();
  const role = ROLES.find((each) => each === params.role);
  const view = VIEW_NAMES.find((each) => each === params.view) ?? 'active';
  const shown = people.data?.filter(
    (person) => (!role || person.role === role) && VIEWS[view](person, !!typed) && isFoundBy(person, typed),
  );
  const add = { label: t('company.people.add'), onPress: () => navigation.navigate('PersonForm', {}) };

  return (
    <>
      <ListTitle title={t('company.section.people')} add={add} onBack={useOpenRecord().closeRecord} />
      <FilterGrid>
        <SelectFilter
          icon="id-card-outline"
          label={t('company.people.role')}
          options={[
            { value: undefined, label: t('company.people.allRoles') },
            ...ROLES.map((value) => ({ value, label: t(`common.role.${value}`) })),
          ]}
          value={role}
          onChange={(chosen) => setParams({ role: chosen })}
        />
        <SelectFilter
          icon="funnel-outline"
          label={t('company.people.show')}
          options={VIEW_NAMES.map((value) => ({ value, label: t(`company.people.view.${value}`) }))}
          value={view}
          onChange={(chosen) => setParams({ view: chosen })}
        />
        <SearchBox label={t('company.people.search')} value={typed} onChange={setTyped} />
      </FilterGrid>
      <List
        query={{ ...people, data: shown }}
        filtered={!!typed || !!role || view !== 'active'}
        empty={{ icon: 'people-outline', title: t('company.setup.hasPeople'), action: add }}
        renderItem={(person) => (
          <PersonRow person={person} seen={person.lastSeenAt && recentText(person.lastSeenAt)} />
        )}
      />
    </>
  );
}
