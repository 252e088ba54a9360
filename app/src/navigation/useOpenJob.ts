import { useNavigation } from '@react-navigation/native';
import type { JobSection } from '@/screens/jobs/JobDetail';
import { useHasPanes } from './panes';
import { useLinkParams } from './useLinkParams';

/** Opens a job: in the right pane of a split tab, otherwise on a screen of its own. `crew` opens the Crew Job. */
export function useOpenJob(view: 'office' | 'crew' = 'office') {
  const navigation = useNavigation();
  const [params, setParams] = useLinkParams<'jobId' | 'section'>();
  const inPane = useHasPanes();
  return {
    openJobId: inPane ? params.jobId : undefined,
    openJob: (jobId: string, section?: JobSection) => {
      if (inPane) setParams({ jobId, section });
      else if (view === 'crew') navigation.navigate('CrewJob', { jobId });
      else navigation.navigate('Job', { jobId, section });
    },
    closeJob: () => setParams({ jobId: undefined, section: undefined }),
  };
}
