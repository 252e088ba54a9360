import type { Job } from '@walkboard/domain/api/records/job';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact } from '@/components/Card';
import { Row } from '@/components/Layout';
import { useFormats } from '@/hooks/useFormats';
import { useArrivalText } from './useArrivalText';

export function FactsCard({ job, action }: { job: Job; action: ReactNode }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const arrival = useArrivalText(job);
  const written = (value: number | null) => (value === null ? null : formats.number(value));
  const volume = written(job.volumeCuFt);
  return (
    <Card icon="cube-outline" title={t('jobs.move.title')} action={action}>
      <Fact label={t('jobs.arrival.title')} value={arrival} />
      <Row wrap gap={12} align="flex-start">
        <Fact label={t('jobs.move.size')} value={job.moveSize} />
        <Fact label={t('jobs.move.volume')} value={volume && t('common.cubicFeet', { volume })} />
        <Fact label={t('jobs.move.movers')} value={written(job.moversCount)} />
        <Fact label={t('jobs.move.hours')} value={written(job.estHours)} />
        <Fact label={t('jobs.move.packing')} value={t(job.packing ? 'common.yes' : 'common.no')} />
      </Row>
    </Card>
  );
}
