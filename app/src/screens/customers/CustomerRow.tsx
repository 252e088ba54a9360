import type { Customer } from '@walkboard/domain/api/records/job';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { StatusChip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';

interface Props {
  customer: Pick<Customer, 'name'> & Partial<Customer>;
  selected?: boolean;
  actions?: ReactNode;
  onPress?: () => void;
}

export function CustomerRow({ customer: { name, phone, email, isLead }, ...row }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      trailing={isLead && !row.actions && <StatusChip status="lead" />}
      {...row}
    >
      <Text variant="small" lines={1}>
        {phone ? formats.phone(phone) : email || t('customers.noContacts')}
      </Text>
    </ListRow>
  );
}
