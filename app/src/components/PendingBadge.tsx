import { useTranslation } from 'react-i18next';
import { useUploadProgress } from '@/hooks/api/outbox';
import type { OutboxItem } from '@/offline/outboxItem';
import { Chip } from './Chip';

/** Marks something that the server does not have yet. `narrow` is for a thumbnail. */
export function PendingBadge({
  item,
  narrow,
}: {
  item: Pick<OutboxItem, 'id' | 'refusal' | 'delivered'>;
  narrow?: boolean;
}) {
  const { t } = useTranslation();
  const sent = useUploadProgress(item.id);
  if (item.delivered) return null;
  if (item.refusal)
    return (
      <Chip tone="danger" icon={narrow ? undefined : 'alert-circle-outline'} label={t('pending.refused')} />
    );
  const label =
    sent === undefined ? t('pending.badge') : t('pending.sending', { percent: Math.floor(sent * 100) });
  return <Chip tone="warning" icon={narrow ? undefined : 'cloud-upload-outline'} label={label} />;
}
