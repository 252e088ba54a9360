import { useTranslation } from 'react-i18next';
import { showSuccess } from '@/components/Toast';
import { useQueueMedia, type MediaFields, type NumberedJob } from '@/hooks/api/media';
import { useCapture } from './useCapture';

/** Gives a function that opens the camera or library, and queues what is chosen at once, for the crew. */
export function useAddMedia(job: NumberedJob) {
  const { t } = useTranslation();
  const { pick } = useCapture();
  const queue = useQueueMedia(job);
  return async ({ inventoryItemId, tag }: Pick<MediaFields, 'inventoryItemId' | 'tag'> = {}) => {
    const count = await pick((file, capturedAt) =>
      queue(file, { audience: 'crew', capturedAt, inventoryItemId, tag }),
    );
    if (count > 0)
      showSuccess(
        t('media.added', { count, number: job.number }),
        inventoryItemId ? undefined : t(tag === 'damage' ? 'media.damageHint' : 'media.addedHint'),
      );
  };
}
