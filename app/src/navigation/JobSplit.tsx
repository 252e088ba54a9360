import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayout } from '@/hooks/useLayout';
import { CrewJob } from '@/screens/crew/CrewJob';
import { JobDetail } from '@/screens/jobs/JobDetail';
import { SplitView } from './SplitView';
import { useOpenJob } from './useOpenJob';

/** The first job offered, if there is a right pane. It stays until it `isGone`, so the pane holds still. */
export function useStandbyId(offeredId: string | undefined, isGone?: (id: string) => boolean) {
  const [id, setId] = useState<string>();
  if (id !== offeredId && (!id || isGone?.(id))) setId(offeredId);
  return useLayout().isSplit ? id : undefined;
}

/** A tab whose right pane is the job that `useOpenJob` opened. With `wide`, it has the whole width until then. */
export function JobSplit({
  view = 'office',
  wide,
  standbyId,
  children,
}: {
  view?: 'office' | 'crew';
  wide?: boolean;
  /** The job that the pane shows while none is picked. */
  standbyId?: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { openJobId: id, closeJob } = useOpenJob(view);
  // The list is drawn first: nobody has asked for this job.
  const shownId = useDeferredValue(standbyId, '');
  const Pane = view === 'crew' ? CrewJob : JobDetail;
  return (
    <SplitView
      detail={id ? <Pane key={id} jobId={id} onClose={closeJob} /> : shownId && <Pane jobId={shownId} />}
      placeholder={wide ? undefined : { icon: 'cube-outline', title: t('shell.pickJob') }}
    >
      {children}
    </SplitView>
  );
}
