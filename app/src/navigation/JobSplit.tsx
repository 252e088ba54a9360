import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrewJob } from '@/screens/crew/CrewJob';
import { JobDetail } from '@/screens/jobs/JobDetail';
import { SplitView } from './SplitView';
import { useOpenJob } from './useOpenJob';

/** A tab whose right pane is the job that `useOpenJob` opened. With `wide`, it has the whole width until then. */
export function JobSplit({
  view = 'office',
  wide,
  children,
}: {
  view?: 'office' | 'crew';
  wide?: boolean;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { openJobId: id, closeJob } = useOpenJob(view);
  const detail =
    id &&
    (view === 'crew' ? (
      <CrewJob key={id} jobId={id} />
    ) : (
      <JobDetail key={id} jobId={id} onClose={closeJob} />
    ));
  return (
    <SplitView
      detail={detail}
      placeholder={wide ? undefined : { icon: 'cube-outline', title: t('shell.pickJob') }}
    >
      {children}
    </SplitView>
  );
}
