import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { showSuccess } from '@/components/Toast';
import { useCheckedClock } from './useLeftRunning';

/**
 * Says where the person's clock is running, and on any job warns if it was left running. It is also the way
 * to stop it on a job that they were taken off.
 */
export function RunningClockBanner({ exceptJobId }: { exceptJobId?: string }) {
  const { t } = useTranslation();
  const { running, isLeftRunning, tap, sheet } = useCheckedClock();
  if (!running || (running.jobId === exceptJobId && !isLeftRunning)) return null;
  const job = { id: running.jobId, number: running.jobNumber };
  const stop = () => tap(job, 'stop', () => showSuccess(t('crew.stopped'), t('common.job', job)));
  return (
    <>
      <Banner
        tone={isLeftRunning ? 'warning' : 'info'}
        icon="time-outline"
        text={t(isLeftRunning ? 'crew.leftRunning.warning' : 'crew.runningOn', job)}
        action={{ label: t('crew.stopIt'), onPress: stop }}
      />
      {sheet}
    </>
  );
}
