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
