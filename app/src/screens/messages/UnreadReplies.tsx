import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useUnreadReplies } from '@/hooks/api/messages';
import { useOpenJob } from '@/navigation/useOpenJob';
import { UnreadRepliesChip } from './UnreadRepliesChip';

/** More would push the day's moves off a phone's screen. */
const SHOWN_AT_FIRST = 2;

export function UnreadReplies() {
  const { t } = useTranslation();
  const { openJob } = useOpenJob();
  const unread = useUnreadReplies();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (unread.length === 0) return null;
  const showAll = unread.length > limit && (
    <Button
      kind="plain"
      size="small"
      label={t('messages.showAll', { total: unread.length })}
      onPress={() => setLimit(Infinity)}
    />
  );
  return (
    <Card flush icon="chatbubbles-outline" title={t('messages.unreadTitle')} action={showAll}>
      {unread.slice(0, limit).map(({ id, number, customerName }) => (
        <ListRow
          key={id}
          title={customerName}
          subtitle={t('common.job', { number })}
          trailing={<UnreadRepliesChip jobId={id} />}
          onPress={() => openJob(id, 'messages')}
        />
      ))}
    </Card>
  );
}
