import type { User } from '@walkboard/domain/api/records/company';
import { isOfficeRole } from '@walkboard/domain/permissions';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';

export function RoleChip({ person: { role, active } }: { person: User }) {
  const { t } = useTranslation();
  if (!active) return <Chip tone="danger" label={t('company.inactive')} />;
  return <Chip tone={isOfficeRole(role) ? 'info' : 'neutral'} label={t(`common.role.${role}`)} />;
}
