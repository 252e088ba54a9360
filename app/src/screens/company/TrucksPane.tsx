import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { List, ListTitle } from '@/components/List';
import { SwipeRow } from '@/components/SwipeRow';
import { useTrucks } from '@/hooks/api/trucks';
import { TruckRow } from './TruckRow';
import { useOpenRecord } from './useOpenRecord';

export function TrucksPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openTruck, openTruckId, closeRecord } = useOpenRecord();
  const trucks = useTrucks();
  const activeFirst = trucks.data && [
    ...trucks.data.filter(({ active }) => active),
    ...trucks.data.filter(({ active }) => !active),
  ];
  const openForm = (truckId?: string) => navigation.navigate('TruckForm', { truckId });
  const add = { label: t('company.trucks.add'), onPress: () => openForm() };

  return (
    <>
      <ListTitle title={t('company.section.trucks')} add={add} onBack={closeRecord} />
      <List
        query={{ ...trucks, data: activeFirst }}
        empty={{
          icon: 'bus-outline',
          title: t('company.trucks.none'),
          hint: t('company.setupHint.hasTruck'),
          action: add,
        }}
        renderItem={(truck) => (
          <SwipeRow
            key={truck.id}
            actions={[{ label: t('common.edit'), icon: 'create-outline', onPress: () => openForm(truck.id) }]}
          >
            <TruckRow truck={truck} selected={truck.id === openTruckId} onPress={() => openTruck(truck.id)} />
          </SwipeRow>
        )}
      />
    </>
  );
}
