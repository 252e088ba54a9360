import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { showSuccess } from '@/components/Toast';
import { useMyClock } from '@/hooks/api/clock';

/** Says where the person's clock is running. It is also the way to stop it on a job that they were taken off. */
export function RunningClockBanner({ exceptJobId }: { exceptJobId?: string }) {
  const { t } = useTranslation();
  const clock = useMyClock();
  const { running } = clock;
  if (!running || running.jobId === exceptJobId) return null;
  const job = { id: running.jobId, number: running.jobNumber };
  const stop = () => clock.tap(job, 'stop').then(() => showSuccess(t('crew.stopped'), t('common.job', job)));
  return (
    <Banner
      icon="time-outline"
      text={t('crew.runningOn', job)}
      action={{ label: t('crew.stopIt'), onPress: stop }}
    />
  );
}
