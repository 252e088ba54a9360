import { useTranslation } from 'react-i18next';
import { useUnreadReplies } from '@/hooks/api/messages';
import { JobsDigest } from '../today/JobsDigest';

/** Opens the thread that waits for an answer, or a choice of them. */
export function UnreadReplies() {
  const { t } = useTranslation();
  return (
    <JobsDigest
      tone="warning"
      icon="chatbubbles-outline"
      title={t('messages.unreadTitle')}
      countText={(count) => t('messages.unread', { count })}
      jobs={useUnreadReplies()}
      section="messages"
    />
  );
}
