import type { PersonFields } from '@walkboard/domain/api/people';
import type { User } from '@walkboard/domain/api/records/company';
import { isOfficeRole, presetOf, type Role } from '@walkboard/domain/permissions';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/Dialog';
import { showSuccess } from '@/components/Toast';
import { useEditTime } from '@/hooks/api/core';
import { useCreatePerson, useUpdatePerson } from '@/hooks/api/people';
import { useMe } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useNewId } from '@/hooks/useNewId';
import { useSightText } from './useWording';

/** Saves the person form. A change that opens or closes the office to someone, or signs them out, asks first. */
export function useSavePerson() {
  const { t } = useTranslation();
  const me = useMe().user;
  const id = useNewId();
  const formats = useFormats();
  const sightText = useSightText();
  const editTime = useEditTime();
  const create = useCreatePerson();
  const update = useUpdatePerson();

  function confirmRole(
    person: User,
    role: Role,
    { email = person.email, phone = person.phone }: Partial<PersonFields>,
  ) {
    if (!isOfficeRole(role) && !isOfficeRole(person.role)) return true;
    const isMe = person.id === me.id;
    const sight =
      role === 'owner' ? t('company.ask.owner') : sightText({ role, permissions: presetOf(role) });
    // Managers set a crew member's contacts, so the owner sees them before they lead into the office.
    const contacts = [email, phone && formats.phone(phone)].filter(Boolean).join(', ');
    const whoGains =
      email && !isOfficeRole(person.role) ? `\n\n${t('company.ask.whoGains', { contacts })}` : '';
    return confirm({
      title: t('company.ask.role', { name: person.name, role: t(`common.role.${role}`).toLowerCase() }),
      message: `${sight} ${t(isMe ? 'company.ask.ownRole' : 'company.ask.roleResets')}${whoGains}`,
      confirmLabel: t('company.ask.changeRole'),
      danger: isMe,
    });
  }

  function confirmEmail(person: User, email: string | null) {
    if (!person.lastSeenAt || !person.active || email === person.email) return true;
    return confirm({
      title: t('company.ask.email', { name: person.name }),
      message: email ? t('company.ask.newEmail', { email }) : t('company.ask.noEmail'),
      confirmLabel: t('company.ask.changeEmail'),
    });
  }

  return {
    add: async (fields: PersonFields) => {
      const { name, email } = await create.mutateAsync({ body: { ...fields, id } });
      showSuccess(t('company.added', { name }), email ? t('company.people.welcomed') : undefined);
    },

    edit: async (person: User, changes: Partial<PersonFields>) => {
      if (changes.role && !(await confirmRole(person, changes.role, changes))) return false;
      if (changes.email !== undefined && !(await confirmEmail(person, changes.email))) return false;
      const body = { ...changes, updatedAt: editTime(person) };
      return update.mutateAsync({ params: { id: person.id }, body });
    },
  };
}
