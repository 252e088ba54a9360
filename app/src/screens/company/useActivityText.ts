import type { ActivityEntry } from '@walkboard/domain/api/records/activity';
import type { Permission, Role } from '@walkboard/domain/permissions';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { useListText } from './useWording';

const midSentence = (label: string) => label.charAt(0).toLowerCase() + label.slice(1);

/** An entry of the activity log as a sentence. */
export function useActivityText() {
  const { t } = useTranslation(undefined, { keyPrefix: 'company.log' });
  const shared = useTranslation().t;
  const formats = useFormats();
  const listText = useListText();
  const roleText = (role: Role) => midSentence(shared(`common.role.${role}`));
  const rightsText = (permissions: Permission[]) =>
    listText(permissions.map((each) => t('quoted', { words: shared(`company.permission.${each}`) })));

  return (entry: ActivityEntry): string => {
    const actor = entry.actorName;
    const names = { actor, name: 'personName' in entry ? entry.personName : '' };
    switch (entry.kind) {
      case 'signed_in':
        return entry.deviceName
          ? t('signed_in_on', { actor, device: entry.deviceName })
          : t('signed_in', names);
      case 'person_added':
        return t(entry.kind, { ...names, role: roleText(entry.role) });
      case 'role_changed':
        return t(entry.kind, { ...names, from: roleText(entry.from), to: roleText(entry.to) });
      case 'permissions_changed': {
        const rights = { ...names, gained: rightsText(entry.gained), lost: rightsText(entry.lost) };
        if (rights.gained && rights.lost) return t('gainedAndLost', rights);
        return rights.gained ? t('gained', rights) : t('lost', rights);
      }
      case 'email_changed':
        return entry.to ? t(entry.kind, { ...names, to: entry.to }) : t('email_removed', names);
      case 'phone_changed':
        return entry.to
          ? t(entry.kind, { ...names, to: formats.phone(entry.to) })
          : t('phone_removed', names);
      case 'device_signed_out':
      case 'signed_out_everywhere':
        return entry.personId === entry.actorId ? t(`own.${entry.kind}`, names) : t(entry.kind, names);
      case 'person_deactivated':
      case 'person_reactivated':
      case 'sign_in_unlocked':
        return t(entry.kind, names);
      case 'profile_changed':
        return t(entry.kind, {
          actor,
          fields: listText(entry.fields.map((field) => midSentence(shared(`company.field.${field}`)))),
        });
      case 'job_cancelled':
        return t(entry.kind, { actor, number: entry.jobNumber });
      case 'assignment_forced':
        return t(entry.kind, { actor, number: entry.jobNumber, names: listText(entry.names) });
      case 'note_removed':
      case 'note_restored':
      case 'media_removed':
      case 'media_restored':
        return t(entry.kind, { actor, number: entry.jobNumber, author: entry.authorName });
      case 'payment_voided': {
        const { jobNumber: number, amountCents, reason = '' } = entry;
        return amountCents === undefined
          ? t(entry.kind, { actor, number })
          : t('amount_voided', { actor, number, amount: formats.money(amountCents), reason });
      }
    }
  };
}
