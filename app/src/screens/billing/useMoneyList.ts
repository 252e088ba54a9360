import { useNavigation } from '@react-navigation/native';
import { useCan } from '@/hooks/useAccount';
import { NO_PANES, useHasPanes } from '@/navigation/panes';
import { useLinkParams } from '@/navigation/useLinkParams';

/** Opens the list behind a tile: in the left pane of a split tab, otherwise on a screen of its own. */
export function useMoneyList() {
  const navigation = useNavigation();
  const [params, setParams] = useLinkParams<'list'>();
  const inPane = useHasPanes();
  return {
    openList: useCan('finance') && inPane ? params.list : undefined,
    showList: (list: 'received' | 'owed') =>
      inPane ? setParams({ ...NO_PANES, list }) : navigation.navigate(list === 'owed' ? 'Owed' : 'Received'),
    closeList: () => setParams(NO_PANES),
  };
}
