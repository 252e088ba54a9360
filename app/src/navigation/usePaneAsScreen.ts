import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useMoneyList } from '@/screens/billing/useMoneyList';
import { useOpenRecord } from '@/screens/company/useOpenRecord';
import type { JobSection } from '@/screens/jobs/JobDetail';
import { NO_PANES, panesOpenIn, useHasPanes } from './panes';
import { useLinkParams } from './useLinkParams';
import { useOpenJob } from './useOpenJob';

/** A link that was copied from a wide screen names panes. Where there are none, the one on top opens as a screen. */
export function usePaneAsScreen(view: 'office' | 'crew'): void {
  const navigation = useNavigation();
  const [params, setParams] = useLinkParams();
  const { openJob } = useOpenJob(view);
  const { openPerson, openTruck } = useOpenRecord();
  const { showList } = useMoneyList();
  const hasPanes = useHasPanes();
  const isUnseen = useIsFocused() && !hasPanes && panesOpenIn(params).length > 0;

  const show = useEffectEvent(() => {
    const { jobId, section, personId, truckId, customerId, list } = params;
    setParams(NO_PANES);
    if (jobId) openJob(jobId, section as JobSection | undefined);
    else if (personId) openPerson(personId);
    else if (truckId) openTruck(truckId);
    else if (customerId) navigation.navigate('Customer', { customerId });
    else if (list === 'owed' || list === 'received') showList(list);
  });
  useEffect(() => void (isUnseen && show()), [isUnseen]);
}
