import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { JobDetail } from './JobDetail';

export function JobScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('jobs.detail')}>
      <JobDetail key={jobId} jobId={jobId} />
    </Screen>
  );
}
