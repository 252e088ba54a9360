import type { Job } from '@walkboard/domain/api/records/job';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { useMarkRepliesRead, useMessages, useUnreadReplies } from '@/hooks/api/messages';
import { useIsInSight } from '@/hooks/useIsInSight';
import { useLayout } from '@/hooks/useLayout';
import { Bubble } from './Bubble';
import { FromBottom } from './FromBottom';
import { SendBox } from './SendBox';
import { ThreadHead } from './ThreadHead';

function watchKeyboard(listener: () => void) {
  const watches = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

export function MessagesSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const messages = useMessages(job.id);
  const newest = messages.data?.[0];
  // A phone has no room for the head, the keyboard and the message being answered.
  const isKeyboardUp = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const hasRoom = useLayout().isSplit || !isKeyboardUp;

  const { mutate: markRead } = useMarkRepliesRead();
  const hasUnread = useUnreadReplies().some(({ id }) => id === job.id);
  const upTo = useIsInSight() && hasUnread ? newest?.createdAt : undefined;
  useEffect(() => {
    if (upTo) markRead({ params: { id: job.id }, body: { upTo } });
  }, [upTo, job.id, markRead]);

  return (
    <>
      {hasRoom && <ThreadHead job={job} />}
      <FromBottom newestId={newest?.id}>
        {messages.hasNextPage && (
          <Button kind="plain" size="small" label={t('messages.earlier')} onPress={messages.fetchNextPage} />
        )}
        <Loaded query={messages}>
          {(items) =>
            items.length === 0 ? (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('messages.empty')}
                hint={t('messages.emptyHint')}
              />
            ) : (
              [...items]
                .reverse()
                .map((message) => <Bubble key={message.id} message={message} customer={job.customer} />)
            )
          }
        </Loaded>
      </FromBottom>
      <SendBox job={job} />
    </>
  );
}
