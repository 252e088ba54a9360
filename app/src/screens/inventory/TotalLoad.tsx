import type { InventoryItem } from '@walkboard/domain/api/inventory';
import type { Job } from '@walkboard/domain/api/records/job';
import { loadOf } from '@walkboard/domain/inventory';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FilledCard, IconLine } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCan } from '@/hooks/useAccount';
import { useSaveJob } from '../jobs/useJobActions';
import { useLoadText } from './useLoadText';

function JobVolume({ job, volumeCuFt }: { job: Job; volumeCuFt: number }) {
  const { t } = useTranslation();
  const { cubicFeet } = useLoadText();
  const saveJob = useSaveJob();
  if (job.volumeCuFt === volumeCuFt) {
    return (
      <IconLine icon="checkmark-circle-outline" color="good">
        {t('inventory.isJobVolume')}
      </IconLine>
    );
  }
  return (
    <>
      {job.volumeCuFt !== null && (
        <IconLine icon="cube-outline">
          {t('inventory.jobVolumeIs', { volume: cubicFeet(job.volumeCuFt) })}
        </IconLine>
      )}
      <Button
        kind="outlined"
        size="small"
        label={t('inventory.useAsVolume', { volume: cubicFeet(volumeCuFt) })}
        onPress={() => saveJob(job, { volumeCuFt })}
      />
    </>
  );
}

export function TotalLoad({ job, items }: { job: Job; items: InventoryItem[] }) {
  const { summary } = useLoadText();
  const mayEdit = useCan('jobs.edit');
  return (
    <FilledCard>
      <Text variant="heading">{summary(items)}</Text>
      {mayEdit && <JobVolume job={job} volumeCuFt={loadOf(items).jobVolumeCuFt} />}
    </FilledCard>
  );
}
