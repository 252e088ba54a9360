import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useUnreadReplies } from '@/hooks/api/messages';
import { useOpenJob } from '@/navigation/useOpenJob';
import { ListDigest } from '../today/ListDigest';

/** Opens the thread that waits for an answer, or a choice of them. */
export function UnreadReplies() {
  const { t } = useTranslation();
  const { openJob } = useOpenJob();
  const unread = useUnreadReplies();
  const [isChoosing, setChoosing] = useState(false);
  const [first, second] = unread;

  function openThread(jobId: string) {
    setChoosing(false);
    openJob(jobId, 'messages');
  }

  return (
    <>
      {first && (
        <ListDigest
          tone="warning"
          icon="chatbubbles-outline"
          title={t('messages.unread', { count: unread.reduce((sum, { count }) => sum + count, 0) })}
          details={unread.map(({ customerName }) => customerName)}
          onPress={() => (second ? setChoosing(true) : openThread(first.id))}
        />
      )}
      {isChoosing && (
        <Sheet flush title={t('messages.unreadTitle')} onClose={() => setChoosing(false)}>
          {unread.map(({ id, number, customerName, count }) => (
            <ListRow
              key={id}
              icon="chatbubble-outline"
              title={customerName}
              subtitle={`${t('common.job', { number })} · ${t('messages.unread', { count })}`}
              onPress={() => openThread(id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
