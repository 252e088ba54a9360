import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Page, Screen } from '@/components/Screen';
import { useDrafts } from '@/hooks/api/drafts';
import { useMessageDrafts } from '@/hooks/api/messages';
import { useUnsent } from '@/hooks/api/outbox';
import { waitingFor } from '@/offline/outboxItem';
import { DraftCard, MessageDraftCard, PendingCard } from './PendingCards';

export function PendingScreen() {
  const { t } = useTranslation();
  const items = useUnsent();
  const drafts = useDrafts();
  const messages = useMessageDrafts();
  const stuck = new Set(items.flatMap((item) => (item.refusal ? [item, ...waitingFor(items, item.id)] : [])));
  const going = items.filter((item) => !stuck.has(item));
  return (
    <Screen title={t('pending.title')}>
      <Page>
        {items.length + drafts.length + messages.length === 0 && (
          <EmptyState icon="cloud-done-outline" title={t('pending.empty')} hint={t('pending.emptyHint')} />
        )}
        {[...stuck].map((item) => (
          <PendingCard key={item.id} item={item} isHeldUp={!item.refusal} />
        ))}
        {drafts.map(({ job }) => (
          <DraftCard key={job.id} job={job} />
        ))}
        {messages.map(({ job }) => (
          <MessageDraftCard key={job.id} job={job} />
        ))}
        {going.length > 0 && <Banner text={t('pending.waiting')} />}
        {going.map((item) => (
          <PendingCard key={item.id} item={item} />
        ))}
      </Page>
    </Screen>
  );
}
