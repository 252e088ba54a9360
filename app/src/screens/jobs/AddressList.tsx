import type { Address } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Icon, type IconName } from '@/components/Icon';
import { Row, Rule, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { mapsLink } from '@/device/mapsLink';

export const ADDRESS_ICONS: Record<Address['kind'], IconName> = {
  origin: 'home-outline',
  stop: 'location-outline',
  destination: 'flag-outline',
};

function AddressRow({ address }: { address: Address }) {
  const { t } = useTranslation();
  const { kind, line, floor, access, accessNote } = address;
  return (
    <Row gap={12} pad={16} align="flex-start">
      <Icon name={ADDRESS_ICONS[kind]} />
      <Stack gap={4} grow>
        <Text variant="small" color="accent">
          {t(`jobs.address.kind.${kind}`)}
        </Text>
        <Text variant="strong" selectable>
          {line}
        </Text>
        {(floor !== null || access) && (
          <Row wrap gap={4}>
            {floor !== null && <Chip label={t('jobs.address.floorOf', { floor })} />}
            {access && <Chip label={t(`jobs.address.accessKind.${access}`)} />}
          </Row>
        )}
        {!!accessNote && (
          <Text variant="small" selectable>
            {accessNote}
          </Text>
        )}
      </Stack>
      <IconButton
        icon="navigate-outline"
        label={t('jobs.address.open', { line })}
        // In a browser this opens a new tab, where expo-linking would replace the app.
        onPress={() => Linking.openURL(mapsLink(address))}
      />
    </Row>
  );
}

/** Rows that bring their own padding, for a flush card. */
export function AddressList({ addresses }: { addresses: Address[] }) {
  return addresses.map((address) => (
    <View key={address.id}>
      <AddressRow address={address} />
      <Rule />
    </View>
  ));
}
