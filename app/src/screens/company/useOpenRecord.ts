import { useNavigation } from '@react-navigation/native';
import { NO_PANES, panesOpenIn, useHasPanes } from '@/navigation/panes';
import { useLinkParams } from '@/navigation/useLinkParams';

/** Opens a person or a truck: beside its list on a split tab, otherwise on a screen of its own. */
export function useOpenRecord() {
  const navigation = useNavigation();
  const [params, setParams] = useLinkParams<'personId' | 'truckId'>();
  const inPane = useHasPanes();
  const { personId, truckId } = inPane ? params : {};
  return {
    openPersonId: personId,
    openTruckId: truckId,
    /** Only while something is open. */
    closeRecord: inPane && panesOpenIn(params).length > 0 ? () => setParams(NO_PANES) : undefined,
    openPerson: (id: string) =>
      inPane ? setParams({ ...NO_PANES, personId: id }) : navigation.navigate('Person', { userId: id }),
    openTruck: (id: string) =>
      inPane ? setParams({ ...NO_PANES, truckId: id }) : navigation.navigate('Truck', { truckId: id }),
  };
}
