import type { Job } from '@walkboard/domain/api/records/job';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { useMarkRepliesRead, useMessages, useUnreadReplies } from '@/hooks/api/messages';
import { useIsInSight } from '@/hooks/useIsInSight';
import { Bubble } from './Bubble';
import { SendBox } from './SendBox';
import { ThreadHead } from './ThreadHead';

export function MessagesSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const messages = useMessages(job.id);
  const newest = messages.data?.[0];
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef<string>(undefined);

  const { mutate: markRead } = useMarkRepliesRead();
  const hasUnread = useUnreadReplies().some(({ id }) => id === job.id);
  const upTo = useIsInSight() && hasUnread ? newest?.createdAt : undefined;
  useEffect(() => {
    if (upTo) markRead({ params: { id: job.id }, body: { upTo } });
  }, [upTo, job.id, markRead]);

  /** Earlier messages load above, and leave the view where it is. */
  function followNewest() {
    const state = `${newest?.id} ${newest?.status}`;
    if (scrolledTo.current !== state) scroller.current?.scrollToEnd({ animated: false });
    scrolledTo.current = state;
  }

  return (
    <>
      <ThreadHead job={job} />
      <ScrollView
        ref={scroller}
        tabIndex={0}
        onContentSizeChange={followNewest}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.thread}
      >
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
                .map((message) => (
                  <Bubble key={message.id} message={message} customerName={job.customer.name} />
                ))
            )
          }
        </Loaded>
      </ScrollView>
      <SendBox job={job} />
    </>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, justifyContent: 'flex-end', gap: 12, padding: 16 },
});
