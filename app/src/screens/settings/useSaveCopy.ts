import { downloadStemOf } from '@walkboard/domain/media';
import { useTranslation } from 'react-i18next';
import { saveCopy } from '@/device/download';
import { useQueuedFileUri } from '@/hooks/api/outbox';
import type { OutboxItem } from '@/offline/outboxItem';

/** The action that saves an unsent item's file outside the app. What the camera took exists nowhere else. */
export function useSaveCopy(item: OutboxItem | undefined) {
  const { t } = useTranslation();
  const uri = useQueuedFileUri(item?.file);
  if (!item || !uri) return undefined;
  return {
    label: t('media.saveCopy'),
    icon: 'download-outline' as const,
    onPress: () => saveCopy(uri, downloadStemOf(item.jobNumber, item.id)),
  };
}
