import type { Job } from '@walkboard/domain/api/records/job';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useAddMedia } from './useAddMedia';

export function AddMediaButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const add = useAddMedia(job);
  return (
    <Button
      grow
      size="large"
      kind="outlined"
      icon="camera-outline"
      label={t('media.photos')}
      onPress={() => add()}
    />
  );
}

/** Takes photos that are tagged already, since the tag is what brings them to the office's Today. */
export function ReportDamageButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const add = useAddMedia(job);
  return (
    <Button
      size="large"
      kind="outlined"
      icon="bandage-outline"
      label={t('media.reportDamage')}
      onPress={() => add({ tag: 'damage' })}
    />
  );
}
