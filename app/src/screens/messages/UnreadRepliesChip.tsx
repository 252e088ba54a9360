import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { useUnreadReplies } from '@/hooks/api/messages';

export function UnreadRepliesChip({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const unread = useUnreadReplies().find(({ id }) => id === jobId);
  return (
    unread && (
      <Chip tone="warning" icon="chatbubble-outline" label={t('messages.unread', { count: unread.count })} />
    )
  );
}
