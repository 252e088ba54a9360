import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Stack } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { showFailure } from '@/components/Toast';
import { useFormats } from '@/hooks/useFormats';

const open = (link: string) => void Linking.openURL(link).catch(showFailure);

/** Rows that call and write to the customer, for a flush card. */
export function ContactRows({ customer: { phone, email } }: { customer: Job['customer'] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <>
      {!!phone && (
        <ListRow
          leading={<Avatar icon="call-outline" />}
          title={t('customers.call')}
          subtitle={formats.phone(phone)}
          onPress={() => open(`tel:${phone}`)}
        />
      )}
      {!!email && (
        <ListRow
          leading={<Avatar icon="mail-outline" />}
          title={t('customers.write')}
          subtitle={email}
          onPress={() => open(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
        />
      )}
      {!phone && !email && (
        <Stack pad={16}>
          <Text variant="small">{t('customers.noContacts')}</Text>
        </Stack>
      )}
    </>
  );
}
